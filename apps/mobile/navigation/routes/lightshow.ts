import { LightshowScreen } from '../../screens/lightshow/LightshowScreen';
import type { Routes } from '../types';

export type LightshowParams = { Lightshow: undefined };

export const lightshowRoutes: Routes<LightshowParams> = {
  Lightshow: { component: LightshowScreen, path: 'lightshow', options: { title: 'Lightshow' } },
};
