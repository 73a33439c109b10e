import { MINUTE_MS } from '@arena/shared';
import { fetchWhenDue } from '../services/hockey';
import type { Sweep } from './sweep';

export const hockeySweeps: Sweep[] = [{ name: 'hockey source', everyMs: MINUTE_MS, run: fetchWhenDue }];
