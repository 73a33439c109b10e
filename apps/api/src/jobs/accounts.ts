import type { Sweep } from './sweep';

export const accountsSweeps: Sweep[] = [];
