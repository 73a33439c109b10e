import { COMPETITION_KINDS, type ContestKind } from '@arena/shared';

/** What each kind of contest is called, and the first part of its link. */
export const CONTESTS: Record<ContestKind, { name: string; path: string }> = {
  quiz: { name: 'Quiz', path: 'quiz' },
  question: { name: COMPETITION_KINDS.question, path: 'competitions' },
  ticket_giveaway: { name: COMPETITION_KINDS.ticket_giveaway, path: 'competitions' },
};

export const contestLink = (kind: ContestKind, id: string): string => `${CONTESTS[kind].path}/${id}`;
