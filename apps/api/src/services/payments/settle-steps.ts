import { MINUTE_MS, type CancelReason, type EventState } from '@arena/shared';
import { statement } from '../../data/statement';
import { publicUrl } from '../../settings';
import { nowInstant, type Arena } from '../arena';
import { cancelUnpaid, claimCheckout, completeCheckout } from '../orders/checkout-states';
import { paymentPath } from '../orders/read-orders';
import { found } from '../refusal';
import { isAsked, rowWrite } from '../row-write';
import type { Payment, PaymentProcessor } from './processor';
import { refundStrayCapture } from './settle-refund';

/** After an outage this far past the deadline the fan has stopped waiting, so their money is let go, not taken. */
const CAPTURE_GRACE_MS = 20 * MINUTE_MS;

export interface StoredCheckout {
  id: string;
  state: 'open' | 'claimed' | 'paid' | 'cancelled';
  cancelReason: CancelReason | null;
  cardPence: number;
  pageSecret: string;
  paymentToken: string | null;
  paymentRef: string | null;
  expiresAt: string;
  eventStatus: EventState;
}

export const STORED = `c.id, c.state, c.cancel_reason, c.card_pence, c.page_secret, c.payment_token, c.payment_ref, c.expires_at,
  (select e.status from events e where e.id = c.event_id) as event_status`;

export const selectCheckout = statement<StoredCheckout>(`select ${STORED} from checkouts c where c.id = $1`);

const storeRef = rowWrite<StoredCheckout>(
  'id uuid, ref text',
  `update checkouts c set payment_ref = coalesce(c.payment_ref, asked.ref) from asked where ${isAsked('c.id')}
   returning asked.id as asked_id, ${STORED}`,
);

export const reload = async (arena: Arena, id: string): Promise<StoredCheckout> =>
  found((await selectCheckout(arena.db, id))[0], 'checkout');

async function cancelled(arena: Arena, id: string, reason: CancelReason): Promise<StoredCheckout> {
  await cancelUnpaid(arena, id, reason);
  return reload(arena, id);
}

/** Needs no processor, so holds are released on time even while it is down. Nothing unclaimed is ever captured. */
async function endIfTooLate(arena: Arena, checkout: StoredCheckout): Promise<StoredCheckout> {
  if (checkout.state !== 'open') return checkout;
  if (checkout.eventStatus !== 'published') return cancelled(arena, checkout.id, 'event_cancelled');
  return checkout.expiresAt <= nowInstant(arena) ? cancelled(arena, checkout.id, 'expired') : checkout;
}

async function claim(arena: Arena, checkout: StoredCheckout): Promise<StoredCheckout> {
  if (await claimCheckout(arena, checkout.id)) return { ...checkout, state: 'claimed' };
  return endIfTooLate(arena, await reload(arena, checkout.id));
}

const complete = async (arena: Arena, checkout: StoredCheckout): Promise<StoredCheckout> =>
  (await completeCheckout(arena, checkout.id)) ? { ...checkout, state: 'paid' } : reload(arena, checkout.id);

export interface Settled {
  checkout: StoredCheckout;
  payment?: Payment;
}

const isWorthCapturing = (arena: Arena, checkout: StoredCheckout): boolean =>
  checkout.eventStatus === 'published' &&
  arena.clock.now() < Date.parse(checkout.expiresAt) + CAPTURE_GRACE_MS;

const stopSweeping = statement(`
  update checkouts set settle_at = null where id = $1 and payment_ref is not distinct from $2`);

/** Takes a payment as far as it will go. Any step may already have been done, here or in another process. */
async function drivePayment(
  arena: Arena,
  processor: PaymentProcessor,
  checkout: StoredCheckout,
  token: string,
): Promise<Settled> {
  const { id: checkoutId, cardPence: amountPence } = checkout;
  let payment = checkout.paymentRef
    ? await processor.read({ checkoutId, ref: checkout.paymentRef })
    : await processor.create({ checkoutId, amountPence });
  if (!checkout.paymentRef)
    checkout = found(await storeRef(arena, { id: checkoutId, ref: payment.ref }), 'checkout');
  if (payment.ref !== checkout.paymentRef || payment.amountPence !== amountPence) {
    throw new Error(`The processor's payment does not match checkout ${checkoutId}.`);
  }
  const reference = { checkoutId, ref: payment.ref };

  if (payment.status === 'new' && checkout.state === 'open') {
    const returnUrl = publicUrl(arena.settings) + paymentPath(checkoutId, checkout.pageSecret);
    payment = await processor.authorise(reference, { token, returnUrl });
  }
  if (payment.status === 'authorised' || payment.status === 'captured')
    checkout = await claim(arena, checkout);
  if (payment.status === 'authorised' && checkout.state === 'claimed')
    payment = await (isWorthCapturing(arena, checkout)
      ? processor.capture(reference)
      : processor.cancel(reference));
  if (payment.status === 'captured' && checkout.state === 'claimed')
    checkout = await complete(arena, checkout);
  if (payment.status === 'declined' || payment.status === 'cancelled') {
    const reason =
      payment.status === 'declined' && checkout.state !== 'claimed' ? payment.reason : 'capture_failed';
    checkout = await cancelled(arena, checkoutId, reason);
  }

  if (checkout.state === 'cancelled') {
    if (payment.status !== 'cancelled' && payment.status !== 'captured')
      payment = await processor.cancel(reference);
    if (payment.status === 'captured') await refundStrayCapture(arena, checkoutId, amountPence);
    if (payment.status === 'captured' || payment.status === 'cancelled') {
      await stopSweeping(arena.db, checkoutId, reference.ref);
    }
  }
  return { checkout, payment };
}

export async function settle(arena: Arena, stored: StoredCheckout): Promise<Settled> {
  let checkout = await endIfTooLate(arena, stored);
  if (checkout.state === 'paid') return { checkout };
  if (checkout.cardPence === 0) {
    checkout = await claim(arena, checkout);
    return { checkout: checkout.state === 'claimed' ? await complete(arena, checkout) : checkout };
  }
  if (!checkout.paymentToken || !arena.processor) return { checkout };
  if (checkout.state === 'cancelled' && !checkout.paymentRef) {
    // A payment is authorised only once its reference is stored on an open checkout, so there is nothing to undo.
    await stopSweeping(arena.db, checkout.id, null);
    return { checkout };
  }
  return drivePayment(arena, arena.processor, checkout, checkout.paymentToken);
}
