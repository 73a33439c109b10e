import { randomUUID } from 'node:crypto';
import {
  findOrders,
  getEventReport,
  getGlance,
  getNearestEvent,
  getOrderFile,
  keepUncollected,
  listAuditEntries,
  listRefunds,
  MINUTE_MS,
  refundAsEditor,
  retryFailedRefund,
  sumOf,
} from '@arena/shared';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { moveOrders } from '../src/services/orders/transitions';
import { refundStrayCapture } from '../src/services/payments/settle-refund';
import { refusalOf, useArena } from './support/harness';
import { makeNight } from './support/night';
import { buy, checkOut, pay } from './support/ordering';

const t = useArena();

async function evening(options = {}) {
  const night = await makeNight(t, options);
  const editor = await t.person('editor', { displayName: 'Alex' });
  const staff = await t.person('lane_staff', { displayName: 'Priya' });
  const eventId = night.event.id;
  return {
    ...night,
    night,
    editor,
    async order(basket, creditPence = 0) {
      const fan = await t.person('visitor', { creditPence });
      const { orders } = await buy(t, fan, night, basket);
      return { ...orders[0], fan, orders };
    },
    move: (order, to) => moveOrders(t.arena, { orderIds: [order.id], to, actorId: staff.id }),
    refund: (order, lines?) =>
      editor.call(refundAsEditor, {
        params: { id: order.id },
        body: { idempotencyKey: randomUUID(), reason: 'Spilt', restock: false, lines },
      }),
    find: async (query) => (await editor.call(findOrders, { query })).data.map((row) => row.id),
    file: (order) => editor.call(getOrderFile, { params: { id: order.id } }),
    glance: () => editor.call(getGlance, { params: { eventId } }),
    report: () => editor.call(getEventReport, { params: { eventId } }),
  };
}

const oneOf = (order, name) => [{ orderLineId: order.lines.find((line) => line.name === name).id, qty: 1 }];

