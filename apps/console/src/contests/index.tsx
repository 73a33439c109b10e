import { competitionRecords, pollRecords } from '@arena/shared';
import CompetitionIcon from '@mui/icons-material/EmojiEventsOutlined';
import PollIcon from '@mui/icons-material/HowToVoteOutlined';
import type { ConsoleArea } from '../frame';
import { CompetitionPage } from './CompetitionPage';
import { CompetitionList } from './EventCompetitions';
import { PollList } from './EventPolls';
import { PollPage } from './PollPage';

export const contestsArea: ConsoleArea = {
  resources: [
    {
      records: competitionRecords,
      noun: 'competition',
      nameOf: 'title',
      list: CompetitionList,
      form: CompetitionPage,
    },
    { records: pollRecords, noun: 'poll', nameOf: 'question', list: PollList, form: PollPage },
  ],
  pages: [],
  menu: [
    { group: 'Fans', label: 'Competitions', to: '/competitions', icon: CompetitionIcon },
    { group: 'Fans', label: 'Polls', to: '/polls', icon: PollIcon },
  ],
};
