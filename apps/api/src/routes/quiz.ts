import {
  addQuestions,
  answerQuiz,
  byId,
  copyQuiz,
  DONE,
  getQuiz,
  getQuizFigures,
  getQuizLeaderboard,
  getQuizRepeats,
  getQuizReview,
  getQuizStanding,
  hidePlayerName,
  previewQuestionImport,
  publishQuiz,
  questionRecords,
  quizRecords,
  quizScreenPath,
  reorderQuestions,
  resumeQuiz,
  startQuiz,
  voidQuestion,
} from '@arena/shared';
import type { Edge } from '../http/edge';
import { sendErrorPage, sendPage } from '../pages/layout';
import { quizScreenPage } from '../pages/quiz-screen';
import { previewQuestions } from '../services/quiz/import/preview';
import { readLeaderboard } from '../services/quiz/leaderboard';
import { readQuiz } from '../services/quiz/lobby';
import { copyQuizTo } from '../services/quiz/move-quizzes';
import { readFigures, setNameHidden, voidFaultyQuestion } from '../services/quiz/oversight';
import { takeTurn } from '../services/quiz/play';
import { appendQuestions, putQuestionsInOrder, questionKeeper } from '../services/quiz/questions';
import { quizKeeper } from '../services/quiz/quiz-keeper';
import { publishUnlessRepeated, readRepeats } from '../services/quiz/repeats';
import { readReview, readStanding } from '../services/quiz/results';
import { startAttempt } from '../services/quiz/start';
import { publicUrl } from '../settings';

export function quizRoutes({ arena, app, serve, serveShared, serveRecords }: Edge): void {
  serveShared(getQuiz, ({ params }) => readQuiz(arena, params.id));
  serveShared(getQuizLeaderboard, ({ params }) => readLeaderboard(arena, params.id));
  serve(startQuiz, ({ actor, params }) => startAttempt(arena, actor, params.id));
  serve(resumeQuiz, ({ actor, params }) => takeTurn(arena, actor.id, params.id, null));
  serve(answerQuiz, ({ actor, params, body }) => takeTurn(arena, actor.id, params.id, body));
  serve(getQuizStanding, ({ actor, params }) => readStanding(arena, actor, params.id));
  serve(getQuizReview, ({ actor, params }) => readReview(arena, actor.id, params.id));

  app.get<{ Params: { id: string } }>(
    quizScreenPath(':id'),
    { config: { access: 'public' }, schema: { hide: true, params: byId }, errorHandler: sendErrorPage },
    async ({ params: { id } }, reply) => {
      const [quiz, board] = [await readQuiz(arena, id), await readLeaderboard(arena, id)];
      const playUrl = `${publicUrl(arena.settings)}/app/quiz/${id}`;
      return sendPage(reply, await quizScreenPage(quiz, board, playUrl, arena.clock.now()));
    },
  );

  serveRecords(quizRecords, quizKeeper);
  serveRecords(questionRecords, questionKeeper);
  serve(publishQuiz, ({ actor, params, body }) =>
    publishUnlessRepeated(arena, actor, params.id, body).then(() => DONE),
  );
  serve(getQuizRepeats, ({ params }) => readRepeats(arena, params.id));
  serve(copyQuiz, ({ actor, params, body }) => copyQuizTo(arena, actor, params.id, body.eventId));
  serve(reorderQuestions, ({ params, body }) =>
    putQuestionsInOrder(arena, params.id, body.questionIds).then(() => DONE),
  );
  serve(previewQuestionImport, async ({ body }) => previewQuestions(Buffer.from(body.file, 'base64')));
  serve(addQuestions, ({ params, body }) => appendQuestions(arena, params.id, body.questions));
  serve(voidQuestion, ({ actor, params, body }) =>
    voidFaultyQuestion(arena, actor.id, params.id, body.reason).then(() => DONE),
  );
  serve(getQuizFigures, ({ params }) => readFigures(arena, params.id));
  serve(hidePlayerName, ({ actor, params, body }) =>
    setNameHidden(arena, actor.id, params.id, body.hidden).then(() => DONE),
  );
}
