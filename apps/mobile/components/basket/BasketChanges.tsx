import type { ReactNode } from 'react';
import { dismissChanges, useBasket } from '../../stores/basket';
import { Notice } from '..';

/** Removed items, new prices and lost offers. */
export function BasketChanges({ eventId }: { eventId: string }): ReactNode {
  const { changes } = useBasket(eventId);
  if (changes.length === 0) return null;
  return <Notice tone="waiting" text={changes.join('\n')} onDismiss={() => dismissChanges(eventId)} />;
}
