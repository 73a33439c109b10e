import { randomUUID } from 'node:crypto';
import {
  acknowledgeLaneConflict,
  boardPath,
  cancelMyOrder,
  findByCollectionCode,
  getMenu,
  getOrder,
  listLaneConflicts,
  listLaneItems,
  listMyLanes,
  markSoldOut,
  MINUTE_MS,
  pauseLane,
  refundAsEditor,
  resolveLaneConflict,
  toInstant,
  watchBoard,
} from '@arena/shared';
import { describe, expect, test } from 'vitest';
import { serverUrl } from './support/databases';
import { refusalOf, useArena } from './support/harness';
import { laneDevice, openBar } from './support/lane';
import { checkOut, creditOf, freshMenu, pay } from './support/ordering';

const t = useArena();

const ids = (orders: { id: string }[]) => orders.map(({ id }) => id).sort();
const offline = () => ({ offlineAt: toInstant(t.clock.now()) });
const asFanSeesIt = (order) => order.fan.call(getOrder, { params: { id: order.id } });
const cancel = (order) => order.fan.call(cancelMyOrder, { params: { id: order.id } });
const stepsOf = (order) =>
  t.db
    .selectFrom('orderSteps')
    .select(['state', 'actorId', 'note'])
    .where('orderId', '=', order.id)
    .orderBy('seq')
    .execute();
const refund = async (order, lines?) =>
  (await t.person('editor')).call(refundAsEditor, {
    params: { id: order.id },
    body: { idempotencyKey: randomUUID(), reason: 'Asked for', restock: false, lines },
  });

describe('the queue', () => {
  test("holds only tonight's paid orders for this outlet, with nothing about the fan or the money", async () => {
    const { night, priya, order, params } = await openBar(t);
    const paid = await order([[night.beer, 2], night.hotDog]);
    await order([night.shirt]);
    const unpaid = await checkOut(t, await t.person(), night, [night.drink]);
    await pay(t, await checkOut(t, await t.person(), night, [night.drink]), 'decline');

    const { orders } = await priya.refresh();
    expect(orders).toMatchObject([{ id: paid.id, collectionCode: paid.collectionCode, state: 'paid' }]);
    expect(orders[0]!.lines).toEqual([
      { name: 'Lager', qty: 2, refundedQty: 0, allergens: ['gluten'], ageRestricted: true },
      { name: 'Hot dog', qty: 1, refundedQty: 0, allergens: null, ageRestricted: false },
    ]);
    expect(JSON.stringify(orders)).not.toMatch(/Pence|example\.test|Sam/);
    expect((await refusalOf(priya.act('ready', unpaid.orders[0]!))).status).toBe(404);

    const { id: _id, ...tonight } = night.event;
    const nextWeek = await night.insert('events', tonight);
    const later = laneDevice(priya.staff, { ...params, eventId: nextWeek.id });
    expect((await later.refresh()).orders).toEqual([]);
    expect((await refusalOf(later.act('ready', paid))).status).toBe(404);
  });

  test('a held poll answers when an order is paid, and later sends only the part that changed', async () => {
    const { priya, tom, order } = await openBar(t);
    await priya.refresh();
    const [woken, first] = await Promise.all([priya.hold(), order()]);
    expect(ids(woken.orders)).toEqual([first.id]);
    for (let n = 0; n < 5; n++) await order();
    await priya.refresh();
    const [{ changes, orders }] = await Promise.all([priya.hold(), tom.act('ready', first)]);
    expect(changes.head).toBeNull();
    expect(changes.parts.flatMap((part) => part.orders)).toMatchObject([{ id: first.id, state: 'ready' }]);
    expect(orders).toHaveLength(6);
  });

  test('Lane: after 60 s without a network, the next poll brings all three orders paid meanwhile', async () => {
    const { priya, order } = await openBar(t);
    await priya.refresh();
    const paid = [await order(), await order(), await order()];
    t.clock.advance(MINUTE_MS);
    expect(ids((await priya.hold()).orders)).toEqual(ids(paid));
  });

  test('part refunds show, and finished orders leave after ten minutes', async () => {
    const { night, priya, order } = await openBar(t);
    const [two, gone] = [await order([[night.drink, 2]]), await order()];
    await priya.act('collect', gone);
    await priya.refresh();
    await refund(two, [{ orderLineId: two.lines[0]!.id, qty: 1 }]);
    expect((await priya.hold()).orders).toHaveLength(2);
    t.clock.advance(10 * MINUTE_MS);
    expect((await priya.refresh()).orders).toMatchObject([
      { id: two.id, lines: [{ qty: 1, refundedQty: 1 }] },
    ]);
  });
});

