import { eventRecords, instant, shiftBetween, type EventInput, type EventRecord } from '@arena/shared';
import { sql } from 'kysely';
import type { Actor } from '../accounts/sessions';
import { atomically, nowInstant, type Arena } from '../arena';
import { copyContent } from '../content';
import { copyOffers } from '../offers';
import { badField } from '../refusal';
import { eventKeeper } from './event-keeper';
import { findEvent, type EventRow } from './listing';

/** Doors and the end keep their distance from the start, so they keep their clock times when the start does. */
function startingAt(event: EventRow, startsAt: string): EventInput {
  const shift = shiftBetween(event, { ...event, startsAt });
  const times = { doorsAt: shift(event.doorsAt), startsAt, endsAt: shift(event.endsAt) };
  if (!Object.values(times).every((time) => instant.safeParse(time).success))
    throw badField('startsAt', 'Check the year.');
  return eventRecords.input.parse({ ...event, ...times });
}

export async function moveEventTo(
  arena: Arena,
  actor: Actor,
  eventId: string,
  { startsAt, version }: { startsAt: string; version: number },
): Promise<EventRecord> {
  const input = startingAt(await findEvent(arena, eventId), startsAt);
  return eventKeeper.update(arena, actor, eventId, { ...input, version });
}

/** Pauses, sold-out marks and places taken belong to one night, and stay behind. */
async function copyTrading(tx: Arena, fromId: string, toId: string, shiftMs: number): Promise<void> {
  await sql`
    insert into event_outlets (event_id, outlet_id, listed)
    select ${toId}, outlet_id, listed from event_outlets where event_id = ${fromId}`.execute(tx.db);
  await sql`
    insert into event_items (event_id, menu_item_id, listed, stock_total)
    select ${toId}, menu_item_id, listed, stock_total from event_items where event_id = ${fromId}`.execute(
    tx.db,
  );
  await tx.db.deleteFrom('slots').where('eventId', '=', toId).execute();
  await sql`
    insert into slots (event_id, outlet_id, name, starts_at, capacity)
    select ${toId}, outlet_id, name, starts_at + make_interval(secs => ${shiftMs / 1000}), capacity
    from slots where event_id = ${fromId} and not retired`.execute(tx.db);
}

export const copyEventTo = (
  arena: Arena,
  actor: Actor,
  eventId: string,
  { title, startsAt }: { title: string; startsAt: string },
): Promise<EventRecord> =>
  atomically(arena, async (tx) => {
    const event = await findEvent(tx, eventId);
    const input = startingAt(event, startsAt);
    if (input.endsAt <= nowInstant(tx))
      throw badField('startsAt', 'That time has passed. Choose a later one.');
    // These two name one particular night, and would send fans to the wrong one.
    const copy = await eventKeeper.create(tx, actor, {
      ...input,
      title,
      ticketUrl: null,
      externalEventId: null,
    });
    await copyTrading(tx, eventId, copy.id, Date.parse(startsAt) - Date.parse(event.startsAt));
    const shift = shiftBetween(event, copy);
    await copyOffers(tx, eventId, copy.id, shift);
    await copyContent(tx, eventId, copy.id, shift);
    return copy;
  });
