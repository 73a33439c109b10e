import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { freshStorage } from './support/databases';
import { launch } from './support/harness';
import { makeNight } from './support/night';

const folder = mkdtempSync(path.join(tmpdir(), 'arena-menu-'));
afterAll(() => rmSync(folder, { recursive: true }));

function importMenu(
  csv: string,
  args: string[],
  env: object = { ARENA_DATA_DIR: path.join(folder, 'data') },
) {
  const file = path.join(folder, 'menu.csv');
  writeFileSync(file, csv);
  const command = path.join(import.meta.dirname, '../src/cli/arena.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', command, 'import-menu', file, ...args], {
    env: { PATH: process.env.PATH, ...env },
    encoding: 'utf8',
  });
}

test('a dry run prints the rows as JSON, and opens no database', { timeout: 60_000 }, () => {
  const { stdout, status } = importMenu('Name,Size,Price\nTea,Mug,£2.10\nSoup,,variable\n', [
    '--dry-run',
    '--json',
  ]);
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    rows: [{ row: 2, name: 'Tea', option: 'Mug', pricePence: 210 }],
    skipped: [{ row: 3, reason: '“Soup” has no fixed price.' }],
  });
  expect(existsSync(path.join(folder, 'data'))).toBe(false);
});

test(
  'it imports only once the columns are known and the sections confirmed',
  { timeout: 120_000 },
  async () => {
    const { env, discard } = await freshStorage();
    onTestFinished(discard);
    let t = await launch(env);
    await makeNight(t);
    await t.stop();

    const csv = 'Name,Section,Sell at\nMulled punch,Winter,5.50\n';
    const args = ['--outlet', 'main bar', '--column', 'price=Sell at'];
    expect(importMenu(csv, args.slice(0, 2), env)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('--column "price='),
    });
    expect(importMenu(csv, args, env)).toMatchObject({
      status: 1,
      stdout: expect.stringContaining('Winter: food, 20% VAT'),
    });
    expect(importMenu(csv, [...args, '--section', 'winter=drink,5,18+'], env)).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('1 new, 0 changed'),
    });

    t = await launch(env);
    const items = await t.db.selectFrom('menuItems').selectAll().where('section', '=', 'Winter').execute();
    await t.stop();
    expect(items).toMatchObject([{ pricePence: 550, category: 'drink', vatPercent: 5, ageRestricted: true }]);
  },
);
