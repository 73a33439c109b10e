import { quizRecords } from '@arena/shared';
import ClaimIcon from '@mui/icons-material/RedeemOutlined';
import QuizIcon from '@mui/icons-material/QuizOutlined';
import type { ConsoleArea } from '../frame';
import { ClaimsPage } from './prizes/ClaimCheck';
import { QuizList } from './QuizList';
import { QuizPage } from './QuizPage';

export const quizArea: ConsoleArea = {
  resources: [
    {
      records: quizRecords,
      noun: 'quiz',
      plural: 'quizzes',
      nameOf: 'title',
      list: QuizList,
      form: QuizPage,
    },
  ],
  pages: [{ path: '/claims', page: ClaimsPage }],
  menu: [
    { group: 'Fans', label: 'Quizzes', to: '/quizzes', icon: QuizIcon },
    { group: 'Fans', label: 'Prize claims', to: '/claims', icon: ClaimIcon },
  ],
};
