import { z } from 'zod';
import { endpoint, held, heldQuery } from '../core/endpoint';
import { byId, uuid, venueTime } from '../core/fields';
import { allergensSchema, categorySchema } from '../shop/food-facts';
import { orderStateSchema } from './states';

export const orderLineSchema = z.object({
  id: uuid,
  menuItemId: uuid,
  name: z.string(),
  option: z.string(),
  category: categorySchema,
  qty: z.int(),
  refundedQty: z.int(),
  unitPricePence: z.int(),
  discountPence: z.int(),
  creditPence: z.int(),
  cardPence: z.int(),
  vatPercent: z.number(),
  allergens: allergensSchema,
  ageRestricted: z.boolean(),
});
export type OrderLine = z.output<typeof orderLineSchema>;

export const cancelReasonSchema = z.enum([
  'declined',
  'insufficient_funds',
  'challenge_failed',
  'expired',
  'replaced',
  'abandoned',
  'event_cancelled',
  'capture_failed',
]);
export type CancelReason = z.output<typeof cancelReasonSchema>;

export const CANCEL_REASON_TEXT: Record<CancelReason, string> = {
  declined: 'Your card was declined. Nothing was charged.',
  insufficient_funds: 'Your card was declined for insufficient funds. Nothing was charged.',
  challenge_failed: 'Your bank could not confirm it was you. Nothing was charged.',
  expired: 'The payment was not completed within 10 minutes. Nothing was charged.',
  replaced: 'You started a newer checkout. Nothing was charged for this one.',
  abandoned: 'You cancelled the payment. Nothing was charged.',
  event_cancelled: 'The event has been cancelled. Nothing was charged.',
  capture_failed: 'The payment could not be completed. Nothing was charged.',
};

export const orderSchema = z.object({
  id: uuid,
  checkoutId: uuid,
  eventId: uuid,
  eventTitle: z.string(),
  eventEndsAt: venueTime,
  outletId: uuid,
  outletName: z.string(),
  laneCode: z.string(),
  slotId: uuid,
  slotName: z.string(),
  slotStart: venueTime,
  /** When the slot was due to start at checkout, if it has moved since. */
  slotMovedFrom: venueTime.nullable(),
  state: orderStateSchema,
  cancelReason: cancelReasonSchema.nullable(),
  orderCode: z.string(),
  /** Null until paid. The QR code holds exactly this text. */
  collectionCode: z.string().nullable(),
  /** Until when the fan may cancel for a refund, or null if they cannot. */
  cancellableUntil: venueTime.nullable(),
  /** An offer spans this checkout's orders, so cancelling one cancels them all. */
  cancelsTogether: z.boolean(),
  ageConfirmed: z.boolean(),
  discountPence: z.int(),
  subtotalPence: z.int(),
  creditUsedPence: z.int(),
  paidPence: z.int(),
  refundedCardPence: z.int(),
  refundedCreditPence: z.int(),
  createdAt: venueTime,
  lines: z.array(orderLineSchema),
});
export type Order = z.output<typeof orderSchema>;

export const canStillCancel = ({ cancellableUntil }: Order, nowMs: number): boolean =>
  cancellableUntil !== null && nowMs < Date.parse(cancellableUntil);

export const getOrder = endpoint({
  method: 'GET',
  path: '/api/orders/:id',
  summary: 'Read one of your orders',
  access: 'signed_in',
  params: byId,
  response: orderSchema,
});

export const RECENT_ORDERS = 20;

export const watchOrders = endpoint({
  method: 'GET',
  path: '/api/me/orders/latest',
  summary: 'Your latest orders and every live one, newest first, held until they change',
  access: 'signed_in',
  query: heldQuery,
  response: held(z.array(orderSchema)),
});

export const listPastOrders = endpoint({
  method: 'GET',
  path: '/api/me/orders',
  summary: 'A page of your orders, newest first. `after` is the id of the last one on the page before',
  access: 'signed_in',
  query: z.object({ after: uuid.optional() }),
  response: z.object({ orders: z.array(orderSchema), more: z.boolean() }),
});

export const cancelMyOrder = endpoint({
  method: 'POST',
  path: '/api/orders/:id/cancel',
  summary: 'Cancel a paid order for a refund, and get every order that this refunded',
  access: 'signed_in',
  params: byId,
  response: z.array(orderSchema),
});

export const getReceiptLink = endpoint({
  method: 'POST',
  path: '/api/orders/:id/receipt-link',
  summary: "Get the address of an order's VAT receipt, to open, share or print. It shows no collection code",
  access: 'signed_in',
  params: byId,
  response: z.object({ path: z.string() }),
});

export const creditKindSchema = z.enum(['grant', 'prize', 'spend', 'refund', 'forfeit']);
export type CreditKind = z.output<typeof creditKindSchema>;

export const listCreditHistory = endpoint({
  method: 'GET',
  path: '/api/me/credit',
  summary: 'A page of the entries behind your credit balance, newest first',
  access: 'signed_in',
  query: z.object({ after: uuid.optional() }),
  response: z.object({
    entries: z.array(
      z.object({ id: uuid, kind: creditKindSchema, changePence: z.int(), note: z.string(), at: venueTime }),
    ),
    more: z.boolean(),
  }),
});
