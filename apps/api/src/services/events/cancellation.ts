import { LIVE_STATES, type Outstanding } from '@arena/shared';
import { sql } from 'kysely';
import { v5 as derivedId } from 'uuid';
import { atomically, type Arena } from '../arena';
import { lockWithSiblings, recordRefund } from '../orders/refund-order';
import { stopCheckout } from '../payments/settle-checkout';
import { findEvent } from './listing';

const REASON = 'The event was cancelled.';

const cancelledEvents = (arena: Arena) =>
  arena.db.selectFrom('events').where('events.status', '=', 'cancelled');

/** The refunds sweep sends the card part. */
const refundIfUncollected = (arena: Arena, orderId: string): Promise<void> =>
  atomically(arena, async (tx) => {
    // A lane, an editor or another process may have got there since the order was listed.
    const order = (await lockWithSiblings(tx, orderId)).find(({ id }) => id === orderId);
    if (!order || !LIVE_STATES.includes(order.state)) return;
    const idempotencyKey = derivedId('event cancelled', orderId);
    await recordRefund(tx, orderId, { idempotencyKey, actorId: null, reason: REASON, restock: false });
  });

/**
 * Stops the payments and refunds the uncollected orders of every cancelled event. It keeps no list of its own:
 * what is left to do is read from the orders, so a restart loses nothing, and a payment that was being captured
 * at the moment of cancelling is refunded on a later run.
 */
export async function settleCancelledEvents(arena: Arena): Promise<void> {
  async function forEach(rows: { id: string }[], settle: (id: string) => Promise<void>): Promise<void> {
    for (const { id } of rows) {
      if (arena.changes.closed) return;
      await settle(id).catch((err: unknown) => arena.log.error({ err, id }, 'cancellation step failed'));
    }
  }

  const unpaid = await cancelledEvents(arena)
    .innerJoin('checkouts', 'checkouts.eventId', 'events.id')
    .select('checkouts.id')
    .where('checkouts.state', '=', 'open')
    .execute();
  await forEach(unpaid, (id) => stopCheckout(arena, id, 'event_cancelled'));

  // Going by outlet lets the lanes' index skip the orders that are already settled.
  const uncollected = await cancelledEvents(arena)
    .innerJoin('outlets', 'outlets.venueId', 'events.venueId')
    .innerJoin('orders', (join) =>
      join.onRef('orders.eventId', '=', 'events.id').onRef('orders.outletId', '=', 'outlets.id'),
    )
    .select('orders.id')
    .where('orders.state', 'in', LIVE_STATES)
    .execute();
  await forEach(uncollected, (id) => refundIfUncollected(arena, id));
}

/** What cancelling would settle, or is still settling. */
export async function readOutstanding(arena: Arena, eventId: string): Promise<Outstanding> {
  await findEvent(arena, eventId);
  const count = sql<number>`count(*)`;
  const orders = await arena.db
    .selectFrom('orders')
    .select([
      count.as('uncollectedOrders'),
      sql<number>`coalesce(sum(subtotal_pence - refunded_card_pence - refunded_credit_pence), 0)`.as(
        'uncollectedPence',
      ),
    ])
    .where('eventId', '=', eventId)
    .where('state', 'in', LIVE_STATES)
    .executeTakeFirstOrThrow();
  const payments = await arena.db
    .selectFrom('checkouts')
    .select(count.as('paymentsUnderWay'))
    .where('eventId', '=', eventId)
    .where('state', 'in', ['open', 'claimed'])
    .executeTakeFirstOrThrow();
  const refunds = await arena.db
    .selectFrom('refunds')
    .innerJoin('checkouts', 'checkouts.id', 'refunds.checkoutId')
    .select([
      sql<number>`count(*) filter (where refunds.state = 'pending')`.as('refundsPending'),
      sql<number>`count(*) filter (where refunds.state = 'failed')`.as('refundsFailed'),
    ])
    .where('checkouts.eventId', '=', eventId)
    .executeTakeFirstOrThrow();
  return { ...orders, ...payments, ...refunds };
}
