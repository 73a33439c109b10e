import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { byId, requiredText, uuid, venueTime } from '../core/fields';
import { LIMITS } from '../core/limits';
import { listQuery, pageOf } from '../core/records';
import { orderSchema } from '../orders/order';
import { refundStateSchema } from '../orders/refund';
import { orderStateSchema } from '../orders/states';
import { logQuery } from './lists';

const buyer = {
  userId: uuid.nullable(),
  buyerName: z.string().nullable(),
  buyerEmail: z.string().nullable(),
};

export const orderRowSchema = orderSchema
  .pick({
    id: true,
    orderCode: true,
    state: true,
    eventTitle: true,
    outletName: true,
    subtotalPence: true,
    createdAt: true,
  })
  .extend({ ...buyer, refundedPence: z.int() });
export type OrderRow = z.output<typeof orderRowSchema>;

export const findOrders = endpoint({
  method: 'GET',
  path: '/api/staff/orders',
  summary:
    'Find orders, newest first. `q` is an order code, a collection code, or the start of an email address',
  access: 'editor',
  query: listQuery.pick({ page: true, perPage: true, q: true }).extend({
    eventId: uuid.optional(),
    userId: uuid.optional(),
    state: orderStateSchema.optional(),
    /** Only those left uncollected after their event, with no decision yet. */
    uncollected: z.stringbool().optional(),
  }),
  response: pageOf(orderRowSchema),
});

export const timelineEntrySchema = z.object({
  at: venueTime,
  /** The state reached, a refund of some or all of the order, or the decision to keep the money. */
  what: z.enum([...orderStateSchema.options, 'refund', 'kept']),
  actorName: z.string().nullable(),
  note: z.string(),
  refund: z
    .object({
      id: uuid,
      state: refundStateSchema,
      cardPence: z.int(),
      creditPence: z.int(),
      lines: z.array(z.object({ orderLineId: uuid, qty: z.int() })),
    })
    .nullable(),
});
export type TimelineEntry = z.output<typeof timelineEntrySchema>;

export const orderFileSchema = orderSchema.extend({
  ...buyer,
  /** The processor's reference, as the bank statement's detail shows it. */
  paymentRef: z.string().nullable(),
  awaitsDecision: z.boolean(),
  paidWith: z.array(z.object({ id: uuid, orderCode: z.string(), outletName: z.string() })),
  timeline: z.array(timelineEntrySchema),
});
export type OrderFile = z.output<typeof orderFileSchema>;

export const getOrderFile = endpoint({
  method: 'GET',
  path: '/api/staff/orders/:id',
  summary: 'Read any order, with its buyer and timeline',
  access: 'editor',
  params: byId,
  response: orderFileSchema,
});

export const keepUncollected = endpoint({
  method: 'POST',
  path: '/api/staff/kept-orders',
  summary: 'Keep the money for uncollected orders. Any that no longer await a decision are passed over',
  access: 'editor',
  body: z.object({
    orderIds: z.array(uuid).min(1).max(LIMITS.pageSize),
    reason: requiredText(LIMITS.noteLength),
  }),
  response: z.object({ kept: z.int() }),
});

export const refundRowSchema = z.object({
  ...buyer,
  id: uuid,
  /** Null when a payment was captured for orders that had been cancelled. */
  orderId: uuid.nullable(),
  orderCode: z.string().nullable(),
  paymentRef: z.string().nullable(),
  eventTitle: z.string(),
  timeZone: z.string(),
  state: refundStateSchema,
  cardPence: z.int(),
  creditPence: z.int(),
  reason: z.string(),
  actorName: z.string().nullable(),
  createdAt: z.string(),
});
export type RefundRow = z.output<typeof refundRowSchema>;

export const listRefunds = endpoint({
  method: 'GET',
  path: '/api/staff/refunds',
  summary: 'List refunds',
  access: 'editor',
  query: logQuery.extend({
    /** Pending or failed: the card has not had its money back. */
    unsettled: z.stringbool().optional(),
    withoutOrder: z.stringbool().optional(),
  }),
  response: pageOf(refundRowSchema),
});
