import { laneRoutes } from './lane';
import { nightRoutes } from './night';
import { offersRoutes } from './offers';
import { orderingRoutes } from './ordering';
import { quizRoutes } from './quiz';

export const routes = { ...laneRoutes, ...nightRoutes, ...offersRoutes, ...orderingRoutes, ...quizRoutes };
