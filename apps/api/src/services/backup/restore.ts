import { createReadStream } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import { extract, list } from 'tar';
import { latestAppliedMigration, migrate, type Db } from '../../data/database';
import { MIGRATIONS } from '../../data/migrations';
import { holdsData, listTables, SEEDED_TABLES, type TableShape } from '../../data/schema-map';
import { SetupProblem, type Settings } from '../../settings';
import {
  MANIFEST,
  manifestSchema,
  ROWS_PER_TRIP,
  tableFile,
  withStagingFolder,
  type Manifest,
} from './archive';

async function refuseIfInUse(db: Db): Promise<void> {
  if (await holdsData(db))
    throw new SetupProblem('This database is not empty. Restore into a new database or data folder.');
}

async function unpack(file: string, folder: string): Promise<Manifest> {
  try {
    // Read through first: an extraction that fails halfway goes on writing while its folder is being cleared.
    await list({ file, strict: true });
    await extract({
      file,
      cwd: folder,
      strict: true,
      preserveOwner: false,
      filter: (_, entry) => 'type' in entry && /^(File|Directory)$/.test(entry.type),
    });
    return manifestSchema.parse(JSON.parse(await readFile(path.join(folder, MANIFEST), 'utf8')));
  } catch (cause) {
    throw new SetupProblem(`${file} is missing, damaged, or not a backup from "arena backup".`, { cause });
  }
}

async function readTable(
  tx: Db,
  { name, columns, identityColumns }: TableShape,
  file: string,
): Promise<number> {
  const [table, names] = [sql.id(name), sql.join(columns.map((column) => sql.id(column)))];
  if (SEEDED_TABLES.includes(name)) await sql`delete from ${table}`.execute(tx);
  let [count, lines] = [0, [] as string[]];
  async function flush(): Promise<void> {
    await sql`insert into ${table} (${names}) overriding system value
      select ${names} from json_populate_recordset(null::${table}, ${`[${lines.join()}]`}::text::json)`.execute(
      tx,
    );
    count += lines.length;
    lines = [];
  }
  // Not a split on every kind of line break: JSON leaves U+2028 as it is inside a string.
  let rest = '';
  for await (const chunk of createReadStream(file, 'utf8')) {
    const parts = (rest + chunk).split('\n');
    rest = parts.pop() ?? '';
    if (lines.push(...parts) >= ROWS_PER_TRIP) await flush();
  }
  await flush();
  for (const column of identityColumns) {
    await sql`select setval(pg_get_serial_sequence(${name}, ${column}), greatest(max(${sql.id(column)}), 1)) from ${table}`.execute(
      tx,
    );
  }
  return count;
}

/** Fills an empty database from a backup, whole or not at all, and then migrates it to this release. */
export async function restore(db: Db, settings: Settings, file: string): Promise<Manifest> {
  await refuseIfInUse(db);
  return withStagingFolder(settings, async (folder) => {
    const manifest = await unpack(file, folder);
    if (!Object.hasOwn(MIGRATIONS, manifest.migration))
      throw new SetupProblem('This backup is from a later release. Upgrade first.');
    if (((await latestAppliedMigration(db)) ?? '') > manifest.migration) {
      throw new SetupProblem(
        'This backup is from an earlier release. Restore it into a database that no server has started on.',
      );
    }
    await migrate(db, manifest.migration);
    await db.transaction().execute(async (tx) => {
      for (const table of await listTables(tx)) {
        if (!Object.hasOwn(manifest.rows, table.name))
          throw new SetupProblem(`${file} is damaged: it has no table ${table.name}.`);
        const count = await readTable(tx, table, tableFile(folder, table.name));
        if (count !== manifest.rows[table.name])
          throw new SetupProblem(`${file} is damaged: rows of ${table.name} are missing.`);
      }
      await cp(path.join(folder, 'media'), path.join(settings.ARENA_DATA_DIR, 'media'), { recursive: true });
    });
    await migrate(db);
    await sql`analyze`.execute(db);
    return manifest;
  });
}
