import { eventRecords, getEvent, listEvents, listVenues } from '@arena/shared';
import type { Edge } from '../http/edge';
import { eventKeeper } from '../services/events/event-keeper';
import { readEvent, readUpcomingEvents, readVenues } from '../services/events/listing';

export function eventsRoutes({ arena, serveShared, serveRecords }: Edge): void {
  serveShared(listVenues, () => readVenues(arena));
  serveShared(listEvents, ({ params }) => readUpcomingEvents(arena, params.venueId));
  serveShared(getEvent, ({ params }) => readEvent(arena, params.eventId));
  serveRecords(eventRecords, eventKeeper);
}
