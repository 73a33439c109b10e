import type { Logger } from 'pino';
import type { ChangeFeed } from '../data/change-feed';
import type { Db } from '../data/database';
import { isDeadlock } from '../data/errors';
import type { Settings } from '../settings';
import type { PaymentProcessor } from './payments/processor';

export interface Clock {
  now(): number;
}

/** All that a service is handed. */
export interface Arena {
  db: Db;
  clock: Clock;
  settings: Settings;
  log: Logger;
  changes: ChangeFeed;
  /** Null while card payments are not set up. */
  processor: PaymentProcessor | null;
}

export const nowInstant = (arena: Arena): string => new Date(arena.clock.now()).toISOString();

/** For work that writes all or nothing, and so is safe to run again when the database breaks a deadlock. */
export async function retryingDeadlocks<T>(work: () => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await work();
    } catch (error) {
      if (!isDeadlock(error) || attempt === 4) throw error;
    }
  }
}

/**
 * Runs `work` in a transaction, or in the one already open. Changes are announced after the commit.
 * Use only `tx` inside, and make no network call: the embedded database has a single connection.
 */
export async function atomically<T>(arena: Arena, work: (tx: Arena) => Promise<T>): Promise<T> {
  if (arena.db.isTransaction) return work(arena);
  return retryingDeadlocks(async () => {
    const topics: string[] = [];
    const changes = { ...arena.changes, announce: (...more: string[]) => void topics.push(...more) };
    const result = await arena.db.transaction().execute((db) => work({ ...arena, db, changes }));
    [...new Set(topics)].forEach((topic) => arena.changes.announce(topic));
    return result;
  });
}

/** Something made once per running server, such as a cache. Nothing that matters may live only there. */
export function oncePerArena<T>(make: () => T): (arena: Arena) => T {
  const made = new WeakMap<Settings, T>();
  return ({ settings }) => {
    if (!made.has(settings)) made.set(settings, make());
    return made.get(settings) as T;
  };
}
