import path from 'node:path';
import { z } from 'zod';
import { isLiveKey } from './services/payments/stripe/keys';

const origin = z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin);
const list = z.string().transform((value) => value.split(',').map((entry) => entry.trim()));

const environmentSchema = z
  .object({
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
    ARENA_DATA_DIR: z
      .string()
      .transform((dir) => path.resolve(dir))
      .prefault('.arena-data'),
    /** Where people reach the server. Links in mail and sign-in redirects use this, never the Host header. */
    ARENA_PUBLIC_URL: origin.optional(),
    /** More exact sign-in redirect addresses, such as Expo Go's. */
    ARENA_REDIRECT_URLS: list.pipe(z.array(z.url())).default([]),
    ARENA_LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    ARENA_METRICS_TOKEN: z.string().min(16).optional(),
    ARENA_PAYMENTS: z.enum(['sandbox', 'stripe']).optional(),
    STRIPE_SECRET_KEY: z.string().optional(),
    STRIPE_PUBLISHABLE_KEY: z.string().optional(),
    STRIPE_WEBHOOK_SECRET: z.string().optional(),
    /** A stand-in for Stripe on this machine, for tests. */
    STRIPE_API_URL: z
      .string()
      .regex(/^http:\/\/(127\.0\.0\.1|localhost):\d+$/, 'must look like http://127.0.0.1:12111')
      .optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    ARENA_MAIL_FROM: z.string().optional(),
    /** Where fixtures and the league table are fetched from, in the format of docs/hockey.md. */
    ARENA_HOCKEY_URL: z
      .url({ protocol: /^https?$/ })
      .refine((url) => !/^\w+:\/\/[^/?#]*@/.test(url), 'cannot hold a user name or password')
      .optional(),
  })
  .superRefine((env, context) => {
    const need = (names: (keyof typeof env)[], reason: string): void => {
      for (const name of names) {
        if (!env[name]) context.addIssue({ code: 'custom', path: [name], message: `is needed ${reason}` });
      }
    };
    if (env.ARENA_PAYMENTS === 'stripe') {
      need(
        [
          'DATABASE_URL',
          'ARENA_PUBLIC_URL',
          'STRIPE_SECRET_KEY',
          'STRIPE_PUBLISHABLE_KEY',
          'STRIPE_WEBHOOK_SECRET',
        ],
        'for real payments',
      );
      const refuse = (name: keyof typeof env, message: string): void =>
        context.addIssue({ code: 'custom', path: [name], message });
      const live = isLiveKey(env.STRIPE_SECRET_KEY);
      if (live && env.STRIPE_API_URL) refuse('STRIPE_API_URL', 'cannot be used with live keys');
      if (live && env.ARENA_PUBLIC_URL?.startsWith('http:'))
        refuse('ARENA_PUBLIC_URL', 'must be https with live keys');
      // It is sent to every browser, so a secret key put here by mistake must stop the server.
      if (env.STRIPE_PUBLISHABLE_KEY?.startsWith(live ? 'pk_live_' : 'pk_test_') === false)
        refuse('STRIPE_PUBLISHABLE_KEY', "must be a pk_ key of the secret key's mode");
    }
    if (env.SMTP_URL) need(['ARENA_MAIL_FROM'], 'to send mail');
  });

export type Settings = z.output<typeof environmentSchema> & { demo: boolean };

/** Something that the operator must put right. The command line prints it without a stack. */
export class SetupProblem extends Error {}

/** The demo keeps to its own subfolder, and can reach no real database, processor, mail server or hockey source. */
export function readSettings(env: Record<string, string | undefined>, { demo = false } = {}): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const parsed = environmentSchema.safeParse(
    demo
      ? {
          ...given,
          DATABASE_URL: undefined,
          SMTP_URL: undefined,
          ARENA_HOCKEY_URL: undefined,
          ARENA_PAYMENTS: 'sandbox',
        }
      : given,
  );
  if (!parsed.success) {
    const problems = parsed.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new SetupProblem(`Check these settings:\n${problems.join('\n')}`);
  }
  const { ARENA_DATA_DIR } = parsed.data;
  return { ...parsed.data, demo, ARENA_DATA_DIR: demo ? path.join(ARENA_DATA_DIR, 'demo') : ARENA_DATA_DIR };
}

export const publicUrl = (settings: Settings): string =>
  settings.ARENA_PUBLIC_URL ?? `http://localhost:${settings.PORT}`;
