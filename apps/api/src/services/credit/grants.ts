import { showPounds, type CreditChangeRequest, type LedgerEntry, type PersonRecord } from '@arena/shared';
import { sql } from 'kysely';
import type { Actor } from '../accounts/sessions';
import { atomically, type Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { personKeeper } from '../people/person-keeper';
import { recordKeeper } from '../records/record-keeper';
import { badField, conflict, found, type Refusal } from '../refusal';
import { addCredit, type CreditChange } from './ledger';

const keyReused = (): Refusal =>
  conflict('key_reused', 'A different change has already been made from this form. Check the balance first.');

async function isRepeat(tx: Arena, change: CreditChange): Promise<boolean> {
  const earlier = await tx.db
    .selectFrom('creditEntries')
    .select(['userId', 'changePence'])
    .where('kind', 'in', ['grant', 'forfeit'])
    .where('sourceId', '=', change.sourceId)
    .executeTakeFirst();
  if (earlier && (earlier.userId !== change.userId || earlier.changePence !== change.changePence))
    throw keyReused();
  return Boolean(earlier);
}

export function changeBalance(
  arena: Arena,
  actor: Actor,
  userId: string,
  { idempotencyKey, direction, amountPence, reason }: CreditChangeRequest,
): Promise<PersonRecord> {
  const isGrant = direction === 'grant';
  const change: CreditChange = {
    userId,
    kind: isGrant ? 'grant' : 'forfeit',
    changePence: isGrant ? amountPence : -amountPence,
    sourceId: idempotencyKey,
    note: reason,
  };
  return atomically(arena, async (tx) => {
    const { creditPence, creditHeldPence } = found(
      await tx.db
        .selectFrom('users')
        .select(['creditPence', 'creditHeldPence'])
        .where('id', '=', userId)
        .forNoKeyUpdate()
        .executeTakeFirst(),
      'person',
    );
    if (await isRepeat(tx, change)) return personKeeper.read(tx, userId);
    const freePence = creditPence - creditHeldPence;
    if (!isGrant && amountPence > freePence) {
      const held = creditHeldPence > 0 ? ` A payment under way holds ${showPounds(creditHeldPence)}.` : '';
      throw badField('amountPence', `At most ${showPounds(freePence)} can be taken back.${held}`);
    }
    if (!(await addCredit(tx, change))) throw keyReused();
    await recordChange(tx, {
      actorId: actor.id,
      action: 'credit',
      subjectId: userId,
      summary: `${isGrant ? 'Granted' : 'Took back'} ${showPounds(amountPence)}: ${reason}`,
    });
    return personKeeper.read(tx, userId);
  });
}

export const { list: ledgerEntries } = recordKeeper<'creditEntries', object, LedgerEntry & { seq: number }>({
  table: 'creditEntries',
  noun: 'entry',
  select: ({ db }) =>
    db
      .selectFrom('creditEntries')
      .selectAll()
      .select(sql<number>`sum(change_pence) over (partition by user_id order by seq)`.as('balancePence')),
  search: ['note'],
  sort: ['seq'],
});
