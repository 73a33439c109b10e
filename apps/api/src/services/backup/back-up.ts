import { createWriteStream, existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import { create } from 'tar';
import { latestAppliedMigration, type Db } from '../../data/database';
import { listTables } from '../../data/schema-map';
import { SetupProblem, type Settings } from '../../settings';
import { MANIFEST, ROWS_PER_TRIP, tableFile, withStagingFolder, type Manifest } from './archive';

async function writeTable(snapshot: Db, table: string, file: string): Promise<number> {
  let count = 0;
  await sql`declare dump no scroll cursor for select to_jsonb(t)::text as line from ${sql.id(table)} t`.execute(
    snapshot,
  );
  await pipeline(async function* () {
    for (;;) {
      const { rows } = await sql<{ line: string }>`fetch ${sql.lit(ROWS_PER_TRIP)} from dump`.execute(
        snapshot,
      );
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ line }) => `${line}\n`).join('');
    }
  }, createWriteStream(file));
  await sql`close dump`.execute(snapshot);
  return count;
}

/** A running server may delete a file while it is being listed, and that is no reason to fail. */
async function copyMedia(from: string, to: string): Promise<void> {
  await mkdir(to);
  for (const entry of existsSync(from) ? await readdir(from, { withFileTypes: true }) : []) {
    const [source, target] = [path.join(from, entry.name), path.join(to, entry.name)];
    if (entry.isDirectory() && entry.name !== 'incoming') await copyMedia(source, target);
    if (entry.isFile())
      await copyFile(source, target).catch((error: unknown) =>
        existsSync(source) ? Promise.reject(error) : null,
      );
  }
}

/** Writes the database, from one snapshot, and the media folder to `file`, which appears only once it is whole. */
export async function backUp(db: Db, settings: Settings, file: string): Promise<Manifest> {
  if (existsSync(file)) throw new SetupProblem(`${file} already exists. Choose another name.`);
  if (!existsSync(path.dirname(file))) throw new SetupProblem(`There is no folder ${path.dirname(file)}.`);
  const migration = await latestAppliedMigration(db);
  if (!migration)
    throw new SetupProblem('There is nothing to back up. Check DATABASE_URL and ARENA_DATA_DIR.');
  return withStagingFolder(settings, async (folder) => {
    const manifest: Manifest = { format: 1, migration, rows: {} };
    await mkdir(path.join(folder, 'tables'));
    await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (snapshot) => {
        await sql`set local time zone 'UTC'`.execute(snapshot);
        for (const { name } of await listTables(snapshot))
          manifest.rows[name] = await writeTable(snapshot, name, tableFile(folder, name));
      });
    await writeFile(path.join(folder, MANIFEST), JSON.stringify(manifest));
    await copyMedia(path.join(settings.ARENA_DATA_DIR, 'media'), path.join(folder, 'media'));
    const partial = `${file}.partial`;
    await pipeline(
      create({ cwd: folder, gzip: { level: 3 }, portable: true }, [MANIFEST, 'tables', 'media']),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await rename(partial, file);
    return manifest;
  });
}
