import { EVENT_LIMITS, inZone, type ArenaEvent, type Venue } from '@arena/shared';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../data/tables';
import { nowInstant, type Arena } from '../arena';
import { found } from '../refusal';
import { briefCache } from '../watching';

const LISTING_CACHE_MS = 5000;

export type EventRow = Selectable<Tables['events']> & { venueName: string; timeZone: string };

/** Every event that has not been deleted, drafts included, with its venue's name and zone. */
export const eventRows = (arena: Arena): SelectQueryBuilder<Tables, 'events' | 'venues', EventRow> =>
  arena.db
    .selectFrom('events')
    .innerJoin('venues', 'venues.id', 'events.venueId')
    .selectAll('events')
    .select(['venues.name as venueName', 'venues.timeZone'])
    .where('events.retired', '=', false)
    .where('venues.retired', '=', false);

export const findEvent = async (arena: Arena, eventId: string): Promise<EventRow> =>
  found(await eventRows(arena).where('events.id', '=', eventId).executeTakeFirst(), 'event');

/** To a fan, a draft does not exist. */
export async function findPublicEvent(arena: Arena, eventId: string): Promise<EventRow> {
  const event = await findEvent(arena, eventId);
  return found(event.status === 'draft' ? null : event, 'event');
}

export const asArenaEvent = (row: EventRow): ArenaEvent => ({
  id: row.id,
  venueId: row.venueId,
  venueName: row.venueName,
  title: row.title,
  type: row.type,
  status: row.status,
  doorsAt: inZone(row.doorsAt, row.timeZone),
  startsAt: inZone(row.startsAt, row.timeZone),
  endsAt: inZone(row.endsAt, row.timeZone),
  movedFrom: row.movedFrom === null ? null : inZone(row.movedFrom, row.timeZone),
  ticketUrl: row.ticketUrl,
  description: row.description,
  isHomeGame: row.isHomeGame,
  artworkUrl: row.artworkUrl,
  accent: row.accent,
});

const cachedVenues = briefCache(LISTING_CACHE_MS, ({ db }) =>
  db
    .selectFrom('venues')
    .select(['id', 'name', 'address', 'lat', 'lng', 'floorPlanUrl'])
    .where('retired', '=', false)
    .orderBy('name')
    .execute(),
);

export const readVenues = (arena: Arena): Promise<Venue[]> => cachedVenues(arena, 'all');

export const readUpcomingEvents = briefCache(LISTING_CACHE_MS, async (arena, venueId) => {
  found(
    (await readVenues(arena)).find((venue) => venue.id === venueId),
    'venue',
  );
  const rows = await eventRows(arena)
    .where('events.venueId', '=', venueId)
    .where('events.status', '!=', 'draft')
    .where('events.endsAt', '>', nowInstant(arena))
    .orderBy('events.startsAt')
    .orderBy('events.id')
    .limit(EVENT_LIMITS.listed)
    .execute();
  return rows.map(asArenaEvent);
});

export const readEvent = briefCache(LISTING_CACHE_MS, async (arena, eventId) =>
  asArenaEvent(await findPublicEvent(arena, eventId)),
);
