import { CompiledQuery } from 'kysely';
import type { Arena } from '../../arena';

interface Person {
  id: string;
  displayName: string;
  phone: string | null;
}

const ORDERS = 'select id from orders where user_id = $1';
const CHECKOUTS = 'select id from checkouts where user_id = $1';
const ENTRIES = 'select id from draw_entries where user_id = $1';
const REDRAWS = `select draw_id from draw_wins where entry_id in (${ENTRIES}) and redrawn_at is not null`;

const among = (column: string, ...lists: string[]): string =>
  `${column} = any(array(${lists.join(' union ')}))`;

/** Wherever staff type freely, the rows that are about this person or were written by them. */
const NOTES: [table: string, column: string, theirs: string][] = [
  ['audit_entries', 'summary', `actor_id = $1 or ${among('subject_id', 'select $1', ORDERS, REDRAWS)}`],
  ['credit_entries', 'note', 'user_id = $1'],
  ['refunds', 'reason', `actor_id = $1 or ${among('checkout_id', CHECKOUTS)}`],
  ['order_steps', 'note', `actor_id = $1 or ${among('order_id', ORDERS)}`],
  ['kept_orders', 'reason', `actor_id = $1 or ${among('order_id', ORDERS)}`],
  ['lane_conflicts', 'resolution', `resolved_by = $1 or ${among('order_id', ORDERS)}`],
  ['draw_wins', 'redraw_reason', among('entry_id', ENTRIES)],
];

// Any address or number goes, because theirs may have changed since the note was written.
const ANY_EMAIL = String.raw`[^\s@(<]+@[\w.-]*\w`;
const ANY_PHONE = String.raw`(\+\d|0)([ ()-]*\d){9,12}`;

const literally = (text: string): string => text.replace(/[\\^$.|?*+()[\]{}]/g, '\\$&');

function detailsPattern({ displayName, phone }: Person): string {
  const names = [displayName, ...(displayName.match(/\p{L}{3,}/gu) ?? [])];
  const details = [ANY_EMAIL, ANY_PHONE, ...[...names, ...(phone ? [phone] : [])].map(literally)];
  return String.raw`(?<!\w)(${details.join('|')})(?!\w)`;
}

/** The server writes no name into a log, but staff can. This blanks it, and leaves the rest of the note for the accounts. */
export async function redactNotes(tx: Arena, person: Person): Promise<void> {
  for (const [table, column, theirs] of NOTES) {
    const update = `update ${table} set ${column} = regexp_replace(${column}, $2, '[removed]', 'gi')
      where (${theirs}) and ${column} ~* $2`;
    await tx.db.executeQuery(CompiledQuery.raw(update, [person.id, detailsPattern(person)]));
  }
}
