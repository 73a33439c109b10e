import {
  byEvent,
  copyEvent,
  eventLinkPath,
  eventRecords,
  getEvent,
  getEventChecklist,
  getEventOutstanding,
  getHome,
  listEvents,
  listVenues,
  moveEvent,
  previewHome,
  setEventState,
  type ArenaEvent,
} from '@arena/shared';
import type { Edge } from '../http/edge';
import { eventLinkPage, eventPosterPage } from '../pages/event-link';
import { sendErrorPage, sendPage, type Page } from '../pages/layout';
import { readOutstanding } from '../services/events/cancellation';
import { changeEventState } from '../services/events/change-state';
import { readChecklist } from '../services/events/checklist';
import { eventKeeper } from '../services/events/event-keeper';
import { eventLink, eventQrCode } from '../services/events/link';
import { readEvent, readUpcomingEvents, readVenues } from '../services/events/listing';
import { copyEventTo, moveEventTo } from '../services/events/reschedule';
import { previewHomeAt, readHome } from '../services/home/read-home';

function eventPages({ arena, app }: Edge): void {
  function servePage(below: string, draw: (event: ArenaEvent, link: string) => Page | Promise<Page>): void {
    app.get<{ Params: { eventId: string } }>(
      eventLinkPath(':eventId') + below,
      { config: { access: 'public' }, schema: { hide: true, params: byEvent }, errorHandler: sendErrorPage },
      async ({ params: { eventId } }, reply) =>
        sendPage(reply, await draw(await readEvent(arena, eventId), eventLink(arena, eventId))),
    );
  }
  servePage('', eventLinkPage);
  servePage('/poster', async (event, link) => eventPosterPage(event, link, await eventQrCode(link)));
}

export function eventsRoutes(edge: Edge): void {
  const { arena, serve, serveShared, serveRecords } = edge;
  serveShared(listVenues, () => readVenues(arena));
  serveShared(listEvents, ({ params }) => readUpcomingEvents(arena, params.venueId));
  serveShared(getEvent, ({ params }) => readEvent(arena, params.eventId));
  serveShared(getHome, ({ params }) => readHome(arena, params.eventId));

  serveRecords(eventRecords, eventKeeper);
  serve(previewHome, ({ params, query }) => previewHomeAt(arena, params.id, query.at));
  serve(getEventChecklist, ({ params }) => readChecklist(arena, params.id));
  serve(getEventOutstanding, ({ params }) => readOutstanding(arena, params.id));
  serve(setEventState, ({ actor, params, body }) => changeEventState(arena, actor, params.id, body.status));
  serve(moveEvent, ({ actor, params, body }) => moveEventTo(arena, actor, params.id, body));
  serve(copyEvent, ({ actor, params, body }) => copyEventTo(arena, actor, params.id, body));
  eventPages(edge);
}
