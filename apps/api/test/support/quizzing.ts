import {
  addQuestions,
  answerQuiz,
  getQuizStanding,
  publishQuiz,
  questionRecords,
  quizRecords,
  startQuiz,
  type QuizTurn,
} from '@arena/shared';
import type { Person, TestArena } from './harness';
import { makeNight } from './night';

export const CLOSES = '2027-01-09T20:00:00.000Z';
export const DRAWS = '2027-01-09T20:10:00.000Z';
export const CREDIT = {
  prizeKind: 'credit',
  prizeCreditPence: 1000,
  promoter: 'Test Arena Ltd',
  passMark: 50,
};
export const SHIRT = {
  ...CREDIT,
  prizeKind: 'described',
  prizeDescription: 'A signed shirt',
  howToClaim: 'Ask at the desk',
};

/** An open quiz of 10-second questions. The right option of each is "Right". */
export async function makeQuiz(
  t: TestArena,
  settings = {},
  { count = 4, event = {}, published = true } = {},
) {
  const night = await makeNight(t, { event });
  const editor = await t.person('editor');
  const record = await editor.call(quizRecords.create, {
    body: {
      eventId: night.event.id,
      title: 'Test quiz',
      secondsPerQuestion: 10,
      opensAt: '2027-01-09T16:00:00Z',
      closesAt: CLOSES,
      prizeKind: 'none',
      ...settings,
    },
  });
  const params = { id: record.id };
  const written = Array.from({ length: count }, (_, index) => ({
    text: `Question ${index + 1}`,
    options: ['Wrong 1', 'Right', 'Wrong 2', 'Wrong 3'],
    correctIndex: 1,
    explanation: 'Because it is so.',
  }));
  await editor.call(addQuestions, { params, body: { questions: written } });
  // Every quiz made here has the same questions.
  if (published) await editor.call(publishQuiz, { params, body: { published, allowRepeats: true } });

  const answer = (fan: Person, { question }: QuizTurn, option = 'Right') =>
    fan.call(answerQuiz, {
      params,
      body: { step: question!.step, choice: question!.options.indexOf(option) },
    });

  /** A new fan plays through, getting `right` (a count, or the questions' texts) right in `takingMs` each. */
  async function play(
    right: number | string[] = count,
    { takingMs = 0, role = 'visitor', displayName = 'Sam' } = {},
  ) {
    const fan = await t.person(role, { displayName });
    let turn = await fan.call(startQuiz, { params });
    while (turn.question) {
      t.clock.set(turn.question.startsAtMs + takingMs);
      const knows = Array.isArray(right) ? right.includes(turn.question.text) : turn.question.number <= right;
      turn = await answer(fan, turn, knows ? 'Right' : 'Wrong 1');
    }
    return fan;
  }

  return {
    ...record,
    night,
    editor,
    params,
    answer,
    play,
    result: async (fan: Person) => (await fan.call(getQuizStanding, { params })).result,
    questions: async () => (await editor.call(questionRecords.list, { query: { quizId: record.id } })).data,
    async save(change: object) {
      const body = { ...(await editor.call(quizRecords.read, { params })), ...change };
      return editor.call(quizRecords.update, { params, body });
    },
  };
}
