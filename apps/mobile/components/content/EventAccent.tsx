import { readableAccent } from '@arena/shared';
import type { ReactNode } from 'react';
import { eventCopies } from '../../stores/events';
import { AccentContext } from '../../theme';

/** Carries on the accent of the Home or event page that led here. */
export function EventAccent({
  eventId,
  children,
}: {
  eventId: string | undefined;
  children: ReactNode;
}): ReactNode {
  const event = eventCopies.useSaved(eventId ? { params: { eventId } } : null);
  return <AccentContext value={readableAccent(event?.accent ?? null)}>{children}</AccentContext>;
}
