import { CallFailure } from '@arena/api-client';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { freshStorage } from './databases';
import { launch, START, type TestArena } from './launch';

export * from './launch';

/** A server on a new database for the whole file. Tests keep apart by making their own venues and people. */
export function useArena(env: Record<string, string> = {}) {
  const t = {} as TestArena;
  let storage: Awaited<ReturnType<typeof freshStorage>>;
  beforeAll(async () => {
    storage = await freshStorage();
    Object.assign(t, await launch({ ...storage.env, ...env }));
  });
  beforeEach(() => t.clock.set(START));
  afterAll(async () => {
    await t.stop?.();
    await storage?.discard();
  });
  return t;
}

/** The failure of a call that must not succeed. */
export async function refusalOf(call: Promise<unknown>): Promise<CallFailure> {
  const outcome = await call.then(
    (value) => new Error(`Expected a refusal, and got ${JSON.stringify(value)}`),
    (error) => error,
  );
  if (outcome instanceof CallFailure) return outcome;
  throw outcome;
}
