import { atomically, type Arena } from '../arena';
import { canSendMail, isMailSetUp } from '../mail';
import { Refusal } from '../refusal';
import { deliver, mailFailed, mailNotSetUp, spendLink, writeLinkMail } from './mail-links';

/** For a new address. It does not wait for the mail server, and Account offers to send the link again. */
export async function offerConfirmation(arena: Arena, userId: string): Promise<void> {
  const mail = isMailSetUp(arena) && (await writeLinkMail(arena, userId, 'confirm'));
  if (mail) void deliver(arena, mail);
}

export async function resendConfirmation(arena: Arena, userId: string): Promise<void> {
  if (!canSendMail(arena)) throw mailNotSetUp();
  const mail = await writeLinkMail(arena, userId, 'confirm');
  if (!mail) {
    throw new Refusal(
      429,
      'too_much_mail',
      'We have already sent several links. Look in your junk folder, or try again in an hour.',
      { details: { retryAfterSeconds: 3600 } },
    );
  }
  if (!(await deliver(arena, mail))) throw mailFailed();
}

export async function confirmEmail(arena: Arena, secret: string): Promise<void> {
  await atomically(arena, (tx) => spendLink(tx, secret, 'confirm'));
}