describe('access', () => {
  test('staff are offered only their own outlets, and editors all', async () => {
    const { night, priya } = await openBar(t);
    expect(await priya.staff.call(listMyLanes)).toMatchObject([
      { id: night.event.id, outlets: [{ laneCode: 'A' }] },
    ]);
    expect(await (await t.person('lane_staff')).call(listMyLanes)).toEqual([]);
    expect((await (await t.person('editor')).call(listMyLanes))[0]!.outlets).toHaveLength(2);
    t.clock.set('2027-01-10T05:01:00Z');
    expect(await priya.staff.call(listMyLanes)).toEqual([]);
  });

  test("another lane's staff see and do nothing here, even by way of their own lane", async () => {
    const { night, params, order } = await openBar(t);
    const paid = await order([night.beer]);
    const staff = await t.person('lane_staff', { outletIds: [night.stall.id] });
    const own = { ...params, outletId: night.stall.id };
    const attempts = (lane: typeof params) => [
      laneDevice(staff, lane).act('ready', paid),
      laneDevice(staff, lane).act('fail_id', paid, { restock: true }),
      staff.call(markSoldOut, { params: { ...lane, id: night.beer.id }, body: { soldOut: true } }),
      staff.call(acknowledgeLaneConflict, { params: { ...lane, id: randomUUID() } }),
    ];
    const statuses = async (calls: Promise<unknown>[]) =>
      new Set((await Promise.all(calls.map(refusalOf))).map(({ status }) => status));
    const query = { code: paid.collectionCode! };
    expect(
      await statuses([
        ...attempts(params),
        laneDevice(staff, params).refresh(),
        staff.call(listLaneItems, { params }),
        staff.call(pauseLane, { params, body: { paused: true } }),
        staff.call(findByCollectionCode, { params, query }),
        staff.call(listLaneConflicts, { query: {} }),
      ]),
    ).toEqual(new Set([403]));
    expect(await statuses(attempts(own))).toEqual(new Set([404]));
    expect(await staff.call(findByCollectionCode, { params: own, query })).toEqual({
      match: 'elsewhere',
      outletName: 'Main Bar',
      laneCode: 'A',
    });
    expect((await asFanSeesIt(paid)).state).toBe('paid');
  });
});

