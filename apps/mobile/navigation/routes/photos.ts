import { PhotoWallScreen } from '../../screens/photos/PhotoWallScreen';
import type { Routes } from '../types';

export type PhotosParams = {
  /** The chosen event's wall. */
  PhotoWall: { show?: 'wall' | 'yours' } | undefined;
};

export const photosRoutes: Routes<PhotosParams> = {
  PhotoWall: { component: PhotoWallScreen, path: 'photos', options: { title: 'Photo Wall' } },
};
