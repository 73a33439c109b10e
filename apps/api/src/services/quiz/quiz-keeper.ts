import type { QuizInput, QuizRecord } from '@arena/shared';
import type { Actor } from '../accounts/sessions';
import { atomically, type Arena } from '../arena';
import { checkUnchanged, prizeColumns, removeDraw, saveDraw } from '../prizes/save-draw';
import { recordKeeper } from '../records/record-keeper';
import { badField, conflict } from '../refusal';
import { topics } from '../watching';
import { lockQuiz, questionCount } from './questions';

const FIXED_BY_FIRST_ENTRY = [
  'eventId',
  'secondsPerQuestion',
  'opensAt',
  'closesAt',
  'passMark',
  'showsAnswers',
] as const;

const entryRule = (passMark: number): string =>
  passMark === 0
    ? 'Everyone who plays the quiz is in the draw, whatever their score and speed.'
    : `Everyone who scores at least ${passMark}% in the quiz is in the draw, whatever their speed. A faulty question may be taken out of every score before the draw.`;

function saveQuizDraw(
  tx: Arena,
  actor: Actor | null,
  id: string,
  input: QuizInput,
  listed: boolean,
): Promise<void> {
  const { eventId, title, opensAt, closesAt } = input;
  const contest = { id, eventId, title, opensAt, closesAt, listed, entryRule: entryRule(input.passMark) };
  return saveDraw(tx, actor?.id ?? null, { ...contest, kind: 'quiz' }, input);
}

export const quizKeeper = recordKeeper<'quizzes', QuizInput, QuizRecord>({
  table: 'quizzes',
  noun: 'quiz',
  select: (arena) =>
    arena.db
      .selectFrom('quizzes as q')
      .innerJoin('events as e', 'e.id', 'q.eventId')
      .innerJoin('venues as v', 'v.id', 'e.venueId')
      .leftJoin('draws as d', 'd.id', 'q.id')
      .selectAll('q')
      .select(['e.title as eventTitle', 'v.timeZone', questionCount, ...prizeColumns]),
  search: ['title', 'eventTitle'],
  sort: ['opensAt', 'title', 'eventTitle', 'closesAt'],
  constraints: {
    quiz_times_in_order: ['closesAt', 'The quiz must close after it opens.'],
    quizzes_event_id_fkey: ['eventId', 'Choose an event.'],
  },
  async beforeSave(tx, { id, input, before }) {
    if (input.showsAnswers && input.prizeKind !== 'none')
      throw badField('showsAnswers', 'A quiz with a prize cannot show its answers until it closes.');
    if (before?.frozen) {
      const saved: QuizInput = await quizKeeper.read(tx, id);
      checkUnchanged(saved, input, [...FIXED_BY_FIRST_ENTRY, 'prizeKind']);
    }
    const { eventId, title, secondsPerQuestion, opensAt, closesAt, passMark, showsAnswers } = input;
    return { eventId, title, secondsPerQuestion, opensAt, closesAt, passMark, showsAnswers };
  },
  afterSave: (tx, { id, actor, input, before }) =>
    saveQuizDraw(tx, actor, id, input, before?.published ?? false),
  async beforeRemove(tx, quiz) {
    if (quiz.frozen) throw conflict('frozen', 'Someone has played this quiz, so it cannot be deleted.');
    await removeDraw(tx, quiz.id);
  },
});

export const setPublished = (arena: Arena, actor: Actor, id: string, published: boolean): Promise<void> =>
  atomically(arena, async (tx) => {
    if ((await lockQuiz(tx, id)).published === published) return;
    const quiz = await quizKeeper.read(tx, id);
    if (quiz.frozen) throw conflict('frozen', 'Someone has played this quiz, so it must stay published.');
    if (published && quiz.questionCount === 0)
      throw conflict('no_questions', 'Add a question before publishing.');
    await tx.db.updateTable('quizzes').set({ published }).where('id', '=', id).execute();
    await saveQuizDraw(tx, actor, id, quiz, published);
    tx.changes.announce(topics.edited);
  });
