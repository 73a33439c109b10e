import { sql } from 'kysely';
import type { Db } from '../../data/database';
import { SetupProblem, type Settings } from '../../settings';
import type { PaymentProcessor } from './processor';
import { createSandbox } from './sandbox';
import { isLiveKey } from './stripe/keys';
import { createStripe } from './stripe/processor';

/** The sandbox and Stripe's test mode move no money. */
export const isPretendMoney = (settings: Settings): boolean =>
  settings.ARENA_PAYMENTS !== 'stripe' || !isLiveKey(settings.STRIPE_SECRET_KEY);

type Money = 'pretend' | 'real';

const hasHeld = async (db: Db, kind: Money): Promise<boolean> =>
  Boolean(
    await db.selectFrom('markers').select('name').where('name', '=', `${kind}_money`).executeTakeFirst(),
  );

export const holdsPretendMoney = (db: Db): Promise<boolean> => hasHeld(db, 'pretend');

/** A database holds pretend money or real money, never both. */
async function markMoney(db: Db, kind: Money): Promise<void> {
  const other = kind === 'real' ? 'pretend' : 'real';
  await db.transaction().execute(async (tx) => {
    // Two processes with different settings may start together.
    await sql`lock table markers in exclusive mode`.execute(tx);
    if (await hasHeld(tx, other)) {
      throw new SetupProblem(
        `This database has held ${other} money, so it cannot take ${kind} payments. Use a new database.`,
      );
    }
    await tx
      .insertInto('markers')
      .values({ name: `${kind}_money` })
      .onConflict((clash) => clash.doNothing())
      .execute();
  });
}

export async function chooseProcessor(db: Db, settings: Settings): Promise<PaymentProcessor | null> {
  if (!settings.ARENA_PAYMENTS) return null;
  await markMoney(db, isPretendMoney(settings) ? 'pretend' : 'real');
  if (settings.ARENA_PAYMENTS === 'sandbox') return createSandbox(db);
  if (await db.selectFrom('sandboxPayments').select('ref').limit(1).executeTakeFirst())
    throw new SetupProblem(
      'This database holds sandbox payments, which Stripe knows nothing of. Use a new database.',
    );
  return createStripe(settings);
}
