import type { RefundState } from '@arena/shared';
import type Stripe from 'stripe';
import type { CardRefund, DeclineReason, Payment } from '../processor';

export const CURRENCY = 'gbp';

/** The SDK resolves a gateway's error page as a success if it happens to be JSON, so no reply is taken on trust. */
export function insist(holds: boolean, what: string): asserts holds {
  if (!holds) throw new Error(`Stripe's reply was not the ${what} that was asked for.`);
}

const isMoney = ({ id, amount, currency, status }: Stripe.PaymentIntent | Stripe.Refund): boolean =>
  typeof id === 'string' && typeof status === 'string' && Number.isInteger(amount) && currency === CURRENCY;

export const isIntent = (reply: Stripe.PaymentIntent): boolean =>
  reply.object === 'payment_intent' && isMoney(reply);

/** Lost, stolen and fraud codes are shown as an ordinary decline, which tells a thief nothing. */
function declineReason(error: Stripe.PaymentIntent.LastPaymentError): DeclineReason {
  if (error.code === 'payment_intent_authentication_failure') return 'challenge_failed';
  return error.decline_code === 'insufficient_funds' ? 'insufficient_funds' : 'declined';
}

export function toPayment(
  intent: Stripe.PaymentIntent,
  asked: { checkoutId: string; ref?: string },
): Payment {
  insist(
    isIntent(intent) &&
      intent.metadata?.checkoutId === asked.checkoutId &&
      intent.id === (asked.ref ?? intent.id),
    'payment',
  );
  const payment = { ref: intent.id, amountPence: intent.amount };
  switch (intent.status) {
    case 'requires_payment_method':
      return intent.last_payment_error
        ? { ...payment, status: 'declined', reason: declineReason(intent.last_payment_error) }
        : { ...payment, status: 'new' };
    case 'requires_action':
      insist(Boolean(intent.client_secret), 'challenge');
      return { ...payment, status: 'challenge', clientSecret: intent.client_secret! };
    case 'requires_capture':
      return { ...payment, status: 'authorised' };
    case 'succeeded':
      return { ...payment, status: 'captured' };
    case 'canceled':
      return { ...payment, status: 'cancelled' };
    default:
      return { ...payment, status: 'processing' };
  }
}

export function refundState({ status }: Pick<Stripe.Refund, 'status'>): RefundState {
  if (status === 'succeeded') return status;
  return status === 'failed' || status === 'canceled' ? 'failed' : 'pending';
}

export function toCardRefund(refund: Stripe.Refund): CardRefund {
  insist(refund.object === 'refund' && isMoney(refund), 'refund');
  return { ref: refund.id, amountPence: refund.amount, status: refundState(refund) };
}
