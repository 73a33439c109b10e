import { ArticleScreen } from '../../screens/discover/ArticleScreen';
import { GettingHereScreen } from '../../screens/discover/GettingHereScreen';
import { HockeyScreen } from '../../screens/discover/HockeyScreen';
import { MapScreen } from '../../screens/discover/MapScreen';
import { NewsScreen } from '../../screens/discover/NewsScreen';
import type { Routes } from '../types';

export type DiscoverParams = {
  Map: undefined;
  GettingHere: undefined;
  Hockey: undefined;
  News: undefined;
  NewsArticle: { articleId: string };
  DiscoverArticle: { articleId: string };
};

export const discoverRoutes: Routes<DiscoverParams> = {
  Map: { component: MapScreen, path: 'map', options: { title: 'Map' } },
  GettingHere: { component: GettingHereScreen, path: 'getting-here', options: { title: 'Getting here' } },
  Hockey: { component: HockeyScreen, path: 'hockey', options: { title: 'Hockey' } },
  News: { component: NewsScreen, path: 'news', options: { title: 'News' } },
  NewsArticle: { component: ArticleScreen, path: 'news/:articleId', options: { title: 'News' } },
  DiscoverArticle: {
    component: ArticleScreen,
    path: 'discover/:articleId',
    options: { title: 'Good to know' },
  },
};
