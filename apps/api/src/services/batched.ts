import DataLoader from 'dataloader';
import type { Db } from '../data/database';
import { brokenConstraint, isDeadlock } from '../data/errors';
import type { Arena } from './arena';

/** How long calls gather behind a batch that has not finished, in case it is stuck on a lock. */
const LONGEST_WAIT_MS = 20;

type HasDb = Pick<Arena, 'db'>;
type Run<Key, Result, Scope> = (arena: Scope, keys: readonly Key[]) => Promise<Result[]>;

/** The database undid the whole batch, so each call is tried alone and only the one at fault fails. */
async function runSharingNoFault<Key, Result, Scope extends HasDb>(
  run: Run<Key, Result, Scope>,
  arena: Scope,
  keys: readonly Key[],
): Promise<(Result | Error)[]> {
  try {
    return await run(arena, keys);
  } catch (error) {
    if (keys.length === 1 || arena.db.isTransaction || !(brokenConstraint(error) || isDeadlock(error)))
      throw error;
    return Promise.all(
      keys.map((key) =>
        run(arena, [key]).then(
          ([result]) => result as Result,
          (alone: Error) => alone,
        ),
      ),
    );
  }
}

function createLoader<Key, Result, Scope extends HasDb>(
  run: Run<Key, Result, Scope>,
  arena: Scope,
  maxBatchSize: number,
): DataLoader<Key, Result> {
  let running = 0;
  let sendNext: (() => void) | null = null;
  async function load(keys: readonly Key[]): Promise<(Result | Error)[]> {
    running++;
    try {
      return await runSharingNoFault(run, arena, keys);
    } finally {
      running--;
      sendNext?.();
    }
  }
  function batchScheduleFn(dispatch: () => void): void {
    sendNext?.();
    if (running === 0) return void setImmediate(dispatch);
    const timer = setTimeout(() => sendNext?.(), LONGEST_WAIT_MS);
    sendNext = () => {
      clearTimeout(timer);
      sendNext = null;
      setImmediate(dispatch);
    };
  }
  return new DataLoader(load, { cache: false, maxBatchSize, batchScheduleFn });
}

/**
 * Joins simultaneous calls into one round trip, and one commit. A lone call goes at once, and nothing is cached.
 * `run` writes all or nothing, and returns one result per key, in order. A batch that reaches `size` goes at once too.
 */
export function batched<Key, Result, Scope extends HasDb = Arena>(
  run: Run<Key, Result, Scope>,
  { size = 100 } = {},
): (arena: Scope, key: Key) => Promise<Result> {
  const loaders = new WeakMap<Db, DataLoader<Key, Result>>();
  return (arena, key) => {
    let loader = loaders.get(arena.db);
    if (!loader) loaders.set(arena.db, (loader = createLoader(run, arena, size)));
    return loader.load(key);
  };
}
