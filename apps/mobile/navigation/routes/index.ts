import { accountRoutes } from './account';
import { contestsRoutes } from './contests';
import { discoverRoutes } from './discover';
import { laneRoutes } from './lane';
import { lightshowRoutes } from './lightshow';
import { nightRoutes } from './night';
import { offersRoutes } from './offers';
import { orderingRoutes } from './ordering';
import { photosRoutes } from './photos';
import { quizRoutes } from './quiz';

export const routes = {
  ...accountRoutes,
  ...contestsRoutes,
  ...discoverRoutes,
  ...laneRoutes,
  ...lightshowRoutes,
  ...nightRoutes,
  ...offersRoutes,
  ...orderingRoutes,
  ...photosRoutes,
  ...quizRoutes,
};
