import type { Routes } from '../types';

export type ContestsParams = Record<never, never>;

export const contestsRoutes: Routes<ContestsParams> = {};
