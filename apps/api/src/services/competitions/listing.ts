import {
  COMPETITION_LIMITS,
  competitionState,
  inZone,
  showPrize,
  type Competition,
  type CompetitionCard,
  type HomeBanner,
} from '@arena/shared';
import type { Arena } from '../arena';
import { readEvent } from '../events/listing';
import { readDraw } from '../prizes/published-draw';
import { found } from '../refusal';
import { briefCache } from '../watching';

const FRESH_MS = 5000;

// The right answer is never selected here.
const shownToFans = (arena: Arena) =>
  arena.db
    .selectFrom('competitions as c')
    .innerJoin('draws as d', 'd.id', 'c.id')
    .innerJoin('events as e', 'e.id', 'c.eventId')
    .innerJoin('venues as v', 'v.id', 'e.venueId')
    .select(['c.id', 'c.eventId', 'c.kind', 'c.title', 'c.question', 'c.options', 'c.opensAt', 'c.closesAt'])
    .select(['d.prizeCreditPence', 'd.prizeDescription', 'd.drawnAt'])
    .select(['e.title as eventTitle', 'e.status', 'v.timeZone']);

type Row = Awaited<ReturnType<ReturnType<typeof shownToFans>['execute']>>[number];

const toCard = (row: Row, nowMs: number): CompetitionCard => ({
  id: row.id,
  eventId: row.eventId,
  kind: row.kind,
  title: row.title,
  prize: showPrize(row),
  prizeCreditPence: row.prizeCreditPence,
  opensAt: inZone(row.opensAt, row.timeZone),
  closesAt: inZone(row.closesAt, row.timeZone),
  state: competitionState(row, nowMs),
});

/** A cancelled event has none. A draft's are here for an editor's preview of Home. */
async function cardsOf(arena: Arena, eventId: string): Promise<CompetitionCard[]> {
  const rows = await shownToFans(arena)
    .where('c.eventId', '=', eventId)
    .where('e.status', '<>', 'cancelled')
    .orderBy('c.closesAt')
    .orderBy('c.id')
    .limit(COMPETITION_LIMITS.listed)
    .execute();
  return rows.map((row) => toCard(row, arena.clock.now()));
}

export const competitionBanners = async (arena: Arena, eventId: string): Promise<HomeBanner[]> =>
  (await cardsOf(arena, eventId)).map(({ eventId: _, prizeCreditPence, state, ...banner }) => banner);

export const readCompetitions = briefCache(FRESH_MS, async (arena, eventId) =>
  cardsOf(arena, (await readEvent(arena, eventId)).id),
);

/** A cancelled event's competition can still be read, because its entrants are still owed their draw. */
export const readCompetition = briefCache(FRESH_MS, async (arena, id): Promise<Competition> => {
  const row = found(
    await shownToFans(arena).where('c.id', '=', id).where('e.status', '<>', 'draft').executeTakeFirst(),
    'competition',
  );
  return {
    ...toCard(row, arena.clock.now()),
    eventTitle: row.eventTitle,
    cancelled: row.status === 'cancelled',
    question: row.question,
    options: row.options,
    draw: await readDraw(arena, id),
  };
});
