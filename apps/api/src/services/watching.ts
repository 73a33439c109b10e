import { LIMITS, type Held } from '@arena/shared';
import { LRUCache } from 'lru-cache';
import { oncePerArena, type Arena } from './arena';
import { digest } from './secrets';

/** Topics that more than one domain announces or listens to. */
export const topics = {
  /** Any of a person's orders changed. */
  ordersOf: (userId: string): string => `orders:${userId}`,
  /** A paid order, a pause or a sold-out mark at this outlet changed. */
  lane: (eventId: string, outletId: string): string => `lane:${eventId}:${outletId}`,
  /** An editor saved something: drops every `briefCache`. */
  edited: 'edited',
  /** A slot or event moved, which can change any order's ticket. */
  timetable: 'timetable',
};

/** Answers a held poll: at once if `read` gives something other than what was `seen`, else when it does or time is up. */
export async function holdUntilChanged<T>(
  arena: Arena,
  { watch, seen }: { watch: string[]; seen: string | undefined },
  read: () => Promise<T>,
): Promise<Held<T>> {
  let [stirred, timeUp] = [false, false];
  let wake = (): void => {};
  // Listening starts before the first read, so a change between the two is not missed.
  const stopListening = arena.changes.listen(watch, () => {
    stirred = true;
    wake();
  });
  const timer = setTimeout(() => {
    timeUp = true;
    wake();
  }, LIMITS.holdMs);
  try {
    for (;;) {
      stirred = false;
      const value = await read();
      const tag = digest(JSON.stringify(value)).slice(0, 16);
      if (tag !== seen || timeUp || arena.changes.closed) return { tag, value };
      if (!stirred) await new Promise<void>((resolve) => (wake = resolve));
    }
  } finally {
    clearTimeout(timer);
    stopListening();
  }
}

/**
 * Shares one load between everyone who asks for the same key within `ms`, or until an editor saves.
 * Age counts from the start of the load, by the arena's clock. Do not call it inside a transaction.
 */
export function briefCache<T>(
  ms: number,
  load: (arena: Arena, key: string) => Promise<T>,
): ((arena: Arena, key: string) => Promise<T>) & { forget(arena: Arena, key: string): void } {
  const state = oncePerArena(() => ({
    entries: new LRUCache<string, { at: number; value: Promise<T> }>({ max: 200 }),
    listening: false,
  }));
  const read = (arena: Arena, key: string): Promise<T> => {
    const cache = state(arena);
    if (!cache.listening) arena.changes.listen([topics.edited], () => cache.entries.clear());
    cache.listening = true;
    const now = arena.clock.now();
    const entry = cache.entries.get(key);
    if (entry && Math.abs(now - entry.at) < ms) return entry.value;
    const value = load(arena, key);
    cache.entries.set(key, { at: now, value });
    value.catch(() => cache.entries.delete(key));
    return value;
  };
  return Object.assign(read, {
    forget: (arena: Arena, key: string) => void state(arena).entries.delete(key),
  });
}
