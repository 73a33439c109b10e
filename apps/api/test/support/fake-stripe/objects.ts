import { randomBytes } from 'node:crypto';
import type Stripe from 'stripe';

export const newId = (prefix: string) => `${prefix}_${randomBytes(12).toString('hex')}`;
export const nowSeconds = () => Math.floor(Date.now() / 1000);

/** Thrown to answer with one of Stripe's errors. */
export class ErrorReply extends Error {
  constructor(
    readonly status: number,
    readonly error: Stripe.PaymentIntent.LastPaymentError,
  ) {
    super(error.message);
  }
}

export const invalid = (message: string, code?: Stripe.PaymentIntent.LastPaymentError.Code) =>
  new ErrorReply(code === 'resource_missing' ? 404 : 400, { type: 'invalid_request_error', code, message });

export function newIntent(amount: number, currency: string, metadata: Stripe.Metadata): Stripe.PaymentIntent {
  const id = newId('pi');
  return {
    id,
    object: 'payment_intent',
    allowed_payment_method_types: ['card'],
    amount,
    amount_capturable: 0,
    amount_received: 0,
    application: null,
    application_fee_amount: null,
    automatic_payment_methods: null,
    canceled_at: null,
    cancellation_reason: null,
    capture_method: 'manual',
    client_secret: newId(`${id}_secret`),
    confirmation_method: 'automatic',
    created: nowSeconds(),
    currency,
    customer: null,
    customer_account: null,
    description: null,
    excluded_payment_method_types: null,
    last_payment_error: null,
    latest_charge: null,
    livemode: false,
    managed_payments: null,
    metadata,
    next_action: null,
    on_behalf_of: null,
    payment_method: null,
    payment_method_configuration_details: null,
    payment_method_options: null,
    payment_method_types: ['card'],
    payment_record: null,
    processing: null,
    receipt_email: null,
    review: null,
    setup_future_usage: null,
    shipping: null,
    source: null,
    statement_descriptor: null,
    statement_descriptor_suffix: null,
    status: 'requires_payment_method',
    transfer_group: null,
  };
}

export const newRefund = (
  intent: Stripe.PaymentIntent,
  { amount, metadata, status }: Pick<Stripe.Refund, 'amount' | 'metadata' | 'status'>,
): Stripe.Refund => ({
  id: newId('re'),
  object: 'refund',
  amount,
  application: null,
  balance_transaction: null,
  charge: intent.latest_charge,
  created: nowSeconds(),
  currency: intent.currency,
  customer: null,
  customer_account: null,
  metadata,
  payment_intent: intent.id,
  payment_method: null,
  reason: null,
  receipt_number: null,
  source_transfer_reversal: null,
  status,
  transfer_reversal: null,
});

/** A page of a list, newest first. */
export function listOf<T extends { id: string }>(
  oldestFirst: T[],
  query: URLSearchParams,
): Stripe.ApiList<T> {
  const after = query.get('starting_after');
  const end = after ? oldestFirst.findIndex(({ id }) => id === after) : oldestFirst.length;
  if (end < 0) throw invalid(`No such object: '${after}'`, 'resource_missing');
  const start = Math.max(0, end - Number(query.get('limit') ?? 10));
  return { object: 'list', data: oldestFirst.slice(start, end).reverse(), has_more: start > 0, url: '' };
}
