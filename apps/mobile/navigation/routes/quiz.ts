import { ClaimPrizeScreen } from '../../screens/prizes/ClaimPrizeScreen';
import { DrawScreen } from '../../screens/prizes/DrawScreen';
import { WinsScreen } from '../../screens/prizes/WinsScreen';
import { QuizLeaderboardScreen } from '../../screens/quiz/QuizLeaderboardScreen';
import { QuizPlayScreen } from '../../screens/quiz/QuizPlayScreen';
import { QuizReviewScreen } from '../../screens/quiz/QuizReviewScreen';
import { QuizScreen } from '../../screens/quiz/QuizScreen';
import type { Routes } from '../types';

export type QuizParams = {
  Quiz: { quizId: string };
  QuizPlay: { quizId: string };
  QuizLeaderboard: { quizId: string };
  QuizReview: { quizId: string };
  Draw: { drawId: string; entryId?: string };
  Wins: undefined;
  ClaimPrize: undefined;
};

export const quizRoutes: Routes<QuizParams> = {
  Quiz: { component: QuizScreen, path: 'quiz/:quizId', options: { title: 'Quiz' } },
  QuizPlay: {
    component: QuizPlayScreen,
    path: 'quiz/:quizId/play',
    // A stray swipe must not cost a question.
    options: { title: 'Quiz', headerShown: false, gestureEnabled: false },
  },
  QuizLeaderboard: {
    component: QuizLeaderboardScreen,
    path: 'quiz/:quizId/leaderboard',
    options: { title: 'Leaderboard' },
  },
  QuizReview: {
    component: QuizReviewScreen,
    path: 'quiz/:quizId/answers',
    options: { title: 'Your answers' },
  },
  Draw: { component: DrawScreen, path: 'draws/:drawId', options: { title: 'How this was drawn' } },
  Wins: { component: WinsScreen, path: 'wins', options: { title: 'Your wins' } },
  ClaimPrize: { component: ClaimPrizeScreen, path: 'claims', options: { title: 'Prize claims' } },
};
