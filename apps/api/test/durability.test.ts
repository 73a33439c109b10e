import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { createArenaClient } from '@arena/api-client';
import { getCheckout, placeCheckout } from '@arena/shared';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../../scripts/scratch-postgres.js';
import { checkBooks } from '../src/services/books/check-books';
import { freshStorage, serverUrl } from './support/databases';
import { launch } from './support/harness';
import { makeNight } from './support/night';
import { pay, requestFor } from './support/ordering';

const ARENA = ['--import', 'tsx', 'apps/api/src/cli/arena.ts'];

async function serve(env: Record<string, string>) {
  const url = `http://127.0.0.1:${env.PORT}`;
  const child = spawn(process.execPath, [...ARENA, 'serve'], {
    env: { ARENA_PAYMENTS: 'sandbox', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let log = '';
  child.stdout.on('data', (chunk) => (log += chunk));
  onTestFinished(() => void child.kill('SIGKILL'));
  await vi.waitFor(() => fetch(`${url}/health`), { timeout: 90_000, interval: 200 });
  return {
    child,
    url,
    log: () => log,
    clientFor: (token) => createArenaClient({ baseUrl: url, tokens: { read: () => token } }),
  };
}

async function storage() {
  const { env, discard } = await freshStorage();
  onTestFinished(discard);
  return env;
}

describe.skipIf(serverUrl)('the embedded database', () => {
  test('reaches the disk on each commit', async () => {
    const t = await launch(await storage());
    const fsync = vi.spyOn(fs, 'fsyncSync');
    syncBuiltinESMExports();
    for (const name of ['a', 'b', 'c']) await t.db.insertInto('markers').values({ name }).execute();
    expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(3);
    fsync.mockRestore();
    syncBuiltinESMExports();
    await t.stop();
  });

  test('refuses a second process', async () => {
    const t = await launch(await storage());
    await expect(launch(t.env)).rejects.toThrow(/Another arena process is using/);
    await t.stop();
  });
});

test(
  'after kill -9 in mid-order the server starts unaided, with nothing lost',
  { timeout: 240_000 },
  async () => {
    const env = { ...(await storage()), PORT: String(await freePort()) };
    const setUp = await launch({ ...env, PORT: '0' }, Date);
    const hoursAway = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();
    const night = await makeNight(setUp, {
      capacity: 10_000,
      event: { doorsAt: hoursAway(1), startsAt: hoursAway(2), endsAt: hoursAway(5) },
    });
    await setUp.db
      .updateTable('slots')
      .set({ startsAt: hoursAway(3) })
      .execute();
    const fans = await Promise.all(Array.from({ length: 6 }, () => setUp.person()));
    const request = await requestFor(setUp, fans[0], night, [night.drink, night.shirt]);
    await setUp.stop();

    const first = await serve(env);
    const acknowledged = [];
    await Promise.allSettled(
      fans.map(async ({ token }) => {
        for (;;) {
          const checkout = await first
            .clientFor(token)
            .call(placeCheckout, { body: { ...request, idempotencyKey: randomUUID() } });
          if ((await pay({ guest: first.clientFor(null) }, checkout)).state === 'paid')
            acknowledged.push({ token, checkout });
          if (acknowledged.length >= 20) first.child.kill('SIGKILL');
        }
      }),
    );
    expect(acknowledged.length).toBeGreaterThanOrEqual(20);
    for (const secret of [
      fans[0].token,
      fans[0].email,
      acknowledged[0].checkout.paymentPath.split('/').at(-1),
    ]) {
      expect(first.log()).not.toContain(secret);
    }

    const second = await serve(env);
    for (const { token, checkout } of acknowledged) {
      expect((await second.clientFor(token).call(getCheckout, { params: { id: checkout.id } })).state).toBe(
        'paid',
      );
    }
    second.child.kill('SIGTERM');
    expect(await once(second.child, 'exit')).toEqual([0, null]);

    const later = await launch({ ...env, PORT: '0' }, { now: () => Date.now() + 11 * 60_000 });
    await later.sweep();
    const unsettled = await later.db
      .selectFrom('checkouts')
      .select('id')
      .where('state', 'in', ['open', 'claimed'])
      .execute();
    const books = await checkBooks(later.arena);
    await later.stop();
    expect([unsettled, books.problems]).toEqual([[], []]);
  },
);
