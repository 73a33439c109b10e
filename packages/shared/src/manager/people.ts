import { z } from 'zod';
import { roleSchema, type Role } from '../accounts/profile';
import { endpoint } from '../core/endpoint';
import { byId, pence, requiredText, uuid } from '../core/fields';
import { LIMITS } from '../core/limits';
import { pageOf, staffRecords } from '../core/records';
import { creditKindSchema } from '../orders/order';
import { logQuery } from './lists';

export const ROLE_NAMES: Record<Role, string> = {
  visitor: 'Fan',
  lane_staff: 'Lane staff',
  editor: 'Editor',
};

const { name, input, record, list, read, update } = staffRecords('people', {
  fields: {
    role: roleSchema,
    /** The lanes that lane staff work. Other roles have none. */
    outletIds: z.array(uuid).max(100),
  },
  shown: {
    displayName: z.string(),
    email: z.string(),
    emailConfirmed: z.boolean(),
    phone: z.string().nullable(),
    outletNames: z.array(z.string()),
    creditPence: z.int(),
    creditHeldPence: z.int(),
    createdAt: z.string(),
  },
  filters: { role: roleSchema },
});

/** People make and delete their own accounts, so editors only find and change them. */
export const personRecords = { name, input, record, list, read, update };
export type PersonInput = z.output<typeof input>;
export type PersonRecord = z.output<typeof record>;

export const creditChangeSchema = z.object({
  /** Sending the same key again changes nothing more. */
  idempotencyKey: uuid,
  direction: z.enum(['grant', 'take_back']),
  amountPence: pence.min(1, 'Enter at least £0.01.'),
  /** The fan sees it in their credit history. */
  reason: requiredText(LIMITS.nameLength),
});
export type CreditChangeRequest = z.output<typeof creditChangeSchema>;

export const changeCredit = endpoint({
  method: 'POST',
  path: '/api/staff/people/:id/credit',
  summary: 'Grant credit, or take it back',
  access: 'editor',
  params: byId,
  body: creditChangeSchema,
  response: record,
});

export const ledgerEntrySchema = z.object({
  id: uuid,
  kind: creditKindSchema,
  changePence: z.int(),
  /** The balance after this entry. */
  balancePence: z.int(),
  note: z.string(),
  at: z.string(),
});
export type LedgerEntry = z.output<typeof ledgerEntrySchema>;

export const listLedgerEntries = endpoint({
  method: 'GET',
  path: '/api/staff/credit-entries',
  summary: "List the entries behind a person's balance",
  access: 'editor',
  query: logQuery.extend({ userId: uuid }),
  response: pageOf(ledgerEntrySchema),
});
