import type { Routes } from '../types';

export type AccountParams = Record<never, never>;

export const accountRoutes: Routes<AccountParams> = {};
