import { randomUUID } from 'node:crypto';
import type Stripe from 'stripe';
import type { Payment, PaymentProcessor, PaymentRef } from '../processor';
import { isRefusal, isReplay, StripeFailure, type CallStripe, type Operation } from './connection';
import { CURRENCY, insist, toPayment } from './replies';

type Intents = Pick<PaymentProcessor, 'create' | 'authorise' | 'read' | 'capture' | 'cancel'>;
type Change = (
  intents: Stripe['paymentIntents'],
  options: Stripe.RequestOptions,
) => Promise<Stripe.Response<Stripe.PaymentIntent>>;

export function stripeIntents(call: CallStripe): Intents {
  const read = async (payment: PaymentRef): Promise<Payment> =>
    toPayment(await call('read', (stripe) => stripe.paymentIntents.retrieve(payment.ref)), payment);

  async function change(
    operation: Operation,
    asked: { checkoutId: string; ref?: string },
    request: Change,
  ): Promise<Payment> {
    const send = (idempotencyKey: string): ReturnType<Change> =>
      call(operation, (stripe) => request(stripe.paymentIntents, { idempotencyKey }));
    const reply = await send(`${asked.checkoutId}-${operation}`).catch((error: unknown) => {
      // A key replays a 500 for a day, which would leave the checkout hanging. A new key is safe for these calls: a
      // token works once, an intent is captured once, and a spare intent is never confirmed.
      if (error instanceof StripeFailure && error.replayed && error.status === 500) return send(randomUUID());
      throw error;
    });
    const payment = toPayment(reply, asked);
    return isReplay(reply.lastResponse.headers) ? read({ ...asked, ref: payment.ref }) : payment;
  }

  /** A refusal may only mean that the step was already taken. If the payment is still `stuckAt`, it truly failed. */
  const afterRefusal =
    (payment: PaymentRef, stuckAt?: Payment['status']) =>
    async (error: unknown): Promise<Payment> => {
      if (!isRefusal(error)) throw error;
      const now = await read(payment);
      return now.status === stuckAt ? { ...now, status: 'declined', reason: 'declined' } : now;
    };

  return {
    read,
    async create({ checkoutId, amountPence }) {
      const payment = await change('create', { checkoutId }, (intents, options) =>
        intents.create(
          {
            amount: amountPence,
            currency: CURRENCY,
            capture_method: 'manual',
            allowed_payment_method_types: ['card'],
            metadata: { checkoutId },
          },
          options,
        ),
      );
      insist(payment.amountPence === amountPence, 'amount');
      return payment;
    },
    authorise: (payment, { token, returnUrl }) =>
      change('confirm', payment, (intents, options) =>
        intents.confirm(
          payment.ref,
          { confirmation_token: token, return_url: returnUrl, use_stripe_sdk: true },
          options,
        ),
      ).catch(afterRefusal(payment, 'new')),
    capture: (payment) =>
      change('capture', payment, (intents, options) => intents.capture(payment.ref, {}, options)).catch(
        afterRefusal(payment, 'authorised'),
      ),
    cancel: (payment) =>
      change('cancel', payment, (intents, options) => intents.cancel(payment.ref, {}, options)).catch(
        async (error: unknown) => {
          const now = await afterRefusal(payment)(error);
          if (now.status === 'cancelled' || now.status === 'captured' || now.status === 'processing')
            return now;
          // The key now replays a refusal from when the bank was still deciding.
          const idempotencyKey = randomUUID();
          return toPayment(
            await call('cancel', (stripe) =>
              stripe.paymentIntents.cancel(payment.ref, {}, { idempotencyKey }),
            ),
            payment,
          );
        },
      ),
  };
}
