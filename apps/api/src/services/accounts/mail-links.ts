import { ACCOUNT_PAGES, DAY_MS, HOUR_MS, toInstant } from '@arena/shared';
import type { LinkPurpose } from '../../data/tables/sign-in';
import { publicUrl } from '../../settings';
import { atomically, nowInstant, type Arena } from '../arena';
import { sendMail, type Mail } from '../mail';
import { found, Refusal } from '../refusal';
import { digest, newSecret } from '../secrets';

const MAILS_AN_HOUR = 3;

// Nothing that a person typed goes in a mail, or anyone could have us send their words to any address.
const KINDS: Record<LinkPurpose, { lastsMs: number; subject: string; opening: string; closing: string }> = {
  reset: {
    lastsMs: HOUR_MS,
    subject: 'Reset your Arena password',
    opening: 'Open this link to choose a new password. It works once, for an hour.',
    closing: 'If you did not ask for this, ignore it. Your password has not changed.',
  },
  confirm: {
    lastsMs: 3 * DAY_MS,
    subject: 'Confirm your email address',
    opening: 'Open this link to confirm the email address of your Arena account. It works for three days.',
    closing: 'If you have no Arena account, ignore this.',
  },
};

/** The mail that carries a new link, or null if this account has had its share for the hour. */
export const writeLinkMail = (arena: Arena, userId: string, purpose: LinkPurpose): Promise<Mail | null> =>
  atomically(arena, async (tx) => {
    const user = found(
      await tx.db
        .selectFrom('users')
        .select('email')
        .where('id', '=', userId)
        .forNoKeyUpdate()
        .executeTakeFirst(),
      'account',
    );
    const now = tx.clock.now();
    const recent = await tx.db
      .selectFrom('mailLinks')
      .select('sentAt')
      .where('userId', '=', userId)
      .where('purpose', '=', purpose)
      .where('sentAt', '>', toInstant(now - HOUR_MS))
      .execute();
    if (recent.length >= MAILS_AN_HOUR) return null;
    const { lastsMs, subject, opening, closing } = KINDS[purpose];
    const secret = newSecret();
    await tx.db
      .insertInto('mailLinks')
      .values({
        secretHash: digest(secret),
        userId,
        purpose,
        sentAt: toInstant(now),
        expiresAt: toInstant(now + lastsMs),
      })
      .execute();
    const link = `${publicUrl(tx.settings)}${ACCOUNT_PAGES[purpose]}/${secret}`;
    return { to: user.email, subject, text: [opening, link, closing].join('\n\n') };
  });

/** Says whether the mail server took it. Its own error can quote the address, so only the code is logged. */
export const deliver = (arena: Arena, mail: Mail): Promise<boolean> =>
  sendMail(arena, mail).then(
    () => true,
    (error: { code?: string; responseCode?: number }) => {
      arena.log.warn({ code: error.code, responseCode: error.responseCode }, 'mail was not sent');
      return false;
    },
  );

export const mailFailed = (): Refusal =>
  new Refusal(503, 'mail_failed', 'The email could not be sent. Try again in a few minutes.');

export const mailNotSetUp = (): Refusal =>
  new Refusal(409, 'mail_not_set_up', 'This arena has not set up email yet, so no link can be sent.');

/** Whose link this is. Refuses one that is unknown, spent or too old. */
export async function linkOwner(arena: Arena, secret: string, purpose: LinkPurpose): Promise<string> {
  const link = await arena.db
    .selectFrom('mailLinks')
    .select('userId')
    .where('secretHash', '=', digest(secret))
    .where('purpose', '=', purpose)
    .where('spent', '=', false)
    .where('expiresAt', '>', nowInstant(arena))
    .executeTakeFirst();
  if (!link)
    throw new Refusal(410, 'link_expired', 'This link has been used or has expired. Ask for a new one.');
  return link.userId;
}

export async function voidLinks(tx: Arena, userId: string, purposes: LinkPurpose[]): Promise<void> {
  await tx.db
    .updateTable('mailLinks')
    .set({ spent: true })
    .where('userId', '=', userId)
    .where('purpose', 'in', purposes)
    .execute();
}

/** Uses up the link and its like, and returns their owner. Following either kind proves the address. */
export async function spendLink(tx: Arena, secret: string, purpose: LinkPurpose): Promise<string> {
  const userId = await linkOwner(tx, secret, purpose);
  await tx.db.updateTable('users').set({ emailConfirmed: true }).where('id', '=', userId).execute();
  // Again, now that the account is locked: another request may have spent it or changed the address.
  await linkOwner(tx, secret, purpose);
  await voidLinks(tx, userId, [purpose]);
  return userId;
}
