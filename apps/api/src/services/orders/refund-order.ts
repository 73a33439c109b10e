import {
  ORDER_MOVES,
  refundShares,
  showItemName,
  showPounds,
  sumOf,
  type Order,
  type OrderLine,
  type RefundRequest,
} from '@arena/shared';
import { atomically, nowInstant, type Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { addCredit } from '../credit/ledger';
import { trySettleRefund } from '../payments/settle-refund';
import { badField, conflict, found } from '../refusal';
import { returnPlacesAndOffers, returnStock } from './holds';
import { readOrders, type OwnedOrder } from './read-orders';
import { announceOrder, moveOrders } from './transitions';

export type RefundOrder = RefundRequest & { actorId: string | null };

type Shares = ReturnType<typeof refundShares> & { id: string };
type Part = Shares & { qty: number };

const left = (line: OrderLine): number => line.qty - line.refundedQty;

function chooseParts(order: Order, asked: RefundRequest['lines']): Part[] {
  if (order.state === 'refunded') throw conflict('already_refunded', 'This order has already been refunded.');
  if (!ORDER_MOVES[order.state].includes('refunded'))
    throw conflict('not_paid', 'This order was not paid, so there is nothing to refund.');
  const wanted = asked ?? order.lines.filter(left).map((line) => ({ orderLineId: line.id, qty: left(line) }));
  return wanted.map(({ orderLineId, qty }) => {
    const line = order.lines.find(({ id }) => id === orderLineId);
    if (!line) throw badField('lines', 'That line is not part of this order.');
    if (qty > left(line))
      throw conflict(
        'refund_too_large',
        `Only ${left(line)} of ${showItemName(line)} can still be refunded.`,
      );
    return { id: line.id, qty, ...refundShares(line, qty) };
  });
}

/** Locks every order of this one's checkout, always in the same order, and returns them as they then stand. */
export async function lockWithSiblings(tx: Arena, orderId: string): Promise<OwnedOrder[]> {
  const rows = await tx.db
    .selectFrom('orders')
    .select('id')
    .where('checkoutId', '=', tx.db.selectFrom('orders').select('checkoutId').where('id', '=', orderId))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return readOrders(
    tx,
    rows.map((row) => row.id),
  );
}

async function storeRefund(tx: Arena, order: Order, parts: Part[], request: RefundOrder): Promise<Shares> {
  const [cardPence, creditPence] = [
    sumOf(parts, (part) => part.cardPence),
    sumOf(parts, (part) => part.creditPence),
  ];
  const { idempotencyKey, reason, actorId } = request;
  const createdAt = nowInstant(tx);
  const progress =
    cardPence > 0 ? ({ state: 'pending', settleAt: createdAt } as const) : ({ state: 'succeeded' } as const);
  const { id: refundId } = await tx.db
    .insertInto('refunds')
    .values({
      checkoutId: order.checkoutId,
      orderId: order.id,
      idempotencyKey,
      cardPence,
      creditPence,
      reason,
      actorId,
      createdAt,
      ...progress,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx.db
    .insertInto('refundLines')
    .values(parts.map(({ id: orderLineId, ...shares }) => ({ refundId, orderLineId, ...shares })))
    .execute();
  for (const { id, qty } of parts) {
    await tx.db
      .updateTable('orderLines')
      .set((eb) => ({ refundedQty: eb('refundedQty', '+', qty) }))
      .where('id', '=', id)
      .execute();
  }
  await tx.db
    .updateTable('orders')
    .set({
      refundedCardPence: order.refundedCardPence + cardPence,
      refundedCreditPence: order.refundedCreditPence + creditPence,
    })
    .where('id', '=', order.id)
    .execute();
  return { id: refundId, cardPence, creditPence };
}

async function coversLines(tx: Arena, refundId: string, asked: RefundRequest['lines']): Promise<boolean> {
  if (!asked) return true;
  const made = await tx.db.selectFrom('refundLines').selectAll().where('refundId', '=', refundId).execute();
  return asked.every(({ orderLineId, qty }) =>
    made.some((line) => line.orderLineId === orderLineId && line.qty === qty),
  );
}

/** Records a refund and returns its id. Its card part is still to be sent. */
export async function recordRefund(tx: Arena, orderId: string, request: RefundOrder): Promise<string> {
  const order = found(
    (await lockWithSiblings(tx, orderId)).find(({ id }) => id === orderId),
    'order',
  );
  const earlier = await tx.db
    .selectFrom('refunds')
    .select(['id', 'orderId'])
    .where('checkoutId', '=', order.checkoutId)
    .where('idempotencyKey', '=', request.idempotencyKey)
    .executeTakeFirst();
  if (earlier?.orderId === orderId && (await coversLines(tx, earlier.id, request.lines))) return earlier.id;
  if (earlier)
    throw conflict(
      'key_reused',
      'A different refund has already been made. Check the order and start again.',
    );

  const parts = chooseParts(order, request.lines);
  const { id, cardPence, creditPence } = await storeRefund(tx, order, parts, request);
  const { actorId, reason } = request;
  const nothingLeft = sumOf(parts, (part) => part.qty) === sumOf(order.lines, left);
  if (nothingLeft) await moveOrders(tx, { orderIds: [orderId], to: 'refunded', actorId, note: reason });
  else announceOrder(tx, order, order.state);
  if (order.userId && creditPence > 0) {
    await addCredit(tx, {
      userId: order.userId,
      kind: 'refund',
      changePence: creditPence,
      sourceId: id,
      note: `Refund of order ${order.orderCode}`,
    });
  }
  const neverStarted = !request.lines && order.state === 'paid';
  if (neverStarted || request.restock) await returnStock(tx, order.eventId, parts);
  if (neverStarted) await returnPlacesAndOffers(tx, order.checkoutId, [orderId]);
  const summary = `Order ${order.orderCode}: ${showPounds(cardPence)} to card and ${showPounds(creditPence)} to credit. ${reason}`;
  await recordChange(tx, { actorId, action: 'refund', subjectId: orderId, summary });
  return id;
}

/** Refunds an order, whole or by line, to where its money came from. Repeating a key refunds nothing more. */
export async function refundOrder(arena: Arena, orderId: string, request: RefundOrder): Promise<OwnedOrder> {
  await trySettleRefund(arena, await atomically(arena, (tx) => recordRefund(tx, orderId, request)));
  return found((await readOrders(arena, [orderId]))[0], 'order');
}
