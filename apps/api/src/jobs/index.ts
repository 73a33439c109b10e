import { accountsSweeps } from './accounts';
import { eventsSweeps } from './events';
import { mediaSweeps } from './media';
import { paymentsSweeps } from './payments';
import { prizesSweeps } from './prizes';
import type { Sweep } from './sweep';

export const SWEEPS: Sweep[] = [
  ...accountsSweeps,
  ...eventsSweeps,
  ...mediaSweeps,
  ...paymentsSweeps,
  ...prizesSweeps,
];
