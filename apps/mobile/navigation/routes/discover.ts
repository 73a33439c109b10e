import type { Routes } from '../types';

export type DiscoverParams = Record<never, never>;

export const discoverRoutes: Routes<DiscoverParams> = {};
