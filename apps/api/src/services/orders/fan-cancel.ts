import { canStillCancel, type Order } from '@arena/shared';
import { v5 as derivedId } from 'uuid';
import { atomically, type Arena } from '../arena';
import { trySettleRefund } from '../payments/settle-refund';
import { conflict, found } from '../refusal';
import { readOrders } from './read-orders';
import { lockWithSiblings, recordRefund } from './refund-order';

function whyNot(order: Order): string {
  if (order.state === 'pending_payment' || order.state === 'cancelled')
    return 'This order has not been paid.';
  if (order.cancellableUntil) return 'It is too close to the collection time to cancel.';
  return order.state === 'paid'
    ? 'An offer links this order to another that the lane has started, so it cannot be cancelled.'
    : 'The lane has started this order, so it cannot be cancelled.';
}

/** Refunds a fan's order, and the rest of its checkout if an offer spans them. Returns those orders. */
export async function cancelOwnOrder(arena: Arena, userId: string, orderId: string): Promise<Order[]> {
  const { orderIds, refundIds } = await atomically(arena, async (tx) => {
    const siblings = await lockWithSiblings(tx, orderId);
    const order = found(
      siblings.find((one) => one.id === orderId && one.userId === userId),
      'order',
    );
    const affected = order.cancelsTogether ? siblings : [order];
    const refundIds: string[] = [];
    // A repeat of a cancel whose reply was lost finds the order refunded, and succeeds.
    if (order.state !== 'refunded') {
      if (!canStillCancel(order, tx.clock.now())) throw conflict('too_late_to_cancel', whyNot(order));
      for (const { id } of affected.filter(({ state }) => state === 'paid')) {
        const idempotencyKey = derivedId('cancelled by the fan', id);
        refundIds.push(
          await recordRefund(tx, id, {
            actorId: userId,
            idempotencyKey,
            reason: 'Cancelled by the fan',
            restock: true,
          }),
        );
      }
    }
    return { orderIds: affected.map(({ id }) => id), refundIds };
  });
  await Promise.all(refundIds.map((id) => trySettleRefund(arena, id)));
  return readOrders(arena, orderIds);
}
