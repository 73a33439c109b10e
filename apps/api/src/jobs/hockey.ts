import type { Sweep } from './sweep';

export const hockeySweeps: Sweep[] = [];
