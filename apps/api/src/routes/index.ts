import type { Edge } from '../http/edge';
import { accountDeletionRoutes } from './account-deletion';
import { accountsRoutes } from './accounts';
import { catalogueRoutes } from './catalogue';
import { competitionsRoutes } from './competitions';
import { contentRoutes } from './content';
import { eventsRoutes } from './events';
import { guideRoutes } from './guide';
import { healthRoutes } from './health';
import { hockeyRoutes } from './hockey';
import { laneRoutes } from './lane';
import { lightshowRoutes } from './lightshow';
import { managerRoutes } from './manager';
import { mediaRoutes } from './media';
import { menuImportRoutes } from './menu-import';
import { offersRoutes } from './offers';
import { ordersRoutes } from './orders';
import { paymentsRoutes } from './payments';
import { photosRoutes } from './photos';
import { pollsRoutes } from './polls';
import { prizesRoutes } from './prizes';
import { quizRoutes } from './quiz';

/** Each gets a Fastify scope of its own, so a parser or error page that it adds stays there. */
export const ROUTES: ((edge: Edge) => void | Promise<void>)[] = [
  healthRoutes,
  accountDeletionRoutes,
  accountsRoutes,
  catalogueRoutes,
  competitionsRoutes,
  contentRoutes,
  eventsRoutes,
  guideRoutes,
  hockeyRoutes,
  laneRoutes,
  lightshowRoutes,
  managerRoutes,
  mediaRoutes,
  menuImportRoutes,
  offersRoutes,
  ordersRoutes,
  paymentsRoutes,
  photosRoutes,
  pollsRoutes,
  prizesRoutes,
  quizRoutes,
];
