import { scoreToPass, type MarkedQuestion, type QuizStanding } from '@arena/shared';
import type { Actor } from '../accounts/sessions';
import { nowInstant, type Arena } from '../arena';
import { entryStanding } from '../prizes/entries';
import { conflict, found } from '../refusal';
import { findAttempt, submitAbandonedAttempts } from './attempts';
import { placingOf, readLeaderboard } from './leaderboard';
import { loadPaper, paperOf, type Attempt, type Paper } from './paper';
import { markedAt } from './turns';

const hasClosed = (arena: Arena, paper: Paper): boolean => nowInstant(arena) >= paper.closesAt;

const mayReview = (arena: Arena, paper: Paper, attempt: Attempt): boolean =>
  hasClosed(arena, paper) || (paper.showsAnswers && attempt.submittedAt !== null);

export async function readStanding(arena: Arena, actor: Actor, quizId: string): Promise<QuizStanding> {
  const { players } = await readLeaderboard(arena, quizId);
  const attempt = await findAttempt(arena, { userId: actor.id, quizId });
  if (!attempt) return { started: false, result: null };
  const paper = await paperOf(arena, attempt);
  if (!attempt.submittedAt && !hasClosed(arena, paper)) return { started: true, result: null };
  const placing = await placingOf(arena, attempt);
  const passed = attempt.score >= scoreToPass(paper.passMark, paper.outOf);
  return {
    started: true,
    result: {
      ...placing,
      outOf: paper.outOf,
      // The count is up to a second old.
      players: Math.max(players, placing.rank),
      mayReview: mayReview(arena, paper, attempt),
      entry: paper.hasPrize ? await entryStanding(arena, quizId, actor, passed) : null,
    },
  };
}

export async function readReview(arena: Arena, userId: string, quizId: string): Promise<MarkedQuestion[]> {
  const attempt = found(await findAttempt(arena, { userId, quizId }), 'attempt');
  const paper = await paperOf(arena, attempt);
  if (!mayReview(arena, paper, attempt))
    throw conflict('still_open', 'The answers open when the quiz closes.');
  return attempt.questionOrder.map((_, step) => markedAt(paper, attempt, step));
}

/** Everyone at or above the pass mark, for the draw. */
export async function quizQualifiers(tx: Arena, quizId: string): Promise<string[]> {
  await submitAbandonedAttempts(tx);
  const { passMark, outOf } = await loadPaper(tx, quizId);
  const passed = await tx.db
    .selectFrom('quizAttempts')
    .select('userId')
    .where('quizId', '=', quizId)
    .where('submittedAt', 'is not', null)
    .where('score', '>=', scoreToPass(passMark, outOf))
    .execute();
  return passed.map((attempt) => attempt.userId);
}
