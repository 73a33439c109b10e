import type Stripe from 'stripe';
import type { CardRefund, PaymentProcessor } from '../processor';
import { isRefusal, type CallStripe } from './connection';
import { insist, refundState, toCardRefund } from './replies';

/** Made in Stripe's dashboard, or by anything else but this server. */
export const isOutsideRefund = (refund: Stripe.Refund): boolean =>
  !refund.metadata?.refundId && refundState(refund) !== 'failed';

export function stripeRefunds(call: CallStripe): Pick<PaymentProcessor, 'refund' | 'readRefund'> {
  async function refundsOn(paymentRef: string, after?: string): Promise<Stripe.Refund[]> {
    const page = await call('refund', (stripe) =>
      stripe.refunds.list({ payment_intent: paymentRef, limit: 100, starting_after: after }),
    );
    insist(Array.isArray(page.data), 'list of refunds');
    return page.has_more ? [...page.data, ...(await refundsOn(paymentRef, page.data.at(-1)?.id))] : page.data;
  }

  return {
    async readRefund(refundRef) {
      const refund = toCardRefund(await call('refund', (stripe) => stripe.refunds.retrieve(refundRef)));
      insist(refund.ref === refundRef, 'refund');
      return refund;
    },
    async refund({ ref }, { refundId, attempt, amountPence }): Promise<CardRefund> {
      const metadata = { refundId, attempt: String(attempt) };
      // Stripe forgets a key after a day, so the key alone would not stop a second refund after a long outage.
      const earlier = await refundsOn(ref);
      const made = earlier.find(
        (refund) => refund.metadata?.refundId === refundId && refund.metadata.attempt === metadata.attempt,
      );
      if (made) return toCardRefund(made);

      // This money has already gone back by hand. The key lets only one of our refunds claim it.
      const outside = earlier.findLast((refund) => isOutsideRefund(refund) && refund.amount === amountPence);
      if (outside) {
        const options = { idempotencyKey: `${outside.id}-claim` };
        return toCardRefund(
          await call('refund', (stripe) => stripe.refunds.update(outside.id, { metadata }, options)),
        );
      }

      const idempotencyKey = `${refundId}-refund-${attempt}`;
      try {
        const refund = toCardRefund(
          await call('refund', (stripe) =>
            stripe.refunds.create({ payment_intent: ref, amount: amountPence, metadata }, { idempotencyKey }),
          ),
        );
        insist(refund.amountPence === amountPence, 'amount');
        return refund;
      } catch (error) {
        if (!isRefusal(error)) throw error;
        return { ref: `refused_${error.code ?? 'by_stripe'}`, amountPence, status: 'failed' };
      }
    },
  };
}
