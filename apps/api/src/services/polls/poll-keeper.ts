import type { PollInput, PollRecord, Shift } from '@arena/shared';
import { sql } from 'kysely';
import { nowInstant, type Arena } from '../arena';
import { checkUnchanged } from '../prizes/save-draw';
import { recordKeeper } from '../records/record-keeper';
import { voteCounts } from './results';

const FIXED_BY_VOTE = {
  message: 'Someone has voted, so only the closing time can change.',
  besideField: 'This was fixed by the first vote.',
};

const stateAt = (now: string) =>
  sql<PollRecord['state']>`case
    when p.closes_at <= ${now} then 'closed'
    when exists (
      select from polls sooner where sooner.event_id = p.event_id and sooner.closes_at > ${now}
        and (sooner.closes_at, sooner.id) < (p.closes_at, p.id)) then 'waiting'
    else 'current' end`.as('state');

export const pollKeeper = recordKeeper<'polls', PollInput, PollRecord>({
  table: 'polls',
  noun: 'poll',
  select: (arena) =>
    arena.db
      .selectFrom('polls as p')
      .innerJoin('events as e', 'e.id', 'p.eventId')
      .innerJoin('venues as v', 'v.id', 'e.venueId')
      .selectAll('p')
      .select(['e.title as eventTitle', 'v.timeZone', voteCounts, stateAt(nowInstant(arena))]),
  search: ['question', 'eventTitle'],
  sort: ['closesAt', 'question', 'eventTitle'],
  constraints: { polls_event_id_fkey: ['eventId', 'Choose an event.'] },
  async beforeSave(_tx, { input, before }) {
    if (before?.frozen) checkUnchanged(before, input, ['eventId', 'question', 'options'], FIXED_BY_VOTE);
  },
});

/** Moves an event's polls with it. One that has had its votes and closed stays closed. */
export async function shiftPolls(tx: Arena, eventId: string, shift: Shift): Promise<void> {
  const movable = await tx.db
    .selectFrom('polls')
    .select(['id', 'closesAt'])
    .where('eventId', '=', eventId)
    .where((eb) => eb('frozen', '=', false).or('closesAt', '>', nowInstant(tx)))
    .forNoKeyUpdate()
    .execute();
  for (const { id, closesAt } of movable) {
    await tx.db
      .updateTable('polls')
      .set({ closesAt: shift(closesAt), version: sql`version + 1` })
      .where('id', '=', id)
      .execute();
  }
}
