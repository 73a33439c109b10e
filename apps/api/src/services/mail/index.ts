import { createTransport } from 'nodemailer';
import type { Arena } from '../arena';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

const SMTP_TIMEOUT_MS = 10_000;

/** True only when mail really reaches people. */
export const isMailSetUp = (arena: Arena): boolean => Boolean(arena.settings.SMTP_URL);

/** The demo prints its mail, so its links can still be followed. */
export const canSendMail = (arena: Arena): boolean => isMailSetUp(arena) || arena.settings.demo;

/** Never call it in a transaction. Rejects if the mail server does not take the message. */
export async function sendMail({ settings }: Arena, mail: Mail): Promise<void> {
  if (settings.demo) {
    console.log(`\nMail to ${mail.to}: ${mail.subject}\n\n${mail.text}\n`);
    return;
  }
  await createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  }).sendMail({ ...mail, from: settings.ARENA_MAIL_FROM });
}
