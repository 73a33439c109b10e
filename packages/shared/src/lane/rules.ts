import { HOUR_MS, MINUTE_MS } from '../core/limits';
import { sumOf } from '../core/money';
import { showClock } from '../core/time';
import { LIVE_STATES, ORDER_UNDO } from '../orders/states';
import { slotClosesMs } from '../shop/menu';
import type { LaneOrder, LaneSlot } from './queue';

export const UNDO_MS = 2 * MINUTE_MS;

/** How long a collected or refunded order stays in the queue that devices hold. */
export const FINISHED_KEPT_MS = 10 * MINUTE_MS;

/** Long enough for the last collections, and for tidying up. */
export const LANE_OPEN_AFTER_END_MS = 6 * HOUR_MS;

export const awaitsCollection = (order: LaneOrder): boolean => LIVE_STATES.includes(order.state);

export const awaitsMaking = ({ state }: LaneOrder): boolean => state === 'paid' || state === 'preparing';

export const itemsLeft = (order: LaneOrder): number => sumOf(order.lines, (line) => line.qty);

export const needsIdCheck = (order: LaneOrder): boolean =>
  order.lines.some((line) => line.ageRestricted && line.qty > 0);

export const canUndo = (order: LaneOrder, nowMs: number): boolean =>
  order.state in ORDER_UNDO && nowMs - Date.parse(order.markedAt) <= UNDO_MS;

/** Its slot has begun, and it is not ready. */
export const isOverdue = (order: LaneOrder, slot: LaneSlot, nowMs: number): boolean =>
  awaitsMaking(order) && nowMs >= Date.parse(slot.startsAt);

/** Judge it on the order as the server last sent it: a start that is still in the outbox stops nobody. */
export const fanCanStillCancel = (order: LaneOrder, slot: LaneSlot, nowMs: number): boolean =>
  order.state === 'paid' && nowMs < slotClosesMs(slot.startsAt);

/** Why an order cannot be handed over, or null if it can. */
export function whyNotCollectable({ state, markedAt, collectedBy }: LaneOrder): string | null {
  if (state === 'refunded') return `Refunded at ${showClock(markedAt)}. Do not hand it over.`;
  if (state !== 'collected') return null;
  return `Already collected at ${showClock(markedAt)}${collectedBy ? `, handed over by ${collectedBy}` : ''}.`;
}

export const matchesCode = (order: LaneOrder, tidied: string): boolean =>
  order.collectionCode.startsWith(tidied) || order.orderCode.startsWith(tidied);

/** In the order of the slots. Any order whose slot is too new to be known comes last. */
export function groupBySlot(
  orders: readonly LaneOrder[],
  slots: readonly LaneSlot[],
): { slot: LaneSlot | undefined; orders: LaneOrder[] }[] {
  const known = new Map(slots.map((slot) => [slot.id, slot]));
  return [...slots, undefined]
    .map((slot) => ({ slot, orders: orders.filter(({ slotId }) => known.get(slotId) === slot) }))
    .filter((group) => group.orders.length > 0);
}

/** How many of each item are still to be made, most first. */
export function totalsToMake(orders: readonly LaneOrder[]): { name: string; qty: number }[] {
  const totals = new Map<string, number>();
  for (const { name, qty } of orders.filter(awaitsMaking).flatMap((order) => order.lines))
    if (qty > 0) totals.set(name, (totals.get(name) ?? 0) + qty);
  return [...totals].map(([name, qty]) => ({ name, qty })).sort((a, b) => b.qty - a.qty);
}
