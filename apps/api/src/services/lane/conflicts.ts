import {
  CONFLICT_TEXT,
  inZone,
  type LaneConflict,
  type LaneRef,
  type listLaneConflicts,
  type ParsedInput,
  type Reply,
} from '@arena/shared';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { Tables } from '../../data/tables';
import type { Actor } from '../accounts/sessions';
import { nowInstant, type Arena } from '../arena';
import { found } from '../refusal';
import { topics } from '../watching';

const SHOWN_AT_LANE = 20;

type Filter = (eb: ExpressionBuilder<Tables, 'laneConflicts'>) => Expression<SqlBool>;

async function readConflicts(
  arena: Arena,
  filter: Filter,
  limit: number,
  offset = 0,
): Promise<LaneConflict[]> {
  const rows = await arena.db
    .selectFrom(arena.db.selectFrom('laneConflicts').selectAll().where(filter).as('c'))
    .innerJoin('orders as o', 'o.id', 'c.orderId')
    .innerJoin('events as e', 'e.id', 'c.eventId')
    .innerJoin('venues as v', 'v.id', 'e.venueId')
    .innerJoin('outlets as l', 'l.id', 'c.outletId')
    .leftJoin('users as staff', 'staff.id', 'c.actorId')
    .leftJoin('users as resolver', 'resolver.id', 'c.resolvedBy')
    .select(['c.id', 'c.kind', 'c.orderId', 'c.eventId', 'c.handedOverAt', 'c.resolvedAt', 'c.resolution'])
    .select(['o.orderCode', 'e.title as eventTitle', 'v.timeZone', 'l.name as outletName', 'l.laneCode'])
    .select(['staff.displayName as staffName', 'resolver.displayName as resolvedBy'])
    .orderBy(sql`c.resolved_at is not null`)
    .orderBy('c.handedOverAt', 'desc')
    .orderBy('c.id')
    .limit(limit)
    .offset(offset)
    .execute();
  return rows.map(({ timeZone, ...row }) => ({
    ...row,
    message: CONFLICT_TEXT[row.kind],
    handedOverAt: inZone(row.handedOverAt, timeZone),
    resolvedAt: row.resolvedAt === null ? null : inZone(row.resolvedAt, timeZone),
  }));
}

export const conflictsToShow = (arena: Arena, { eventId, outletId }: LaneRef): Promise<LaneConflict[]> =>
  readConflicts(
    arena,
    (eb) => eb.and({ eventId, outletId, seenAtLane: false, resolvedAt: null }),
    SHOWN_AT_LANE,
  );

export async function acknowledgeConflict(
  arena: Arena,
  { eventId, outletId }: LaneRef,
  id: string,
): Promise<void> {
  const seen = await arena.db
    .updateTable('laneConflicts')
    .set({ seenAtLane: true })
    .where((eb) => eb.and({ id, eventId, outletId }))
    .returning('id')
    .executeTakeFirst();
  found(seen, 'conflict');
  arena.changes.announce(topics.lane(eventId, outletId));
}

export async function listConflicts(
  arena: Arena,
  { eventId, status, page, perPage }: ParsedInput<typeof listLaneConflicts>['query'],
): Promise<Reply<typeof listLaneConflicts>> {
  const filter: Filter = (eb) =>
    eb.and([
      ...(eventId ? [eb('eventId', '=', eventId)] : []),
      ...(status ? [eb('resolvedAt', status === 'open' ? 'is' : 'is not', null)] : []),
    ]);
  const { total } = await arena.db
    .selectFrom('laneConflicts')
    .select(sql<number>`count(*)`.as('total'))
    .where(filter)
    .executeTakeFirstOrThrow();
  return { data: await readConflicts(arena, filter, perPage, (page - 1) * perPage), total };
}

/** The first resolution stands. */
export async function resolveConflict(
  arena: Arena,
  actor: Actor,
  id: string,
  note: string,
): Promise<LaneConflict> {
  const resolved = await arena.db
    .updateTable('laneConflicts')
    .set({ resolvedAt: nowInstant(arena), resolvedBy: actor.id, resolution: note })
    .where((eb) => eb.and({ id, resolvedAt: null }))
    .returning(['eventId', 'outletId'])
    .executeTakeFirst();
  if (resolved) arena.changes.announce(topics.lane(resolved.eventId, resolved.outletId));
  return found((await readConflicts(arena, (eb) => eb('id', '=', id), 1))[0], 'conflict');
}
