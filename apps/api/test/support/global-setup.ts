import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestProject } from 'vitest/node';
import { openEmbeddedPool } from '../../src/data/embedded';

/** Starting an embedded database from nothing takes seconds, so each test file copies this one. */
export default async function makeTemplate(project: TestProject) {
  if (process.env.TEST_DATABASE_URL) return;
  const dir = mkdtempSync(path.join(tmpdir(), 'arena-template-'));
  await (await openEmbeddedPool(dir)).end();
  project.provide('embeddedTemplate', dir);
  return () => rmSync(dir, { recursive: true, force: true });
}
