import { placeCheckout, watchOrders } from '@arena/shared';
import { sql } from 'kysely';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { findPostgres } from '../../../scripts/find-tools.js';
import { startScratchPostgres } from '../../../scripts/scratch-postgres.js';
import { checkBooks } from '../src/services/books/check-books';
import { topics } from '../src/services/watching';
import { freshStorage, serverUrl } from './support/databases';
import { launch, refusalOf, type TestArena } from './support/harness';
import { openBar } from './support/lane';
import { checkOut, pay, requestFor } from './support/ordering';

const PATIENCE_MS = 20_000;

// It crashes a PostgreSQL of its own, and so runs with the other tests that need a server.
describe.runIf(serverUrl)('two servers whose database restarts', () => {
  let postgres, storage;
  let first: TestArena, second: TestArena;
  beforeAll(async () => {
    [postgres, storage] = await Promise.all([startScratchPostgres(findPostgres()), freshStorage()]);
    const env = { ...storage.env, DATABASE_URL: postgres.url, ARENA_LOG_LEVEL: 'silent' };
    [first, second] = [await launch(env), await launch(env)];
  });
  afterAll(async () => {
    await Promise.all([first?.stop(), second?.stop(), storage?.discard()]);
    postgres?.stop();
  });

  const sessions = async (condition: string) =>
    (await sql`select pid from pg_stat_activity where ${sql.raw(condition)}`.execute(first.db)).rows;

  /** Resolves once the second server is holding the fan's poll, and has read their orders for it. */
  async function holdPollOnSecond(fan) {
    const client = second.clientFor(fan.token);
    const { tag } = await client.call(watchOrders, { query: {} });
    const listen = vi.spyOn(second.arena.changes, 'listen');
    const answer = client.call(watchOrders, { query: { seen: tag } });
    await vi.waitFor(() => expect(listen).toHaveBeenCalled(), PATIENCE_MS);
    listen.mockRestore();
    await client.call(watchOrders, { query: {} });
    return { state: answer.then(({ value }) => value[0].state) };
  }

  test('answer 503 meanwhile, sign nobody out, and then carry on with what was under way', async () => {
    const { night, priya, order } = await openBar(first);
    const [paid, payer, latecomer] = [await order(), await first.person(), await first.person()];
    const unpaid = await checkOut(first, payer, night, [night.drink]);
    const body = await requestFor(first, latecomer, night, [night.drink]);
    const poll = await holdPollOnSecond(paid.fan);

    // The lane's action is in the middle of its transaction when the database goes.
    const blocker = new pg.Client(postgres.url).on('error', () => {});
    await blocker.connect();
    await blocker.query(`begin; select from orders where id = '${paid.id}' for update`);
    const interrupted = refusalOf(priya.act('ready', paid));
    await vi.waitFor(
      async () => expect(await sessions(`wait_event_type = 'Lock'`)).toHaveLength(1),
      PATIENCE_MS,
    );
    await postgres.crash();

    const meanwhile = [
      interrupted,
      refusalOf(latecomer.call(placeCheckout, { body })),
      refusalOf(pay(first, unpaid)),
    ];
    for (const failure of await Promise.all(meanwhile))
      expect(failure).toMatchObject({ kind: 'server', status: 503, code: 'unavailable', retryAfterMs: 1000 });
    expect((await fetch(`${second.url}/health`)).status).toBe(503);

    await postgres.start();
    expect((await fetch(`${second.url}/health`)).status).toBe(200);
    expect(await priya.act('ready', paid)).toMatchObject({ outcome: 'done' });
    expect(await poll.state).toBe('ready');
    expect(await pay(first, unpaid)).toMatchObject({ state: 'paid' });
    expect(await latecomer.call(placeCheckout, { body })).toMatchObject({ state: 'open' });
    expect((await checkBooks(first.arena)).problems).toEqual([]);
  });

  test('wake their held polls once it is back, and hear from each other again', async () => {
    const topic = topics.ordersOf('someone');
    const woken = vi.fn();
    await vi.waitFor(
      async () => expect(await sessions(`query ~ '^(listen|select pg_notify)'`)).toHaveLength(2),
      PATIENCE_MS,
    );
    second.arena.changes.listen([topic], woken);
    await postgres.crash();
    await postgres.start();
    await vi.waitFor(() => expect(woken).toHaveBeenCalledTimes(1), PATIENCE_MS);
    first.arena.changes.announce(topic);
    await vi.waitFor(() => expect(woken).toHaveBeenCalledTimes(2), PATIENCE_MS);
  });
});
