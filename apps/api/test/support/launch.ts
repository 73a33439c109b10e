import { randomUUID } from 'node:crypto';
import { createArenaClient } from '@arena/api-client';
import { toInstant, type Role } from '@arena/shared';
import { SWEEPS } from '../../src/jobs';
import { openArena } from '../../src/open-arena';
import { startServer } from '../../src/server';
import { openSession } from '../../src/services/accounts/sessions';
import { addCredit } from '../../src/services/credit/ledger';
import { readSettings } from '../../src/settings';

/** Every test starts at 17:00 on this Saturday, and time stands still until the test moves it. */
export const START = Date.parse('2027-01-09T17:00:00Z');

export function testClock() {
  let now = START;
  return {
    now: () => now,
    set: (time: number | string) => void (now = new Date(time).getTime()),
    advance: (ms: number) => void (now += ms),
  };
}

/** One server process's worth of arena, over HTTP. Its sweeps run only when `sweep()` is called. */
export async function launch(env: Record<string, string>, clock = testClock()) {
  const settings = readSettings({ PORT: '0', ARENA_PAYMENTS: 'sandbox', ARENA_LOG_LEVEL: 'error', ...env });
  const arena = await openArena(settings, clock);
  const server = await startServer(arena, []);
  const url = `http://127.0.0.1:${settings.PORT}`;
  const clientFor = (token: string | null) =>
    createArenaClient({ baseUrl: url, tokens: { read: () => token } });

  async function person(
    role: Role = 'visitor',
    { creditPence = 0, outletIds = [] as string[], displayName = 'Sam' } = {},
  ) {
    const id = randomUUID();
    const email = `${id}@example.test`;
    await arena.db
      .insertInto('users')
      .values({ id, email, role, displayName, passwordHash: '', createdAt: toInstant(clock.now()) })
      .execute();
    for (const outletId of outletIds)
      await arena.db.insertInto('laneAssignments').values({ userId: id, outletId }).execute();
    if (creditPence)
      await addCredit(arena, {
        userId: id,
        kind: 'grant',
        changePence: creditPence,
        sourceId: randomUUID(),
        note: 'Test',
      });
    const token = await openSession(arena, id);
    return { id, role, email, token, ...clientFor(token) };
  }

  return {
    ...server,
    env,
    arena,
    db: arena.db,
    clock,
    url,
    clientFor,
    guest: clientFor(null),
    person,
    async sweep() {
      for (const sweep of SWEEPS) await sweep.run(arena);
    },
  };
}

export type TestArena = Awaited<ReturnType<typeof launch>>;
export type Person = Awaited<ReturnType<TestArena['person']>>;
