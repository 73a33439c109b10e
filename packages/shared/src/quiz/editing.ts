import { z } from 'zod';
import { done, endpoint } from '../core/endpoint';
import { byId, instant, mediaAddress, requiredText, text, uuid } from '../core/fields';
import { LIMITS } from '../core/limits';
import { staffRecords } from '../core/records';
import { prizeFields } from '../prizes/prize';
import { publishedReason } from '../prizes/wins';
import { QUIZ_LIMITS } from './rules';

export const quizRecords = staffRecords('quizzes', {
  fields: {
    eventId: uuid,
    title: requiredText(),
    secondsPerQuestion: z.int().min(QUIZ_LIMITS.fewestSeconds).max(QUIZ_LIMITS.mostSeconds),
    opensAt: instant,
    closesAt: instant,
    passMark: z.int().min(0).max(100).default(0),
    /** Right or wrong after each question. Never with a prize. */
    showsAnswers: z.boolean().default(false),
    ...prizeFields,
  },
  shown: {
    eventTitle: z.string(),
    timeZone: z.string(),
    published: z.boolean(),
    frozen: z.boolean(),
    questionCount: z.int(),
    drawnAt: z.string().nullable(),
  },
  filters: { eventId: uuid },
});
export type QuizInput = z.output<typeof quizRecords.input>;
export type QuizRecord = z.output<typeof quizRecords.record>;

const questionFields = {
  text: requiredText(QUIZ_LIMITS.questionLength),
  options: z
    .array(requiredText(QUIZ_LIMITS.optionLength))
    .min(QUIZ_LIMITS.fewestOptions, `Give at least ${QUIZ_LIMITS.fewestOptions} options.`)
    .max(QUIZ_LIMITS.mostOptions, `Give at most ${QUIZ_LIMITS.mostOptions} options.`)
    .refine((options) => new Set(options).size === options.length, 'Two of the options are the same.'),
  correctIndex: z.int('Choose the right answer.').min(0).max(QUIZ_LIMITS.mostOptions),
  explanation: text(LIMITS.noteLength).default(''),
  imageUrl: mediaAddress.nullable().default(null),
};
export const questionSchema = z.object(questionFields);
export type QuestionInput = z.output<typeof questionSchema>;

export const questionRecords = staffRecords('quiz-questions', {
  fields: { quizId: uuid, ...questionFields },
  shown: { position: z.int(), voidReason: z.string().nullable() },
  filters: { quizId: uuid },
});
export type QuestionRecord = z.output<typeof questionRecords.record>;

const staff = { access: 'editor', params: byId } as const;

export const publishQuiz = endpoint({
  ...staff,
  method: 'PUT',
  path: '/api/staff/quizzes/:id/published',
  summary: 'Show a quiz to fans, or hide one that nobody has played',
  body: z.object({
    published: z.boolean(),
    /** Publishes it even though `getQuizRepeats` lists some of its questions. */
    allowRepeats: z.boolean().default(false),
  }),
  response: done,
});

const repeatSchema = z.object({ questionId: uuid, quizTitle: z.string(), eventTitle: z.string() });
export type QuizRepeat = z.output<typeof repeatSchema>;

export const getQuizRepeats = endpoint({
  ...staff,
  method: 'GET',
  path: '/api/staff/quizzes/:id/repeats',
  summary:
    'List the questions shared with another quiz, whose answers fans could learn while a prize depends on them',
  response: z.array(repeatSchema),
});

export const copyQuiz = endpoint({
  ...staff,
  method: 'POST',
  path: '/api/staff/quizzes/:id/copies',
  summary: 'Copy a quiz to an event as a draft, with its times moved to match',
  body: z.object({ eventId: uuid }),
  response: quizRecords.record,
});

export const reorderQuestions = endpoint({
  ...staff,
  method: 'PUT',
  path: '/api/staff/quizzes/:id/order',
  summary: "Put all of a quiz's questions in this order",
  body: z.object({ questionIds: z.array(uuid).max(QUIZ_LIMITS.questions) }),
  response: done,
});

const importPreviewSchema = z.object({
  questions: z.array(z.object({ row: z.int(), question: questionSchema })),
  problems: z.array(z.object({ row: z.int(), reason: z.string() })),
});
export type QuestionImport = z.output<typeof importPreviewSchema>;

export const previewQuestionImport = endpoint({
  method: 'POST',
  path: '/api/staff/question-imports',
  summary: "Read questions from a spreadsheet's CSV or Open Trivia DB's JSON, saving nothing",
  access: 'editor',
  bodyBytes: QUIZ_LIMITS.importBytes * 2,
  body: z.object({ file: z.base64().max(QUIZ_LIMITS.importBytes * 1.5) }),
  response: importPreviewSchema,
});

export const addQuestions = endpoint({
  ...staff,
  method: 'POST',
  path: '/api/staff/quizzes/:id/questions',
  summary: 'Add several questions, leaving out any that the quiz already has',
  bodyBytes: QUIZ_LIMITS.importBytes,
  body: z.object({ questions: z.array(questionSchema).min(1).max(QUIZ_LIMITS.questions) }),
  response: z.object({ added: z.int() }),
});

export const voidQuestion = endpoint({
  ...staff,
  method: 'POST',
  path: '/api/staff/quiz-questions/:id/void',
  summary: 'Take a faulty question out of every score, before the draw. The reason is published',
  body: publishedReason,
  response: done,
});

const figuresSchema = z.object({
  playing: z.int(),
  finished: z.int(),
  passed: z.int(),
  answers: z.array(z.object({ questionId: uuid, byOption: z.array(z.int()), outOfTime: z.int() })),
  top: z.array(
    z.object({
      attemptId: uuid,
      rank: z.int(),
      displayName: z.string(),
      nameHidden: z.boolean(),
      score: z.int(),
      timeMs: z.int(),
    }),
  ),
});
export type QuizFigures = z.output<typeof figuresSchema>;

export const getQuizFigures = endpoint({
  ...staff,
  method: 'GET',
  path: '/api/staff/quizzes/:id/figures',
  summary: 'Counts of players, how each question was answered, and the leaderboard with hidden names',
  response: figuresSchema,
});

export const hidePlayerName = endpoint({
  ...staff,
  method: 'PUT',
  path: '/api/staff/quiz-attempts/:id/name',
  summary: "Hide a player's name on the leaderboard, or show it again",
  body: z.object({ hidden: z.boolean() }),
  response: done,
});
