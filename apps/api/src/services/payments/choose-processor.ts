import type { Db } from '../../data/database';
import { SetupProblem, type Settings } from '../../settings';
import type { PaymentProcessor } from './processor';
import { createSandbox } from './sandbox';

/** A database holds pretend money or real money, never both. */
async function markMoney(db: Db, kind: 'pretend' | 'real'): Promise<void> {
  const other = kind === 'real' ? 'pretend' : 'real';
  if (await db.selectFrom('markers').select('name').where('name', '=', `${other}_money`).executeTakeFirst()) {
    throw new SetupProblem(
      `This database has held ${other} money, so it cannot take ${kind} payments. Use a new database.`,
    );
  }
  await db
    .insertInto('markers')
    .values({ name: `${kind}_money` })
    .onConflict((clash) => clash.doNothing())
    .execute();
}

export async function chooseProcessor(db: Db, settings: Settings): Promise<PaymentProcessor | null> {
  if (!settings.ARENA_PAYMENTS) return null;
  await markMoney(db, 'pretend');
  return createSandbox(db);
}