describe('handing over', () => {
  test('each step is recorded, a repeat does nothing, and a second try says when and by whom', async () => {
    const { params, priya, tom, order } = await openBar(t);
    const paid = await order();
    await priya.act('ready', paid);
    expect((await tom.act('start', paid)).order.state).toBe('ready');
    t.clock.advance(7 * MINUTE_MS);
    const id = randomUUID();
    expect((await priya.act('collect', paid, { id })).outcome).toBe('done');
    expect((await priya.act('collect', paid, { id, ...offline() })).outcome).toBe('done');
    expect(await tom.act('collect', paid)).toMatchObject({
      outcome: 'refused',
      message: 'Already collected at 17:07, handed over by Priya.',
    });
    expect((await stepsOf(paid)).slice(-4)).toMatchObject([
      { state: 'paid' },
      ...['preparing', 'ready', 'collected'].map((state) => ({ state, actorId: priya.staff.id })),
    ]);

    const find = (code: string) => tom.staff.call(findByCollectionCode, { params, query: { code } });
    const typed = ` ${paid.collectionCode!.toLowerCase().replace(/^.../, '$& ')}`;
    expect(await find(typed)).toMatchObject({
      match: 'here',
      order: { state: 'collected', collectedBy: 'Priya' },
    });
    expect(await find(paid.orderCode)).toEqual({ match: 'none' });
  });

  test('a refunded order says so, and a part refund stops the hand-over until it has been seen', async () => {
    const { night, priya, order } = await openBar(t);
    const [cancelled, two] = [await order(), await order([[night.drink, 2]])];
    await cancel(cancelled);
    expect((await priya.act('collect', cancelled)).message).toBe('Refunded at 17:00. Do not hand it over.');
    expect((await priya.act('start', cancelled)).outcome).toBe('refused');
    await refund(two, [{ orderLineId: two.lines[0]!.id, qty: 1 }]);
    expect((await priya.act('collect', two, { itemCount: 2 })).outcome).toBe('refused');
    expect((await priya.act('collect', two, { itemCount: 1 })).outcome).toBe('done');
  });

  test('undo lasts two minutes from each marking, is recorded, moves no money, and never reopens cancelling', async () => {
    const { priya, tom, order } = await openBar(t);
    const paid = await order();
    await priya.act('ready', paid);
    t.clock.advance(2 * MINUTE_MS);
    expect((await tom.act('undo', paid, { from: 'ready' })).order.state).toBe('preparing');
    expect((await stepsOf(paid)).at(-1)).toEqual({
      state: 'preparing',
      actorId: tom.staff.id,
      note: 'Undid Ready.',
    });
    expect((await refusalOf(cancel(paid))).status).toBe(409);

    await priya.act('ready', paid);
    t.clock.advance(5 * MINUTE_MS);
    await priya.act('collect', paid);
    expect((await priya.act('undo', paid, { from: 'ready' })).outcome).toBe('refused');
    expect((await priya.act('undo', paid, { from: 'collected' })).order.state).toBe('ready');
    expect((await priya.act('undo', paid, { from: 'ready' })).message).toContain('too late');
    await priya.act('collect', paid);
    t.clock.advance(2 * MINUTE_MS + 1000);
    expect((await priya.act('undo', paid, { from: 'collected' })).message).toContain('too late');
    expect(await asFanSeesIt(paid)).toMatchObject({ state: 'collected', refundedCardPence: 0 });
  });

  test('a failed ID check refunds just the restricted lines, once, to card and credit', async () => {
    const { night, priya, order } = await openBar(t);
    await night.setStock(night.beer, 5);
    const mixed = await order([[night.beer, 2], night.hotDog], 500);
    await priya.act('ready', mixed);
    const action = { id: randomUUID(), restock: true };
    await priya.act('fail_id', mixed, action);
    expect((await priya.act('fail_id', mixed, action)).outcome).toBe('done');
    expect((await priya.act('fail_id', mixed, { restock: true })).outcome).toBe('refused');
    await t.sweep();
    expect(await asFanSeesIt(mixed)).toMatchObject({
      state: 'ready',
      refundedCardPence: 800,
      refundedCreditPence: 400,
    });
    expect(await creditOf(t, mixed.fan)).toBe(400);
    expect(
      await t.db.selectFrom('refunds').select(['state', 'reason']).where('orderId', '=', mixed.id).execute(),
    ).toEqual([{ state: 'succeeded', reason: 'Failed ID check' }]);
    expect((await freshMenu(t, night)).items.find(({ id }) => id === night.beer.id)!.stockLeft).toBe(5);

    const [onlyBeer, drunk] = [await order([night.beer]), await order([night.beer])];
    expect((await priya.act('fail_id', onlyBeer, { restock: false })).order.state).toBe('refunded');
    await priya.act('collect', drunk);
    expect((await priya.act('fail_id', drunk, { restock: false })).outcome).toBe('refused');
  });

  test.runIf(serverUrl)('two devices scanning one code at once hand it over once', async () => {
    const { priya, tom, order } = await openBar(t);
    for (let round = 0; round < 8; round++) {
      const paid = await order();
      const results = await Promise.all(
        [priya, tom, priya, tom].map((device) => device.act('collect', paid)),
      );
      expect(results.map(({ outcome }) => outcome).sort()).toEqual(['done', 'refused', 'refused', 'refused']);
    }
  });

  test.runIf(serverUrl)(
    'a fan cancelling as the lane hands over gets the goods or the money, never both',
    async () => {
      const { priya, order } = await openBar(t);
      for (let round = 0; round < 12; round++) {
        const paid = await order();
        const [cancelled, { outcome }] = await Promise.all([
          cancel(paid).then(
            () => true,
            () => false,
          ),
          priya.act('collect', paid),
        ]);
        expect(outcome).toBe(cancelled ? 'refused' : 'done');
        expect((await asFanSeesIt(paid)).state).toBe(cancelled ? 'refunded' : 'collected');
      }
    },
  );
});

