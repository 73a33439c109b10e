import { sql } from 'kysely';
import type { Arena } from './arena';

export async function checkHealth(arena: Arena): Promise<void> {
  await sql`select 1`.execute(arena.db);
}

export async function countUnsettled(arena: Arena): Promise<Record<string, number>> {
  const { rows } = await sql<Record<string, number>>`
    select (select count(*) from checkouts where settle_at is not null and payment_token is not null) as payments,
      (select count(*) from refunds where state = 'pending') as pending_refunds,
      (select count(*) from refunds where state = 'failed') as failed_refunds`.execute(arena.db);
  return rows[0] ?? {};
}
