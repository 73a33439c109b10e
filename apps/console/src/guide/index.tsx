import { articleRecords, fixtureRecords, leagueRowRecords, mapPointRecords } from '@arena/shared';
import MapIcon from '@mui/icons-material/MapOutlined';
import NewsIcon from '@mui/icons-material/NewspaperOutlined';
import HockeyIcon from '@mui/icons-material/SportsHockeyOutlined';
import type { ConsoleArea } from '../frame';
import { ArticleForm, ArticleList } from './articles';
import { FixtureForm, LeagueRowForm } from './hockey/forms';
import { FixturesPage, TablePage } from './hockey/HockeyPage';
import { PinForm, PinList } from './pins';

export const guideArea: ConsoleArea = {
  resources: [
    { records: articleRecords, noun: 'article', nameOf: 'title', list: ArticleList, form: ArticleForm },
    { records: mapPointRecords, noun: 'pin', list: PinList, form: PinForm },
    {
      records: fixtureRecords,
      noun: 'fixture',
      nameOf: ({ homeTeam, awayTeam }) => `${homeTeam} v ${awayTeam}`,
      form: FixtureForm,
    },
    { records: leagueRowRecords, noun: 'table row', nameOf: 'team', form: LeagueRowForm },
  ],
  pages: [
    { path: '/hockey', page: FixturesPage },
    { path: '/hockey/table', page: TablePage },
  ],
  menu: [
    { group: 'Programme', label: 'News and Discover', to: '/articles', icon: NewsIcon },
    { group: 'Programme', label: 'Hockey', to: '/hockey', icon: HockeyIcon },
    { group: 'Set-up', label: 'Map', to: '/map-points', icon: MapIcon },
  ],
};
