import { showPounds, uuid } from '@arena/shared';
import Stripe from 'stripe';
import { atomically, type Arena } from '../../arena';
import { recordChange } from '../../audit/record-change';
import { notFound, Refusal } from '../../refusal';
import { settleCheckout } from '../settle-checkout';
import { settleRefund } from '../settle-refund';
import { isOutsideRefund } from './refunds';
import { refundState } from './replies';

function verify(arena: Arena, payload: Buffer, signature: string): Stripe.Event {
  try {
    const { STRIPE_WEBHOOK_SECRET: secret } = arena.settings;
    const tolerance = Stripe.webhooks.DEFAULT_TOLERANCE;
    return Stripe.webhooks.constructEvent(
      payload,
      signature,
      secret!,
      tolerance,
      undefined,
      arena.clock.now(),
    );
  } catch {
    throw new Refusal(400, 'bad_signature', 'That is not a recent event signed by Stripe.');
  }
}

/** The same Stripe account may serve other systems, whose metadata can hold anything. */
const ourId = (value: string | undefined): string | undefined => uuid.safeParse(value).data;

async function onPayment(arena: Arena, intent: Stripe.PaymentIntent): Promise<void> {
  const checkoutId = ourId(intent.metadata?.checkoutId);
  if (!checkoutId) return;
  const checkout = await arena.db
    .selectFrom('checkouts')
    .select('settleAt')
    .where('id', '=', checkoutId)
    .where('paymentRef', '=', intent.id)
    .executeTakeFirst();
  if (checkout?.settleAt) await settleCheckout(arena, checkoutId);
}

/** Stripe does not say which lines such a refund was for, so it is put before editors and not booked. */
async function noteOutsideRefund(arena: Arena, refund: Stripe.Refund): Promise<void> {
  const ref = refund.payment_intent;
  if (typeof ref !== 'string') return;
  await atomically(arena, async (tx) => {
    // These are rare, so the payment's reference has no index for every checkout to keep up.
    const checkout = await tx.db
      .selectFrom('checkouts')
      .select('id')
      .where('paymentRef', '=', ref)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!checkout) return;
    const order = await tx.db
      .selectFrom('orders')
      .select(['id', 'orderCode'])
      .where('checkoutId', '=', checkout.id)
      .orderBy('seq')
      .executeTakeFirstOrThrow();
    const summary = `Order ${order.orderCode}: ${showPounds(refund.amount)} was refunded in Stripe's dashboard (${refund.id}). Refund the same amount here to match it`;
    const noted = await tx.db
      .selectFrom('auditEntries')
      .select('id')
      .where('subjectId', '=', order.id)
      .where('summary', '=', summary)
      .executeTakeFirst();
    if (!noted) await recordChange(tx, { actorId: null, action: 'refund', subjectId: order.id, summary });
  });
}

async function onRefund(arena: Arena, refund: Stripe.Refund): Promise<void> {
  if (isOutsideRefund(refund)) return noteOutsideRefund(arena, refund);
  const refundId = ourId(refund.metadata?.refundId);
  const news = refundState(refund);
  if (!refundId || news === 'pending') return;
  const ours = await arena.db
    .selectFrom('refunds')
    .select('state')
    .where('id', '=', refundId)
    .executeTakeFirst();
  if (ours && ours.state !== news) await settleRefund(arena, refundId);
}

/** Events repeat and arrive out of order, so one is only a reason to read Stripe again, if our records differ. */
async function actOn(arena: Arena, event: Stripe.Event): Promise<void> {
  switch (event.type) {
    case 'payment_intent.amount_capturable_updated':
    case 'payment_intent.payment_failed':
    case 'payment_intent.succeeded':
    case 'payment_intent.canceled':
      return onPayment(arena, event.data.object);
    case 'refund.created':
    case 'refund.updated':
    case 'refund.failed':
      return onRefund(arena, event.data.object);
  }
}

export async function receiveStripeEvent(arena: Arena, payload: Buffer, signature: string): Promise<void> {
  if (arena.processor?.name !== 'stripe') throw notFound('address');
  const event = verify(arena, payload, signature);
  await actOn(arena, event).catch((err: unknown) => {
    arena.log.warn({ err, type: event.type }, 'webhook outcome unknown');
    throw new Refusal(503, 'unavailable', 'That event could not be dealt with. Send it again.');
  });
}
