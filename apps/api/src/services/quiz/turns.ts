import {
  QUIZ_TIMING,
  toInstant,
  type AskedQuestion,
  type MarkedQuestion,
  type QuizTurn,
} from '@arena/shared';
import { orderBySeed } from '../prizes/draw-rule';
import { badField } from '../refusal';
import type { Attempt, Paper, PaperQuestion } from './paper';

/** Stored as the choice for a question that was asked, and not answered in time. */
export const OUT_OF_TIME = -1;

const questionAt = (paper: Paper, attempt: Attempt, step: number): PaperQuestion =>
  paper.questions[attempt.questionOrder[step]!]!;

/** The editor's indexes of a question's options, in the order that this player sees them. */
const optionOrder = (attempt: Attempt, question: PaperQuestion): number[] =>
  orderBySeed(`${attempt.shuffleSeed}:${question.id}`, [...question.options.keys()]);

/** The first step from `from` whose question is not void, or -1. */
export const nextStep = (paper: Paper, questionOrder: number[], from: number): number =>
  questionOrder.findIndex((index, step) => step >= from && paper.questions[index]!.voidReason === null);

export const isPastGrace = (paper: Paper, attempt: Attempt, nowMs: number): boolean =>
  nowMs > Date.parse(attempt.askedAt) + paper.secondsPerQuestion * 1000 + QUIZ_TIMING.graceMs ||
  nowMs >= Date.parse(paper.closesAt);

/** The attempt once the question in hand is dealt with. `shownChoice` is an index into the options as sent. */
export function afterAnswer(
  paper: Paper,
  attempt: Attempt,
  shownChoice: number | null,
  nowMs: number,
): Attempt {
  const index = attempt.questionOrder[attempt.step]!;
  const question = paper.questions[index]!;
  const picked = shownChoice === null ? OUT_OF_TIME : optionOrder(attempt, question)[shownChoice];
  if (picked === undefined) throw badField('choice', 'That is not one of the options.');
  const choice = isPastGrace(paper, attempt, nowMs) ? OUT_OF_TIME : picked;
  const counts = choice !== OUT_OF_TIME && question.voidReason === null;
  const allowedMs = paper.secondsPerQuestion * 1000;
  const takenMs = Math.max(0, Math.round(nowMs - Date.parse(attempt.askedAt)));
  const spentMs = counts ? Math.min(takenMs, allowedMs) : allowedMs;

  const step = nextStep(paper, attempt.questionOrder, attempt.step + 1);
  const closesMs = Date.parse(paper.closesAt);
  const isOver = step === -1 || nowMs >= closesMs;
  return {
    ...attempt,
    choices: attempt.choices.with(index, choice),
    spentMs: attempt.spentMs.with(index, spentMs),
    score: attempt.score + Number(counts && choice === question.correctIndex),
    timeMs: attempt.timeMs - allowedMs + spentMs,
    step: isOver ? attempt.questionOrder.length : step,
    askedAt: toInstant(nowMs + QUIZ_TIMING.readingMs + (paper.showsAnswers ? QUIZ_TIMING.verdictMs : 0)),
    submittedAt: isOver ? toInstant(Math.min(nowMs, closesMs)) : null,
  };
}

export function markedAt(paper: Paper, attempt: Attempt, step: number): MarkedQuestion {
  const question = questionAt(paper, attempt, step);
  const order = optionOrder(attempt, question);
  const choice = order.indexOf(attempt.choices[attempt.questionOrder[step]!] ?? OUT_OF_TIME);
  return {
    text: question.text,
    options: order.map((index) => question.options[index]!),
    choice: choice === -1 ? null : choice,
    correctChoice: order.indexOf(question.correctIndex),
    explanation: question.explanation,
    voidReason: question.voidReason,
  };
}

function questionInHand(paper: Paper, attempt: Attempt): AskedQuestion {
  const { step, questionOrder } = attempt;
  const question = questionAt(paper, attempt, step);
  const behind = questionOrder.slice(0, step).filter((index) => paper.questions[index]!.voidReason === null);
  const startsAtMs = Date.parse(attempt.askedAt);
  return {
    step,
    number: Math.min(behind.length + 1, paper.outOf),
    text: question.text,
    imageUrl: question.imageUrl,
    options: optionOrder(attempt, question).map((index) => question.options[index]!),
    startsAtMs,
    endsAtMs: Math.min(startsAtMs + paper.secondsPerQuestion * 1000, Date.parse(paper.closesAt)),
  };
}

/** All that a player is told. `answeredStep` is the step that they have just answered. */
export function turnOf(paper: Paper, attempt: Attempt, answeredStep: number | null): QuizTurn {
  const showsVerdict = paper.showsAnswers && answeredStep !== null && answeredStep < attempt.step;
  return {
    question: attempt.submittedAt ? null : questionInHand(paper, attempt),
    outOf: paper.outOf,
    score: paper.showsAnswers || attempt.submittedAt ? attempt.score : null,
    verdict: showsVerdict ? markedAt(paper, attempt, answeredStep) : null,
  };
}
