import DataLoader from 'dataloader';
import type { Db } from '../data/database';
import type { Arena } from './arena';

/**
 * Joins the calls made in one turn of the event loop into one query. Nothing is cached or delayed, but under load
 * a round trip serves many requests. `run` returns one result per key, in order.
 */
export function batched<Key, Result>(
  run: (arena: Arena, keys: readonly Key[]) => Promise<Result[]>,
): (arena: Arena, key: Key) => Promise<Result> {
  const loaders = new WeakMap<Db, DataLoader<Key, Result>>();
  return (arena, key) => {
    let loader = loaders.get(arena.db);
    if (!loader) {
      loader = new DataLoader((keys) => run(arena, keys), {
        cache: false,
        maxBatchSize: 200,
        batchScheduleFn: setImmediate,
      });
      loaders.set(arena.db, loader);
    }
    return loader.load(key);
  };
}
