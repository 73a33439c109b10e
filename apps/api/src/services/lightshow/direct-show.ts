import {
  firstUnsafeCue,
  FLASHES_PER_SECOND,
  LIGHTSHOW_LIMITS,
  toInstant,
  type LightScript,
  type StaffLightshow,
} from '@arena/shared';
import { sql, type Updateable } from 'kysely';
import type { Tables } from '../../data/tables';
import type { Actor } from '../accounts/sessions';
import { atomically, nowInstant, type Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { findEvent, type EventRow } from '../events/listing';
import { badField, conflict } from '../refusal';
import { topics } from '../watching';
import { hasLightshow, isEventOff, readStaffLightshow, showTopic } from './read-show';

const tellPhones = (tx: Arena, eventId: string): void =>
  tx.changes.announce(topics.edited, showTopic(eventId));

/** Runs `decide` with the show locked, and saves the columns that it returns. */
const changeShow = (
  arena: Arena,
  eventId: string,
  decide: (tx: Arena, event: EventRow, version: number) => Promise<Updateable<Tables['lightshows']>>,
): Promise<StaffLightshow> =>
  atomically(arena, async (tx) => {
    const event = await findEvent(tx, eventId);
    const { version } = await tx.db
      .insertInto('lightshows')
      .values({ eventId })
      .onConflict((existing) => existing.column('eventId').doUpdateSet({ eventId }))
      .returning('version')
      .executeTakeFirstOrThrow();
    const columns = await decide(tx, event, version);
    await tx.db.updateTable('lightshows').set(columns).where('eventId', '=', eventId).execute();
    tellPhones(tx, eventId);
    return readStaffLightshow(tx, eventId);
  });

export async function saveCues(
  arena: Arena,
  eventId: string,
  { cues, repeats, version: loaded }: LightScript & { version: number },
): Promise<StaffLightshow> {
  const unsafe = firstUnsafeCue({ cues, repeats });
  if (unsafe !== null) {
    throw badField(
      `cues.${unsafe}.durationMs`,
      `Cue ${unsafe + 1} makes more than ${FLASHES_PER_SECOND} flashes in a second, which can cause seizures. Lengthen it or the cues before it.`,
    );
  }
  return changeShow(arena, eventId, async (tx, _event, version) => {
    if (version !== loaded) {
      throw conflict(
        'changed_meanwhile',
        'Someone else saved these cues while you were editing. Nothing of yours was saved: load their version first.',
      );
    }
    await tx.db.deleteFrom('lightCues').where('eventId', '=', eventId).execute();
    if (cues.length === 0) return { repeats, version: version + 1, startsAt: null };
    await tx.db
      .insertInto('lightCues')
      .values(cues.map((cue, index) => ({ ...cue, eventId, seq: index + 1 })))
      .execute();
    return { repeats, version: version + 1 };
  });
}

const noteInLog = (tx: Arena, actor: Actor, event: EventRow, verb: string): Promise<void> =>
  recordChange(tx, {
    actorId: actor.id,
    action: 'event',
    subjectId: event.id,
    summary: `${verb} the lightshow for “${event.title}”`,
  });

export const startShow = (
  arena: Arena,
  actor: Actor,
  eventId: string,
  at: string | null,
): Promise<StaffLightshow> =>
  changeShow(arena, eventId, async (tx, event) => {
    if (isEventOff(tx, event)) throw conflict('event_over', 'This event has ended or been cancelled.');
    if (!(await hasLightshow(tx, eventId))) throw conflict('no_cues', 'Save at least one cue first.');
    if (at && at <= nowInstant(tx)) throw badField('at', 'That time has passed. Choose a later one.');
    if (at && at >= event.endsAt) throw badField('at', 'Choose a time before the event ends.');
    await noteInLog(tx, actor, event, at ? 'Scheduled' : 'Started');
    return { startsAt: at ?? toInstant(tx.clock.now() + LIGHTSHOW_LIMITS.countdownMs) };
  });

export const stopShow = (arena: Arena, actor: Actor, eventId: string): Promise<StaffLightshow> =>
  changeShow(arena, eventId, async (tx, event) => {
    await noteInLog(tx, actor, event, 'Stopped');
    return { startsAt: null };
  });

/** Moves a show that is still to start along with its event. */
export async function shiftCues(tx: Arena, eventId: string, shiftMs: number): Promise<void> {
  await tx.db
    .updateTable('lightshows')
    .set({ startsAt: sql`starts_at + make_interval(secs => ${shiftMs / 1000})` })
    .where('eventId', '=', eventId)
    .where('startsAt', '>', nowInstant(tx))
    .execute();
  tellPhones(tx, eventId);
}
