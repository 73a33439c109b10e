import { randomUUID } from 'node:crypto';
import {
  abandonCheckout,
  getCheckout,
  getCheckoutByKey,
  getOrder,
  listCreditHistory,
  listPastOrders,
  MINUTE_MS,
  placeCheckout,
  showClock,
  watchOrders,
  withOwnHolds,
} from '@arena/shared';
import { describe, expect, test } from 'vitest';
import { checkOut as checkOutOn } from '../src/services/orders/checkout';
import { dyingAt } from './support/crashing';
import { refusalOf, useArena } from './support/harness';
import { makeNight } from './support/night';
import { buy, checkOut, creditOf, freshMenu, pay, requestFor, reread } from './support/ordering';

const t = useArena();

const checkoutsOf = (fan) => t.db.selectFrom('checkouts').selectAll().where('userId', '=', fan.id).execute();
const stockLeft = async (night, item) =>
  (await freshMenu(t, night)).items.find(({ id }) => id === item.id).stockLeft;
const outcomes = async (calls) =>
  (await Promise.allSettled(calls)).map((result) => result.reason?.code ?? 'ok').sort();

describe('money', () => {
  test('one payment makes one order per outlet, with credit on the drink alone', async () => {
    const [night, fan] = [await makeNight(t), await t.person('visitor', { creditPence: 500 })];
    const checkout = await checkOut(t, fan, night, [night.drink, night.shirt], {
      shown: { creditUsedPence: 500, toPayPence: 1700 },
    });
    expect(checkout.orders.map((order) => [order.state, order.collectionCode])).toEqual(
      Array(2).fill(['pending_payment', null]),
    );
    expect(await creditOf(t, fan)).toBe(500);

    expect(await pay(t, checkout)).toMatchObject({ state: 'paid' });
    const orders = (await reread(fan, checkout)).orders.sort((a, b) => a.laneCode.localeCompare(b.laneCode));
    expect(orders).toMatchObject([
      {
        laneCode: 'A',
        state: 'paid',
        subtotalPence: 700,
        creditUsedPence: 500,
        paidPence: 200,
        collectionCode: expect.stringMatching(/^\w{6}$/),
      },
      { laneCode: 'M', state: 'paid', subtotalPence: 1500, creditUsedPence: 0, paidPence: 1500 },
    ]);
    expect(await creditOf(t, fan)).toBe(0);
    const { entries } = await fan.call(listCreditHistory, { query: {} });
    expect(entries.map((entry) => [entry.kind, entry.changePence])).toEqual([
      ['spend', -500],
      ['grant', 500],
    ]);
  });

  test('payment is skipped when credit covers everything', async () => {
    const [night, fan] = [await makeNight(t), await t.person('visitor', { creditPence: 1000 })];
    expect(await checkOut(t, fan, night, [night.drink])).toMatchObject({
      state: 'paid',
      paymentPath: null,
      orders: [{ state: 'paid', paidPence: 0 }],
    });
    expect(await creditOf(t, fan)).toBe(300);
  });

  test('a decline cancels the orders, and gives back credit, stock and the place', async () => {
    const [night, fan] = [
      await makeNight(t, { capacity: 1 }),
      await t.person('visitor', { creditPence: 500 }),
    ];
    await night.setStock(night.drink, 1);
    const checkout = await checkOut(t, fan, night, [night.drink]);
    expect(await pay(t, checkout, 'decline')).toMatchObject({ state: 'cancelled', cancelReason: 'declined' });
    expect((await reread(fan, checkout)).orders).toMatchObject([
      { state: 'cancelled', collectionCode: null },
    ]);
    expect(await creditOf(t, fan)).toBe(500);
    expect((await buy(t, fan, night, [night.drink])).orders).toMatchObject([
      { state: 'paid', creditUsedPence: 500 },
    ]);
  });

  test('a price that changed while checkout was open stops it and asks again', async () => {
    const [night, fan] = [await makeNight(t), await t.person()];
    const body = await requestFor(t, fan, night, [night.beer]);
    await t.db.updateTable('menuItems').set({ pricePence: 650 }).where('id', '=', night.beer.id).execute();
    expect(await refusalOf(fan.call(placeCheckout, { body }))).toMatchObject({
      code: 'total_changed',
      details: { toPayPence: 650 },
    });
    expect(await checkoutsOf(fan)).toEqual([]);
  });

  test('two checkouts at once spend 500p of credit once, and charge no more than was shown', async () => {
    const [night, fan] = [await makeNight(t), await t.person('visitor', { creditPence: 500 })];
    const bodies = [
      await requestFor(t, fan, night, [night.drink]),
      await requestFor(t, fan, night, [night.drink]),
    ];
    await Promise.allSettled(bodies.map(async (body) => pay(t, await fan.call(placeCheckout, { body }))));
    const paid = (await checkoutsOf(fan)).filter(({ state }) => state === 'paid');
    expect(paid).toMatchObject([{ cardPence: 200, creditPence: 500 }]);
    expect(await creditOf(t, fan)).toBe(0);
  });

  test('an unpaid checkout expires after 10 minutes, and can then not be paid', async () => {
    const [night, fan] = [await makeNight(t), await t.person()];
    await night.setStock(night.shirt, 1);
    const checkout = await checkOut(t, fan, night, [night.shirt]);
    t.clock.advance(10 * MINUTE_MS - 1);
    await t.sweep();
    expect(await stockLeft(night, night.shirt)).toBe(0);
    t.clock.advance(1);
    await t.sweep();
    expect(await stockLeft(night, night.shirt)).toBe(1);
    expect(await pay(t, checkout)).toMatchObject({ state: 'cancelled', cancelReason: 'expired' });
  });
});

