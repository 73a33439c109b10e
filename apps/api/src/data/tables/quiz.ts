import type { Generated } from 'kysely';
import type { Edited, Instant } from './columns';

export interface QuizTables {
  quizzes: Edited & {
    eventId: string;
    title: string;
    secondsPerQuestion: number;
    opensAt: Instant;
    closesAt: Instant;
    passMark: number;
    showsAnswers: boolean;
    published: Generated<boolean>;
    frozen: Generated<boolean>;
    edition: Generated<number>;
  };
  quizQuestions: Edited & {
    quizId: string;
    position: number;
    text: string;
    options: string[];
    correctIndex: number;
    explanation: string;
    imageUrl: string | null;
    voidReason: string | null;
  };
  quizAttempts: {
    id: Generated<string>;
    quizId: string;
    userId: string;
    edition: number;
    /** Secret: with it a player could tell which option the editor wrote first. */
    shuffleSeed: string;
    /** Indexes of the questions, in this player's order. */
    questionOrder: number[];
    /** The place in `questionOrder` of the question in hand, whose clock starts at `askedAt`. */
    step: number;
    askedAt: Instant;
    /** By question: the editor's index of the option chosen, `OUT_OF_TIME`, or null if not reached. */
    choices: (number | null)[];
    /** By question. One that is not answered costs its full time. */
    spentMs: number[];
    score: Generated<number>;
    timeMs: number;
    nameHidden: Generated<boolean>;
    submittedAt: Instant | null;
  };
}
