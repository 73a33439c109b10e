import { inZone, LANE_OPEN_AFTER_END_MS, toInstant, type LaneEvent, type LaneRef } from '@arena/shared';
import { statement } from '../../data/statement';
import { checkWorksAt } from '../accounts/access';
import type { Actor } from '../accounts/sessions';
import type { Arena } from '../arena';
import { found } from '../refusal';

const EVENTS_LISTED = 20;

export interface Lane extends LaneRef {
  eventTitle: string;
  outletName: string;
  laneCode: string;
  timeZone: string;
}

const selectLane = statement<Lane>(`
  select e.id as event_id, o.id as outlet_id, e.title as event_title, o.name as outlet_name, o.lane_code, v.time_zone
  from events e join venues v on v.id = e.venue_id join outlets o on o.venue_id = v.id
  where e.id = $1 and o.id = $2 and e.status <> 'draft'`);

export const findLane = async (arena: Arena, { eventId, outletId }: LaneRef): Promise<Lane> =>
  found((await selectLane(arena.db, eventId, outletId))[0], 'lane');

/** The way in to every lane call. */
export async function enterLane(arena: Arena, actor: Actor, ref: LaneRef): Promise<Lane> {
  await checkWorksAt(arena, actor, ref.outletId);
  return findLane(arena, ref);
}

const selectLaneEvents = statement<LaneEvent & { timeZone: string }>(`
  select e.id, e.title, v.name as venue_name, v.time_zone, e.doors_at, e.ends_at,
    json_agg(json_build_object('id', o.id, 'name', o.name, 'laneCode', o.lane_code) order by o.lane_code) as outlets
  from events e
  join venues v on v.id = e.venue_id
  join listed_outlets o on o.event_id = e.id
  where e.status = 'published' and not e.retired and e.ends_at > $1
    and ($2::boolean or o.id in (select outlet_id from lane_assignments where user_id = $3))
  group by e.id, v.id order by e.doors_at, e.id limit ${EVENTS_LISTED}`);

export async function lanesFor(arena: Arena, actor: Actor): Promise<LaneEvent[]> {
  const since = toInstant(arena.clock.now() - LANE_OPEN_AFTER_END_MS);
  const rows = await selectLaneEvents(arena.db, since, actor.role === 'editor', actor.id);
  return rows.map(({ timeZone, ...event }) => ({
    ...event,
    doorsAt: inZone(event.doorsAt, timeZone),
    endsAt: inZone(event.endsAt, timeZone),
  }));
}
