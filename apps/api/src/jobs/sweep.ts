import type { Arena } from '../services/arena';

/** A service that runs on a timer in every process, so it must be safe to run twice at once. */
export interface Sweep {
  name: string;
  everyMs: number;
  run(arena: Arena): Promise<unknown>;
}

/** Returns the way to stop them, which waits for any that are running. */
export function startSweeps(arena: Arena, sweeps: Sweep[]): () => Promise<void> {
  const running = new Map<Sweep, Promise<unknown>>();
  const timers = sweeps.map((sweep) => {
    const tick = (): void => {
      if (running.has(sweep)) return;
      const run = sweep
        .run(arena)
        .catch((err: unknown) => arena.log.error({ err, sweep: sweep.name }, 'sweep failed'));
      running.set(
        sweep,
        run.finally(() => running.delete(sweep)),
      );
    };
    tick();
    return setInterval(tick, sweep.everyMs);
  });
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
