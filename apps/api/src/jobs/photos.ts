import type { Sweep } from './sweep';

export const photosSweeps: Sweep[] = [];
