import { DAY_MS, shiftInstant } from '@arena/shared';
import { nowInstant, type Arena } from '../arena';

/** Only tidies up: every read checks expiry for itself. A day without a guess forgives the earlier ones. */
export async function deleteExpiredSignIns(arena: Arena): Promise<void> {
  const now = nowInstant(arena);
  for (const table of ['sessions', 'authorizationCodes', 'mailLinks'] as const)
    await arena.db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  await arena.db.deleteFrom('passwordGuesses').where('nextAt', '<=', shiftInstant(now, -DAY_MS)).execute();
}
