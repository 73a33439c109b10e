import { optionLetter } from '@arena/shared';
import { headingKey, readTable, unreadableFile } from '../../spreadsheets/read-table';
import type { ReadRow } from './read-row';

const HEADINGS = {
  question: /^(question(?!id|no|num|type)|q$)/,
  wrong: /^(wrong|incorrect|distractor)/,
  option: /^(?:(?:option|answer|choice)(\d|[a-j]$)|([a-j\d])$)/,
  answer: /^(correct|right|answers?$|answer(key|letter|number|text)|solution|key$)/,
  explanation: /^(explanation|why)/,
  picture: /^(picture|image)/,
};
type Column = keyof typeof HEADINGS;

const columnOf = (heading: string): Column | undefined =>
  (Object.keys(HEADINGS) as Column[]).find((column) => HEADINGS[column].test(headingKey(heading)));

function isHeader(cells: string[]): boolean {
  const columns = cells.map(columnOf);
  return columns.includes('question') && columns.includes('answer');
}

/** Where each option is in a row: A or 1 first, wherever its column stands, and -1 for one that is missing. */
function optionColumns(header: string[]): number[] {
  const places = header.map((heading) => {
    const label = HEADINGS.option.exec(headingKey(heading))?.slice(1).find(Boolean);
    return label === undefined ? null : /\d/.test(label) ? Number(label) - 1 : label.charCodeAt(0) - 97;
  });
  const used = places.filter((place) => place !== null);
  if (used.includes(-1) || new Set(used).size !== used.length)
    throw unreadableFile('Label the option columns A, B, C or 1, 2, 3, once each.');
  return Array.from({ length: Math.max(-1, ...used) + 1 }, (_, place) => places.indexOf(place));
}

const isNumber = (answer: string): boolean => /^\d(\.0+)?$/.test(answer);

/** The column of the right answer, which may be given as a number, a letter or its text; else what is wrong. */
function findAnswer(answer: string, options: string[], mayCountFromZero: boolean): number | string {
  if (!answer) return 'No right answer is given.';
  const byText = options.includes(answer)
    ? options.indexOf(answer)
    : options.findIndex((option) => option.toLowerCase() === answer.toLowerCase());
  const letter = /^([a-z])[.)]?$/i.exec(answer)?.[1]?.toUpperCase();
  const byLabel = isNumber(answer)
    ? Number(answer) - 1
    : options.findIndex((_, at) => optionLetter(at) === letter);
  const labelled = options[byLabel];
  if (labelled && byText !== -1 && byText !== byLabel) {
    const fix = letter
      ? `number, ${byText + 1} or ${byLabel + 1}`
      : `letter, ${optionLetter(byText)} or ${optionLetter(byLabel)}`;
    return `The answer "${answer}" could mean the option "${options[byText]}" or the option "${labelled}". Give its ${fix}.`;
  }
  if (byText !== -1) return byText;
  if (isNumber(answer) && mayCountFromZero)
    return `The answer "${answer}" is unclear, because this file has an answer of 0. Count from 1, or use letters.`;
  return labelled ? byLabel : `The answer "${answer}" is not the number, letter or text of one option.`;
}

export function readSpreadsheet(bytes: Buffer): ReadRow[] {
  const { header, rows } = readTable(bytes, isHeader);
  const columns = header.map(columnOf);
  const count = (column: Column): number => columns.filter((other) => other === column).length;
  if (!isHeader(header) || count('option') + count('wrong') === 0)
    throw unreadableFile(
      'The first row must name the columns: Question, Option A, Option B (and so on), and Answer.',
    );
  for (const column of ['question', 'answer'] as const)
    if (count(column) > 1) throw unreadableFile(`More than one column could be the ${column}. Keep one.`);

  const optionsAt = optionColumns(header);
  const entries = rows
    .filter(({ cells }) => cells.join() !== header.join())
    .map(({ row, cells }) => {
      const under = (column: Column): string[] =>
        columns.flatMap((other, at) => (other === column ? [cells[at] ?? ''] : []));
      const given = optionsAt.map((at) => cells[at] ?? '');
      return {
        row,
        under,
        given,
        answer: under('answer')[0]!,
        overflows: cells.slice(header.length).some(Boolean),
      };
    });
  const mayCountFromZero = entries.some(({ answer, given }) => answer === '0' && !given.includes('0'));

  return entries.map(({ row, under, given, answer, overflows }) => {
    if (overflows)
      return {
        row,
        reason: 'It has more cells than the header. Put quotation marks around text with a comma.',
      };
    // With "Wrong 1, Wrong 2" columns, the answer column holds the right option itself.
    const listsWrong = count('option') === 0;
    const options = listsWrong ? [answer, ...under('wrong')] : given;
    const at = listsWrong && answer ? 0 : findAnswer(answer, options, mayCountFromZero);
    if (typeof at === 'string') return { row, reason: at };
    const draft = {
      text: under('question')[0],
      options: options.filter(Boolean),
      correctIndex: options.slice(0, at).filter(Boolean).length,
      explanation: under('explanation')[0],
      imageUrl: under('picture')[0] || null,
    };
    return { row, draft };
  });
}
