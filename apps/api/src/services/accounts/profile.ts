import type { ParsedInput, Profile, saveProfile } from '@arena/shared';
import { brokenConstraint } from '../../data/errors';
import { atomically, type Arena } from '../arena';
import { isMailSetUp } from '../mail';
import { badField, found } from '../refusal';
import { usedUpOfferIds } from '../shop/own-limits';
import { offerConfirmation } from './confirmation';
import { checkPassword } from './credentials';
import { voidLinks } from './mail-links';
import { emailTaken } from './registration';
import type { SignedIn } from './sessions';

export async function readProfile(arena: Arena, userId: string): Promise<Profile> {
  const { emailConfirmed, ...user } = found(
    await arena.db
      .selectFrom('users')
      .select(['id', 'displayName', 'email', 'emailConfirmed', 'phone', 'creditPence', 'role'])
      .select(['selectedVenueId', 'selectedEventId', 'createdAt'])
      .where('id', '=', userId)
      .executeTakeFirst(),
    'account',
  );
  return {
    ...user,
    mustConfirmEmail: isMailSetUp(arena) && !emailConfirmed,
    usedUpOfferIds: await usedUpOfferIds(arena, userId),
  };
}

async function venueOf(arena: Arena, eventId: string): Promise<string> {
  const event = await arena.db
    .selectFrom('events')
    .select('venueId')
    .where('id', '=', eventId)
    .where('status', '!=', 'draft')
    .executeTakeFirst();
  return found(event, 'event').venueId;
}

export async function updateProfile(
  arena: Arena,
  userId: string,
  changes: ParsedInput<typeof saveProfile>['body'],
): Promise<Profile> {
  const { selectedEventId } = changes;
  const selectedVenueId = selectedEventId && (await venueOf(arena, selectedEventId));
  if (Object.keys(changes).length > 0) {
    await arena.db
      .updateTable('users')
      .set({ ...changes, selectedVenueId })
      .where('id', '=', userId)
      .execute();
  }
  return readProfile(arena, userId);
}

export async function updateEmail(
  arena: Arena,
  userId: string,
  { email, password }: { email: string; password: string },
): Promise<Profile> {
  const current = await readProfile(arena, userId);
  if (!(await checkPassword(arena, current.email, password)))
    throw badField('password', 'That is not your password.');
  if (email === current.email) return current;
  await atomically(arena, async (tx) => {
    await tx.db.updateTable('users').set({ email, emailConfirmed: false }).where('id', '=', userId).execute();
    // They went to the old address, so they prove nothing about the new one.
    await voidLinks(tx, userId, ['confirm', 'reset']);
  }).catch((error: unknown) => {
    throw brokenConstraint(error) === 'one_account_per_email' ? emailTaken() : error;
  });
  await offerConfirmation(arena, userId);
  return readProfile(arena, userId);
}

export async function signOut(arena: Arena, { id, tokenHash }: SignedIn): Promise<void> {
  await arena.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
  await arena.db.updateTable('users').set({ pushToken: null }).where('id', '=', id).execute();
}
