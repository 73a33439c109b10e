import { questionRecords, QUIZ_LIMITS, type Reply } from '@arena/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEndpoint } from '../frame';

export const useQuestions = (quizId: string): UseQueryResult<Reply<typeof questionRecords.list>> =>
  useEndpoint(questionRecords.list, { query: { quizId, perPage: QUIZ_LIMITS.questions } });
