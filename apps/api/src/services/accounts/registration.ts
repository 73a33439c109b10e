import { emailAddress, type Role } from '@arena/shared';
import { nowInstant, type Arena } from '../arena';
import { Refusal } from '../refusal';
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

/** Returns the new account's id. */
export async function createAccount(
  arena: Arena,
  { email, password, displayName, role, emailConfirmed }: NewAccount,
): Promise<string> {
  const created = await arena.db
    .insertInto('users')
    .values({
      email: emailAddress.parse(email),
      passwordHash: await hashPassword(password),
      displayName,
      role,
      emailConfirmed,
      createdAt: nowInstant(arena),
    })
    .onConflict((clash) => clash.constraint('one_account_per_email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw emailTaken();
  return created.id;
}
