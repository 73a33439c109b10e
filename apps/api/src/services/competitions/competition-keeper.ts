import {
  competitionLinkPath,
  type CompetitionInput,
  type CompetitionKind,
  type CompetitionRecord,
  type Shift,
} from '@arena/shared';
import { sql } from 'kysely';
import { publicUrl } from '../../settings';
import type { Arena } from '../arena';
import { checkUnchanged, prizeColumns, removeDraw, saveDraw, shiftTimes } from '../prizes/save-draw';
import { recordKeeper } from '../records/record-keeper';
import { badField, conflict } from '../refusal';

const ENTRY_RULES: Record<CompetitionKind, string> = {
  question:
    'Everyone who gives the right answer is in the draw. Entrants are told the answer after the draw.',
  ticket_giveaway: 'Everyone who enters in the app is in the draw.',
};

type Asked = Pick<CompetitionInput, 'question' | 'options' | 'rightAnswer'>;

/** Checks what the kind needs, and drops what it does not use. */
function checkedQuestion({ kind, prizeKind, question, options, rightAnswer }: CompetitionInput): Asked {
  if (kind === 'ticket_giveaway') {
    if (prizeKind !== 'described') throw badField('prizeKind', "A giveaway's prize is tickets to claim.");
    return { question: null, options: null, rightAnswer: null };
  }
  if (!question) throw badField('question', 'Write the question.');
  if (!options) throw badField('options', 'Give the options.');
  if (!rightAnswer || !options.includes(rightAnswer))
    throw badField('rightAnswer', 'Choose the right answer.');
  if (prizeKind === 'none') throw badField('prizeKind', 'A competition needs a prize.');
  return { question, options, rightAnswer };
}

export const competitionKeeper = recordKeeper<'competitions', CompetitionInput, CompetitionRecord>({
  table: 'competitions',
  noun: 'competition',
  select: (arena) =>
    arena.db
      .selectFrom('competitions as c')
      .innerJoin('events as e', 'e.id', 'c.eventId')
      .innerJoin('venues as v', 'v.id', 'e.venueId')
      .leftJoin('draws as d', 'd.id', 'c.id')
      .selectAll('c')
      .select(['e.title as eventTitle', 'v.timeZone', ...prizeColumns])
      .select([
        sql<number>`(select count(*) from competition_entries where competition_id = c.id)`.as('entryCount'),
        sql<string>`${publicUrl(arena.settings) + competitionLinkPath('')}::text || c.id`.as('link'),
      ]),
  search: ['title', 'eventTitle'],
  sort: ['closesAt', 'title', 'eventTitle'],
  constraints: {
    competition_times_in_order: ['closesAt', 'Entries must close after they open.'],
    competitions_event_id_fkey: ['eventId', 'Choose an event.'],
    giveaway_at_home_game: ['eventId', 'Ticket giveaways run only at home games.'],
  },
  async beforeSave(_tx, { input, before }) {
    const { eventId, kind, title, opensAt, closesAt } = input;
    const fixed = { eventId, kind, opensAt, closesAt, ...checkedQuestion(input) };
    if (before?.frozen) checkUnchanged(before, fixed, Object.keys(fixed) as (keyof typeof fixed)[]);
    return { title, ...fixed };
  },
  afterSave(tx, { id, actor, input }) {
    const { eventId, kind, title, opensAt, closesAt } = input;
    const contest = {
      id,
      eventId,
      kind,
      title,
      opensAt,
      closesAt,
      listed: true,
      entryRule: ENTRY_RULES[kind],
    };
    return saveDraw(tx, actor?.id ?? null, contest, input);
  },
  async beforeRemove(tx, { id, frozen }) {
    if (frozen) throw conflict('frozen', 'Someone has entered this competition, so it cannot be deleted.');
    await removeDraw(tx, id);
  },
});

/** Moves an event's competitions and their draws with it. One that somebody has entered keeps its announced times. */
export async function shiftCompetitions(tx: Arena, eventId: string, shift: Shift): Promise<void> {
  const unentered = tx.db
    .selectFrom('competitions')
    .where('eventId', '=', eventId)
    .where('frozen', '=', false);
  for (const { id } of await unentered.select('id').forNoKeyUpdate().execute()) {
    await competitionKeeper.update(tx, null, id, shiftTimes(await competitionKeeper.read(tx, id), shift));
  }
}
