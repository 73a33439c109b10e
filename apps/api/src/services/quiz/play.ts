import type { QuizAnswer, QuizTurn } from '@arena/shared';
import type { Arena } from '../arena';
import { conflict, found } from '../refusal';
import { findAttempt, saveMove } from './attempts';
import { paperOf } from './paper';
import { afterAnswer, isPastGrace, turnOf } from './turns';

/**
 * Takes an answer, or with none resumes. Only the question in hand can be answered, so a repeat changes nothing.
 * Either way a question whose time is up is passed over, and the next one's clock starts now.
 */
export async function takeTurn(
  arena: Arena,
  userId: string,
  quizId: string,
  answer: QuizAnswer | null,
  nowMs = arena.clock.now(),
): Promise<QuizTurn> {
  const before = found(await findAttempt(arena, { userId, quizId }), 'attempt');
  const paper = await paperOf(arena, before);
  const answeredStep = answer?.step ?? null;
  if (before.submittedAt) return turnOf(paper, before, answeredStep);
  if (answer && answer.step > before.step)
    throw conflict('not_asked', 'That question has not been asked yet.');

  const isInHand = answer?.step === before.step;
  if (!isInHand && !isPastGrace(paper, before, nowMs)) return turnOf(paper, before, answeredStep);
  const after = afterAnswer(paper, before, isInHand ? answer.choice : null, nowMs);
  if (await saveMove(arena, { before, after })) return turnOf(paper, after, answeredStep);
  return takeTurn(arena, userId, quizId, answer, nowMs);
}