describe('retries', () => {
  test('a lost reply and a restart give one order and one charge', async () => {
    const [night, fan] = [await makeNight(t), await t.person()];
    const body = await requestFor(t, fan, night, [night.drink, night.hotDog]);
    const repeats = await Promise.all(Array.from({ length: 6 }, () => fan.call(placeCheckout, { body })));
    await Promise.all(repeats.map((checkout) => pay(t, checkout)));
    const again = await fan.call(placeCheckout, { body: { ...body, lines: body.lines.toReversed() } });
    expect(new Set([...repeats, again].map(({ id }) => id)).size).toBe(1);
    expect(again.state).toBe('paid');
    const checkouts = await checkoutsOf(fan);
    expect(await t.arena.processor.statement(checkouts.map((row) => row.paymentRef))).toMatchObject([
      { capturedPence: 1000 },
    ]);
  });

  test('a checkout is found by its key, by its owner alone', async () => {
    const [night, fan, other] = [await makeNight(t), await t.person(), await t.person()];
    const body = await requestFor(t, fan, night, [night.drink]);
    const find = (person) => person.call(getCheckoutByKey, { params: { key: body.idempotencyKey } });
    expect(await outcomes([find(fan)])).toEqual(['not_found']);
    const placed = await fan.call(placeCheckout, { body });
    expect(await find(fan)).toEqual(placed);
    expect(await outcomes([find(other)])).toEqual(['not_found']);
  });

  test('a card sent with the wrong secret neither pays nor holds up one sent at the same moment', async () => {
    const [night, fan] = [await makeNight(t), await t.person()];
    const checkout = await checkOut(t, fan, night, [night.drink]);
    const guessed = { ...checkout, paymentPath: '/guess' };
    expect(await outcomes([pay(t, guessed, 'decline'), pay(t, checkout), pay(t, guessed)])).toEqual([
      'not_found',
      'not_found',
      'ok',
    ]);
    expect(await reread(fan, checkout)).toMatchObject({ state: 'paid' });
  });

  test('the same key with another basket is refused', async () => {
    const [night, fan, idempotencyKey] = [await makeNight(t), await t.person(), randomUUID()];
    await checkOut(t, fan, night, [night.drink], { idempotencyKey });
    expect((await refusalOf(checkOut(t, fan, night, [night.beer], { idempotencyKey }))).code).toBe(
      'key_reused',
    );
  });

  test('a new checkout replaces the old, whose holds do not count against the fan', async () => {
    const [night, fan] = [
      await makeNight(t, { capacity: 1 }),
      await t.person('visitor', { creditPence: 500 }),
    ];
    await night.setStock(night.drink, 1);
    const first = await checkOut(t, fan, night, [night.drink]);
    const own = withOwnHolds(await freshMenu(t, night), first);
    expect([own.items[0].stockLeft, own.outlets[0].slots[1].room]).toEqual([1, 'nearly_full']);

    await refusalOf(checkOut(t, fan, night, [[night.drink, 2]]));
    expect((await reread(fan, first)).state).toBe('open');
    expect((await buy(t, fan, night, [night.drink, night.hotDog])).orders).toMatchObject([
      { state: 'paid', creditUsedPence: 500 },
    ]);
    expect(await pay(t, first)).toMatchObject({ state: 'cancelled', cancelReason: 'replaced' });
    expect((await fan.call(listPastOrders, { query: {} })).orders).toHaveLength(1);
  });

  test('a payment under way must be resumed or given up', async () => {
    const [night, fan] = [await makeNight(t), await t.person()];
    const first = await checkOut(t, fan, night, [night.drink]);
    expect(await pay(t, first, 'challenge')).toMatchObject({ state: 'paying' });
    expect(await refusalOf(checkOut(t, fan, night, [night.beer]))).toMatchObject({
      status: 409,
      code: 'payment_under_way',
      details: { checkoutId: first.id },
    });
    expect(await fan.call(abandonCheckout, { params: { id: first.id } })).toMatchObject({
      state: 'cancelled',
    });
    expect((await buy(t, fan, night, [night.beer])).state).toBe('paid');
  });

  test('a checkout that credit covers is under way from the start, so a second phone cannot replace it', async () => {
    const [night, fan] = [await makeNight(t), await t.person('visitor', { creditPence: 5000 })];
    const body = await requestFor(t, fan, night, [night.drink]);
    // It stops between storing the checkout and spending the credit.
    await expect(checkOutOn(dyingAt(t.arena, 2, 'after').arena, fan.id, body)).rejects.toThrow();
    const [first] = await checkoutsOf(fan);
    expect(first.state).toBe('open');

    expect(await refusalOf(checkOut(t, fan, night, [night.hotDog]))).toMatchObject({
      code: 'payment_under_way',
      details: { checkoutId: first.id },
    });
    expect((await reread(fan, first)).state).toBe('paying');
    await t.sweep();
    expect([(await reread(fan, first)).state, await creditOf(t, fan)]).toEqual(['paid', 4300]);
  });
});

