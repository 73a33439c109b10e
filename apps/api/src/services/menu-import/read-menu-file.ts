import {
  MENU_COLUMNS,
  MENU_FILE_LIMITS,
  menuItemRecords,
  showItemName,
  type ColumnMatch,
  type MenuColumn,
  type MenuItemInput,
  type RowNote,
} from '@arena/shared';
import { headingKey, readTable, unreadableFile, type Table } from '../spreadsheets/read-table';
import {
  BadCell,
  quote,
  readAllergens,
  readCalories,
  readCategory,
  readDiets,
  readPence,
  readTillSection,
  readVat,
  readYesNo,
} from './cells';
import { matchColumns, missingColumns } from './columns';

export type ItemFacts = Omit<MenuItemInput, 'outletId'>;

/** What one row says. Whatever it leaves blank is undefined. */
export type MenuRow = Partial<ItemFacts> &
  Pick<ItemFacts, 'name' | 'option' | 'pricePence'> & { row: number };

export interface MenuFile extends Table {
  columns: ColumnMatch;
}

export interface MenuRows {
  rows: MenuRow[];
  skipped: RowNote[];
  warnings: RowNote[];
}

const oneLine = (text: string): string => text.replace(/\p{Cc}+/gu, ' ').trim();

export const nameKey = (name: string): string => oneLine(name).toLowerCase().replace(/\s+/g, ' ');

/** Tills call an item's only size "Regular", or repeat the item's name. */
export const isPlainSize = ({ name, option }: Pick<MenuRow, 'name' | 'option'>): boolean =>
  ['', 'regular', nameKey(name)].includes(nameKey(option));

export const sizeKey = (item: Pick<MenuRow, 'name' | 'option'>): string =>
  `${nameKey(item.name)}\n${isPlainSize(item) ? '' : nameKey(item.option)}`;

export function openMenuFile(bytes: Buffer, chosen?: ColumnMatch): MenuFile {
  if (bytes.length > MENU_FILE_LIMITS.bytes) throw unreadableFile('That file is too large for a menu.');
  const table = readTable(bytes, (cells) => missingColumns(matchColumns(cells)).length === 0);
  for (const [size, part] of [
    [table.rows.length, 'rows'],
    [table.header.length, 'columns'],
  ] as const) {
    if (size > MENU_FILE_LIMITS[part])
      throw unreadableFile(`This file has ${size} ${part}. A menu can have ${MENU_FILE_LIMITS[part]}.`);
  }
  if (table.rows.length === 0) throw unreadableFile('This file has no rows under its headings.');
  return { ...table, columns: matchColumns(table.header, chosen) };
}

const cellOf = ({ columns }: MenuFile, cells: string[], column: MenuColumn): string =>
  cells[columns[column] ?? -1] ?? '';

/** An unquoted comma, as in 6,50, pushes the later cells under the wrong headings. */
function hasShifted({ header, columns }: MenuFile, cells: string[]): boolean {
  if (cells.length <= header.length) return false;
  const aroundPrice = cells.slice(columns.price!, columns.price! + 2).join();
  return cells.slice(header.length).some(Boolean) || /^£?\d+,\d\d?$/.test(aroundPrice);
}

