import { EVENT_LIMITS, HOUR_MS, type EventInput, type EventRecord } from '@arena/shared';
import { sql } from 'kysely';
import { nowInstant, type Arena } from '../arena';
import { recordKeeper, type Save } from '../records/record-keeper';
import { badField, conflict } from '../refusal';
import { addDefaultSlots } from '../shop/slots';
import { carryAlong } from './carry-along';

function checkTimes({ doorsAt, startsAt, endsAt }: EventInput): void {
  if (doorsAt > startsAt) throw badField('doorsAt', 'Doors must open no later than the start.');
  if (endsAt <= startsAt) throw badField('endsAt', 'The end must come after the start.');
  if (Date.parse(endsAt) - Date.parse(doorsAt) > EVENT_LIMITS.longestHours * HOUR_MS) {
    throw badField(
      'endsAt',
      `An event lasts at most ${EVENT_LIMITS.longestHours} hours. Add one for each day.`,
    );
  }
}

async function checkVenue(tx: Arena, { input, before }: Save<'events', EventInput>): Promise<void> {
  if (before) {
    if (before.venueId === input.venueId) return;
    throw badField('venueId', 'An event stays at its venue, because its outlets and slots belong there.');
  }
  const venue = await tx.db
    .selectFrom('venues')
    .select('id')
    .where('id', '=', input.venueId)
    .where('retired', '=', false)
    .executeTakeFirst();
  if (!venue) throw badField('venueId', 'Choose a venue.');
}

export const eventKeeper = recordKeeper<'events', EventInput, EventRecord>({
  table: 'events',
  noun: 'event',
  select: (arena) =>
    arena.db
      .selectFrom('events')
      .innerJoin('venues', 'venues.id', 'events.venueId')
      .selectAll('events')
      .select(['venues.name as venueName', 'venues.timeZone'])
      .select(sql<boolean>`events.ends_at <= ${nowInstant(arena)}`.as('ended')),
  search: ['title', 'venueName'],
  sort: ['startsAt', 'title', 'type', 'status', 'venueName'],
  retires: true,
  constraints: {
    home_game_is_hockey: ['isHomeGame', 'Only a hockey night can be a home game.'],
    giveaway_at_home_game: ['isHomeGame', 'This event has a ticket giveaway, so it must stay a home game.'],
  },
  async beforeSave(tx, save) {
    checkTimes(save.input);
    await checkVenue(tx, save);
    const { actor, input, before } = save;
    if (!before || before.startsAt === input.startsAt) return input;
    return { ...input, movedFrom: await carryAlong(tx, actor, before.id, input) };
  },
  async afterSave(tx, { id, before }) {
    if (!before) await addDefaultSlots(tx, id);
  },
  async beforeRemove(tx, event) {
    if (event.status === 'published' && event.endsAt > nowInstant(tx)) {
      throw conflict('event_live', 'Fans can see this event. Cancel it, or take it back to draft, first.');
    }
  },
});
