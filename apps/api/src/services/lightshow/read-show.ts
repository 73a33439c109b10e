import {
  phaseOfShow,
  timeCues,
  type StaffLightshow,
  type Held,
  type Lightshow,
  type ShowSignal,
} from '@arena/shared';
import { nowInstant, type Arena } from '../arena';
import { findEvent, findPublicEvent, type EventRow } from '../events/listing';
import { briefCache, holdUntilChanged } from '../watching';

const SHOW_CACHE_MS = 2000;

export const showTopic = (eventId: string): string => `lightshow:${eventId}`;

export const isEventOff = (arena: Arena, event: EventRow): boolean =>
  event.status === 'cancelled' || event.endsAt <= nowInstant(arena);

async function showOf(arena: Arena, event: EventRow): Promise<Lightshow> {
  // One query, so that the version always belongs to the cues.
  const rows = await arena.db
    .selectFrom('lightshows as s')
    .leftJoin('lightCues as c', 'c.eventId', 's.eventId')
    .select(['s.version', 's.startsAt', 's.repeats', 'c.id', 'c.seq', 'c.colour', 'c.effect', 'c.durationMs'])
    .where('s.eventId', '=', event.id)
    .orderBy('c.seq')
    .execute();
  const { version = 0, repeats = false, startsAt: setFor = null } = rows[0] ?? {};
  const startsAt = isEventOff(arena, event) ? null : setFor;
  const cues = rows.filter(({ id }) => id !== null) as Omit<Lightshow['cues'][number], 'startAt'>[];
  return { version, repeats, startsAt, cues: timeCues(cues, startsAt) };
}

export const readLightshow = briefCache(SHOW_CACHE_MS, async (arena, eventId) =>
  showOf(arena, await findPublicEvent(arena, eventId)),
);

export async function readStaffLightshow(arena: Arena, eventId: string): Promise<StaffLightshow> {
  const event = await findEvent(arena, eventId);
  const show = await showOf(arena, event);
  return { ...show, phase: phaseOfShow(show, arena.clock.now()), timeZone: event.timeZone };
}

/** However many phones are waiting, a start or a stop costs each server process one read. */
export const watchSignal = (arena: Arena, eventId: string, seen?: string): Promise<Held<ShowSignal>> =>
  holdUntilChanged(arena, { watch: [showTopic(eventId)], seen }, async () => {
    const { version, startsAt } = await readLightshow(arena, eventId);
    return { version, startsAt };
  });

export async function hasLightshow(arena: Arena, eventId: string): Promise<boolean> {
  const cue = await arena.db
    .selectFrom('lightCues')
    .select('id')
    .where('eventId', '=', eventId)
    .limit(1)
    .executeTakeFirst();
  return cue !== undefined;
}
