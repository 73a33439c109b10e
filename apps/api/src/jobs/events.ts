import { settleCancelledEvents } from '../services/events/cancellation';
import type { Sweep } from './sweep';

export const eventsSweeps: Sweep[] = [
  { name: 'cancelled events', everyMs: 2000, run: settleCancelledEvents },
];
