import type { Routes } from '../types';

const Blank = (): null => null;

export type LaneParams = {
  Lane: undefined;
};

export const laneRoutes: Routes<LaneParams> = {
  Lane: { component: Blank, path: 'lane', options: { title: 'Lane' } },
};
