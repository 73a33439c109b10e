import type { Routes } from '../types';

export type LightshowParams = Record<never, never>;

export const lightshowRoutes: Routes<LightshowParams> = {};
