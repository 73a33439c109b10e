import { randomUUID } from 'node:crypto';
import { cancelMyOrder, refundAsEditor } from '@arena/shared';
import { expect, test } from 'vitest';
import { moveOrders } from '../src/services/orders/transitions';
import { refusalOf, useArena } from './support/harness';
import { makeNight } from './support/night';
import { buy, checkOut, creditOf } from './support/ordering';

const t = useArena();

/** Three 700p drinks, paid with 500p of credit and 1600p by card. */
async function paidOrder() {
  const [night, fan, editor] = [
    await makeNight(t),
    await t.person('visitor', { creditPence: 500 }),
    await t.person('editor'),
  ];
  const [order] = (await buy(t, fan, night, [[night.drink, 3]])).orders;
  const params = { id: order.id };
  return {
    night,
    fan,
    editor,
    order,
    refund: (changes = {}) =>
      editor.call(refundAsEditor, {
        params,
        body: { idempotencyKey: randomUUID(), reason: 'Spilt', restock: false, ...changes },
      }),
    cancel: (person = fan) => person.call(cancelMyOrder, { params }),
    move: (to, undo = false) => moveOrders(t.arena, { orderIds: [order.id], to, actorId: editor.id, undo }),
    async effects() {
      const { paymentRef } = await t.db
        .selectFrom('checkouts')
        .selectAll()
        .where('id', '=', order.checkoutId)
        .executeTakeFirst();
      const stock = await t.db
        .selectFrom('eventItems')
        .selectAll()
        .where('menuItemId', '=', night.drink.id)
        .executeTakeFirst();
      const slot = await t.db
        .selectFrom('slots')
        .selectAll()
        .where('id', '=', order.slotId)
        .executeTakeFirst();
      const [{ refundedPence }] = await t.arena.processor.statement([paymentRef]);
      return {
        card: refundedPence,
        credit: await creditOf(t, fan),
        stockTaken: stock.stockTaken,
        placesTaken: slot.taken,
      };
    },
  };
}

test('a whole order that was never started gives everything back', async () => {
  const { refund, effects } = await paidOrder();
  expect(await refund()).toMatchObject({
    state: 'refunded',
    refundedCardPence: 1600,
    refundedCreditPence: 500,
  });
  expect(await effects()).toEqual({ card: 1600, credit: 500, stockTaken: 0, placesTaken: 0 });
});

test.each([
  ['preparing', false, 3],
  ['collected', true, 0],
])('once %s it keeps its place, and restock %s decides the stock', async (state, restock, stockTaken) => {
  const { refund, effects, move } = await paidOrder();
  await move(state);
  expect((await refund({ restock })).state).toBe('refunded');
  expect(await effects()).toEqual({ card: 1600, credit: 500, stockTaken, placesTaken: 1 });
});

test('refunds one by one add up to the penny, and the last ends the order', async () => {
  const { refund, effects, order } = await paidOrder();
  const one = (qty = 1) => refund({ lines: [{ orderLineId: order.lines[0].id, qty }] });
  const first = await one();
  expect([first.state, first.refundedCardPence + first.refundedCreditPence]).toEqual(['paid', 700]);
  expect((await refusalOf(one(3))).code).toBe('refund_too_large');
  await one();
  expect((await one()).state).toBe('refunded');
  expect(await effects()).toEqual({ card: 1600, credit: 500, stockTaken: 3, placesTaken: 1 });
});

test('repeats and rivals at the same moment refund once', async () => {
  const { refund, cancel, effects } = await paidOrder();
  const idempotencyKey = randomUUID();
  await Promise.allSettled([
    refund({ idempotencyKey }),
    refund({ idempotencyKey }),
    refund(),
    cancel(),
    cancel(),
  ]);
  expect(await effects()).toEqual({ card: 1600, credit: 500, stockTaken: 0, placesTaken: 0 });
});

test('part refunds at the same moment all count, and the last ends the order', async () => {
  for (let round = 0; round < 3; round++) {
    const { order, refund, effects } = await paidOrder();
    const lines = [{ orderLineId: order.lines[0].id, qty: 1 }];
    const replies = await Promise.all([1, 2, 3].map(() => refund({ lines })));
    expect(replies).toContainEqual(
      expect.objectContaining({ state: 'refunded', refundedCardPence: 1600, refundedCreditPence: 500 }),
    );
    expect(await effects()).toMatchObject({ card: 1600, credit: 500 });
  }
});

test('an unpaid order cannot be refunded', async () => {
  const { night, fan, editor } = await paidOrder();
  const [{ id }] = (await checkOut(t, fan, night, [night.shirt])).orders;
  const body = { idempotencyKey: randomUUID(), reason: 'Oops', restock: true };
  expect((await refusalOf(editor.call(refundAsEditor, { params: { id }, body }))).code).toBe('not_paid');
});

test('a fan can cancel their own order until the slot closes', async () => {
  const { cancel, effects, order } = await paidOrder();
  expect(order.cancellableUntil).toBe('2027-01-09T20:45:00+00:00');
  expect((await refusalOf(cancel(await t.person()))).status).toBe(404);
  t.clock.set('2027-01-09T20:45:00Z');
  expect((await refusalOf(cancel())).code).toBe('too_late_to_cancel');
  t.clock.set('2027-01-09T20:44:59Z');
  expect(await cancel()).toMatchObject([{ state: 'refunded' }]);
  expect(await effects()).toEqual({ card: 1600, credit: 500, stockTaken: 0, placesTaken: 0 });
});

test('Mark ready passes through preparing on the record, and undo does not reopen cancelling', async () => {
  const { cancel, move, order } = await paidOrder();
  await move('ready');
  await move('preparing', true);
  expect(await move('paid', true)).toEqual([]);
  expect((await refusalOf(cancel())).code).toBe('too_late_to_cancel');
  const steps = await t.db
    .selectFrom('orderSteps')
    .select('state')
    .where('orderId', '=', order.id)
    .orderBy('seq')
    .execute();
  expect(steps.map((step) => step.state)).toEqual([
    'pending_payment',
    'paid',
    'preparing',
    'ready',
    'preparing',
  ]);
});

test('a refund key used again for other lines is refused', async () => {
  const { refund, order } = await paidOrder();
  const idempotencyKey = randomUUID();
  const some = (qty) => refund({ idempotencyKey, lines: [{ orderLineId: order.lines[0].id, qty }] });
  await some(1);
  expect((await some(1)).lines[0].refundedQty).toBe(1);
  expect((await refusalOf(some(2))).code).toBe('key_reused');
});
