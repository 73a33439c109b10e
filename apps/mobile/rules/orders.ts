import {
  HOUR_MS,
  LIVE_STATES,
  showClock,
  showDayAndClock,
  showItemName,
  showPounds,
  isSameVenueDay,
  type Order,
  type OrderLine,
  type VenueTime,
} from '@arena/shared';
import type { LocalNotice } from '../device/notices';

/** Lanes go on handing over for a while after the last song. */
const LATE_COLLECTION_MS = 2 * HOUR_MS;

export const isToCollect = (order: Order, nowMs: number): boolean =>
  LIVE_STATES.includes(order.state) && nowMs < Date.parse(order.eventEndsAt) + LATE_COLLECTION_MS;

export const wasPaid = (order: Order): boolean =>
  order.state !== 'cancelled' && order.state !== 'pending_payment';

export const refundedPence = (order: Order): number => order.refundedCardPence + order.refundedCreditPence;

export const needsId = (order: Order): boolean => linesKept(order).some((line) => line.ageRestricted);

export const inLaneOrder = (orders: readonly Order[]): Order[] =>
  [...orders].sort((a, b) => a.laneCode.localeCompare(b.laneCode));

/** What was not refunded, in the quantities that are left. */
export const linesKept = (order: Order): OrderLine[] =>
  order.lines.map((line) => ({ ...line, qty: line.qty - line.refundedQty })).filter(({ qty }) => qty > 0);

/** The food and drink of each payment, from every lane. Nobody wants the same shirt again. */
export const roundsOf = (orders: readonly Order[]): OrderLine[][] =>
  [...new Set(orders.filter(wasPaid).map(({ checkoutId }) => checkoutId))].map((id) =>
    inLaneOrder(orders.filter(({ checkoutId }) => checkoutId === id))
      .flatMap(linesKept)
      .filter(({ category }) => category !== 'merch'),
  );

/** "2 × Cola (Large), Chips" */
export const showLines = (lines: readonly OrderLine[]): string =>
  lines.map((line) => `${line.qty > 1 ? `${line.qty} × ` : ''}${showItemName(line)}`).join(', ');

/** The clock time, with the day unless it is today. */
export const showWhen = (time: VenueTime, nowMs: number): string =>
  isSameVenueDay(time, nowMs) ? showClock(time) : showDayAndClock(time);

// Notices show on a locked screen, so they leave out the collection code.
const notice = (order: Order, title: string, body: string): LocalNotice => ({
  id: order.id,
  title,
  body,
  link: `orders/${order.id}`,
});

const place = (order: Order): string => `lane ${order.laneCode}, ${order.outletName}`;

function newsOf(before: Order | undefined, order: Order): LocalNotice | null {
  if (!before) return null;
  if (refundedPence(order) > refundedPence(before))
    return notice(
      order,
      order.state === 'refunded' ? 'Your order was refunded' : 'Part of your order was refunded',
      `${showPounds(refundedPence(order) - refundedPence(before))} is on its way back to you.`,
    );
  if (order.state === 'ready' && before.state !== 'ready')
    return notice(order, 'Your order is ready', `Collect it from ${place(order)}.`);
  if (before.state === 'ready' && order.state === 'preparing')
    return notice(order, 'Your order is not quite ready', 'Sorry, the lane needs a little longer.');
  if (LIVE_STATES.includes(order.state) && order.slotStart !== before.slotStart)
    return notice(
      order,
      'Your collection time has moved',
      `It is now ${showClock(order.slotStart)} at ${place(order)}.`,
    );
  return null;
}

/** What is worth telling a fan between two readings of their orders. */
export const orderNews = (before: readonly Order[], after: readonly Order[]): LocalNotice[] =>
  after.flatMap(
    (order) =>
      newsOf(
        before.find(({ id }) => id === order.id),
        order,
      ) ?? [],
  );

/** Polling stops while a phone sleeps, so the phone itself speaks up at slot time. */
export const slotReminders = (orders: readonly Order[], nowMs: number): (LocalNotice & { atMs: number })[] =>
  orders
    .filter((order) => LIVE_STATES.includes(order.state) && Date.parse(order.slotStart) > nowMs)
    .map((order) => ({
      ...notice(order, 'Time to collect your order', `Head to ${place(order)}, and show your code.`),
      id: `slot-${order.id}`,
      atMs: Date.parse(order.slotStart),
    }));