const failRefundOf = async (order) => {
  const { processorRef } = await t.db
    .updateTable('refunds')
    .set({ state: 'failed' })
    .where('orderId', '=', order.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await t.db
    .updateTable('sandboxRefunds')
    .set({ status: 'failed' })
    .where('ref', '=', processorRef)
    .execute();
};

/** The processor took the money although the checkout had been cancelled. */
async function strayCapture({ night, drink }) {
  const checkout = await checkOut(t, await t.person(), night, [drink]);
  await pay(t, checkout, 'decline');
  const { paymentRef } = await t.db
    .selectFrom('checkouts')
    .selectAll()
    .where('id', '=', checkout.id)
    .executeTakeFirst();
  await t.db
    .updateTable('sandboxPayments')
    .set({ status: 'captured' })
    .where('ref', '=', paymentRef)
    .execute();
  await refundStrayCapture(t.arena, checkout.id, 700);
  return paymentRef;
}

describe('orders', () => {
  test('are found by either code however it is typed, or by the start of an email', async () => {
    const { order, find, drink } = await evening();
    const [wanted] = [await order([drink]), await order([drink])];

    expect(await find({ q: `#${wanted.orderCode.toLowerCase()}` })).toEqual([wanted.id]);
    expect(await find({ q: wanted.collectionCode.replace(/.../, '$& ').toLowerCase() })).toEqual([wanted.id]);
    expect(await find({ q: wanted.fan.email.toUpperCase() })).toEqual([wanted.id]);
    expect(await find({ q: wanted.fan.email.slice(0, 12) })).toEqual([wanted.id]);
    expect(await find({ q: '%' })).toEqual([]);
  });

  test('are filtered by event, state and buyer, and paged newest first', async () => {
    const { order, find, move, drink, event, editor } = await evening();
    const [first, second, third] = [await order([drink]), await order([drink]), await order([drink])];
    const elsewhere = await evening();
    await elsewhere.order([elsewhere.drink]);
    await move(second, 'ready');

    const paged = { eventId: event.id, perPage: 2 };
    expect(await find(paged)).toEqual([third.id, second.id]);
    expect(await find({ ...paged, page: 2 })).toEqual([first.id]);
    expect(await editor.call(findOrders, { query: { ...paged, page: 9 } })).toEqual({ data: [], total: 3 });
    expect(await find({ ...paged, state: 'ready' })).toEqual([second.id]);
    expect(await find({ userId: first.fan.id })).toEqual([first.id]);
  });

  test('have a timeline of who did what, which outlives the buyer’s account', async () => {
    const { order, file, move, refund, drink, shirt, bar, editor } = await evening();
    const { orders, fan } = await order([[drink, 2], shirt]);
    const drinks = orders.find(({ outletId }) => outletId === bar.id);
    await move(drinks, 'ready');
    t.clock.advance(MINUTE_MS);
    await refund(drinks, oneOf(drinks, 'Lemonade'));
    t.clock.advance(MINUTE_MS);
    await refund(drinks);

    const { timeline, paidWith, buyerEmail } = await file(drinks);
    expect(timeline.map(({ what, actorName, refund }) => [what, actorName, refund?.cardPence])).toEqual([
      ['pending_payment', null, undefined],
      ['paid', null, undefined],
      ['preparing', 'Priya', undefined],
      ['ready', 'Priya', undefined],
      ['refund', 'Alex', 700],
      ['refund', 'Alex', 700],
      ['refunded', 'Alex', undefined],
    ]);
    expect(timeline[4]).toMatchObject({ at: '2027-01-09T17:01:00+00:00', note: 'Spilt' });
    expect([buyerEmail, paidWith]).toMatchObject([fan.email, [{ outletName: 'Merch Stall' }]]);
    const log = await editor.call(listAuditEntries, { query: { subjectId: drinks.id, action: 'refund' } });
    expect(log).toMatchObject({ total: 2, data: [{ actorName: 'Alex', isOrder: true }, {}] });

    await t.db.deleteFrom('users').where('id', '=', fan.id).execute();
    expect(await file(drinks)).toMatchObject({ userId: null, buyerName: null, buyerEmail: null });
    expect((await refusalOf(file({ id: randomUUID() }))).status).toBe(404);
  });

  test('left uncollected are listed once the event ends, until they are refunded or kept', async () => {
    const { order, find, file, move, refund, glance, drink, event, editor } = await evening();
    const [collected, toRefund, toKeep] = [await order([drink]), await order([drink]), await order([drink])];
    await move(collected, 'collected');
    await move(toKeep, 'ready');
    const waiting = () => find({ eventId: event.id, uncollected: 'true' });
    const keep = (...orders) =>
      editor.call(keepUncollected, {
        body: { orderIds: orders.map(({ id }) => id), reason: 'Made, and thrown away' },
      });

    expect(await waiting()).toEqual([]);
    expect(await keep(toKeep)).toEqual({ kept: 0 });

    t.clock.set(event.endsAt);
    expect(await waiting()).toEqual([toKeep.id, toRefund.id]);
    const before = (await glance()).uncollected;
    await refund(toRefund);
    const answers = await Promise.all([keep(toKeep, toRefund, collected), keep(toKeep)]);
    expect(sumOf(answers, ({ kept }) => kept)).toBe(1);
    expect(await waiting()).toEqual([]);
    expect((await glance()).uncollected).toBe(before - 2);
    expect((await file(toKeep)).timeline.at(-1)).toMatchObject({ what: 'kept', actorName: 'Alex' });
    expect((await editor.call(listAuditEntries, { query: { subjectId: toKeep.id } })).data).toMatchObject([
      { summary: `Kept £7.00 for order ${toKeep.orderCode}: Made, and thrown away` },
    ]);
    expect(await refund(toKeep)).toMatchObject({ state: 'refunded' });
  });
});

test('a failed refund is listed until a retry returns it, and so is a payment for cancelled orders', async () => {
  const tonight = await evening();
  const { order, refund, glance, drink, editor } = tonight;
  const list = async (query) => (await editor.call(listRefunds, { query })).data;
  const spilt = await order([drink]);
  await refund(spilt);
  await failRefundOf(spilt);
  const paymentRef = await strayCapture(tonight);

  const unsettled = await list({ unsettled: 'true' });
  expect(unsettled).toMatchObject([
    { orderCode: spilt.orderCode, state: 'failed', buyerEmail: spilt.fan.email },
  ]);
  for (const q of [spilt.orderCode.toLowerCase(), spilt.fan.email])
    expect(await list({ q })).toEqual(unsettled);
  expect((await glance()).failedRefunds).toBe(1);
  await editor.call(retryFailedRefund, { params: { id: unsettled[0].id } });
  expect(await list({ unsettled: 'true' })).toEqual([]);
  expect(await list({ withoutOrder: 'true' })).toMatchObject([{ paymentRef, orderId: null, cardPence: 700 }]);
});

describe('at a glance', () => {
  test('counts takings after refunds, orders by state, and each lane’s backlog and slots', async () => {
    const { night, order, move, refund, glance, drink, beer, shirt } = await evening();
    await order([drink], 500);
    await move(await order([beer]), 'ready');
    t.clock.advance(20 * MINUTE_MS);
    await move(await order([shirt]), 'collected');
    await refund(await order([drink]));
    await checkOut(t, await t.person(), night, [drink]);

    const figures = await glance();
    expect(figures).toMatchObject({ cardPence: 2300, creditPence: 500, refundedPence: 700, paidOrders: 4 });
    expect(
      figures.byState.filter(({ orders }) => orders).map(({ state, orders }) => `${orders} ${state}`),
    ).toEqual(['1 pending_payment', '1 paid', '1 ready', '1 collected', '1 refunded']);
    expect(figures.quarters.slice(-2)).toEqual([
      { from: '2027-01-09T17:00:00+00:00', pence: 1300 },
      { from: '2027-01-09T17:15:00+00:00', pence: 2200 },
    ]);
    expect(figures.lanes).toMatchObject([
      {
        name: 'Main Bar',
        toMake: 1,
        late: 0,
        ready: 1,
        takingsPence: 1300,
        slots: [{ taken: 0 }, { taken: 3 }],
      },
      { name: 'Merch Stall', toMake: 0, collected: 1, takingsPence: 1500 },
    ]);
    t.clock.set('2027-01-09T21:01:00Z');
    expect((await glance()).lanes[0].late).toBe(1);
  });

  test('opens on the published event nearest to now', async () => {
    const on = (day, status = 'published') => ({
      event: {
        status,
        doorsAt: `${day}T18:00:00Z`,
        startsAt: `${day}T19:00:00Z`,
        endsAt: `${day}T23:00:00Z`,
      },
    });
    const [friday, sunday] = [await evening(on('2027-03-05')), await evening(on('2027-03-07'))];
    await evening(on('2027-03-06', 'draft'));
    const nearestAt = async (time) => (
      t.clock.set(time),
      (await friday.editor.call(getNearestEvent)).eventId
    );

    expect(await nearestAt('2027-03-05T20:00:00Z')).toBe(friday.event.id);
    expect(await nearestAt('2027-03-06T09:00:00Z')).toBe(friday.event.id);
    expect(await nearestAt('2027-03-06T22:00:00Z')).toBe(sunday.event.id);
  });
});

describe('the report', () => {
  test('splits sales by outlet, item and VAT rate, and agrees with the processor to the penny', async () => {
    const tonight = await evening();
    const { night, order, refund, report, insert, drink, hotDog, shirt, venue, event } = tonight;
    await insert('offers', {
      venueId: venue.id,
      eventId: event.id,
      title: '10% off food',
      validUntil: event.endsAt,
      rule: JSON.stringify({
        kind: 'percent',
        percent: 10,
        items: { menuItemIds: [], categories: ['food'] },
        minimumSpendPence: 0,
        includeAgeRestricted: false,
      }),
    });
    const mixed = await order(
      [
        [drink, 3],
        [hotDog, 3],
      ],
      333,
    );
    await refund(mixed, oneOf(mixed, 'Hot dog'));
    await order([shirt]);
    const bounced = await order([drink]);
    await refund(bounced);
    await failRefundOf(bounced);
    await strayCapture(tonight);
    await checkOut(t, await t.person(), night, [shirt]);
    await t.db
      .updateTable('menuItems')
      .set({ name: 'Renamed', vatPercent: 0 })
      .where('id', '=', hotDog.id)
      .execute();

    const { total, byOutlet, byItem, byVatRate, payments, difference } = await report();
    expect(total).toMatchObject({
      qty: 8,
      refundedQty: 2,
      grossPence: 5200,
      discountPence: 90,
      netPence: 4140,
    });
    expect(total.grossPence - total.discountPence - total.refundedPence).toBe(
      total.cardPence + total.creditPence,
    );
    expect(byOutlet).toMatchObject([
      { outletName: 'Main Bar', netPence: 2640, discountPence: 90, refundedPence: 970 },
      { outletName: 'Merch Stall', netPence: 1500, cardPence: 1500 },
    ]);
    expect(byItem.map((item) => [item.itemName, item.netPence])).toEqual([
      ['Lemonade', 2100],
      ['Tour shirt (M)', 1500],
      ['Hot dog', 540],
    ]);
    expect(byVatRate).toMatchObject([
      { vatPercent: 20, netPence: 3600, vatPence: 600 },
      { vatPercent: 5, netPence: 540, vatPence: 26 },
    ]);

    const checkouts = await t.db
      .selectFrom('checkouts')
      .selectAll()
      .where('eventId', '=', event.id)
      .execute();
    const statement = await t.arena.processor.statement(
      checkouts.flatMap(({ paymentRef }) => paymentRef ?? []),
    );
    expect(payments).toMatchObject({
      cardHeldPence: sumOf(statement, (line) => line.capturedPence - line.refundedPence),
      cardStrayPence: 700,
      cardOwedPence: 700,
      creditSpentPence: 333,
    });
    expect(difference).toEqual({ cardPence: 0, creditPence: 0 });

    await t.db
      .updateTable('checkouts')
      .set((eb) => ({ cardPence: eb('cardPence', '-', 1), creditPence: eb('creditPence', '+', 2) }))
      .where('id', '=', mixed.checkoutId)
      .execute();
    expect((await report()).difference).toEqual({ cardPence: 1, creditPence: -2 });
  });

  test('exports as CSV in pounds, in which text stays text', async () => {
    const { order, item, event, editor } = await evening({ event: { title: '@Home, "live"' } });
    const { fan } = await order([await item({ name: '=1+1', pricePence: 655 })]);
    const url = `/api/staff/events/${event.id}/report.csv`;

    const rows = Papa.parse(await editor.send({ url }), { header: true, skipEmptyLines: true }).data;
    expect(rows[0]).toMatchObject({ Event: `'@Home, "live"`, Section: 'Total', Net: '6.55', VAT: '1.09' });
    expect(rows.find((row) => row.Section === 'Item')).toMatchObject({
      Item: "'=1+1",
      Sold: '1',
      Card: '6.55',
    });
    expect(rows.at(-1)).toMatchObject({ Section: 'Sales less payments', Card: '0', Credit: '0' });
    expect((await refusalOf(fan.send({ url }))).status).toBe(403);
    expect((await refusalOf(editor.send({ url: url.replace(event.id, randomUUID()) }))).status).toBe(404);
    expect((await refusalOf(editor.send({ url: url.replace(event.id, 'tonight') }))).status).toBe(400);
  });

  test('of an event with no sales is all zeros', async () => {
    const { total, byItem, payments } = await (await evening()).report();
    expect([byItem, new Set(Object.values({ ...total, ...payments }))]).toEqual([[], new Set([0])]);
  });
});
