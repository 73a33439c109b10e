import { EARLIER_POLLS, inZone, type EventPolls, type Poll } from '@arena/shared';
import { sql } from 'kysely';
import { nowInstant, type Arena } from '../arena';
import { batched } from '../batched';
import { readEvent } from '../events/listing';
import { briefCache } from '../watching';

const LIVE_MS = 1000;

/** The votes for each option of `polls as p`. They are counted, so a deleted account's vote goes with it. */
export const voteCounts = sql<number[]>`array(
  select (select count(*)::int from votes where poll_id = p.id and option_index = place - 1)
  from generate_series(1, cardinality(p.options)) as place order by place)`.as('counts');

const selectPolls = (arena: Arena) =>
  arena.db
    .selectFrom('polls as p')
    .innerJoin('events as e', 'e.id', 'p.eventId')
    .innerJoin('venues as v', 'v.id', 'e.venueId')
    .select(['p.id', 'p.question', 'p.options', 'p.closesAt', 'v.timeZone', voteCounts]);

async function asPolls(query: ReturnType<typeof selectPolls>): Promise<Poll[]> {
  const rows = await query.execute();
  return rows.map(({ timeZone, ...poll }) => ({ ...poll, closesAt: inZone(poll.closesAt, timeZone) }));
}

/** The same for every fan, so a full arena shares one count a second. A cancelled event has no polls. */
export const readPolls = briefCache(LIVE_MS, async (arena, eventId): Promise<EventPolls> => {
  if ((await readEvent(arena, eventId)).status === 'cancelled') return { current: null, closed: [] };
  const now = nowInstant(arena);
  const ofEvent = selectPolls(arena).where('p.eventId', '=', eventId);
  const open = ofEvent.where('p.closesAt', '>', now).orderBy('p.closesAt').orderBy('p.id');
  const closed = ofEvent.where('p.closesAt', '<=', now).orderBy('p.closesAt', 'desc').orderBy('p.id');
  const [current = null] = await asPolls(open.limit(1));
  return { current, closed: await asPolls(closed.limit(EARLIER_POLLS)) };
});

/** A count that starts after the call, which simultaneous voters share. */
export const recountPoll = batched(async (arena, ids: readonly string[]) => {
  const polls = await asPolls(selectPolls(arena).where('p.id', 'in', [...new Set(ids)]));
  return ids.map((id) => polls.find((poll) => poll.id === id));
});

/** Open or closed: a closed one still has its results to show. */
export async function hasPoll(arena: Arena, eventId: string): Promise<boolean> {
  const polls = await arena.db
    .selectFrom('polls')
    .select('id')
    .where('eventId', '=', eventId)
    .limit(1)
    .execute();
  return polls.length > 0;
}
