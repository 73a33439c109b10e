import { LaneScreen } from '../../screens/lane/LaneScreen';
import { SoldOutScreen } from '../../screens/lane/SoldOutScreen';
import type { Routes } from '../types';

export type LaneParams = {
  Lane: undefined;
  SoldOut: undefined;
};

export const laneRoutes: Routes<LaneParams> = {
  Lane: { component: LaneScreen, path: 'lane', options: { title: 'Lane' } },
  SoldOut: { component: SoldOutScreen, path: 'lane/sold-out', options: { title: 'Sold out' } },
};
