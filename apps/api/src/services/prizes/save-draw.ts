import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  DRAW_LIMITS,
  MINUTE_MS,
  prizeFields,
  shiftInstant,
  showPrize,
  type PrizeInput,
  type Shift,
} from '@arena/shared';
import { sql, type Selectable } from 'kysely';
import { z } from 'zod';
import type { Tables } from '../../data/tables';
import type { Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { badField, conflict, Refusal } from '../refusal';

export type DrawRow = Selectable<Tables['draws']>;

/** What a draw needs to know of the quiz, competition or giveaway that feeds it. */
export type Contest = Pick<
  DrawRow,
  'id' | 'kind' | 'eventId' | 'title' | 'listed' | 'entryRule' | 'opensAt' | 'closesAt'
>;

const prizeSchema = z.object(prizeFields);
const NO_PRIZE = prizeSchema.parse({ prizeKind: 'none' });

/** `prizeFields` and `drawnAt`, for a console record that left-joins `draws as d`. */
export const prizeColumns = [
  sql<PrizeInput['prizeKind']>`coalesce(d.prize_kind, 'none')`.as('prizeKind'),
  sql<number | null>`d.prize_credit_pence`.as('prizeCreditPence'),
  sql<string>`coalesce(d.prize_description, '')`.as('prizeDescription'),
  sql<string>`coalesce(d.how_to_claim, '')`.as('howToClaim'),
  sql<number>`coalesce(d.winners_count, 1)`.as('winnersCount'),
  sql<string>`coalesce(d.promoter, '')`.as('promoter'),
  sql<string>`coalesce(d.terms, '')`.as('terms'),
  sql<string | null>`d.chosen_draws_at`.as('chosenDrawsAt'),
  sql<string | null>`d.drawn_at`.as('drawnAt'),
] as const;

const FIXED_BY_ENTRY = {
  message: 'Someone has entered, so the times, rules and prize can no longer change.',
  besideField: 'This was fixed by the first entry.',
};

/** Refuses a save that changes any of `fields`, which the first entry froze. */
export function checkUnchanged<T extends object>(
  before: NoInfer<T>,
  after: T,
  fields: (keyof T & string)[],
  { message, besideField } = FIXED_BY_ENTRY,
): void {
  const changed = fields.filter((field) => !isDeepStrictEqual(before[field], after[field]));
  if (changed.length === 0) return;
  throw new Refusal(409, 'frozen', message, {
    fields: Object.fromEntries(changed.map((field) => [field, besideField])),
  });
}

type Timed = Pick<DrawRow, 'opensAt' | 'closesAt' | 'chosenDrawsAt'>;

/** A contest's form, with its window and its draw moved. */
export const shiftTimes = <Input extends Timed>(input: Input, shift: Shift): Input => ({
  ...input,
  opensAt: shift(input.opensAt),
  closesAt: shift(input.closesAt),
  chosenDrawsAt: input.chosenDrawsAt && shift(input.chosenDrawsAt),
});

/** Checks the prize, and drops whatever its kind does not use. */
function checkedPrize(input: PrizeInput, closesAt: string): PrizeInput {
  const prize = prizeSchema.parse(input);
  if (prize.prizeKind === 'none') return NO_PRIZE;
  if (!prize.promoter) throw badField('promoter', "The terms must give the promoter's name and address.");
  if (prize.chosenDrawsAt && prize.chosenDrawsAt < closesAt)
    throw badField('chosenDrawsAt', 'The draw cannot be before entries close.');
  if (prize.prizeKind === 'credit') {
    if (!prize.prizeCreditPence)
      throw badField('prizeCreditPence', 'Enter the credit that each winner gets.');
    return { ...prize, prizeDescription: '', howToClaim: '' };
  }
  if (!prize.prizeDescription) throw badField('prizeDescription', 'Say what the prize is.');
  if (!prize.howToClaim) throw badField('howToClaim', 'Say where and by when to claim the prize.');
  return { ...prize, prizeCreditPence: null };
}

export const lockDraw = (tx: Arena, id: string): Promise<DrawRow | undefined> =>
  tx.db.selectFrom('draws').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();

/** Makes, changes or (with no prize) removes a contest's draw. After the first entry only its title can change. */
export async function saveDraw(
  tx: Arena,
  actorId: string | null,
  contest: Contest,
  input: PrizeInput,
): Promise<void> {
  const { id, closesAt } = contest;
  const prize = checkedPrize(input, closesAt);
  const before = await lockDraw(tx, id);
  if (
    before &&
    (await tx.db.selectFrom('drawEntries').select('id').where('drawId', '=', id).limit(1).executeTakeFirst())
  ) {
    const { title, ...fixed } = { ...contest, ...prize };
    checkUnchanged(before, fixed, Object.keys(fixed) as (keyof typeof fixed)[]);
    await tx.db.updateTable('draws').set({ title }).where('id', '=', id).execute();
    return;
  }
  if (prize.prizeKind === 'none') return removeDraw(tx, id);

  const row = {
    ...contest,
    ...prize,
    prizeKind: prize.prizeKind,
    drawsAt: prize.chosenDrawsAt ?? shiftInstant(closesAt, DRAW_LIMITS.minutesAfterClosing * MINUTE_MS),
    // A draw that ran with nobody in it has published its seed, so reopening it takes a new one.
    seed: before && !before.drawnAt ? before.seed : randomBytes(32).toString('hex'),
    drawnAt: null,
  };
  await tx.db
    .insertInto('draws')
    .values(row)
    .onConflict((clash) => clash.column('id').doUpdateSet(row))
    .execute();
  const summarise = (draw: PrizeInput): string => `${draw.winnersCount} × ${showPrize(draw)}`;
  if (!before || summarise(before) !== summarise(prize)) {
    const summary = `Set the prize of "${contest.title}" to ${summarise(prize)}`;
    await recordChange(tx, { actorId, action: 'prize', subjectId: id, summary });
  }
}

/** Only for a contest that nobody has entered. */
export async function removeDraw(tx: Arena, id: string): Promise<void> {
  await tx.db.deleteFrom('draws').where('id', '=', id).execute();
}

/** Adds a line to the published record, and keeps the draw from running until `tx` ends. */
export async function noteBeforeDraw(tx: Arena, id: string, note: string): Promise<void> {
  const draw = await lockDraw(tx, id);
  if (!draw) return;
  if (draw.drawnAt) throw conflict('already_drawn', 'The draw has run, so this can no longer change.');
  await tx.db
    .updateTable('draws')
    .set({ notes: [...draw.notes, note] })
    .where('id', '=', id)
    .execute();
}
