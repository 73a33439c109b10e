import {
  afterAction,
  COLLECTION_CODE_LENGTH,
  findByCollectionCode,
  type CodeMatch,
  type LaneOrder,
  type LaneRef,
} from '@arena/shared';
import { useEffect, useMemo, useState } from 'react';
import { client } from '../../config/client';
import { asFailure, type Failure } from '../frame/failure';
import { useProfile } from '../session';
import { LANE_TIMEOUT_MS, useOutbox } from './outbox';
import { confirmedOrders, useQueue } from './queue';

/** The queue as staff should see it: what the server said, with their waiting actions on top. Oldest first. */
export function useLaneOrders(): LaneOrder[] {
  const copy = useQueue((state) => state.copy);
  const answered = useQueue((state) => state.answered);
  const waiting = useOutbox((state) => state.waiting);
  const profile = useProfile();
  return useMemo(() => {
    const orders = confirmedOrders({ copy, answered });
    for (const { action, staffId } of waiting) {
      const order = orders.get(action.orderId);
      // A colleague who used this device earlier may have left some, and those goods have gone too.
      if (order)
        orders.set(
          order.id,
          afterAction(order, action, staffId === profile?.id ? profile.displayName : null),
        );
    }
    return [...orders.values()].sort((a, b) => Date.parse(a.paidAt) - Date.parse(b.paidAt) || a.seq - b.seq);
  }, [copy, answered, waiting, profile]);
}

export interface Lookup {
  code: string;
  found?: CodeMatch;
  failure?: Failure;
}

/** Asks the server about a whole code that is not in the queue, and again after a failure once the queue is heard. */
export function useCodeLookup(lane: LaneRef, code: string): Lookup | null {
  const [lookup, setLookup] = useState<Lookup>({ code: '' });
  const whole = code.length === COLLECTION_CODE_LENGTH;
  const answered = lookup.code === code && Boolean(lookup.found);
  const heardAt = useQueue((state) => (lookup.failure ? state.heardAt : 0));
  useEffect(() => {
    if (!whole || answered) return;
    const request = new AbortController();
    const options = { signal: request.signal, timeoutMs: LANE_TIMEOUT_MS };
    client.call(findByCollectionCode, { params: lane, query: { code } }, options).then(
      (found) => setLookup({ code, found }),
      (error: unknown) => request.signal.aborted || setLookup({ code, failure: asFailure(error) }),
    );
    return () => request.abort();
  }, [lane, code, whole, answered, heardAt]);
  if (!whole) return null;
  return lookup.code === code ? lookup : { code };
}
