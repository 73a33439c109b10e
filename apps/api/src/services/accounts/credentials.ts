import { MINUTE_MS } from '@arena/shared';
import { statement } from '../../data/statement';
import { nowInstant, type Arena } from '../arena';
import { Refusal } from '../refusal';
import { digest } from '../secrets';
import { passwordMatches } from './passwords';

const FREE_GUESSES = 5;
const FIRST_WAIT_SECONDS = 15;
const LONGEST_WAIT_SECONDS = 15 * 60;

/** Someone who has just typed their password. */
export interface Proven {
  id: string;
  passwordStamp: string;
}

export const passwordStamp = digest;

// Counted before the password is checked, and in one statement, so that simultaneous guesses get no extra tries.
const takeGuess = statement<{ guesses: number }>(`
  insert into password_guesses as g (email_hash, guesses, next_at) values ($1, 1, $2)
  on conflict (email_hash) do update set
    guesses = g.guesses + 1,
    next_at = $2::timestamptz + interval '1 second' * case when g.guesses + 1 < ${FREE_GUESSES} then 0
      else least(${FIRST_WAIT_SECONDS} * 2 ^ least(g.guesses + 1 - ${FREE_GUESSES}, 10), ${LONGEST_WAIT_SECONDS}) end
  where g.guesses < ${FREE_GUESSES} or g.next_at <= $2
  returning guesses`);

async function tooManyGuesses(arena: Arena, emailHash: string): Promise<Refusal> {
  const row = await arena.db
    .selectFrom('passwordGuesses')
    .select('nextAt')
    .where('emailHash', '=', emailHash)
    .executeTakeFirst();
  const waitMs = Math.max(1000, row ? Date.parse(row.nextAt) - arena.clock.now() : 0);
  const retryAfterSeconds = Math.ceil(waitMs / 1000);
  const wait = waitMs > MINUTE_MS ? `${Math.ceil(waitMs / MINUTE_MS)} minutes` : 'a minute';
  return new Refusal(429, 'too_many_guesses', `Too many tries. Wait ${wait}, or reset your password.`, {
    details: { retryAfterSeconds },
  });
}

export async function forgetGuesses(arena: Arena, email: string): Promise<void> {
  await arena.db.deleteFrom('passwordGuesses').where('emailHash', '=', digest(email)).execute();
}

/** Null if the password is wrong or there is no such account. Slowed per account: a crowd shares one address. */
export async function checkPassword(arena: Arena, email: string, password: string): Promise<Proven | null> {
  const emailHash = digest(email);
  const [allowed] = await takeGuess(arena.db, emailHash, nowInstant(arena));
  if (!allowed) throw await tooManyGuesses(arena, emailHash);
  const user = await arena.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await passwordMatches(user?.passwordHash, password)) || !user) return null;
  await forgetGuesses(arena, email);
  return { id: user.id, passwordStamp: passwordStamp(user.passwordHash) };
}

export async function signIn(arena: Arena, email: string, password: string): Promise<Proven> {
  const proven = await checkPassword(arena, email, password);
  if (!proven) throw new Refusal(400, 'wrong_password', 'That email address and password do not match.');
  return proven;
}
