import { CompetitionScreen } from '../../screens/contests/CompetitionScreen';
import { CompetitionsScreen } from '../../screens/contests/CompetitionsScreen';
import { VotesScreen } from '../../screens/contests/VotesScreen';
import type { Routes } from '../types';

export type ContestsParams = {
  Competitions: undefined;
  Competition: { competitionId: string };
  Votes: undefined;
};

export const contestsRoutes: Routes<ContestsParams> = {
  Competitions: { component: CompetitionsScreen, path: 'competitions', options: { title: 'Competitions' } },
  Competition: {
    component: CompetitionScreen,
    path: 'competitions/:competitionId',
    options: { title: 'Competition' },
  },
  Votes: { component: VotesScreen, path: 'votes', options: { title: 'Votes' } },
};
