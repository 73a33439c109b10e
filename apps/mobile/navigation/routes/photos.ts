import type { Routes } from '../types';

export type PhotosParams = Record<never, never>;

export const photosRoutes: Routes<PhotosParams> = {};
