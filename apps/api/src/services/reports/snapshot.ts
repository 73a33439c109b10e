import type { Arena } from '../arena';

/** Runs several reads as of one moment, so that their figures agree while fans go on paying. */
export const inSnapshot = <T>(arena: Arena, read: (still: Arena) => Promise<T>): Promise<T> =>
  arena.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((db) => read({ ...arena, db }));
