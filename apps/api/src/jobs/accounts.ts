import { HOUR_MS } from '@arena/shared';
import { deleteExpiredSignIns } from '../services/accounts/expiry';
import type { Sweep } from './sweep';

export const accountsSweeps: Sweep[] = [
  { name: 'expired sign-ins', everyMs: HOUR_MS, run: deleteExpiredSignIns },
];
