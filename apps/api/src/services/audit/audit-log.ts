import type { AuditEntry } from '@arena/shared';
import { sql } from 'kysely';
import { recordKeeper } from '../records/record-keeper';

export const { list: auditLog } = recordKeeper<'auditEntries', object, AuditEntry & { seq: number }>({
  table: 'auditEntries',
  noun: 'entry',
  select: ({ db }) =>
    db
      .selectFrom('auditEntries as a')
      .leftJoin('users as actor', 'actor.id', 'a.actorId')
      .leftJoin('users as person', 'person.id', 'a.subjectId')
      .selectAll('a')
      .select(['actor.displayName as actorName', 'person.displayName as personName'])
      .select(sql<boolean>`exists (select from orders where id = a.subject_id)`.as('isOrder'))
      .$narrowType<Pick<AuditEntry, 'action'>>(),
  search: ['summary', 'actorName', 'personName'],
  sort: ['seq'],
});
