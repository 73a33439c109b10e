import type { VenueTime } from '../core/fields';
import { toInstant } from '../core/time';
import { ORDER_UNDO, orderPath, type OrderState } from '../orders/states';
import type { LaneAction } from './actions';
import { QUEUE_PARTS, type LaneHead, type LaneOrder, type QueueChanges } from './queue';
import { awaitsCollection, itemsLeft } from './rules';

/** A lane's queue as the server last described it to a device. */
export interface QueueCopy {
  tag: string;
  digests: string;
  head: LaneHead;
  parts: LaneOrder[][];
}

/** `changes` must answer a poll that was sent with this copy's digests, or with none if there is no copy. */
export function withChanges(copy: QueueCopy | null, { tag, digests, head, parts }: QueueChanges): QueueCopy {
  const merged = copy ? [...copy.parts] : Array.from({ length: QUEUE_PARTS }, (): LaneOrder[] => []);
  for (const { index, orders } of parts) merged[index] = orders;
  return { tag, digests, head: head ?? copy!.head, parts: merged };
}

/** `ms` by the same clocks as `time`. */
export function atSameOffset(time: VenueTime, ms: number): VenueTime {
  const offsetMs = Date.parse(`${time.slice(0, 19)}Z`) - Date.parse(time);
  return `${toInstant(ms + offsetMs).slice(0, 19)}${time.slice(19)}` as VenueTime;
}

const GOAL: Record<'start' | 'ready' | 'collect', OrderState> = {
  start: 'preparing',
  ready: 'ready',
  collect: 'collected',
};

/** What an order will look like once the server has an action that is waiting to be sent. */
export function afterAction(order: LaneOrder, action: LaneAction, staffName: string | null): LaneOrder {
  const markedAt = atSameOffset(order.paidAt, Date.parse(action.offlineAt ?? order.markedAt));
  if (action.kind === 'undo') {
    if (order.state !== action.from) return order;
    // When it was first marked Ready is no longer known here, so no second undo is offered.
    return { ...order, state: ORDER_UNDO[action.from]!, markedAt: order.paidAt, collectedBy: null };
  }
  if (action.kind === 'fail_id') {
    if (!awaitsCollection(order)) return order;
    const lines = order.lines.map((line) =>
      line.ageRestricted ? { ...line, qty: 0, refundedQty: line.refundedQty + line.qty } : line,
    );
    const rest = { ...order, lines };
    return itemsLeft(rest) > 0 ? rest : { ...rest, state: 'refunded', markedAt };
  }
  const state = GOAL[action.kind];
  if (!orderPath(order.state, state)) return order;
  return { ...order, state, markedAt, collectedBy: state === 'collected' ? staffName : null };
}
