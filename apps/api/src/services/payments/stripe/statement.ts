import type Stripe from 'stripe';
import type { PaymentProcessor } from '../processor';
import { isRefusal, type CallStripe } from './connection';
import { insist, isIntent } from './replies';

type Line = Awaited<ReturnType<PaymentProcessor['statement']>>[number];

function toLine(intent: Stripe.PaymentIntent): Line {
  insist(isIntent(intent), 'payment');
  const charge = intent.latest_charge as Stripe.Charge | null;
  return {
    ref: intent.id,
    capturedPence: intent.amount_received,
    refundedPence: intent.amount_received > 0 ? (charge?.amount_refunded ?? 0) : 0,
  };
}

/**
 * Stripe cannot be asked for a set of payments, but it lists the hundred before any one. So this reads one, lists
 * back from it for as long as that finds others, and starts again. Given newest first, that is one call per hundred.
 */
export async function stripeStatement(call: CallStripe, refs: string[]): Promise<Line[]> {
  const wanted = new Set(refs);
  const lines: Line[] = [];
  for (const ref of wanted) {
    wanted.delete(ref);
    try {
      const intent = await call('books', (stripe) =>
        stripe.paymentIntents.retrieve(ref, { expand: ['latest_charge'] }),
      );
      lines.push(toLine(intent));
    } catch (error) {
      if (isRefusal(error) && error.status === 404) continue;
      throw error;
    }
    for (let after: string | undefined = ref; after && wanted.size > 0;) {
      const page: Stripe.ApiList<Stripe.PaymentIntent> = await call('books', (stripe) =>
        stripe.paymentIntents.list({ starting_after: after, limit: 100, expand: ['data.latest_charge'] }),
      );
      insist(Array.isArray(page.data), 'list of payments');
      const found = page.data.filter((intent) => wanted.delete(intent.id));
      lines.push(...found.map(toLine));
      after = found.length > 0 && page.has_more ? page.data.at(-1)?.id : undefined;
    }
  }
  return lines;
}
