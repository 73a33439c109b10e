import { DAY_MS, toInstant, type Role } from '@arena/shared';
import { statement } from '../../data/statement';
import { nowInstant, type Arena } from '../arena';
import { batched } from '../batched';
import { digest, newSecret } from '../secrets';

export const SESSION_MS = 180 * DAY_MS;

/** Whoever is making a request. */
export interface Actor {
  id: string;
  role: Role;
}

export interface SignedIn extends Actor {
  tokenHash: string;
}

export async function openSession(arena: Arena, userId: string, token = newSecret()): Promise<string> {
  await arena.db
    .insertInto('sessions')
    .values({ tokenHash: digest(token), userId, expiresAt: toInstant(arena.clock.now() + SESSION_MS) })
    .execute();
  return token;
}

const selectSessions = statement<SignedIn>(`
  select s.token_hash, u.id, u.role from sessions s join users u on u.id = s.user_id
  where s.token_hash = any($1::text[]) and s.expires_at > $2`);

const findByHash = batched(async (arena, hashes: readonly string[]) => {
  const rows = new Map(
    (await selectSessions(arena.db, hashes, nowInstant(arena))).map((row) => [row.tokenHash, row]),
  );
  return hashes.map((hash) => rows.get(hash) ?? null);
});

/** Read on each request, so that signing out or losing a role takes effect at once. */
export const findSession = (arena: Arena, token: string): Promise<SignedIn | null> =>
  findByHash(arena, digest(token));
