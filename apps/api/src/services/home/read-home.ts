import {
  eventOutlineSchema,
  inZone,
  LIMITS,
  MINUTE_MS,
  slotClosesMs,
  toInstant,
  type EventOutline,
  type Home,
  type OrderBy,
} from '@arena/shared';
import type { Arena } from '../arena';
import { latestNews } from '../articles';
import { exclusiveCards } from '../content';
import { asArenaEvent, eventRows, findEvent, findPublicEvent, type EventRow } from '../events/listing';
import { hasLightshow } from '../lightshow';
import { offerCards } from '../offers';
import { hasPoll } from '../polls';
import { prizeBanners } from '../prizes/banners';
import { briefCache } from '../watching';
import { fitHome } from './fit-home';

const HOME_CACHE_MS = 2000;
const ORDER_BY_TIMES = 12;

const outline = (row: EventRow): EventOutline => eventOutlineSchema.parse(asArenaEvent(row));

async function orderByTimes(arena: Arena, event: EventRow, atMs: number): Promise<OrderBy[]> {
  if (event.endsAt <= toInstant(atMs)) return [];
  const selling = arena.db
    .selectFrom('listedItems')
    .select('outletId')
    .where('eventId', '=', event.id)
    .where('available', '=', true)
    .where('paused', '=', false);
  const slots = await arena.db
    .selectFrom('slots')
    .select((eb) => ['startsAt', eb.fn.max('name').as('name')])
    .where('eventId', '=', event.id)
    .where('outletId', 'in', selling)
    .where('retired', '=', false)
    .whereRef('taken', '<', 'capacity')
    .where('startsAt', '>', toInstant(atMs + LIMITS.slotClosesMinutes * MINUTE_MS))
    .groupBy('startsAt')
    .orderBy('startsAt')
    .limit(ORDER_BY_TIMES)
    .execute();
  return slots.map(({ name, startsAt }) => ({
    name,
    startsAt: inZone(startsAt, event.timeZone),
    closesAt: inZone(toInstant(slotClosesMs(startsAt)), event.timeZone),
  }));
}

async function eventAfter(arena: Arena, event: EventRow, atMs: number): Promise<EventOutline | null> {
  const next = await eventRows(arena)
    .where('events.venueId', '=', event.venueId)
    .where('events.id', '!=', event.id)
    .where('events.status', '=', 'published')
    .where('events.endsAt', '>', toInstant(atMs))
    .where('events.startsAt', '>=', event.endsAt > toInstant(atMs) ? event.startsAt : toInstant(0))
    .orderBy('events.startsAt')
    .orderBy('events.id')
    .limit(1)
    .executeTakeFirst();
  return next ? outline(next) : null;
}

async function homeAt(arena: Arena, event: EventRow, atMs: number): Promise<Home> {
  const isOn = event.status !== 'cancelled';
  const [nextEvent, news, orderBy, banners, offers, exclusives, poll, lightshow] = await Promise.all([
    eventAfter(arena, event, atMs),
    latestNews(arena, event.venueId, atMs),
    isOn ? orderByTimes(arena, event, atMs) : [],
    isOn ? prizeBanners(arena, event.id, atMs) : [],
    isOn ? offerCards(arena, { venueId: event.venueId, eventId: event.id }, atMs) : [],
    isOn ? exclusiveCards(arena, event.id, atMs) : [],
    isOn && hasPoll(arena, event.id),
    isOn && event.endsAt > toInstant(atMs) && hasLightshow(arena, event.id),
  ]);
  return fitHome({
    event: outline(event),
    orderBy,
    banners,
    offers,
    exclusives,
    news,
    hasPoll: poll,
    hasLightshow: lightshow,
    nextEvent,
  });
}

/** The same for every fan, so a full arena shares one answer. */
export const readHome = briefCache(HOME_CACHE_MS, async (arena, eventId) =>
  homeAt(arena, await findPublicEvent(arena, eventId), arena.clock.now()),
);

export const previewHomeAt = async (arena: Arena, eventId: string, at: string): Promise<Home> =>
  homeAt(arena, await findEvent(arena, eventId), Date.parse(at));
