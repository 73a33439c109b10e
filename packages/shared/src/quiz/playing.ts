import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { byId, uuid, venueTime } from '../core/fields';
import { drawSchema } from '../prizes/draw';
import { entryStandingSchema } from '../prizes/wins';
import { QUIZ_LIMITS } from './rules';

export const quizSchema = z.object({
  id: uuid,
  eventTitle: z.string(),
  title: z.string(),
  questionCount: z.int(),
  secondsPerQuestion: z.int(),
  opensAt: venueTime,
  closesAt: venueTime,
  passMark: z.int(),
  /** The event was cancelled, so nobody else may start. */
  cancelled: z.boolean(),
  draw: drawSchema.nullable(),
});
export type Quiz = z.output<typeof quizSchema>;

export const getQuiz = endpoint({
  method: 'GET',
  path: '/api/quizzes/:id',
  summary: "Read a quiz's times, prize and terms",
  access: 'public',
  params: byId,
  response: quizSchema,
});

const askedSchema = z.object({
  /** Names this question when answering it. */
  step: z.int(),
  number: z.int(),
  text: z.string(),
  imageUrl: z.string().nullable(),
  options: z.array(z.string()),
  /** By the server's clock, in epoch milliseconds. */
  startsAtMs: z.number(),
  endsAtMs: z.number(),
});
export type AskedQuestion = z.output<typeof askedSchema>;

/** A question with its answer, its options in the order that this player saw. */
const markedSchema = z.object({
  text: z.string(),
  options: z.array(z.string()),
  choice: z.int().nullable(),
  correctChoice: z.int(),
  explanation: z.string(),
  voidReason: z.string().nullable(),
});
export type MarkedQuestion = z.output<typeof markedSchema>;

const turnSchema = z.object({
  /** Null once the attempt is submitted. */
  question: askedSchema.nullable(),
  outOf: z.int(),
  /** Null during an attempt that hides its answers, where a running score would give them away. */
  score: z.int().nullable(),
  /** The question just answered, only in a quiz that has no prize and shows its answers. */
  verdict: markedSchema.nullable(),
});
export type QuizTurn = z.output<typeof turnSchema>;

const play = { method: 'POST', access: 'signed_in', params: byId, response: turnSchema } as const;

export const startQuiz = endpoint({
  ...play,
  path: '/api/quizzes/:id/attempt',
  summary: 'Start your one attempt, and get its first question',
});

export const resumeQuiz = endpoint({
  ...play,
  path: '/api/quizzes/:id/attempt/resume',
  urgent: true,
  summary: 'Get the question in hand, or the next one if its time is up',
});

const answerSchema = z.object({
  step: z.int().min(0).max(QUIZ_LIMITS.questions),
  /** An index into the options as they were sent, or null for no answer. */
  choice: z.int().min(0).max(QUIZ_LIMITS.mostOptions).nullable(),
});
export type QuizAnswer = z.output<typeof answerSchema>;

export const answerQuiz = endpoint({
  ...play,
  path: '/api/quizzes/:id/attempt/answers',
  urgent: true,
  summary: 'Answer the question in hand, and get the next. A repeat counts once',
  body: answerSchema,
});

const placingSchema = z.object({ rank: z.int(), name: z.string(), score: z.int(), timeMs: z.int() });
export type QuizPlacing = z.output<typeof placingSchema>;

const standingSchema = z.object({
  started: z.boolean(),
  result: placingSchema
    .extend({
      outOf: z.int(),
      players: z.int(),
      mayReview: z.boolean(),
      entry: entryStandingSchema.nullable(),
    })
    .nullable(),
});
export type QuizStanding = z.output<typeof standingSchema>;
export type QuizResult = NonNullable<QuizStanding['result']>;

export const getQuizStanding = endpoint({
  method: 'GET',
  path: '/api/quizzes/:id/attempt',
  summary: 'Whether you have played, and once you have finished your score, rank and place in the draw',
  access: 'signed_in',
  params: byId,
  response: standingSchema,
});

export const getQuizReview = endpoint({
  method: 'GET',
  path: '/api/quizzes/:id/attempt/review',
  summary: 'Your answers beside the right ones. With a prize, only once the quiz has closed',
  access: 'signed_in',
  params: byId,
  response: z.array(markedSchema),
});

const leaderboardSchema = z.object({ players: z.int(), outOf: z.int(), top: z.array(placingSchema) });
export type QuizLeaderboard = z.output<typeof leaderboardSchema>;

export const getQuizLeaderboard = endpoint({
  method: 'GET',
  path: '/api/quizzes/:id/leaderboard',
  summary: 'The best finished attempts, by score and then time',
  access: 'public',
  params: byId,
  response: leaderboardSchema,
});

/** The leaderboard as a page for the arena's big screen. */
export const quizScreenPath = (id: string): string => `/screen/quiz/${id}`;
