import { z } from 'zod';
import type { Tone } from '../core/tokens';

export const orderStateSchema = z.enum([
  'draft',
  'pending_payment',
  'paid',
  'preparing',
  'ready',
  'collected',
  'cancelled',
  'refunded',
]);
export type OrderState = z.output<typeof orderStateSchema>;

/** Where each state can go. A draft is the basket on the phone, so the server first stores `pending_payment`. */
export const ORDER_MOVES: Record<OrderState, readonly OrderState[]> = {
  draft: ['pending_payment'],
  pending_payment: ['paid', 'cancelled'],
  paid: ['preparing', 'refunded'],
  preparing: ['ready', 'refunded'],
  ready: ['collected', 'refunded'],
  collected: ['refunded'],
  cancelled: [],
  refunded: [],
};

/** What a lane's undo can reverse. It never returns an order to `paid`, so a fan cannot cancel again. */
export const ORDER_UNDO: Partial<Record<OrderState, OrderState>> = { ready: 'preparing', collected: 'ready' };

/** The way from payment to hand-over. */
export const ORDER_PROGRESS: readonly OrderState[] = ['paid', 'preparing', 'ready', 'collected'];

/** The states passed through on the way to `to`, ending with it, or null if there is no way. */
export function orderPath(from: OrderState, to: OrderState): OrderState[] | null {
  if (ORDER_MOVES[from].includes(to)) return [to];
  const [start, end] = [ORDER_PROGRESS.indexOf(from), ORDER_PROGRESS.indexOf(to)];
  return start >= 0 && end > start ? ORDER_PROGRESS.slice(start + 1, end + 1) : null;
}

/** Paid for, and still to be collected. */
export const LIVE_STATES: readonly OrderState[] = ['paid', 'preparing', 'ready'];

export const ORDER_STATE_LOOK: Record<OrderState, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'meta' },
  pending_payment: { label: 'Awaiting payment', tone: 'waiting' },
  paid: { label: 'Paid', tone: 'info' },
  preparing: { label: 'Preparing', tone: 'waiting' },
  ready: { label: 'Ready', tone: 'good' },
  collected: { label: 'Collected', tone: 'meta' },
  cancelled: { label: 'Cancelled', tone: 'bad' },
  refunded: { label: 'Refunded', tone: 'staff' },
};

/** No 0, 1, 2, 5, 8, or letters that look like them. */
export const CODE_ALPHABET = '34679ACDEFGHJKMNPQRTUVWXY';
export const COLLECTION_CODE_LENGTH = 6;

/** A code as someone typed it, made comparable. */
export const tidyCode = (typed: string): string => typed.replace(/[\s#-]/g, '').toUpperCase();
