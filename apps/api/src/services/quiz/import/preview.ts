import { questionSchema, type QuestionImport } from '@arena/shared';
import type { z } from 'zod';
import { unreadableFile } from '../../spreadsheets/read-table';
import { questionKey } from '../questions';
import { readOpenTrivia } from './from-open-trivia';
import { readSpreadsheet } from './from-spreadsheet';

const MOST_ROWS = 1000;
const PART_NAMES: Record<PropertyKey, string> = {
  text: 'Question',
  options: 'Options',
  explanation: 'Explanation',
  imageUrl: 'Picture',
};

const describe = ({ path, message }: z.core.$ZodIssue): string =>
  `${PART_NAMES[path[0]!] ?? 'Answer'}: ${message}`;

export function previewQuestions(bytes: Buffer): QuestionImport {
  const content = new TextDecoder().decode(bytes);
  const rows = /^\s*[{[]\s*["{\]}]/.test(content) ? readOpenTrivia(content) : readSpreadsheet(bytes);
  if (rows.length === 0) throw unreadableFile('This file has no questions.');
  if (rows.length > MOST_ROWS)
    throw unreadableFile(`This file has more than ${MOST_ROWS} questions. Split it up.`);

  const preview: QuestionImport = { questions: [], problems: [] };
  const firstRows = new Map<string, number>();
  for (const entry of rows) {
    const { row } = entry;
    if ('reason' in entry) {
      preview.problems.push(entry);
      continue;
    }
    const { data: question, error } = questionSchema.safeParse(entry.draft);
    const earlier = question && firstRows.get(questionKey(question));
    if (!question) preview.problems.push({ row, reason: describe(error.issues[0]!) });
    else if (earlier) preview.problems.push({ row, reason: `It repeats row ${earlier}.` });
    else {
      firstRows.set(questionKey(question), row);
      preview.questions.push({ row, question });
    }
  }
  return preview;
}
