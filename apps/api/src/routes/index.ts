import type { Edge } from '../http/edge';
import { accountsRoutes } from './accounts';
import { catalogueRoutes } from './catalogue';
import { contentRoutes } from './content';
import { eventsRoutes } from './events';
import { healthRoutes } from './health';
import { laneRoutes } from './lane';
import { managerRoutes } from './manager';
import { mediaRoutes } from './media';
import { menuImportRoutes } from './menu-import';
import { offersRoutes } from './offers';
import { ordersRoutes } from './orders';
import { paymentsRoutes } from './payments';
import { prizesRoutes } from './prizes';
import { quizRoutes } from './quiz';

/** Each gets a Fastify scope of its own, so a parser or error page that it adds stays there. */
export const ROUTES: ((edge: Edge) => void | Promise<void>)[] = [
  healthRoutes,
  accountsRoutes,
  catalogueRoutes,
  contentRoutes,
  eventsRoutes,
  laneRoutes,
  managerRoutes,
  mediaRoutes,
  menuImportRoutes,
  offersRoutes,
  ordersRoutes,
  paymentsRoutes,
  prizesRoutes,
  quizRoutes,
];
