import { z } from 'zod';
import { done, endpoint } from '../core/endpoint';
import { byId, requiredText, uuid } from '../core/fields';
import { LIMITS } from '../core/limits';
import { orderSchema, type OrderLine } from './order';

export const refundStateSchema = z.enum(['pending', 'succeeded', 'failed']);
export type RefundState = z.output<typeof refundStateSchema>;

type Refundable = Pick<OrderLine, 'qty' | 'refundedQty' | 'creditPence' | 'cardPence'>;

/** What refunding `qty` more of a line gives back. However the line is divided, the parts add up to its shares. */
export function refundShares(line: Refundable, qty: number): { creditPence: number; cardPence: number } {
  const net = line.creditPence + line.cardPence;
  const upTo = (units: number): { creditPence: number; cardPence: number } => {
    const total = Math.floor((net * units) / line.qty);
    const creditPence = net === 0 ? 0 : Math.floor((total * line.creditPence) / net);
    return { creditPence, cardPence: total - creditPence };
  };
  const [before, after] = [upTo(line.refundedQty), upTo(line.refundedQty + qty)];
  return {
    creditPence: after.creditPence - before.creditPence,
    cardPence: after.cardPence - before.cardPence,
  };
}

export const refundRequestSchema = z.object({
  /** Sending the same key again refunds nothing more. */
  idempotencyKey: uuid,
  reason: requiredText(LIMITS.noteLength),
  /** Left out, all that is left of the order is refunded. */
  lines: z
    .array(z.object({ orderLineId: uuid, qty: z.int().min(1).max(LIMITS.qtyPerItem) }))
    .min(1)
    .max(LIMITS.basketLines)
    .refine(
      (lines) => new Set(lines.map((line) => line.orderLineId)).size === lines.length,
      'List each line once.',
    )
    .optional(),
  /** Whether the goods can be sold again. A whole order that was never started always can. */
  restock: z.boolean(),
});
export type RefundRequest = z.output<typeof refundRequestSchema>;

export const refundAsEditor = endpoint({
  method: 'POST',
  path: '/api/staff/orders/:id/refunds',
  summary: 'Refund an order, whole or by line',
  access: 'editor',
  params: byId,
  body: refundRequestSchema,
  response: orderSchema,
});

export const retryFailedRefund = endpoint({
  method: 'POST',
  path: '/api/staff/refunds/:id/retry',
  summary: 'Send a failed card refund to the processor again',
  access: 'editor',
  params: byId,
  response: done,
});
