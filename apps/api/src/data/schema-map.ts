import { sql } from 'kysely';
import type { Db } from './database';

export interface TableShape {
  name: string;
  /** Those that can be written. */
  columns: string[];
  identityColumns: string[];
  refersTo: string[];
}

/** The product's tables as the database has them, each after those that it refers to. */
export async function listTables(db: Db): Promise<TableShape[]> {
  const columnsWhere = (condition: string) => sql`array(
    select attname::text from pg_attribute
    where attrelid = t.oid and attnum > 0 and not attisdropped and ${sql.raw(condition)} order by attnum)`;
  const { rows } = await sql<TableShape>`
    select t.relname::text as name, ${columnsWhere("attgenerated = ''")} as columns,
      ${columnsWhere("attidentity <> ''")} as identity_columns,
      array(select other.relname::text from pg_constraint k join pg_class other on other.oid = k.confrelid
            where k.conrelid = t.oid) as refers_to
    from pg_class t
    where t.relkind = 'r' and t.relnamespace = current_schema()::regnamespace and t.relname not like 'kysely%'
    order by 1`.execute(db);
  const [seen, ordered] = [new Set<string>(), [] as TableShape[]];
  function visit(table: TableShape): void {
    if (seen.has(table.name)) return;
    seen.add(table.name);
    rows.filter(({ name }) => table.refersTo.includes(name)).forEach(visit);
    ordered.push(table);
  }
  rows.forEach(visit);
  return ordered;
}

/** A migration puts a row in these, so a new database has one. */
export const SEEDED_TABLES = ['league'];

export async function holdsData(db: Db): Promise<boolean> {
  for (const { name } of await listTables(db)) {
    if (SEEDED_TABLES.includes(name)) continue;
    if ((await sql`select 1 from ${sql.id(name)} limit 1`.execute(db)).rows.length > 0) return true;
  }
  return false;
}
