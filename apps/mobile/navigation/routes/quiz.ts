import type { Routes } from '../types';

const Blank = (): null => null;

export type QuizParams = {
  Quiz: { quizId: string };
  Wins: undefined;
};

export const quizRoutes: Routes<QuizParams> = {
  Quiz: { component: Blank, path: 'quiz/:quizId', options: { title: 'Quiz' } },
  Wins: { component: Blank, path: 'wins', options: { title: 'Your wins' } },
};
