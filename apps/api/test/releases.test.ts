import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getDrawRecord, getOrderFile, getProfile } from '@arena/shared';
import { extract } from 'tar';
import { expect, test } from 'vitest';
import { MANIFEST, tableFile } from '../src/services/backup/archive';
import { checkBooks } from '../src/services/books/check-books';
import { checkDrawRecord } from '../src/services/prizes/draw-rule';
import { FIXTURE_PASSWORD, RELEASES_FOLDER } from './support/releases';
import { allRows, launchFrom, scratchFolder } from './support/restoring';
import { startSignIn } from './support/sign-in';

/** The rows as the release wrote them, read without the code under test. */
async function rowsIn(file: string) {
  const cwd = scratchFolder();
  await extract({ file, cwd });
  const tables = Object.keys(JSON.parse(readFileSync(path.join(cwd, MANIFEST), 'utf8')).rows);
  const linesOf = (table) => readFileSync(tableFile(cwd, table), 'utf8').split('\n').slice(0, -1);
  return Object.fromEntries(tables.map((table) => [table, linesOf(table).map((line) => JSON.parse(line))]));
}

test.each(readdirSync(RELEASES_FOLDER).filter((name) => name.endsWith('.tar.gz')))(
  'the database of %s opens whole',
  async (name) => {
    const file = path.join(RELEASES_FOLDER, name);
    const [dumped, t] = [await rowsIn(file), await launchFrom(file)];

    // A later release may add columns and rows. One that moves data must say here where it went.
    const opened = await allRows(t.db);
    for (const [table, rows] of Object.entries(dumped)) {
      const columns = Object.keys(rows[0] ?? {});
      const asText = (row) => JSON.stringify(columns.map((column) => row[column]));
      const kept = new Set(opened[table]?.map(asText));
      expect(
        rows.filter((row) => !kept.has(asText(row))),
        `rows lost from ${table}`,
      ).toEqual([]);
    }
    expect(await checkBooks(t.arena)).toMatchObject({
      problems: [],
      checked: { orders: dumped.orders.length },
    });

    const flow = startSignIn(t.url);
    const signedIn = await flow.signIn({ email: 'editor@arena.example', password: FIXTURE_PASSWORD });
    const editor = t.clientFor(await flow.tokenFrom(signedIn));
    expect((await editor.call(getProfile)).role).toBe('editor');
    const files = await Promise.all(
      dumped.orders.map(({ id }) => editor.call(getOrderFile, { params: { id } })),
    );
    expect(new Set(files.map(({ state }) => state))).toEqual(
      new Set(['paid', 'collected', 'refunded', 'cancelled']),
    );

    const drawId = dumped.draw_wins[0].draw_id;
    const { winners, problems } = checkDrawRecord(
      await t.guest.call(getDrawRecord, { params: { id: drawId } }),
    );
    expect(problems).toEqual([]);
    expect(winners.toSorted()).toEqual(
      dumped.draw_wins
        .filter((win) => win.draw_id === drawId)
        .map((win) => win.entry_id)
        .sort(),
    );
  },
);
