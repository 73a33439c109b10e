import { settleDueCheckouts } from '../services/payments/settle-checkout';
import { settleDueRefunds } from '../services/payments/settle-refund';
import type { Sweep } from './sweep';

export const paymentsSweeps: Sweep[] = [
  { name: 'checkouts', everyMs: 2000, run: settleDueCheckouts },
  { name: 'refunds', everyMs: 2000, run: settleDueRefunds },
];
