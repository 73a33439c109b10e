import { getProfile, listVenues, MINUTE_MS, placeCheckout, watchOrders } from '@arena/shared';
import { expect, test, vi } from 'vitest';
import { MOST_AT_WORK, REQUESTS_PER_MINUTE } from '../src/http/crowd-control';
import { readMenu } from '../src/services/shop/menu';
import { refusalOf, useArena } from './support/harness';
import { openBar } from './support/lane';
import { makeNight } from './support/night';
import { checkOut, pay, requestFor, reread } from './support/ordering';

const METRICS_TOKEN = 'a-long-enough-metrics-token';
const t = useArena({ ARENA_METRICS_TOKEN: METRICS_TOKEN });

test('an overloaded server says when to come back, still serves lanes and payments, and the client backs off', async () => {
  const [{ night, priya }, payer, latecomer] = [await openBar(t), await t.person(), await t.person()];
  const checkout = await checkOut(t, payer, night, [night.drink]);
  const body = await requestFor(t, latecomer, night, [night.drink]);

  // Requests for a menu that is slow to load pile up behind it.
  let finishLoading;
  const slow = await makeNight(t);
  const loading = new Promise((resolve) => (finishLoading = resolve));
  const stalled = {
    ...t.arena,
    db: new Proxy(t.db, {
      get: (db, key) =>
        key === 'executeQuery' ? (query) => loading.then(() => db.executeQuery(query)) : db[key].bind(db),
    }),
  };
  void readMenu(stalled, slow.event.id);
  const crowd = Array.from({ length: MOST_AT_WORK + 1 }, () =>
    fetch(`${t.url}/api/events/${slow.event.id}/menu`),
  );
  const turnedAway = await Promise.race(crowd);
  expect([turnedAway.status, turnedAway.headers.get('retry-after')]).toEqual([503, '2']);

  expect((await fetch(`${t.url}/api/venues?seen=only-held-polls-are-let-through`)).status).toBe(503);

  const patient = latecomer.call(placeCheckout, { body });
  expect(await pay(t, checkout)).toMatchObject({ state: 'paid' });
  const [queued] = (await priya.refresh()).orders;
  expect(await priya.act('ready', queued)).toMatchObject({ outcome: 'done' });
  expect((await reread(payer, checkout)).orders[0].state).toBe('ready');
  expect((await payer.call(watchOrders, { query: { seen: 'earlier' } })).value[0].state).toBe('ready');
  await vi.waitFor(
    async () => expect(await metrics(METRICS_TOKEN)).toContain('route="/api/checkouts",status="503"'),
    10_000,
  );
  finishLoading();
  expect((await Promise.all(crowd)).filter((response) => response.ok)).toHaveLength(MOST_AT_WORK);
  expect((await patient).state).toBe('open');
});

test('one account past its rate is refused, and others at the same address are not', async () => {
  const [noisy, neighbour] = [await t.person(), await t.person()];
  for (let sent = 0; sent < REQUESTS_PER_MINUTE.visitor; sent += 100) {
    await Promise.all(
      Array.from({ length: 100 }, () =>
        fetch(`${t.url}/api/orders/${noisy.id}`, {
          headers: { authorization: `Bearer ${noisy.token}` },
        }).then((response) => response.text()),
      ),
    );
  }
  expect(await refusalOf(noisy.call(getProfile))).toMatchObject({ status: 429, retryAfterMs: MINUTE_MS });
  expect((await neighbour.call(getProfile)).id).toBe(neighbour.id);
  expect(await t.guest.call(listVenues)).not.toEqual([]);
  t.clock.advance(MINUTE_MS);
  expect((await noisy.call(getProfile)).id).toBe(noisy.id);
});

const metrics = async (token: string) =>
  (await fetch(`${t.url}/metrics`, { headers: { authorization: `Bearer ${token}` } })).text();

test('metrics need their token', async () => {
  expect(await metrics(METRICS_TOKEN)).toContain('arena_unsettled{kind="failedRefunds"} 0');
  expect(await metrics((await t.person('editor')).token)).toContain('not_found');
});
