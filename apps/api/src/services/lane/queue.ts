import {
  FINISHED_KEPT_MS,
  inZone,
  PART_DIGEST_LENGTH,
  QUEUE_PARTS,
  toInstant,
  type LaneHead,
  type LaneRef,
  type QueueChanges,
} from '@arena/shared';
import { statement } from '../../data/statement';
import { checkWorksAt } from '../accounts/access';
import type { Actor } from '../accounts/sessions';
import type { Arena } from '../arena';
import { digest } from '../secrets';
import { holdUntilChanged, topics } from '../watching';
import { conflictsToShow } from './conflicts';
import { readLaneOrders } from './lane-orders';
import { enterLane, type Lane } from './lanes';

const EMPTY_PART = '-'.repeat(PART_DIGEST_LENGTH);

// Two halves, so that each has its own index and a night's collected orders are never read.
const selectParts = statement<{ index: number; ids: string; digest: string }>(`
  select (o.seq % ${QUEUE_PARTS})::integer as index, string_agg(o.id::text, ',' order by o.seq) as ids,
    md5(string_agg(
      concat(o.seq, o.state, extract(epoch from o.moved_at), o.slot_id,
        (select sum(l.refunded_qty) from order_lines l where l.order_id = o.id)),
      ',' order by o.seq)) as digest
  from (
    select id, seq, state, moved_at, slot_id from orders
    where event_id = $1 and outlet_id = $2 and state in ('paid', 'preparing', 'ready')
    union all
    select id, seq, state, moved_at, slot_id from orders
    where event_id = $1 and outlet_id = $2 and state in ('collected', 'refunded') and moved_at > $3
  ) o group by 1 order by 1`);

const selectSlots = statement<{ id: string; name: string; startsAt: string }>(`
  select id, name, starts_at from slots where event_id = $1 and outlet_id = $2 order by starts_at, id`);

const selectPaused = statement(
  `select 1 from event_outlets where event_id = $1 and outlet_id = $2 and paused`,
);

async function readHead(arena: Arena, lane: Lane): Promise<LaneHead> {
  const { eventId, outletId, timeZone } = lane;
  const slots = await selectSlots(arena.db, eventId, outletId);
  return {
    paused: (await selectPaused(arena.db, eventId, outletId)).length > 0,
    slots: slots.map((slot) => ({ ...slot, startsAt: inZone(slot.startsAt, timeZone) })),
    conflicts: await conflictsToShow(arena, lane),
  };
}

/** Enough to tell what has changed, without reading any order whole. */
async function readOutline(arena: Arena, lane: Lane) {
  const since = toInstant(arena.clock.now() - FINISHED_KEPT_MS);
  const rows = await selectParts(arena.db, lane.eventId, lane.outletId, since);
  const parts = Array.from({ length: QUEUE_PARTS }, (_, index) => ({ index, ids: '', digest: EMPTY_PART }));
  for (const row of rows) parts[row.index] = { ...row, digest: shortDigest(row.digest) };
  return { head: await readHead(arena, lane), parts };
}

const shortDigest = (value: string): string => digest(value).slice(0, PART_DIGEST_LENGTH);

export async function watchQueue(
  arena: Arena,
  actor: Actor,
  ref: LaneRef,
  { seen, digests: had = '' }: { seen?: string; digests?: string },
): Promise<QueueChanges> {
  const lane = await enterLane(arena, actor, ref);
  const watch = [topics.lane(lane.eventId, lane.outletId), topics.timetable, topics.edited];
  const { tag, value } = await holdUntilChanged(arena, { watch, seen }, () => readOutline(arena, lane));
  // They may have been taken off the lane while the poll was held.
  await checkWorksAt(arena, actor, lane.outletId);

  const digests = [...value.parts.map((part) => part.digest), shortDigest(JSON.stringify(value.head))];
  const differs = (index: number): boolean => !had.startsWith(digests[index]!, index * PART_DIGEST_LENGTH);
  const changed = value.parts.filter((part) => differs(part.index));
  // An order that moves just now arrives newer than its digest, and so is merely sent again.
  const ids = changed.flatMap((part) => (part.ids ? part.ids.split(',') : []));
  const orders = ids.length > 0 ? await readLaneOrders(arena, lane, ids) : [];
  return {
    tag,
    digests: digests.join(''),
    head: differs(QUEUE_PARTS) ? value.head : null,
    parts: changed.map(({ index }) => ({
      index,
      orders: orders.filter(({ seq }) => seq % QUEUE_PARTS === index),
    })),
  };
}
