import { atomically, type Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { canSendMail } from '../mail';
import { newSecret } from '../secrets';
import { forgetGuesses } from './credentials';
import {
  deliver,
  linkOwner,
  mailFailed,
  mailNotSetUp,
  spendLink,
  voidLinks,
  writeLinkMail,
} from './mail-links';
import { hashPassword } from './passwords';

const findByEmail = ({ db }: Arena, email: string): Promise<{ id: string } | undefined> =>
  db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();

/** Ends the same way whether or not the address has an account, or has had too much mail. */
export async function askForReset(arena: Arena, email: string): Promise<void> {
  if (!canSendMail(arena)) throw mailNotSetUp();
  const user = await findByEmail(arena, email);
  const mail = user && (await writeLinkMail(arena, user.id, 'reset'));
  if (mail && !(await deliver(arena, mail))) throw mailFailed();
}

/** Whoever knew the old password is signed out everywhere. */
export async function replacePassword(tx: Arena, userId: string, passwordHash: string): Promise<void> {
  const { email } = await tx.db
    .updateTable('users')
    .set({ passwordHash, pushToken: null })
    .where('id', '=', userId)
    .returning('email')
    .executeTakeFirstOrThrow();
  await tx.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await voidLinks(tx, userId, ['reset']);
  await forgetGuesses(tx, email);
}

export async function resetPassword(arena: Arena, secret: string, password: string): Promise<void> {
  // Before hashing, so that a made-up link costs nothing.
  await linkOwner(arena, secret, 'reset');
  const passwordHash = await hashPassword(password);
  await atomically(arena, async (tx) =>
    replacePassword(tx, await spendLink(tx, secret, 'reset'), passwordHash),
  );
}

/** For the operator. Returns the new password, or null if the address has no account. */
export async function issuePassword(arena: Arena, email: string): Promise<string | null> {
  const user = await findByEmail(arena, email);
  if (!user) return null;
  const password = newSecret();
  const passwordHash = await hashPassword(password);
  await atomically(arena, async (tx) => {
    await replacePassword(tx, user.id, passwordHash);
    const summary = 'Given a new password, from the command line';
    await recordChange(tx, { actorId: null, action: 'role', subjectId: user.id, summary });
  });
  return password;
}
