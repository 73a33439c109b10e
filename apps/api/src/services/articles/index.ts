export { articleKeeper } from './article-keeper';
export { latestNews, readArticle, readDiscover, readNews } from './read-articles';
