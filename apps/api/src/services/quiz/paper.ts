import { MINUTE_MS } from '@arena/shared';
import type { Selectable } from 'kysely';
import { statement } from '../../data/statement';
import type { Tables } from '../../data/tables';
import type { Arena } from '../arena';
import { found } from '../refusal';
import { briefCache } from '../watching';

export type Attempt = Selectable<Tables['quizAttempts']>;
export type PaperQuestion = Pick<
  Selectable<Tables['quizQuestions']>,
  'id' | 'text' | 'options' | 'correctIndex' | 'explanation' | 'imageUrl' | 'voidReason'
>;

/** A quiz with its questions and answers, in the editor's order. It never leaves the server whole. */
export interface Paper {
  edition: number;
  secondsPerQuestion: number;
  closesAt: string;
  passMark: number;
  showsAnswers: boolean;
  hasPrize: boolean;
  questions: PaperQuestion[];
  /** The questions that are not void. */
  outOf: number;
}

// One statement, so that the questions belong to the edition.
const selectPaper = statement<Omit<Paper, 'outOf'>>(`
  select q.edition, q.seconds_per_question, q.closes_at, q.pass_mark, q.shows_answers,
    exists (select from draws d where d.id = q.id) as has_prize,
    (select coalesce(json_agg(json_build_object(
        'id', n.id, 'text', n.text, 'options', n.options, 'correctIndex', n.correct_index,
        'explanation', n.explanation, 'imageUrl', n.image_url, 'voidReason', n.void_reason
      ) order by n.position, n.id), '[]') from quiz_questions n where n.quiz_id = q.id) as questions
  from quizzes q where q.id = $1`);

export async function loadPaper(arena: Arena, quizId: string): Promise<Paper> {
  const paper = found((await selectPaper(arena.db, quizId))[0], 'quiz');
  return { ...paper, outOf: paper.questions.filter((question) => question.voidReason === null).length };
}

const papers = briefCache(10 * MINUTE_MS, (arena, key) => loadPaper(arena, key.split(':')[0]!));

/** An attempt freezes its quiz, and voiding a question starts a new edition, so this copy cannot be stale. */
export const paperOf = (arena: Arena, attempt: Pick<Attempt, 'quizId' | 'edition'>): Promise<Paper> =>
  papers(arena, `${attempt.quizId}:${attempt.edition}`);