describe('slots', () => {
  test("slots either side of midnight are that concert's, in order", async () => {
    const night = await makeNight(t, { event: { endsAt: '2027-01-10T01:00:00Z' } });
    const next = await night.insert('events', {
      venueId: night.venue.id,
      title: 'Next night',
      type: 'concert',
      status: 'published',
      doorsAt: '2027-01-10T18:00:00Z',
      startsAt: '2027-01-10T19:00:00Z',
      endsAt: '2027-01-10T23:00:00Z',
    });
    for (const [{ id: eventId }, startsAt] of [
      [night.event, '2027-01-10T00:15Z'],
      [next, '2027-01-10T18:30Z'],
      [night.event, '2027-01-09T23:45Z'],
    ]) {
      await night.insert('slots', { eventId, outletId: night.bar.id, startsAt, capacity: 5 });
    }
    const { slots } = (await freshMenu(t, night)).outlets[0];
    expect(slots.map((slot) => showClock(slot.startsAt))).toEqual(['19:00', '21:00', '23:45', '00:15']);
  });

  test('the 21:00 slot takes orders at 20:44 and refuses them at 20:46', async () => {
    const [night, early, late] = [await makeNight(t), await t.person(), await t.person()];
    t.clock.set('2027-01-09T20:44:00Z');
    expect((await buy(t, early, night, [night.drink])).state).toBe('paid');
    t.clock.set('2027-01-09T20:46:00Z');
    expect(await refusalOf(checkOut(t, late, night, [night.drink]))).toMatchObject({
      code: 'slot_closed',
      details: { nextSlotId: null },
    });
    expect(await checkoutsOf(late)).toEqual([]);
  });

  test('a paid and an unpaid order fill a slot of two, and a third is offered the next', async () => {
    const night = await makeNight(t, { capacity: 2 });
    const early = { slotIds: [night.bar.early.id] };
    await buy(t, await t.person(), night, [night.drink], early);
    await checkOut(t, await t.person(), night, [night.drink], early);
    expect(await refusalOf(checkOut(t, await t.person(), night, [night.drink], early))).toMatchObject({
      code: 'slot_full',
      details: { nextSlotId: night.bar.late.id },
    });
  });
});

describe('races', () => {
  async function stampede(night, basket) {
    const fans = await Promise.all(Array.from({ length: 12 }, () => t.person()));
    const bodies = await Promise.all(fans.map((fan) => requestFor(t, fan, night, basket)));
    return outcomes(fans.map((fan, index) => fan.call(placeCheckout, { body: bodies[index] })));
  }

  test('the last shirt is sold once, and at that event only', async () => {
    const night = await makeNight(t);
    await night.setStock(night.shirt, 1);
    expect(await stampede(night, [night.shirt, night.drink])).toEqual([
      ...Array(11).fill('item_unavailable'),
      'ok',
    ]);
  });

  test('a slot is never overfilled', async () => {
    const night = await makeNight(t, { capacity: 3 });
    expect(await stampede(night, [night.drink])).toEqual([
      ...Array(3).fill('ok'),
      ...Array(9).fill('slot_full'),
    ]);
  });
});

