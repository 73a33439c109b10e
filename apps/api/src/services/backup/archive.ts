import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import type { Settings } from '../../settings';

/**
 * A backup is a gzipped tar of `manifest.json`, `tables/<name>.jsonl` with a JSON object per row, and `media/`.
 * Rows as JSON can be read by either engine and any later PostgreSQL.
 */
export const MANIFEST = 'manifest.json';
export const manifestSchema = z.object({
  format: z.literal(1),
  /** The last migration that the rows had been through. */
  migration: z.string(),
  rows: z.record(z.string().regex(/^\w+$/), z.int()),
});
export type Manifest = z.output<typeof manifestSchema>;

export const ROWS_PER_TRIP = 2000;

export const tableFile = (folder: string, table: string): string =>
  path.join(folder, 'tables', `${table}.jsonl`);

/** Lends a private folder on the data folder's disk, which has room for the data and can rename into place. */
export async function withStagingFolder<T>(
  settings: Settings,
  work: (folder: string) => Promise<T>,
): Promise<T> {
  await mkdir(settings.ARENA_DATA_DIR, { recursive: true });
  const folder = await mkdtemp(path.join(settings.ARENA_DATA_DIR, 'staging-'));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
