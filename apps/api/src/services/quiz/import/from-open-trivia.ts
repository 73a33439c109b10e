import { decodeHTML } from 'entities';
import { z } from 'zod';
import { plainText, unreadableFile } from '../../spreadsheets/read-table';
import type { ReadRow } from './read-row';

const encoded = z.string().transform((value) => plainText(decodeHTML(value)).replace(/\s+/g, ' '));
const entrySchema = z.object({
  question: encoded,
  correct_answer: encoded,
  incorrect_answers: z.array(encoded),
});
const fileSchema = z.union([
  z.array(z.unknown()),
  z.object({ results: z.array(z.unknown()) }).transform((file) => file.results),
]);

function parseEntries(json: string): unknown[] {
  try {
    return fileSchema.parse(JSON.parse(json));
  } catch {
    throw unreadableFile(
      'This is not JSON from Open Trivia DB, which has a list of questions under "results".',
    );
  }
}

export const readOpenTrivia = (json: string): ReadRow[] =>
  parseEntries(json).map((raw, index) => {
    const row = index + 1;
    const entry = entrySchema.safeParse(raw).data;
    if (!entry)
      return { row, reason: 'It needs a question, a correct_answer and a list of incorrect_answers.' };
    // The other encodings that the site offers leave no spaces.
    if (/^[\w%+/=.~-]{16,}$/.test(entry.question))
      return { row, reason: 'It is URL- or Base64-encoded. Download it again with the default encoding.' };
    const options = [entry.correct_answer, ...entry.incorrect_answers];
    return { row, draft: { text: entry.question, options, correctIndex: 0 } };
  });
