import {
  articleRecords,
  getArticle,
  getVenueMap,
  listDiscover,
  listNews,
  mapPointRecords,
} from '@arena/shared';
import type { Edge } from '../http/edge';
import { articleKeeper, readArticle, readDiscover, readNews } from '../services/articles';
import { pointKeeper, readVenueMap } from '../services/map';

export function guideRoutes({ arena, serveShared, serveRecords }: Edge): void {
  serveShared(listDiscover, ({ params }) => readDiscover(arena, params.venueId));
  serveShared(listNews, ({ params, query }) => readNews(arena, params.venueId, query.page));
  serveShared(getArticle, ({ params }) => readArticle(arena, params.id));
  serveRecords(articleRecords, articleKeeper);

  serveShared(getVenueMap, ({ params }) => readVenueMap(arena, params.venueId));
  serveRecords(mapPointRecords, pointKeeper);
}
