import { format, isValid, parse } from 'date-fns';
import { headingKey } from '../../spreadsheets/read-table';

/** Says why a cell cannot be read, and how to mend it. */
export class CellProblem extends Error {}

/** Turns a cell that is not empty into a value for the contract to check. */
export type CellReader = (cell: string) => unknown;

const SHORT_DATE = /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4}|\d{2})$/;
const CLEAR_DATES = ['yyyy M d', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];
// Two-digit years are taken as near to this.
const THIS_CENTURY = new Date(2050, 0);

/** Without the weekday before it, or the midnight that a spreadsheet puts after it. */
const bareDate = (cell: string): string =>
  cell.replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i, '').replace(/[T ]0?0:00(:00)?$/, '');

function parseDate(cell: string, patterns: string[]): string | undefined {
  const words = cell
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,/.-]+/g, ' ');
  const date = patterns
    .map((pattern) => parse(words, pattern, THIS_CENTURY))
    .find((candidate) => isValid(candidate) && candidate.getFullYear() >= 1900);
  return date && format(date, 'yyyy-MM-dd');
}

const dayFirst = (cell: string): string | undefined => parseDate(cell, ['d M yy', 'd M yyyy']);
const monthFirst = (cell: string): string | undefined => parseDate(cell, ['M d yy', 'M d yyyy']);

/** 01/02/2027 is read only when the column's other dates show which comes first, the day or the month. */
export function dateReader(column: string[]): CellReader {
  const short = column.map(bareDate).filter((cell) => SHORT_DATE.test(cell));
  const shown = [dayFirst, monthFirst].filter((order, index, both) =>
    short.some((cell) => order(cell) && !both[1 - index]!(cell)),
  );
  const orders = shown.length === 1 ? shown : [dayFirst, monthFirst];
  return (typed) => {
    const cell = bareDate(typed);
    const readings = SHORT_DATE.test(cell)
      ? orders.map((order) => order(cell))
      : [parseDate(cell, CLEAR_DATES)];
    const dates = [...new Set(readings.filter(Boolean))];
    if (dates.length > 1)
      throw new CellProblem(`It could be ${dates.join(' or ')}. Write it as one of those.`);
    return dates[0] ?? typed;
  };
}

const NOT_KNOWN = /^(-|–|—|tb[acd]|n\/?a)$/i;

export const readTime: CellReader = (cell) => {
  if (NOT_KNOWN.test(cell)) return null;
  const [, hours, minutes = '00', half] =
    /^(\d{1,2})(?:[:.](\d\d)(?::00)?)?\s*(?:([ap])\.?m\.?)?$/i.exec(cell) ?? [];
  if (!hours) return cell;
  if (!half && hours.length === 1)
    throw new CellProblem('Add am or pm, or use the 24-hour clock, as in 19:30.');
  if (!half) return `${hours}:${minutes}`;
  const hour = (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0);
  return Number(hours) > 12 ? cell : `${String(hour).padStart(2, '0')}:${minutes}`;
};

export const readName: CellReader = (cell) => cell.replace(/\s+/g, ' ');

export const readNumber: CellReader = (cell) => {
  if (NOT_KNOWN.test(cell)) return null;
  const digits = /^([+-]?\d+)(?:[.,]00?)?$/.exec(cell.replace('−', '-'))?.[1];
  return digits ? Number(digits) : cell;
};

/** 3, 3rd, 3. and =3 are all third. */
export const readRank: CellReader = (cell) => readNumber(cell.replace(/^=|(=|\.|st|nd|rd|th)$/gi, ''));

export const readDecided: CellReader = (cell) => {
  const word = headingKey(cell);
  if (NOT_KNOWN.test(cell) || ['reg', 'regulation', 'ft', 'final'].includes(word)) return null;
  if (['ot', 'overtime'].includes(word)) return 'overtime';
  if (['so', 'ps', 'shootout'].includes(word)) return 'shootout';
  throw new CellProblem('Use REG, OT or SO, or leave it empty.');
};
