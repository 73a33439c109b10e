import { toInstant, type CancelReason, type EventState, type PaymentProgress } from '@arena/shared';
import { statement } from '../../data/statement';
import { publicUrl } from '../../settings';
import { nowInstant, type Arena } from '../arena';
import { cancelUnpaid, claimCheckout, completeCheckout } from '../orders/checkout-states';
import { paymentPath } from '../orders/read-orders';
import { found } from '../refusal';
import { sameSecret } from '../secrets';
import type { Payment, PaymentProcessor } from './processor';
import { refundStrayCapture } from './settle-refund';

/** How long the sweep leaves a payment to whoever is working on it. */
export const SETTLE_AGAIN_MS = 15_000;
const SWEEP_BATCH = 20;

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

const STORED = `c.id, c.state, c.cancel_reason, c.card_pence, c.page_secret, c.payment_token, c.payment_ref, c.expires_at,
  (select e.status from events e where e.id = c.event_id) as event_status`;

const selectCheckout = statement<StoredCheckout>(`select ${STORED} from checkouts c where c.id = $1`);

const storeToken = statement<StoredCheckout>(`
  update checkouts c set payment_token = $3, settle_at = least(c.expires_at, $5)
  where c.id = $1 and c.page_secret = $2 and c.state = 'open' and c.payment_token is null and c.expires_at > $4
  returning ${STORED}`);

const storeRef = statement<StoredCheckout>(`
  update checkouts c set payment_ref = coalesce(c.payment_ref, $2) where c.id = $1 returning ${STORED}`);

const reload = async (arena: Arena, id: string): Promise<StoredCheckout> =>
  found((await selectCheckout(arena.db, id))[0], 'checkout');

export async function findByPageSecret(arena: Arena, id: string, secret: string): Promise<StoredCheckout> {
  const [checkout] = await selectCheckout(arena.db, id);
  return found(checkout && sameSecret(checkout.pageSecret, secret) ? checkout : null, 'payment');
}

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

interface Settled {
  checkout: StoredCheckout;
  payment?: Payment;
}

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
    checkout = found((await storeRef(arena.db, checkoutId, payment.ref))[0], 'checkout');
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
    payment = await processor.capture(reference);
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
      await arena.db.updateTable('checkouts').set({ settleAt: null }).where('id', '=', checkoutId).execute();
    }
  }
  return { checkout, payment };
}

async function settle(arena: Arena, stored: StoredCheckout): Promise<Settled> {
  let checkout = await endIfTooLate(arena, stored);
  if (checkout.state === 'paid') return { checkout };
  if (checkout.cardPence === 0) {
    checkout = await claim(arena, checkout);
    return { checkout: checkout.state === 'claimed' ? await complete(arena, checkout) : checkout };
  }
  if (!checkout.paymentToken || !arena.processor) return { checkout };
  return drivePayment(arena, arena.processor, checkout, checkout.paymentToken);
}

/** An unknown outcome is not a decline: the checkout stays as it is, and the sweep asks again. */
async function settleOrLeave(arena: Arena, checkout: StoredCheckout): Promise<Settled> {
  try {
    return await settle(arena, checkout);
  } catch (err) {
    arena.log.warn({ err, checkoutId: checkout.id }, 'payment outcome unknown');
    return { checkout: await reload(arena, checkout.id) };
  }
}

/** The one routine behind the page, the webhook and the sweep. It rejects if the outcome is still unknown. */
export async function settleCheckout(arena: Arena, id: string): Promise<void> {
  await settle(arena, await reload(arena, id));
}

/** Cancels a checkout unless it is already being captured, and lets go of any money that the bank has set aside. */
export async function stopCheckout(arena: Arena, id: string, reason: CancelReason): Promise<void> {
  if ((await cancelUnpaid(arena, id, reason)) && !arena.db.isTransaction)
    await settleOrLeave(arena, await reload(arena, id));
}

/** The payment page's call. The first token is stored before the processor hears of it, and any other is ignored. */
export async function payWithToken(
  arena: Arena,
  id: string,
  secret: string,
  token?: string,
): Promise<PaymentProgress> {
  const now = arena.clock.now();
  const [first] = token
    ? await storeToken(arena.db, id, secret, token, toInstant(now), toInstant(now + SETTLE_AGAIN_MS))
    : [];
  const { checkout, payment } = await settleOrLeave(
    arena,
    first ?? (await findByPageSecret(arena, id, secret)),
  );
  const { state, cancelReason, paymentToken } = checkout;
  return {
    state: state === 'claimed' || (state === 'open' && paymentToken) ? 'paying' : state,
    cancelReason,
    challengeSecret: state === 'open' && payment?.status === 'challenge' ? payment.clientSecret : null,
  };
}

const leaseDue = statement<StoredCheckout>(`
  update checkouts c set settle_at = case when c.expires_at > $1 then least(c.expires_at, $2) else $2 end
  where c.id = any(array(
    select id from checkouts where settle_at <= $1 order by settle_at limit ${SWEEP_BATCH} for no key update skip locked))
  returning ${STORED}`);

/** Expires what is overdue, and asks again about every unknown outcome. */
export async function settleDueCheckouts(arena: Arena): Promise<void> {
  const startedAt = nowInstant(arena);
  for (let due = SWEEP_BATCH; due === SWEEP_BATCH && !arena.changes.closed;) {
    const checkouts = await leaseDue(arena.db, startedAt, toInstant(arena.clock.now() + SETTLE_AGAIN_MS));
    await Promise.all(checkouts.map((checkout) => settleOrLeave(arena, checkout)));
    due = checkouts.length;
  }
}