describe('refusals store nothing', () => {
  const line = (item, qty = 1) => ({ menuItemId: item.id, qty });
  const update = (table, { id }, values) =>
    t.db
      .updateTable(table)
      .set(values)
      .where('id', '=', id)
      .execute()
      .then(() => ({}));
  test.each([
    ['eleven of an item', 'invalid', (n) => ({ lines: [line(n.drink, 11)] })],
    ['an empty basket', 'invalid', () => ({ lines: [] })],
    ['21 lines', 'invalid', () => ({ lines: Array.from({ length: 21 }, () => line({ id: randomUUID() })) })],
    [
      'eleven across two sizes',
      'basket_too_big',
      async (n) => ({
        lines: [
          line(n.drink, 6),
          line(await n.item({ name: 'Lemonade', option: 'Large', pricePence: 800 }), 5),
        ],
      }),
    ],
    [
      'beer without the 18+ confirmation',
      'age_not_confirmed',
      (n) => ({ lines: [line(n.beer)], ageConfirmed: false }),
    ],
    ["another outlet's slot", 'slot_missing', (n) => ({ slotIds: [n.stall.late.id] })],
    ['two slots for one outlet', 'slot_missing', (n) => ({ slotIds: [n.bar.early.id, n.bar.late.id] })],
    ["another venue's item", 'item_unavailable', async () => ({ lines: [line((await makeNight(t)).drink)] })],
    [
      'an item that is switched off',
      'item_unavailable',
      (n) => update('menuItems', n.drink, { available: false }),
    ],
    [
      'more than is in stock',
      'not_enough_stock',
      (n) => n.setStock(n.drink, 2).then(() => ({ lines: [line(n.drink, 3)] })),
    ],
    [
      'a paused outlet',
      'outlet_paused',
      (n) =>
        n.insert('eventOutlets', { eventId: n.event.id, outletId: n.bar.id, paused: true }).then(() => ({})),
    ],
    ['a cancelled event', 'event_closed', (n) => update('events', n.event, { status: 'cancelled' })],
    ['a draft event', 'not_found', (n) => update('events', n.event, { status: 'draft' })],
  ])('%s', async (_name, code, spoil) => {
    const [night, fan] = [await makeNight(t), await t.person()];
    const body = { ...(await requestFor(t, fan, night, [night.drink])), ...(await spoil(night)) };
    expect(await refusalOf(fan.call(placeCheckout, { body }))).toMatchObject({ kind: 'refused', code });
    expect(await checkoutsOf(fan)).toEqual([]);
  });
});

describe('reading', () => {
  test("nobody else can read or give up a fan's checkout, and its page needs its secret", async () => {
    const [night, fan, other] = [await makeNight(t), await t.person(), await t.person()];
    const checkout = await checkOut(t, fan, night, [night.beer]);
    const params = { id: checkout.id };
    const calls = [
      other.call(getCheckout, { params }),
      other.call(abandonCheckout, { params }),
      other.call(getOrder, { params: { id: checkout.orders[0].id } }),
      pay(t, { ...checkout, paymentPath: '/guess' }),
    ];
    expect(await outcomes(calls)).toEqual(Array(4).fill('not_found'));
    expect(await reread(fan, checkout)).toMatchObject({ state: 'open', orders: [{ ageConfirmed: true }] });
  });

  test('a held poll answers when an order changes', async () => {
    const [night, fan] = [await makeNight(t), await t.person()];
    const checkout = await checkOut(t, fan, night, [night.drink]);
    const { tag } = await fan.call(watchOrders, { query: {} });
    const held = fan.call(watchOrders, { query: { seen: tag } });
    await pay(t, checkout);
    expect((await held).value).toMatchObject([{ state: 'paid' }]);
  });

  test('past orders come in pages', async () => {
    const [night, fan] = [await makeNight(t), await t.person()];
    for (let round = 0; round < 11; round++) await buy(t, fan, night, [night.drink, night.shirt]);
    const first = await fan.call(listPastOrders, { query: {} });
    const second = await fan.call(listPastOrders, { query: { after: first.orders.at(-1).id } });
    expect([
      first.more,
      second.more,
      new Set([...first.orders, ...second.orders].map(({ id }) => id)).size,
    ]).toEqual([true, false, 22]);
  });

  test('an unchanged menu is a 304 that still carries the server time', async () => {
    const address = `${t.url}/api/events/${(await makeNight(t)).event.id}/menu`;
    const etag = (await fetch(address)).headers.get('etag');
    const again = await fetch(address, { headers: { 'if-none-match': etag } });
    expect([again.status, again.headers.get('x-server-time')]).toEqual([304, String(t.clock.now())]);
  });
});
