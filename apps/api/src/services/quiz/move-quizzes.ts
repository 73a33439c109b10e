import {
  questionSchema,
  quizRecords,
  shiftBetween,
  type QuizInput,
  type QuizRecord,
  type Shift,
} from '@arena/shared';
import type { Actor } from '../accounts/sessions';
import { atomically, type Arena } from '../arena';
import { eventRows, findEvent } from '../events/listing';
import { shiftTimes } from '../prizes/save-draw';
import { loadPaper } from './paper';
import { appendQuestions } from './questions';
import { quizKeeper } from './quiz-keeper';

const shifted = (quiz: QuizRecord, shift: Shift): QuizInput =>
  shiftTimes(quizRecords.input.parse(quiz), shift);

/** The copy is a draft with a seed of its own, and without the void questions. */
export const copyQuizTo = (arena: Arena, actor: Actor, id: string, eventId: string): Promise<QuizRecord> =>
  atomically(arena, async (tx) => {
    const quiz = await quizKeeper.read(tx, id);
    // The first event may have been deleted since, and its quiz is still worth copying.
    const from = await eventRows(tx)
      .clearWhere()
      .where('events.id', '=', quiz.eventId)
      .executeTakeFirstOrThrow();
    const shift = shiftBetween(from, await findEvent(tx, eventId));
    const copy = await quizKeeper.create(tx, actor, { ...shifted(quiz, shift), eventId });
    const sound = (await loadPaper(tx, id)).questions.filter((question) => question.voidReason === null);
    await appendQuestions(
      tx,
      copy.id,
      sound.map((question) => questionSchema.parse(question)),
    );
    return quizKeeper.read(tx, copy.id);
  });

/** Moves an event's quizzes and their draws with it. One that somebody has played keeps its announced times. */
export async function shiftQuizzes(tx: Arena, eventId: string, shift: Shift): Promise<void> {
  const movable = await tx.db
    .selectFrom('quizzes')
    .select('id')
    .where('eventId', '=', eventId)
    .where('frozen', '=', false)
    .forNoKeyUpdate()
    .execute();
  for (const { id } of movable) {
    const quiz = await quizKeeper.read(tx, id);
    await quizKeeper.update(tx, null, id, { ...shifted(quiz, shift), version: quiz.version });
  }
}
