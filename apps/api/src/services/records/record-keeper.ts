import { LIMITS, type ListQuery } from '@arena/shared';
import { sql, type Expression, type Kysely, type Selectable, type SelectQueryBuilder } from 'kysely';
import { brokenConstraint, isMissingReference } from '../../data/errors';
import type { Tables } from '../../data/tables';
import type { Actor } from '../accounts/sessions';
import { atomically, type Arena } from '../arena';
import { badField, conflict, found } from '../refusal';
import { topics } from '../watching';

/** What stands behind a console form. */
export interface RecordKeeper<Input, Shown> {
  list(arena: Arena, query: ListQuery): Promise<{ data: Shown[]; total: number }>;
  read(arena: Arena, id: string): Promise<Shown>;
  create(arena: Arena, actor: Actor | null, input: Input): Promise<Shown>;
  update(arena: Arena, actor: Actor | null, id: string, input: Input & { version: number }): Promise<Shown>;
  remove(arena: Arena, actor: Actor | null, id: string): Promise<void>;
}

export interface Save<Table extends keyof Tables, Input> {
  id: string;
  actor: Actor | null;
  input: Input;
  /** The locked row as it stands, or null when creating. */
  before: Selectable<Tables[Table]> | null;
}

export interface RecordRules<Table extends keyof Tables, Input, Shown> {
  table: Table;
  /** For messages: "menu item". */
  noun: string;
  /** Every column that the console sees. The list filters, searches and sorts by these names. */
  select(arena: Arena): SelectQueryBuilder<any, any, Shown>; // eslint-disable-line @typescript-eslint/no-explicit-any
  /** The columns to look in for typed words, or a condition of its own for a list that is too long to read through. */
  search: (keyof Shown & string)[] | ((words: string, arena: Arena) => Promise<Expression<boolean>>);
  /** The columns that may be sorted by. The first is the default. */
  sort: [keyof Shown & string, ...(keyof Shown & string)[]];
  /** Hide the row when something refers to it, in place of refusing to delete it. `select` must include `retired`. */
  retires?: boolean;
  /** The field and message for each constraint that a save can break. */
  constraints?: Record<string, [field: string, message: string]>;
  /** Checks a save, and returns the columns to write if they are not just the input. */
  beforeSave?(tx: Arena, save: Save<Table, Input>): Promise<object | void>;
  afterSave?(tx: Arena, save: Save<Table, Input>): Promise<void>;
  beforeRemove?(tx: Arena, row: Selectable<Tables[Table]>, actor: Actor | null): Promise<void>;
}

type AnyTables = Kysely<Record<string, Record<string, unknown>>>;

/** A LIKE pattern for text that contains `words`, taken literally. */
export const containing = (words: string): string => `%${words.replace(/[\\%_]/g, '\\$&')}%`;

export async function countListed(arena: Arena, rows: Expression<unknown>): Promise<number> {
  const counted = await sql<{ total: number }>`
    select count(*) as total from (select from ${rows} as listed limit ${LIMITS.listLength}) as counted`.execute(
    arena.db,
  );
  return counted.rows[0]!.total;
}

export function recordKeeper<Table extends keyof Tables, Input extends object, Shown>(
  rules: RecordRules<Table, Input, Shown>,
): RecordKeeper<Input, Shown> {
  const table: string = rules.table;
  const anyTables = (arena: Arena): AnyTables => arena.db as unknown as AnyTables;
  const records = (arena: Arena) =>
    anyTables(arena).selectFrom(rules.select(arena).as('record') as unknown as string);

  const matches = async (arena: Arena, words: string): Promise<Expression<boolean>> =>
    Array.isArray(rules.search)
      ? sql`(${sql.join(
          rules.search.map((column) => sql`${sql.ref(column)} ilike ${containing(words)}`),
          sql` or `,
        )})`
      : rules.search(words, arena);

  const read = async (arena: Arena, id: string): Promise<Shown> =>
    found(await records(arena).selectAll().where('id', '=', id).executeTakeFirst(), rules.noun) as Shown;

  async function lock(tx: Arena, id: string): Promise<Selectable<Tables[Table]> & { version: number }> {
    const row = await anyTables(tx)
      .selectFrom(table)
      .selectAll()
      .where('id', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    return found(row?.retired ? null : row, rules.noun) as Selectable<Tables[Table]> & { version: number };
  }

  async function write(tx: Arena, save: Save<Table, Input>): Promise<Shown> {
    try {
      const columns = (await rules.beforeSave?.(tx, save)) ?? save.input;
      const db = anyTables(tx);
      if (save.before)
        await db
          .updateTable(table)
          .set({ ...columns, version: sql`version + 1` })
          .where('id', '=', save.id)
          .execute();
      else
        await db
          .insertInto(table)
          .values({ ...columns, id: save.id })
          .execute();
      await rules.afterSave?.(tx, save);
    } catch (error) {
      const known = rules.constraints?.[brokenConstraint(error) ?? ''];
      throw known ? badField(...known) : error;
    }
    tx.changes.announce(topics.edited);
    return read(tx, save.id);
  }

  return {
    read,
    async list(arena, { page, perPage, sort, order, q, ids, ...filters }) {
      let matching = records(arena);
      if (ids) matching = matching.where('id', 'in', ids);
      else if (rules.retires) matching = matching.where('retired', '=', false);
      for (const [column, value] of Object.entries(filters)) {
        if (value !== undefined) matching = matching.where(column, '=', value);
      }
      if (q) matching = matching.where(await matches(arena, q));
      const direction = order === 'ASC' ? 'asc' : 'desc';
      const data = await matching
        .selectAll()
        .orderBy((rules.sort.find((column) => column === sort) ?? rules.sort[0]) as string, direction)
        .orderBy('id', direction)
        .limit(perPage)
        .offset((page - 1) * perPage)
        .execute();
      const isAll = page === 1 && data.length < perPage;
      return {
        data: data as Shown[],
        total: isAll ? data.length : await countListed(arena, matching.select('id')),
      };
    },
    create: (arena, actor, input) =>
      atomically(arena, (tx) => write(tx, { id: crypto.randomUUID(), actor, input, before: null })),
    update: (arena, actor, id, { version, ...input }) =>
      atomically(arena, async (tx) => {
        const before = await lock(tx, id);
        if (before.version !== version) {
          throw conflict(
            'changed_meanwhile',
            `Someone else saved this ${rules.noun} while you were editing. Nothing of yours was saved: load their version first.`,
          );
        }
        return write(tx, { id, actor, input: input as Input, before });
      }),
    remove: (arena, actor, id) =>
      atomically(arena, async (tx) => {
        const row = await lock(tx, id);
        await rules.beforeRemove?.(tx, row, actor);
        await sql`savepoint removing`.execute(tx.db);
        try {
          await anyTables(tx).deleteFrom(table).where('id', '=', id).execute();
        } catch (error) {
          if (!isMissingReference(error)) throw error;
          if (!rules.retires)
            throw conflict('in_use', `This ${rules.noun} is in use, so it cannot be deleted.`);
          await sql`rollback to savepoint removing`.execute(tx.db);
          await anyTables(tx).updateTable(table).set({ retired: true }).where('id', '=', id).execute();
        }
        tx.changes.announce(topics.edited);
      }),
  };
}
