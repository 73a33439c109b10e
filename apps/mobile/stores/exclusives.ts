import { getExclusive, isReleased, MINUTE_MS, type Exclusive } from '@arena/shared';
import { useEffect, useState } from 'react';
import { useServerNow } from '../hooks/useServerNow';
import { savedCopies, type Copy } from './frame/saved-copies';
import { savedStore } from './frame/saved-store';

const exclusives = savedCopies(getExclusive, { keep: 30 });
const useOpened = savedStore('opened-exclusives', { ids: [] as string[] });

const OPENED_KEPT = 300;

export const useWasOpened = (id: string): boolean => useOpened(({ ids }) => ids.includes(id));

function markOpened(id: string): void {
  const { ids } = useOpened.getState();
  if (!ids.includes(id)) useOpened.setState({ ids: [id, ...ids].slice(0, OPENED_KEPT) });
}

/** Asks again by itself when the release comes. Seeing only the teaser leaves an item new. */
export function useExclusive(id: string): Copy<Exclusive> {
  const input = { params: { id } };
  const saved = exclusives.useSaved(input);
  const isLocked = saved?.content === null;
  const now = useServerNow(isLocked ? 500 : MINUTE_MS);
  // Each phone waits a different moment, so that a full arena does not ask all at once.
  const [waitMs] = useState(() => 500 + Math.random() * 1500);
  // An editor may bring the release forward, so a teaser is also checked now and then.
  const lockedEveryMs = saved && isReleased(saved, now) ? waitMs : MINUTE_MS;
  const copy = exclusives.useCopy(input, { everyMs: isLocked ? lockedEveryMs : undefined });

  const isOpen = Boolean(saved?.content);
  useEffect(() => {
    if (isOpen) markOpened(id);
  }, [id, isOpen]);
  return copy;
}
