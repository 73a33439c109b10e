import { accountsSweeps } from './accounts';
import { eventsSweeps } from './events';
import { hockeySweeps } from './hockey';
import { mediaSweeps } from './media';
import { paymentsSweeps } from './payments';
import { photosSweeps } from './photos';
import { prizesSweeps } from './prizes';
import type { Sweep } from './sweep';

export const SWEEPS: Sweep[] = [
  ...accountsSweeps,
  ...eventsSweeps,
  ...hockeySweeps,
  ...mediaSweeps,
  ...paymentsSweeps,
  ...photosSweeps,
  ...prizesSweeps,
];