function readRow(file: MenuFile, cells: string[], warn: (message: string) => void): Omit<MenuRow, 'row'> {
  const cell = (column: MenuColumn): string => cellOf(file, cells, column);
  const heading = (column: MenuColumn): string => cellOf(file, file.header, column);
  const read = <T>(column: MenuColumn, parse: (cell: string, heading: string) => T): T | undefined =>
    cell(column) ? parse(cell(column), heading(column)) : undefined;

  function readOrWarn<T>(
    column: MenuColumn,
    parse: (cell: string) => T,
    instead: T,
    outcome: string,
  ): T | undefined {
    try {
      return read(column, parse);
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      warn(`${error.message}, so ${outcome}`);
      return instead;
    }
  }

  if (!cell('name')) throw new BadCell('has no name');
  if (/^(grand |sub-?)?totals?:?$/i.test(cell('name'))) throw new BadCell('is a total, not an item');
  if (hasShifted(file, cells))
    throw new BadCell(
      'has more cells than there are headings. Put quotation marks around any cell that holds a comma',
    );
  if (read('archived', readYesNo)) throw new BadCell('is archived');

  const ownSection = headingKey(heading('section')) === headingKey(MENU_COLUMNS.section);
  return {
    name: oneLine(cell('name')),
    option: oneLine(cell('option')),
    pricePence: readPence(cell('price'), /pence|\(p\)/i.test(heading('price'))),
    section:
      read('section', ownSection ? String : readTillSection) ??
      read('sectionList', (list) => readTillSection(list.split(', ')[0]!)),
    tillId: read('tillId', String),
    description: read('description', String),
    imageUrl: read('imageUrl', String),
    category: read('category', readCategory),
    vatPercent: read('vatPercent', readVat),
    ageRestricted: read('ageRestricted', readYesNo),
    available: read('available', readYesNo),
    everyEvent: read('everyEvent', readYesNo),
    // Half a list of allergens would be worse than none.
    allergens: readOrWarn('allergens', readAllergens, null, 'its allergens are shown as not stated'),
    diets: readOrWarn('diets', readDiets, [], 'it is shown under no diet'),
    calories: readOrWarn<number | null>('calories', readCalories, null, 'none are shown'),
  };
}

const rowSchema = menuItemRecords.input.partial();

function checkRow(row: MenuRow, earlier: Map<string, number>): void {
  const issue = rowSchema.safeParse(row).error?.issues[0];
  if (issue) {
    const column = MENU_COLUMNS[issue.path[0] as MenuColumn];
    throw new BadCell(
      `cannot be saved because of its ${column.toLowerCase()}. ${issue.message.replace(/\.$/, '')}`,
    );
  }
  const key = row.tillId ?? sizeKey(row);
  if (earlier.has(key))
    throw new BadCell(`has the same ${row.tillId ? 'till id' : 'name and size'} as row ${earlier.get(key)}`);
  earlier.set(key, row.row);
}

/** A till may mark only an item's first size, and that row may be one that is skipped. */
function namesMarkedRestricted(file: MenuFile): Set<string> {
  const isMarked = (cell: string): boolean => {
    try {
      return cell !== '' && readYesNo(cell, '');
    } catch {
      return true;
    }
  };
  const marked = file.rows.filter(({ cells }) => isMarked(cellOf(file, cells, 'ageRestricted')));
  return new Set(marked.map(({ cells }) => nameKey(cellOf(file, cells, 'name'))));
}

export function readMenuRows(file: MenuFile): MenuRows {
  const missing = missingColumns(file.columns);
  if (missing.length > 0) {
    const headings = file.header.slice(0, 12).map(quote).join(', ');
    throw unreadableFile(
      `No column was recognised as the ${missing.join(' or the ')}. The headings start ${headings}.`,
    );
  }
  const result: MenuRows = { rows: [], skipped: [], warnings: [] };
  const restricted = namesMarkedRestricted(file);
  const earlier = new Map<string, number>();
  for (const { row, cells } of file.rows) {
    const [name, option] = [cellOf(file, cells, 'name'), cellOf(file, cells, 'option')];
    const subject = name
      ? quote(isPlainSize({ name, option }) ? name : showItemName({ name, option }))
      : 'This row';
    const note = (message: string): RowNote => ({ row, reason: `${subject} ${message}.` });
    const warnings: RowNote[] = [];
    try {
      const item = { ...readRow(file, cells, (message) => warnings.push(note(message))), row };
      checkRow(item, earlier);
      if (restricted.has(nameKey(name))) item.ageRestricted = true;
      if (item.pricePence === 0) warnings.push(note('has a price of 0, so fans can order it for nothing'));
      result.rows.push(item);
      result.warnings.push(...warnings);
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      result.skipped.push(note(error.message));
    }
  }
  return result;
}
