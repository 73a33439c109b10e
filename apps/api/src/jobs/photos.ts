import { MINUTE_MS } from '@arena/shared';
import { sweepPhotos } from '../services/photos';
import type { Sweep } from './sweep';

export const photosSweeps: Sweep[] = [{ name: 'deleted photos', everyMs: 10 * MINUTE_MS, run: sweepPhotos }];
