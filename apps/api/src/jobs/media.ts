import { HOUR_MS } from '@arena/shared';
import { sweepMedia } from '../services/media';
import type { Sweep } from './sweep';

export const mediaSweeps: Sweep[] = [{ name: 'unused media', everyMs: HOUR_MS, run: sweepMedia }];
