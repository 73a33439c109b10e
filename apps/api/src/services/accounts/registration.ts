import { emailAddress, type Role } from '@arena/shared';
import { nowInstant, type Arena } from '../arena';
import { Refusal } from '../refusal';
import { offerConfirmation } from './confirmation';
import { forgetGuesses, passwordStamp, type Proven } from './credentials';
import { hashPassword } from './passwords';

export interface NewAccount {
  email: string;
  password: string;
  displayName: string;
  role?: Role;
  emailConfirmed?: boolean;
}

export function emailTaken(): Refusal {
  const message = 'There is already an account with that email address.';
  return new Refusal(409, 'email_taken', message, { fields: { email: message } });
}

async function insertAccount(
  arena: Arena,
  { email, password, displayName, role, emailConfirmed }: NewAccount,
): Promise<Proven> {
  const passwordHash = await hashPassword(password);
  const created = await arena.db
    .insertInto('users')
    .values({
      email: emailAddress.parse(email),
      passwordHash,
      displayName,
      role,
      emailConfirmed,
      createdAt: nowInstant(arena),
    })
    .onConflict((clash) => clash.constraint('one_account_per_email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw emailTaken();
  return { id: created.id, passwordStamp: passwordStamp(passwordHash) };
}

/** Returns the new account's id. */
export const createAccount = async (arena: Arena, account: NewAccount): Promise<string> =>
  (await insertAccount(arena, account)).id;

/** A fan's own sign-up, from the page. */
export async function signUp(
  arena: Arena,
  { email, password, displayName }: Pick<NewAccount, 'email' | 'password' | 'displayName'>,
): Promise<Proven> {
  const user = await insertAccount(arena, { email, password, displayName });
  // People often try to sign in a few times before they find that they have no account.
  await forgetGuesses(arena, email);
  await offerConfirmation(arena, user.id);
  return user;
}
