import { signedInOnly } from '../../components/account/SignedInOnly';
import { PhotoBlocksScreen } from '../../screens/photos/PhotoBlocksScreen';
import { PhotoWallScreen } from '../../screens/photos/PhotoWallScreen';
import { SelfieScreen } from '../../screens/photos/SelfieScreen';
import type { Routes } from '../types';

export type PhotosParams = {
  /** The chosen event's wall. */
  PhotoWall: { show?: 'wall' | 'yours' } | undefined;
  Selfie: undefined;
  PhotoBlocks: undefined;
};

export const photosRoutes: Routes<PhotosParams> = {
  PhotoWall: { component: PhotoWallScreen, path: 'photos', options: { title: 'Photo Wall' } },
  Selfie: { component: SelfieScreen, path: 'photos/new', options: { title: 'Your selfie' } },
  PhotoBlocks: {
    component: signedInOnly(PhotoBlocksScreen),
    path: 'photos/blocked',
    options: { title: 'Blocked people' },
  },
};
