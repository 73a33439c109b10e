import type { Sweep } from './sweep';

export const prizesSweeps: Sweep[] = [];
