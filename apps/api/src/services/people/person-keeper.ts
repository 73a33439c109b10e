import { ROLE_NAMES, type PersonInput, type PersonRecord } from '@arena/shared';
import { sql } from 'kysely';
import type { Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { recordKeeper, type Save } from '../records/record-keeper';
import { badField, conflict } from '../refusal';

const lanesOfUser = <T>(column: string): ReturnType<typeof sql<T[]>> => sql<T[]>`array(
  select ${sql.ref(column)}::text from lane_assignments a join outlets o on o.id = a.outlet_id and not o.retired
  where a.user_id = users.id order by o.name, o.id)`;

/** Call it in the transaction that stops this person being an editor. */
export async function requireAnotherEditor(tx: Arena, userId: string): Promise<void> {
  // Two editors stepping down at once would each count the other.
  await sql`select pg_advisory_xact_lock(hashtext('editors'))`.execute(tx.db);
  const other = await tx.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'editor')
    .where('id', '!=', userId)
    .limit(1)
    .executeTakeFirst();
  if (!other) throw conflict('last_editor', 'This is the only editor. Make someone else an editor first.');
}

async function assignLanes(tx: Arena, userId: string, outletIds: string[]): Promise<void> {
  await tx.db.deleteFrom('laneAssignments').where('userId', '=', userId).execute();
  const { rows } = await sql`
    insert into lane_assignments (user_id, outlet_id)
    select ${userId}::uuid, id from outlets where id = any(${outletIds}::uuid[]) and not retired
    returning outlet_id`.execute(tx.db);
  if (rows.length < new Set(outletIds).size)
    throw badField('outletIds', 'One of those lanes no longer exists.');
}

const describeAccess = ({ role, outletNames }: PersonRecord): string =>
  ROLE_NAMES[role] + (outletNames.length > 0 ? ` (${outletNames.join(', ')})` : '');

async function saveAccess(tx: Arena, { id, actor, input }: Save<'users', PersonInput>): Promise<object> {
  const before = await personKeeper.read(tx, id);
  if (before.role === 'editor' && input.role !== 'editor') await requireAnotherEditor(tx, id);
  await assignLanes(tx, id, input.role === 'lane_staff' ? input.outletIds : []);
  const after = { ...(await personKeeper.read(tx, id)), role: input.role };
  if (before.role !== after.role || before.outletIds.join() !== after.outletIds.join()) {
    await recordChange(tx, {
      actorId: actor?.id ?? null,
      action: 'role',
      subjectId: id,
      summary: `${describeAccess(before)} to ${describeAccess(after)}`,
    });
  }
  return { role: input.role };
}

export const personKeeper = recordKeeper<'users', PersonInput, PersonRecord>({
  table: 'users',
  noun: 'person',
  select: ({ db }) =>
    db
      .selectFrom('users')
      .select(['id', 'version', 'role', 'displayName', 'email', 'emailConfirmed', 'phone', 'createdAt'])
      .select(['creditPence', 'creditHeldPence'])
      .select([lanesOfUser<string>('o.id').as('outletIds'), lanesOfUser<string>('o.name').as('outletNames')]),
  search: ['displayName', 'email'],
  sort: ['email', 'displayName', 'role', 'creditPence', 'createdAt'],
  beforeSave: saveAccess,
});
