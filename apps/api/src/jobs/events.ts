import type { Sweep } from './sweep';

export const eventsSweeps: Sweep[] = [];
