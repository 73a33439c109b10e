import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { byEvent, uuid, venueTime } from '../core/fields';

export const eventTypeSchema = z.enum(['concert', 'hockey']);
export const eventStatusSchema = z.enum(['draft', 'published', 'cancelled']);
export type EventType = z.output<typeof eventTypeSchema>;
export type EventState = z.output<typeof eventStatusSchema>;

export const venueSchema = z.object({
  id: uuid,
  name: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  floorPlanUrl: z.string().nullable(),
});
export type Venue = z.output<typeof venueSchema>;

export const arenaEventSchema = z.object({
  id: uuid,
  venueId: uuid,
  venueName: z.string(),
  title: z.string(),
  type: eventTypeSchema,
  status: eventStatusSchema,
  doorsAt: venueTime,
  startsAt: venueTime,
  endsAt: venueTime,
  /** When it was due to start before it was last moved. */
  movedFrom: venueTime.nullable(),
  ticketUrl: z.string().nullable(),
  description: z.string(),
  isHomeGame: z.boolean(),
  artworkUrl: z.string().nullable(),
  accent: z.string().nullable(),
});
export type ArenaEvent = z.output<typeof arenaEventSchema>;

export const listVenues = endpoint({
  method: 'GET',
  path: '/api/venues',
  summary: 'List the venues',
  access: 'public',
  response: z.array(venueSchema),
});

export const listEvents = endpoint({
  method: 'GET',
  path: '/api/venues/:venueId/events',
  summary: "List a venue's events that have not ended, soonest first",
  access: 'public',
  params: z.object({ venueId: uuid }),
  response: z.array(arenaEventSchema),
});

export const getEvent = endpoint({
  method: 'GET',
  path: '/api/events/:eventId',
  summary: 'Read one event',
  access: 'public',
  params: byEvent,
  response: arenaEventSchema,
});
