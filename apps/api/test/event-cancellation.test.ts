import { getEventOutstanding, getHome, placeCheckout, setEventState } from '@arena/shared';
import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import { atomically } from '../src/services/arena';
import { settleCancelledEvents } from '../src/services/events/cancellation';
import { moveOrders } from '../src/services/orders/transitions';
import { serverUrl } from './support/databases';
import { launch, refusalOf, useArena, type Person } from './support/harness';
import { makeNight, type Night } from './support/night';
import { buy, checkOut, creditOf, pay, requestFor, reread } from './support/ordering';

const t = useArena();
let night: Night;
let editor: Person;
beforeEach(async () => {
  night = await makeNight(t);
  editor = await t.person('editor');
});

const setStatus = (status) =>
  editor.call(setEventState, { params: { id: night.event.id }, body: { status } });
const outstanding = () => editor.call(getEventOutstanding, { params: { id: night.event.id } });
const advance = (arena, checkout, to) =>
  atomically(arena, (tx) => moveOrders(tx, { orderIds: [checkout.orders[0].id], to, actorId: editor.id }));
const stateOf = async (fan, checkout) => (await reread(fan, checkout)).orders.map((order) => order.state);

/** By the processor's own records. */
async function cardRefunds() {
  const rows = await t.db
    .selectFrom('sandboxRefunds as r')
    .innerJoin('checkouts as c', 'c.paymentRef', 'r.paymentRef')
    .select('r.amountPence')
    .where('c.eventId', '=', night.event.id)
    .orderBy('r.amountPence')
    .execute();
  return rows.map((row) => row.amountPence);
}

async function buyDrinks(count: number) {
  const fan = await t.person();
  for (let bought = 0; bought < count; bought++) await buy(t, fan, night, [night.drink]);
}

test('every uncollected order is refunded once, to where its money came from', async () => {
  const fan = await t.person('visitor', { creditPence: 500 });
  const paid = await buy(t, fan, night, [night.drink, night.shirt]);
  const ready = await buy(t, fan, night, [night.beer]);
  const collected = await buy(t, fan, night, [night.hotDog]);
  await advance(t.arena, ready, 'ready');
  await advance(t.arena, collected, 'collected');
  expect(await outstanding()).toMatchObject({ uncollectedOrders: 3, uncollectedPence: 2800 });

  for (let round = 0; round < 2; round++) {
    await setStatus('cancelled');
    await t.sweep();
  }
  expect(await stateOf(fan, paid)).toEqual(['refunded', 'refunded']);
  expect(await stateOf(fan, ready)).toEqual(['refunded']);
  expect(await stateOf(fan, collected)).toEqual(['collected']);
  expect(await cardRefunds()).toEqual([200, 600, 1500]);
  expect(await creditOf(t, fan)).toBe(500);
  expect(Object.values(await outstanding())).toEqual([0, 0, 0, 0, 0]);
});

test('payments under way stop, no more start, and Home says so', async () => {
  const [fan, latecomer] = [await t.person(), await t.person()];
  const unpaid = await checkOut(t, fan, night, [night.drink]);
  const tooLate = await requestFor(t, latecomer, night, [night.drink]);
  await setStatus('cancelled');
  await t.sweep();

  expect(await stateOf(fan, unpaid)).toEqual(['cancelled']);
  expect(await pay(t, unpaid)).toMatchObject({ state: 'cancelled', cancelReason: 'event_cancelled' });
  expect((await refusalOf(latecomer.call(placeCheckout, { body: tooLate }))).status).toBe(409);
  const home = await t.guest.call(getHome, { params: { eventId: night.event.id } });
  expect(home).toMatchObject({ event: { status: 'cancelled' }, orderBy: [] });
  expect((await refusalOf(setStatus('published'))).code).toBe('event_cancelled');
});

test('a payment that was being captured at that moment is refunded afterwards', async () => {
  const fan = await t.person();
  const checkout = await checkOut(t, fan, night, [night.drink]);
  const processor = t.arena.processor!;
  const capture = processor.capture.bind(processor);
  vi.spyOn(processor, 'capture').mockImplementationOnce(async (payment) => {
    await capture(payment);
    throw new Error('The answer was lost');
  });
  expect((await pay(t, checkout)).state).toBe('paying');
  await setStatus('cancelled');
  await settleCancelledEvents(t.arena);

  t.clock.advance(60_000);
  for (let round = 0; round < 3; round++) await t.sweep();
  expect(await stateOf(fan, checkout)).toEqual(['refunded']);
  expect(await cardRefunds()).toEqual([700]);
});

test('a server that stops halfway finishes after a restart', async () => {
  await buyDrinks(5);
  await setStatus('cancelled');
  let refunded = 0;
  const stopping = {
    ...t.arena.changes,
    announce: (topic: string) => void (topic.startsWith('orders:') && refunded++),
    get closed() {
      return refunded >= 2;
    },
  };
  await settleCancelledEvents({ ...t.arena, changes: stopping });
  expect(await outstanding()).toMatchObject({ uncollectedOrders: 3, refundsPending: 2 });

  await t.stop();
  Object.assign(t, await launch(t.env, t.clock));
  await t.sweep();
  await t.sweep();
  expect(await cardRefunds()).toEqual([700, 700, 700, 700, 700]);
});

test.runIf(serverUrl)(
  'an order that is being handed over as the sweep reaches it is not refunded',
  async () => {
    const fan = await t.person();
    const checkout = await buy(t, fan, night, [night.drink]);
    await setStatus('cancelled');
    let sweeping;
    await atomically(t.arena, async (tx) => {
      await advance(tx, checkout, 'collected');
      sweeping = settleCancelledEvents(t.arena);
      const waiting = sql`select 1 from pg_stat_activity where wait_event_type = 'Lock' and datname = current_database()`;
      await expect.poll(async () => (await waiting.execute(t.db)).rows, { timeout: 10_000 }).toHaveLength(1);
    });
    await sweeping;
    expect(await stateOf(fan, checkout)).toEqual(['collected']);
  },
);