describe('actions sent after working offline', () => {
  test('keep the time at which they were done, unless it cannot be true', async () => {
    const { priya, order } = await openBar(t);
    const [first, second] = [await order(), await order()];
    t.clock.advance(MINUTE_MS);
    const then = offline();
    t.clock.advance(8 * MINUTE_MS);
    expect((await priya.act('collect', first, then)).order.markedAt).toContain('T17:01');
    expect((await stepsOf(first)).at(-1)!.note).toBe('Done offline at 17:01.');
    const { order: future } = await priya.act('collect', second, { offlineAt: '2027-06-01T12:00:00Z' });
    expect(future.markedAt).toContain('2027-01-09T17:09');
  });

  test('raise each conflict once, for the lane until it has seen it and the manager until it is resolved', async () => {
    const { night, params, priya, tom, order } = await openBar(t);
    const [refunded, twice, part] = [await order(), await order(), await order([[night.drink, 2]])];
    await refund(refunded);
    await tom.act('collect', twice);
    await refund(part, [{ orderLineId: part.lines[0]!.id, qty: 1 }]);
    for (const paid of [refunded, twice, part]) {
      t.clock.advance(MINUTE_MS);
      const action = { id: randomUUID(), itemCount: paid.lines[0]!.qty, ...offline() };
      expect((await priya.act('collect', paid, action)).outcome).toBe('conflict');
      expect((await priya.act('collect', paid, action)).outcome).toBe('conflict');
    }
    expect((await asFanSeesIt(refunded)).state).toBe('refunded');
    expect((await asFanSeesIt(part)).state).toBe('collected');
    const { conflicts } = await tom.refresh();
    expect(conflicts).toMatchObject([
      { kind: 'part_refunded', orderCode: part.orderCode, staffName: 'Priya' },
      { kind: 'collected_twice', orderCode: twice.orderCode },
      { kind: 'refunded', orderCode: refunded.orderCode },
    ]);

    const manager = await t.person('editor', { displayName: 'Mo' });
    await tom.staff.call(acknowledgeLaneConflict, { params: { ...params, id: conflicts[0]!.id } });
    const resolve = (note: string) =>
      manager.call(resolveLaneConflict, { params: { id: conflicts[1]!.id }, body: { note } });
    await resolve('Written off');
    expect(await resolve('Again')).toMatchObject({ resolvedBy: 'Mo', resolution: 'Written off' });
    expect((await priya.refresh()).conflicts).toMatchObject([{ kind: 'refunded' }]);
    const open = await manager.call(listLaneConflicts, {
      query: { eventId: params.eventId, status: 'open' },
    });
    expect(open).toMatchObject({ total: 2, data: [{ kind: 'part_refunded' }, { kind: 'refunded' }] });
  });

  test("an undone tap takes back its own hand-over or conflict, and never a colleague's hand-over", async () => {
    const { priya, tom, order } = await openBar(t);
    const [own, colleagues] = [await order(), await order()];
    await tom.act('collect', colleagues);
    const then = offline();
    t.clock.advance(9 * MINUTE_MS);
    for (const paid of [own, colleagues]) {
      const id = randomUUID();
      await priya.act('collect', paid, { id, ...then });
      await priya.act('undo', paid, { from: 'collected', actionId: id, ...then });
    }
    expect((await asFanSeesIt(own)).state).toBe('ready');
    expect((await asFanSeesIt(colleagues)).state).toBe('collected');
    expect((await priya.refresh()).conflicts).toEqual([]);
  });
});

test('sold out and paused reach the menu within a second, stop checkout, and can be taken back', async () => {
  const { night, params, priya, tom, order } = await openBar(t);
  const mark = (soldOut: boolean) =>
    priya.staff.call(markSoldOut, { params: { ...params, id: night.beer.id }, body: { soldOut } });
  const pause = (paused: boolean) => priya.staff.call(pauseLane, { params, body: { paused } });
  const menuASecondLater = () => (t.clock.advance(1000), t.guest.call(getMenu, { params }));
  await Promise.all([menuASecondLater(), tom.refresh()]);
  await mark(true);
  expect((await menuASecondLater()).items.filter((item) => !item.available)).toMatchObject([
    { name: 'Lager' },
  ]);
  expect((await tom.staff.call(listLaneItems, { params })).filter((item) => item.soldOut)).toMatchObject([
    { name: 'Lager' },
  ]);
  expect((await refusalOf(order([night.beer]))).status).toBe(409);
  await mark(false);
  expect((await Promise.all([tom.hold(), pause(true)]))[0].paused).toBe(true);
  expect((await menuASecondLater()).outlets.filter((outlet) => outlet.paused)).toMatchObject([
    { name: 'Main Bar' },
  ]);
  expect((await refusalOf(order([night.beer]))).status).toBe(409);
  await pause(false);
  expect((await order([night.beer])).state).toBe('paid');
});

test('the board shows order codes alone, to anyone, until they are collected', async () => {
  const { params, priya, order } = await openBar(t);
  const [ready, started] = [await order(), await order(), await order()];
  await priya.act('ready', ready);
  await priya.act('start', started);
  const board = await t.guest.call(watchBoard, { params, query: {} });
  expect(board.value).toEqual({ ready: [ready.orderCode], preparing: [started.orderCode] });
  const [next] = await Promise.all([
    t.guest.call(watchBoard, { params, query: { seen: board.tag } }),
    priya.act('collect', ready),
  ]);
  expect(next.value.ready).toEqual([]);
  expect(await (await fetch(t.url + boardPath(params))).text()).toContain('Main Bar');
  expect((await fetch(t.url + boardPath({ ...params, outletId: randomUUID() }))).status).toBe(404);
});
