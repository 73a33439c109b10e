import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { inject } from 'vitest';

/** A PostgreSQL server on which tests may make databases of their own. Without it they use the embedded one. */
export const serverUrl = process.env.TEST_DATABASE_URL;

async function administer(command: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

/** Settings for a new, empty arena, and the way to throw it away. */
export async function freshStorage() {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'arena-test-'));
  const removeFolder = () => rmSync(dataDir, { recursive: true, force: true });
  if (!serverUrl) {
    cpSync(inject('embeddedTemplate'), dataDir, { recursive: true });
    return {
      env: { ARENA_DATA_DIR: dataDir } as Record<string, string>,
      discard: async () => removeFolder(),
    };
  }
  const name = `arena_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    env: {
      ARENA_DATA_DIR: dataDir,
      DATABASE_URL: Object.assign(new URL(serverUrl), { pathname: name }).href,
    } as Record<string, string>,
    async discard() {
      removeFolder();
      await administer(`drop database ${name} with (force)`);
    },
  };
}
