import { sql } from 'kysely';
import type { Arena } from './arena';

export async function checkHealth(arena: Arena): Promise<void> {
  await sql`select 1`.execute(arena.db);
}
