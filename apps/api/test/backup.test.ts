import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getOrder } from '@arena/shared';
import { create, extract } from 'tar';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../src/data/database';
import { topUpDemo } from '../src/demo';
import { loadAccounts } from '../src/demo/accounts';
import { MANIFEST, tableFile } from '../src/services/backup/archive';
import { backUp } from '../src/services/backup/back-up';
import { restore } from '../src/services/backup/restore';
import { checkBooks } from '../src/services/books/check-books';
import { mediaFolder } from '../src/services/media/files';
import { readSettings } from '../src/settings';
import { freshStorage, serverUrl } from './support/databases';
import { launch, type TestArena } from './support/harness';
import { makeNight } from './support/night';
import { buy } from './support/ordering';
import { allRows, launchFrom, scratchFolder } from './support/restoring';
import { upload } from './support/uploads';

function mediaOf({ arena }: TestArena) {
  const folder = mediaFolder(arena);
  const files = readdirSync(folder, { recursive: true }).filter((name) =>
    statSync(path.join(folder, name)).isFile(),
  );
  return Object.fromEntries(files.map((name) => [name, readFileSync(path.join(folder, name), 'base64')]));
}

let storage, source: TestArena, file: string, night, fan, order, pictureUrl: string;

// Always the embedded database, so that with a server at hand these tests move a venue from one to the other.
beforeAll(async () => {
  storage = await freshStorage();
  source = await launch({ ARENA_DATA_DIR: storage.env.ARENA_DATA_DIR });
  await topUpDemo(source.arena, await loadAccounts(source.arena));
  [night, fan] = [await makeNight(source), await source.person('visitor', { creditPence: 500 })];
  pictureUrl = await upload(await source.person('editor'));
  const awkward = await night.item({ name: 'Café "\\n"\u2028\n🏒', pricePence: 250, imageUrl: pictureUrl });
  [order] = (await buy(source, fan, night, [awkward, night.beer])).orders;
  file = path.join(storage.env.ARENA_DATA_DIR, 'backup.tar.gz');
  await backUp(source.db, source.arena.settings, file);
});

afterAll(async () => {
  await source?.stop();
  await storage?.discard();
});

test(`a backup carries every row and file to ${serverUrl ? 'a server' : 'a new folder'}, which then takes orders`, async () => {
  const moved = await launchFrom(file);
  expect(await allRows(moved.db)).toEqual(await allRows(source.db));
  expect(mediaOf(moved)).toEqual(mediaOf(source));
  expect(await moved.clientFor(fan.token).call(getOrder, { params: { id: order.id } })).toEqual(order);
  expect((await fetch(moved.url + pictureUrl)).headers.get('content-type')).toBe('image/webp');
  expect(
    (await buy(moved, await moved.person('visitor', { creditPence: 100 }), night, [night.drink])).state,
  ).toBe('paid');
  expect((await checkBooks(moved.arena)).problems).toEqual([]);

  const again = path.join(scratchFolder(), 'again.tar.gz');
  await backUp(moved.db, moved.arena.settings, again);
  expect(await allRows((await launchFrom(again)).db)).toEqual(await allRows(moved.db));
});

test('neither a backup nor a database is overwritten, and only its owner can read the file', async () => {
  await expect(backUp(source.db, source.arena.settings, file)).rejects.toThrow(/already exists/);
  await expect(restore(source.db, source.arena.settings, file)).rejects.toThrow(/not empty/);
  expect(statSync(file).mode & 0o777).toBe(0o600);
});

test('a damaged or later backup is refused, and leaves nothing in the way of a good one', async () => {
  const { env, discard } = await freshStorage();
  onTestFinished(discard);
  const settings = readSettings(env);
  const db = await openDatabase(settings);
  onTestFinished(() => db.destroy());

  async function restoreAltered(pick: (folder: string) => string, alter: (text: string) => string) {
    const [cwd, altered] = [scratchFolder(), path.join(scratchFolder(), 'altered.tar.gz')];
    await extract({ file, cwd });
    writeFileSync(pick(cwd), alter(readFileSync(pick(cwd), 'utf8')));
    await create({ file: altered, cwd, gzip: true }, readdirSync(cwd));
    return restore(db, settings, altered);
  }
  const cutShort = path.join(scratchFolder(), 'short.tar.gz');
  writeFileSync(cutShort, readFileSync(file).subarray(0, -2000));
  await expect(restore(db, settings, cutShort)).rejects.toThrow(/damaged/);
  await expect(
    restoreAltered(
      (folder) => path.join(folder, MANIFEST),
      (text) => text.replace(/"migration":"\d+/, '"migration":"999'),
    ),
  ).rejects.toThrow(/later release/);
  await expect(
    restoreAltered(
      (folder) => tableFile(folder, 'sessions'),
      () => '',
    ),
  ).rejects.toThrow(/rows of sessions/);
  expect(await db.selectFrom('users').select('id').execute()).toEqual([]);
  expect(existsSync(path.join(env.ARENA_DATA_DIR, 'media'))).toBe(false);

  expect((await restore(db, settings, file)).rows.orders).toBeGreaterThan(0);
});
