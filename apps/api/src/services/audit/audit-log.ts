import { LIMITS, type AuditEntry } from '@arena/shared';
import { sql } from 'kysely';
import { containing, recordKeeper } from '../records/record-keeper';

export const { list: auditLog } = recordKeeper<'auditEntries', object, AuditEntry & { seq: number }>({
  table: 'auditEntries',
  noun: 'entry',
  select: ({ db }) =>
    db
      .selectFrom('auditEntries as a')
      .leftJoin('users as actor', 'actor.id', 'a.actorId')
      .leftJoin('users as person', 'person.id', 'a.subjectId')
      .leftJoin('orders as o', 'o.id', 'a.subjectId')
      .selectAll('a')
      .select(['actor.displayName as actorName', 'person.displayName as personName'])
      .select(sql<boolean>`o.id is not null`.as('isOrder'))
      .$narrowType<Pick<AuditEntry, 'action'>>(),
  async search(words, { db }) {
    // Found first, so that the planner sees how few they are and does not read the whole log.
    const people = await db
      .selectFrom('users')
      .select('id')
      .where('displayName', 'ilike', containing(words))
      .limit(LIMITS.listLength)
      .execute();
    const named = sql`any(${people.map(({ id }) => id)}::uuid[])`;
    return sql`(summary ilike ${containing(words)} or actor_id = ${named} or subject_id = ${named})`;
  },
  sort: ['seq'],
});
