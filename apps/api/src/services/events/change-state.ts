import type { EventRecord, EventState } from '@arena/shared';
import { sql } from 'kysely';
import type { Actor } from '../accounts/sessions';
import { atomically, nowInstant, type Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { conflict, found } from '../refusal';
import { topics } from '../watching';
import { eventKeeper } from './event-keeper';
import { eventRows, type EventRow } from './listing';

export const lockEvent = async (tx: Arena, eventId: string): Promise<EventRow> =>
  found(await eventRows(tx).where('events.id', '=', eventId).forUpdate('events').executeTakeFirst(), 'event');

const DONE_TO: Record<EventState, string> = {
  draft: 'Unpublished',
  published: 'Published',
  cancelled: 'Cancelled',
};

async function checkChange(tx: Arena, event: EventRow, to: EventState): Promise<void> {
  if (event.status === 'cancelled') {
    throw conflict('event_cancelled', 'This event was cancelled. Copy it to put it on again.');
  }
  if (to === 'published' && event.endsAt <= nowInstant(tx)) {
    throw conflict('event_ended', 'This event has ended. Move it to a later date first.');
  }
  if (to === 'cancelled' && event.status === 'draft') {
    throw conflict(
      'event_draft',
      'Fans cannot see a draft, so there is nothing to cancel. Delete it instead.',
    );
  }
  if (to === 'draft') {
    const sale = await tx.db
      .selectFrom('checkouts')
      .select('id')
      .where('eventId', '=', event.id)
      .limit(1)
      .execute();
    if (sale.length > 0)
      throw conflict('event_has_orders', 'Fans have ordered for this event. Move or cancel it instead.');
  }
}

/** The one gate for an event's state. Asking for the state that it is already in changes nothing. */
export const changeEventState = (
  arena: Arena,
  actor: Actor | null,
  eventId: string,
  to: EventState,
): Promise<EventRecord> =>
  atomically(arena, async (tx) => {
    const event = await lockEvent(tx, eventId);
    if (event.status !== to) {
      await checkChange(tx, event, to);
      await tx.db
        .updateTable('events')
        .set({ status: to, version: sql`version + 1` })
        .where('id', '=', eventId)
        .execute();
      const summary = `${DONE_TO[to]} “${event.title}”`;
      await recordChange(tx, { actorId: actor?.id ?? null, action: 'event', subjectId: eventId, summary });
      tx.changes.announce(topics.edited);
    }
    return eventKeeper.read(tx, eventId);
  });

export const publishEvent = (arena: Arena, actor: Actor | null, eventId: string): Promise<EventRecord> =>
  changeEventState(arena, actor, eventId, 'published');
