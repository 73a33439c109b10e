import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, toInstant, type MediaKind } from '@arena/shared';
import { sql } from 'kysely';
import { nowInstant, type Arena } from '../arena';
import { removeFiles, scratchFolder } from './files';
import { mediaUses } from './uses';

/** Long enough for a form left open over a weekend, or for a removed picture to be put back. */
export const UNUSED_GRACE_MS = 7 * DAY_MS;

/** What a crash left half written. */
async function clearScratch(arena: Arena): Promise<void> {
  const folder = scratchFolder(arena);
  if (!existsSync(folder)) return;
  for (const name of await readdir(folder)) {
    const file = path.join(folder, name);
    const written = await stat(file).catch(() => null);
    if (written && written.mtimeMs < arena.clock.now() - DAY_MS) await rm(file, { force: true });
  }
}

/** Deletes the files that nothing has used for a week. */
export async function sweepMedia(arena: Arena): Promise<void> {
  const { rows: unused } = await sql<{ id: string; kind: MediaKind }>`
    with used as materialized (${mediaUses}), renewed as (
      update media set wanted_at = ${nowInstant(arena)}
      where id::text in (select id from used) and wanted_at < ${toInstant(arena.clock.now() - DAY_MS)}
    )
    select id, kind from media
    where wanted_at < ${toInstant(arena.clock.now() - UNUSED_GRACE_MS)} and id::text not in (select id from used)
  `.execute(arena.db);
  for (const { id, kind } of unused) {
    await removeFiles(arena, id, kind);
    await arena.db.deleteFrom('media').where('id', '=', id).execute();
  }
  await clearScratch(arena);
}
