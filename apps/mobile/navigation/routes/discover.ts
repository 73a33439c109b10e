import { ArticleScreen } from '../../screens/discover/ArticleScreen';
import type { Routes } from '../types';

export type DiscoverParams = {
  NewsArticle: { articleId: string };
  DiscoverArticle: { articleId: string };
};

export const discoverRoutes: Routes<DiscoverParams> = {
  NewsArticle: { component: ArticleScreen, path: 'news/:articleId', options: { title: 'News' } },
  DiscoverArticle: {
    component: ArticleScreen,
    path: 'discover/:articleId',
    options: { title: 'Good to know' },
  },
};
