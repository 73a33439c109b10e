import { QUIZ_LIMITS, type QuestionInput, type QuestionRecord } from '@arena/shared';
import { sql, type Selectable } from 'kysely';
import type { Tables } from '../../data/tables';
import { atomically, type Arena } from '../arena';
import { recordKeeper } from '../records/record-keeper';
import { badField, conflict, found } from '../refusal';
import { topics } from '../watching';

export type QuizRow = Selectable<Tables['quizzes']>;

/** For a query over `quizzes as q`. */
export const questionCount =
  sql<number>`(select count(*) from quiz_questions where quiz_id = q.id and void_reason is null)`.as(
    'questionCount',
  );

export const lockQuiz = async (tx: Arena, id: string): Promise<QuizRow> =>
  found(
    await tx.db.selectFrom('quizzes').selectAll().where('id', '=', id).forUpdate().executeTakeFirst(),
    'quiz',
  );

/** Locks a quiz that nobody has played, and reads its questions in order. */
async function openForEditing(tx: Arena, quizId: string) {
  const quiz = await lockQuiz(tx, quizId);
  if (quiz.frozen)
    throw conflict(
      'frozen',
      'Someone has played, so the questions can no longer change. Void a faulty one instead.',
    );
  const questions = await tx.db
    .selectFrom('quizQuestions')
    .selectAll()
    .where('quizId', '=', quizId)
    .orderBy('position')
    .execute();
  tx.changes.announce(topics.edited);
  return { quiz, questions, nextPosition: (questions.at(-1)?.position ?? 0) + 1 };
}

function checkRoom(count: number): void {
  if (count > QUIZ_LIMITS.questions)
    throw conflict('too_many', `A quiz can have at most ${QUIZ_LIMITS.questions} questions.`);
}

function checkAnswer({ options, correctIndex }: QuestionInput): void {
  if (correctIndex >= options.length) throw badField('correctIndex', 'Choose the right answer.');
}

export const questionKeeper = recordKeeper<
  'quizQuestions',
  QuestionInput & { quizId: string },
  QuestionRecord
>({
  table: 'quizQuestions',
  noun: 'question',
  select: (arena) => arena.db.selectFrom('quizQuestions').selectAll(),
  search: ['text'],
  sort: ['position', 'text'],
  async beforeSave(tx, { input, before }) {
    if (before && before.quizId !== input.quizId)
      throw badField('quizId', 'A question cannot move to another quiz.');
    checkAnswer(input);
    const { questions, nextPosition } = await openForEditing(tx, input.quizId);
    if (before) return input;
    checkRoom(questions.length + 1);
    return { ...input, position: nextPosition };
  },
  async beforeRemove(tx, row) {
    const { quiz, questions } = await openForEditing(tx, row.quizId);
    if (quiz.published && questions.length === 1)
      throw conflict('last_question', 'A published quiz needs a question. Unpublish it first.');
  },
});

/** Two questions are the same if they read the same and offer the same options, in any order. */
export const questionKey = ({ text, options, imageUrl }: QuestionInput): string =>
  JSON.stringify([text, imageUrl, options.toSorted()]).toLowerCase();

export const appendQuestions = (
  arena: Arena,
  quizId: string,
  inputs: QuestionInput[],
): Promise<{ added: number }> =>
  atomically(arena, async (tx) => {
    inputs.forEach(checkAnswer);
    const { questions, nextPosition } = await openForEditing(tx, quizId);
    const fresh = new Map(inputs.map((input) => [questionKey(input), input]));
    questions.forEach((question) => fresh.delete(questionKey(question)));
    checkRoom(questions.length + fresh.size);
    const rows = [...fresh.values()].map((input, index) => ({
      ...input,
      quizId,
      position: nextPosition + index,
    }));
    if (rows.length > 0) await tx.db.insertInto('quizQuestions').values(rows).execute();
    return { added: rows.length };
  });

export const putQuestionsInOrder = (arena: Arena, quizId: string, questionIds: string[]): Promise<void> =>
  atomically(arena, async (tx) => {
    const { questions } = await openForEditing(tx, quizId);
    const present = questions.map((question) => question.id);
    if (present.sort().join() !== questionIds.toSorted().join())
      throw conflict(
        'changed_meanwhile',
        'Someone else has added or removed a question. Reload, and try again.',
      );
    await tx.db
      .updateTable('quizQuestions')
      .set({ position: sql`array_position(${questionIds}::uuid[], id)` })
      .where('quizId', '=', quizId)
      .execute();
  });
