import { inZone, shiftBetween, showDayAndClock, type EventInput } from '@arena/shared';
import { sql } from 'kysely';
import type { Actor } from '../accounts/sessions';
import { nowInstant, type Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { shiftCompetitions } from '../competitions';
import { shiftContent } from '../content';
import { shiftCues } from '../lightshow';
import { shiftOffers } from '../offers';
import { shiftPolls } from '../polls';
import { shiftQuizzes } from '../quiz/move-quizzes';
import { badField } from '../refusal';
import { topics } from '../watching';
import { findEvent } from './listing';

/**
 * Moves whatever hangs on an event's start by as much as the start moves. Orders follow their slots.
 * Call it with the event locked and not yet saved. It returns the event's new `movedFrom`.
 */
export async function carryAlong(
  tx: Arena,
  actor: Actor | null,
  eventId: string,
  to: Pick<EventInput, 'startsAt' | 'endsAt'>,
): Promise<string | null> {
  const event = await findEvent(tx, eventId);
  if (event.status === 'cancelled')
    throw badField('startsAt', 'A cancelled event cannot move. Copy it instead.');
  if (to.endsAt <= nowInstant(tx)) throw badField('startsAt', 'That time has passed. Choose a later one.');

  const shiftMs = Date.parse(to.startsAt) - Date.parse(event.startsAt);
  await tx.db
    .updateTable('slots')
    .set({ startsAt: sql`starts_at + make_interval(secs => ${shiftMs / 1000})`, version: sql`version + 1` })
    .where('eventId', '=', eventId)
    .execute();
  const shift = shiftBetween(event, { startsAt: to.startsAt, timeZone: event.timeZone });
  await shiftOffers(tx, eventId, shift);
  await shiftQuizzes(tx, eventId, shift);
  await shiftContent(tx, eventId, shift);
  await shiftCompetitions(tx, eventId, shift);
  await shiftPolls(tx, eventId, shift);
  await shiftCues(tx, eventId, shiftMs);
  tx.changes.announce(topics.timetable);
  // No fan has seen a draft's date.
  if (event.status === 'draft') return null;

  const [from, until] = [event.startsAt, to.startsAt].map((time) =>
    showDayAndClock(inZone(time, event.timeZone)),
  );
  const summary = `Moved “${event.title}” from ${from} to ${until}`;
  await recordChange(tx, { actorId: actor?.id ?? null, action: 'event', subjectId: eventId, summary });
  return event.startsAt;
}
