import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { Refusal } from '../refusal';
import { NEEDS_GUARD } from './write-csv';

export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  row: number;
  cells: string[];
}

export interface Table {
  header: string[];
  /** The rows under the header, without the empty ones. */
  rows: TableRow[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const ROWS_SAMPLED = 30;

export const unreadableFile = (message: string): Refusal => new Refusal(400, 'unreadable_file', message);

/** A heading without its case, spacing and punctuation: "Item_Name " is "itemname". */
export const headingKey = (heading: string): string => heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** Text without the differences that nobody can see. */
export const plainText = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replaceAll('\u00A0', ' ')
    .replace(/[\u200B\uFEFF]/g, '')
    .trim();

function tidy(cell: string): string {
  const value = plainText(cell);
  return value.startsWith("'") && NEEDS_GUARD.test(value) ? value.slice(1) : value;
}

// UK spreadsheets write Unicode or Windows-1252. Given every choice, chardet takes many a short price list for Polish.
const decode = (bytes: Buffer): string =>
  iconv.decode(bytes, chardet.analyse(bytes).find(({ name }) => name.startsWith('UTF'))?.name ?? 'win1252');

const filled = (cells: string[]): number => cells.filter((cell) => cell.trim()).length;

/** The separator that splits most rows into the same number of cells. Papa's own guess trips on a title line. */
function separatorOf(content: string): string {
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(content, {
      delimiter,
      preview: ROWS_SAMPLED,
      skipEmptyLines: true,
    });
    const widths = data.map((cells) => cells.length).filter((width) => width > 1);
    return Math.max(
      0,
      ...widths.map((width) => widths.filter((other) => other === width).length + width / 1e4),
    );
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))]!;
}

/**
 * Reads a CSV file as a spreadsheet or a person saves it: any encoding and separator, a title above the header,
 * empty rows. The header is the first row that `isHeader` accepts, or else the first that is about as full as any.
 */
export function readTable(bytes: Buffer, isHeader?: (cells: string[]) => boolean): Table {
  const content = decode(bytes).replace(/\r\n?/g, '\n');
  if (content.includes('\0'))
    throw unreadableFile('This is not a CSV file. In a spreadsheet, use Save As and choose CSV.');

  const { data, errors } = Papa.parse<string[]>(content, { delimiter: separatorOf(content) });
  if (errors[0])
    throw unreadableFile(`Row ${(errors[0].row ?? 0) + 1} has a quotation mark that is not closed properly.`);

  const rows = data
    .map((cells, index) => ({ row: index + 1, cells: cells.map(tidy) }))
    .filter(({ cells }) => filled(cells) > 0);
  const top = rows.slice(0, ROWS_SAMPLED);
  const fullest = Math.max(...top.map(({ cells }) => filled(cells)));
  const header =
    top.find(({ cells }) => isHeader?.(cells)) ?? top.find(({ cells }) => filled(cells) > fullest / 2);
  if (!header) throw unreadableFile('This file is empty.');
  return { header: header.cells, rows: rows.filter(({ row }) => row > header.row) };
}
