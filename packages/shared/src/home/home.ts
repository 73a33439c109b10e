import { z } from 'zod';
import { exclusiveCardSchema } from '../content';
import { endpoint } from '../core/endpoint';
import { byEvent, byId, instant, uuid, venueTime } from '../core/fields';
import { showClock } from '../core/time';
import { arenaEventSchema } from '../events/listing';
import { offerCardSchema } from '../offers';
import { slotSchema } from '../shop/menu';
import { bannerSchema } from './banner';

export const HOME_BYTES = 15_000;

export const eventOutlineSchema = arenaEventSchema.omit({ description: true, ticketUrl: true });
export type EventOutline = z.output<typeof eventOutlineSchema>;

const orderBySchema = slotSchema.pick({ name: true, startsAt: true, closesAt: true });
export type OrderBy = z.output<typeof orderBySchema>;

export const homeSchema = z.object({
  event: eventOutlineSchema,
  /** The collection times that some lane still has room for, earliest first. */
  orderBy: z.array(orderBySchema),
  banners: z.array(bannerSchema),
  /** The event's own offers, and no venue-wide ones. */
  offers: z.array(offerCardSchema),
  exclusives: z.array(exclusiveCardSchema),
  /** The venue's latest three. */
  news: z.array(z.object({ id: uuid, title: z.string(), publishedAt: venueTime })),
  hasPoll: z.boolean(),
  hasLightshow: z.boolean(),
  /** What the venue has on after this, or after now if that is later. */
  nextEvent: eventOutlineSchema.nullable(),
});
export type Home = z.output<typeof homeSchema>;

export const getHome = endpoint({
  method: 'GET',
  path: '/api/events/:eventId/home',
  summary: 'Read all that Home shows for an event, in at most 15 KB',
  access: 'public',
  params: byEvent,
  response: homeSchema,
});

export const previewHome = endpoint({
  method: 'GET',
  path: '/api/staff/events/:id/home',
  summary: 'Read Home as it will be at a chosen time, for a draft too',
  access: 'editor',
  params: byId,
  query: z.object({ at: instant }),
  response: homeSchema,
});

/** The console frames the app at `path`. The app says `ready`, and the console answers with a `homePreviewSchema`. */
export const HOME_PREVIEW = { path: 'preview', ready: 'arena-preview-ready' } as const;
export const homePreviewSchema = z.object({ home: homeSchema, atMs: z.number() });
export type HomePreview = z.output<typeof homePreviewSchema>;

export const nextOrderBy = (times: readonly OrderBy[], nowMs: number): OrderBy | undefined =>
  times.find((time) => nowMs < Date.parse(time.closesAt));

/** "Order by 19:45 for the first interval". A name that would not read after "for the" gives way to the time. */
export function showOrderBy({ name, startsAt, closesAt }: OrderBy): string {
  const purpose = /^(\w+ )?(interval|encore|period|break)$/i.test(name)
    ? `for the ${name.toLowerCase().replace(/^the /, '')}`
    : `to collect at ${showClock(startsAt)}`;
  return `Order by ${showClock(closesAt)} ${purpose}`;
}
