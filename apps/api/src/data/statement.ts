import { CompiledQuery } from 'kysely';
import type { Db } from './database';

const names = new Map<string, string>();

export const preparedName = (text: string): string | undefined => names.get(text);

/** SQL for a busy path, which a server plans once per connection. Declare it at the top of a module. */
export function statement<Row>(text: string): (db: Db, ...values: unknown[]) => Promise<Row[]> {
  names.set(text, `arena_${names.size}`);
  return async (db, ...values) => (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}
