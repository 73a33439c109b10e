import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { uuid } from '../core/fields';
import { pageOf } from '../core/records';
import { logQuery } from './lists';

export const auditActionSchema = z.enum([
  'price',
  'role',
  'credit',
  'refund',
  'uncollected',
  'event',
  'prize',
  'moderation',
]);
export type AuditAction = z.output<typeof auditActionSchema>;

export const auditEntrySchema = z.object({
  id: uuid,
  action: auditActionSchema,
  summary: z.string(),
  actorId: uuid.nullable(),
  actorName: z.string().nullable(),
  subjectId: uuid,
  /** Set when the subject is a person who still has an account. */
  personName: z.string().nullable(),
  isOrder: z.boolean(),
  at: z.string(),
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

export const listAuditEntries = endpoint({
  method: 'GET',
  path: '/api/staff/audit',
  summary: 'List who changed a price, a role or a balance, and who refunded what',
  access: 'editor',
  query: logQuery.extend({ action: auditActionSchema.optional(), subjectId: uuid.optional() }),
  response: pageOf(auditEntrySchema),
});
