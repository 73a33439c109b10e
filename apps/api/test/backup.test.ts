import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getOrder } from '@arena/shared';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../src/data/database';
import { backUp } from '../src/services/backup/back-up';
import { restore } from '../src/services/backup/restore';
import { checkBooks } from '../src/services/books/check-books';
import { readSettings } from '../src/settings';
import { freshStorage } from './support/databases';
import { launch, useArena } from './support/harness';
import { makeNight } from './support/night';
import { buy } from './support/ordering';

const t = useArena();

test('a backup restores whole into an empty arena, which then takes orders', async () => {
  const [night, fan] = [await makeNight(t), await t.person('visitor', { creditPence: 500 })];
  const awkward = await night.item({ name: 'Café "\\n"\u2028\n🏒', pricePence: 250 });
  const [order] = (await buy(t, fan, night, [awkward, night.beer])).orders;
  const folder = t.arena.settings.ARENA_DATA_DIR;
  mkdirSync(path.join(folder, 'media'), { recursive: true });
  writeFileSync(path.join(folder, 'media', 'poster.webp'), 'picture');
  const file = path.join(folder, 'backup.tar.gz');
  await backUp(t.db, t.arena.settings, file);
  await expect(restore(t.db, t.arena.settings, file)).rejects.toThrow(/not empty/);

  const { env, discard } = await freshStorage();
  onTestFinished(discard);
  const db = await openDatabase(readSettings(env));
  await restore(db, readSettings(env), file).finally(() => db.destroy());
  const restored = await launch(env);
  onTestFinished(restored.stop);
  expect(await restored.clientFor(fan.token).call(getOrder, { params: { id: order.id } })).toEqual(order);
  expect(readFileSync(path.join(env.ARENA_DATA_DIR, 'media', 'poster.webp'), 'utf8')).toBe('picture');
  expect((await buy(restored, await restored.person(), night, [night.drink])).state).toBe('paid');
  expect((await checkBooks(restored.arena)).problems).toEqual([]);
});
