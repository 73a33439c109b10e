import type { Sweep } from './sweep';

export const mediaSweeps: Sweep[] = [];
