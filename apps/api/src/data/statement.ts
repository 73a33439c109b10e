import { CompiledQuery } from 'kysely';
import type { Db } from './database';

const names = new Map<string, string>();

export const preparedName = (text: string): string | undefined => names.get(text);

/** SQL for a busy path, which a server plans once per connection. Declare it at the top of a module. */
export function statement<Row>(source: string): (db: Db, ...values: unknown[]) => Promise<Row[]> {
  // PostgreSQL plans afresh for each array whose length it can see, and planning costs more than these queries do.
  const text = source.replace(/any\((\$\d+)(::\w+\[\])\)/g, 'any((select $1$2)$2)');
  names.set(text, `arena_${names.size}`);
  return async (db, ...values) => (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
}
