import type { HockeyFile } from '@arena/shared';
import { headingKey, unreadableFile, type Table } from '../../spreadsheets/read-table';
import { CellProblem, type CellReader } from './cells';
import type { Column, Layout } from './layouts';

interface Placed {
  field: string;
  name: string;
  /** -1 for an optional column that the file lacks. */
  index: number;
  read: CellReader;
}

export const isHeadingOf = ({ headings }: Column, cell: string): boolean =>
  headings.map(headingKey).includes(headingKey(cell));

function placeColumns(columns: Record<string, Column>, { header, rows }: Table): Placed[] {
  return Object.entries(columns).map(([field, column]) => {
    const [name] = column.headings;
    const matches = header.filter((cell) => isHeadingOf(column, cell));
    if (matches.length > 1)
      throw unreadableFile(
        `“${matches[0]}” and “${matches[1]}” could both be ${name}. Rename or delete one.`,
      );
    if (matches.length === 0 && !column.optional)
      throw unreadableFile(`This file has no column headed “${name}”.`);
    const index = header.findIndex((cell) => isHeadingOf(column, cell));
    return { field, name, index, read: column.reader(rows.map(({ cells }) => cells[index] ?? '')) };
  });
}

/** The row, or why it cannot be used. */
function readRow<Row>(layout: Layout<Row>, columns: Placed[], cells: string[]): Row | string {
  const columnOf = (field: unknown): Placed => columns.find((column) => column.field === field)!;
  function describe(field: unknown, message: string): string {
    const { name, index } = columnOf(field);
    return cells[index] ? `${name} is “${cells[index].slice(0, 70)}”. ${message}` : `${name} is empty.`;
  }
  const draft: Record<string, unknown> = {};
  for (const { field, index, read } of columns) {
    try {
      if (cells[index]) draft[field] = read(cells[index]);
    } catch (error) {
      if (error instanceof CellProblem) return describe(field, error.message);
      throw error;
    }
  }
  const { data, error } = layout.schema.safeParse(draft);
  if (error) return describe(error.issues[0]!.path[0], error.issues[0]!.message);
  const fault = layout.rules.faultIn(data);
  return fault ? `${columnOf(fault[0]).name}: ${fault[1]}` : data;
}

export function readRows<Row extends object>(
  layout: Layout<Row>,
  table: Table,
): { rows: Row[]; problems: HockeyFile['problems'] } {
  const columns = placeColumns(layout.columns, table);
  const rows: Row[] = [];
  const problems: HockeyFile['problems'] = [];
  const firstRows = new Map<string, number>();
  for (const { row, cells } of table.rows) {
    const read = cells.slice(table.header.length).some(Boolean)
      ? 'It has more cells than there are headings.'
      : readRow(layout, columns, cells);
    if (typeof read === 'string') {
      problems.push({ row, reason: read });
      continue;
    }
    const key = layout.rules.keyOf(read);
    if (firstRows.has(key)) problems.push({ row, reason: `It repeats row ${firstRows.get(key)}.` });
    else {
      firstRows.set(key, row);
      rows.push(read);
    }
  }
  return { rows, problems };
}
