import type { Sweep } from './sweep';

export const paymentsSweeps: Sweep[] = [];
