import { HOCKEY_LIMITS, type HockeyFile } from '@arena/shared';
import { atomically, type Arena } from '../../arena';
import { readTable, unreadableFile } from '../../spreadsheets/read-table';
import { replaceFixtures, replaceTable } from '../store';
import { FIXTURES, TABLE, type Column } from './layouts';
import { isHeadingOf, readRows } from './read-rows';

const headingsFound = ({ columns }: { columns: Record<string, Column> }, cells: string[]): number =>
  Object.values(columns).filter((column) => cells.some((cell) => isHeadingOf(column, cell))).length;

const isHeader = (cells: string[]): boolean =>
  [FIXTURES, TABLE].some((layout) => headingsFound(layout, cells) >= 2);

/** The headings say whether it holds fixtures or a table. */
export function readHockeyFile(bytes: Buffer): HockeyFile {
  const table = readTable(bytes, isHeader);
  if (!isHeader(table.header))
    throw unreadableFile(
      'The headings were not found. Fixtures need Date, Home and Away. A table needs Rank, Team, Played, Won, Lost and Points.',
    );
  const part =
    headingsFound(TABLE, table.header) > headingsFound(FIXTURES, table.header) ? 'table' : 'fixtures';
  if (table.rows.length === 0) throw unreadableFile('This file has no rows under its headings.');
  if (table.rows.length > HOCKEY_LIMITS[part])
    throw unreadableFile(`This file has ${table.rows.length} rows. The limit is ${HOCKEY_LIMITS[part]}.`);
  return part === 'table' ? { part, ...readRows(TABLE, table) } : { part, ...readRows(FIXTURES, table) };
}

export async function importFile(arena: Arena, bytes: Buffer): Promise<void> {
  const file = readHockeyFile(bytes);
  const [problem] = file.problems;
  if (problem) throw unreadableFile(`Nothing was saved. Row ${problem.row}: ${problem.reason}`);
  await atomically(arena, (tx) =>
    file.part === 'table' ? replaceTable(tx, file.rows) : replaceFixtures(tx, file.rows),
  );
}
