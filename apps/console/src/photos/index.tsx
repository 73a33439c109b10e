import PhotosIcon from '@mui/icons-material/PhotoLibraryOutlined';
import { lazy } from 'react';
import type { ConsoleArea } from '../frame';

export const photosArea: ConsoleArea = {
  resources: [],
  pages: [{ path: '/photos', page: lazy(() => import('./ModerationPage')) }],
  menu: [{ group: 'Fans', label: 'Photo Wall', to: '/photos', icon: PhotosIcon }],
};
