import { scoreToPass, type QuizFigures } from '@arena/shared';
import { statement } from '../../data/statement';
import { atomically, type Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { noteBeforeDraw } from '../prizes/save-draw';
import { conflict, found } from '../refusal';
import { topics } from '../watching';
import { topAttempts } from './leaderboard';
import { loadPaper } from './paper';
import { lockQuiz, questionKeeper } from './questions';
import { OUT_OF_TIME } from './turns';

// Spelled out so that each half can use its partial index.
const OF_QUIZ = '(quiz_id = $1 and submitted_at is null or quiz_id = $1 and submitted_at is not null)';

const countPlayers = statement<Pick<QuizFigures, 'playing' | 'finished' | 'passed'>>(`
  select count(*) - count(submitted_at) as playing, count(submitted_at) as finished,
    count(submitted_at) filter (where score >= $2) as passed
  from quiz_attempts where ${OF_QUIZ}`);

const countChoices = statement<{ question: number; choice: number; players: number }>(`
  select c.question, c.choice, count(*) as players
  from quiz_attempts, unnest(choices) with ordinality as c (choice, question)
  where ${OF_QUIZ} and c.choice is not null group by 1, 2`);

export async function readFigures(arena: Arena, quizId: string): Promise<QuizFigures> {
  const { questions, passMark, outOf } = await loadPaper(arena, quizId);
  const counts = await countChoices(arena.db, quizId);
  const chose = new Map(
    counts.map(({ question, choice, players }) => [`${question - 1}:${choice}`, players]),
  );
  return {
    ...(await countPlayers(arena.db, quizId, scoreToPass(passMark, outOf)))[0]!,
    answers: questions.map(({ id, options }, index) => ({
      questionId: id,
      byOption: options.map((_, choice) => chose.get(`${index}:${choice}`) ?? 0),
      outOfTime: chose.get(`${index}:${OUT_OF_TIME}`) ?? 0,
    })),
    top: await topAttempts(arena, quizId),
  };
}

// The new edition makes an answer that was scored against the old one start again.
const rescore = statement(`
  update quiz_attempts set edition = $2,
    score = score - (choices[$3::int] is not distinct from $4::int)::int, time_ms = time_ms - spent_ms[$3::int]
  where ${OF_QUIZ}`);

export const voidFaultyQuestion = (
  arena: Arena,
  actorId: string,
  id: string,
  reason: string,
): Promise<void> =>
  atomically(arena, async (tx) => {
    const quiz = await lockQuiz(tx, (await questionKeeper.read(tx, id)).quizId);
    if (!quiz.frozen)
      throw conflict('not_played', 'Nobody has played yet, so edit or delete the question instead.');
    const { questions, outOf } = await loadPaper(tx, quiz.id);
    const question = found(
      questions.find((candidate) => candidate.id === id),
      'question',
    );
    if (question.voidReason !== null) throw conflict('already_void', 'This question is already void.');
    if (outOf === 1) throw conflict('last_question', 'The last question of a quiz cannot be voided.');

    const summary = `The question "${question.text}" was voided, and everyone was rescored: ${reason}`;
    await noteBeforeDraw(tx, quiz.id, summary);
    const edition = quiz.edition + 1;
    await tx.db.updateTable('quizQuestions').set({ voidReason: reason }).where('id', '=', id).execute();
    await tx.db.updateTable('quizzes').set({ edition }).where('id', '=', quiz.id).execute();
    await rescore(tx.db, quiz.id, edition, questions.indexOf(question) + 1, question.correctIndex);
    await recordChange(tx, { actorId, action: 'prize', subjectId: quiz.id, summary });
    tx.changes.announce(topics.edited);
  });

export const setNameHidden = (
  arena: Arena,
  actorId: string,
  attemptId: string,
  nameHidden: boolean,
): Promise<void> =>
  atomically(arena, async (tx) => {
    const attempt = await tx.db
      .updateTable('quizAttempts')
      .set({ nameHidden })
      .where('id', '=', attemptId)
      .returning('quizId')
      .executeTakeFirst();
    const summary = `${nameHidden ? 'Hid' : 'Showed'} a name on a quiz's leaderboard`;
    await recordChange(tx, {
      actorId,
      action: 'moderation',
      subjectId: found(attempt, 'attempt').quizId,
      summary,
    });
    tx.changes.announce(topics.edited);
  });
