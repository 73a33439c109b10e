import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { openDatabase, type Db } from '../../src/data/database';
import { listTables } from '../../src/data/schema-map';
import { restore } from '../../src/services/backup/restore';
import { readSettings } from '../../src/settings';
import { freshStorage } from './databases';
import { launch } from './harness';

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'arena-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Restores a backup into new storage, and starts a server on it until the test ends. */
export async function launchFrom(file: string) {
  const { env, discard } = await freshStorage();
  onTestFinished(discard);
  const settings = readSettings(env);
  const db = await openDatabase(settings);
  await restore(db, settings, file).finally(() => db.destroy());
  const restored = await launch(env);
  onTestFinished(restored.stop);
  return restored;
}

/** Every row of every table, with moments written in UTC. */
export const allRows = (db: Db) =>
  db.transaction().execute(async (tx) => {
    await sql`set local time zone 'UTC'`.execute(tx);
    const tables: Record<string, object[]> = {};
    for (const { name } of await listTables(tx)) {
      const { rows } = await sql<{
        line: string;
      }>`select to_jsonb(t)::text as line from ${sql.id(name)} t`.execute(tx);
      tables[name] = rows
        .map(({ line }) => line)
        .sort()
        .map((line) => JSON.parse(line));
    }
    return tables;
  });
