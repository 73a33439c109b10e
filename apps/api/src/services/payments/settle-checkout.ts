import { MINUTE_MS, toInstant, type CancelReason, type PaymentProgress } from '@arena/shared';
import { statement } from '../../data/statement';
import { nowInstant, type Arena } from '../arena';
import { cancelUnpaid } from '../orders/checkout-states';
import { found } from '../refusal';
import { isAsked, rowWrite } from '../row-write';
import { sameSecret } from '../secrets';
import { reload, selectCheckout, settle, STORED, type Settled, type StoredCheckout } from './settle-steps';

/** How long the sweep leaves a payment to whoever is working on it. */
export const SETTLE_AGAIN_MS = 15_000;
/** How long past its deadline an ended checkout's page still says how it ended. */
const PAGE_LINGERS_MS = 15 * MINUTE_MS;
const SWEEP_BATCH = 20;

const storeToken = rowWrite<StoredCheckout>(
  'id uuid, secret text, token text, now timestamptz, settle_at timestamptz',
  `update checkouts c set payment_token = asked.token, settle_at = least(c.expires_at, asked.settle_at) from asked
   where ${isAsked('c.id')} and c.page_secret = asked.secret
     and c.state = 'open' and c.payment_token is null and c.expires_at > asked.now
   returning asked.id as asked_id, ${STORED}`,
);

function pageHasClosed(arena: Arena, { state, expiresAt }: StoredCheckout): boolean {
  const ended = state === 'paid' || state === 'cancelled';
  return ended && arena.clock.now() >= Date.parse(expiresAt) + PAGE_LINGERS_MS;
}

export async function findByPageSecret(arena: Arena, id: string, secret: string): Promise<StoredCheckout> {
  const [checkout] = await selectCheckout(arena.db, id);
  const works = checkout && sameSecret(checkout.pageSecret, secret) && !pageHasClosed(arena, checkout);
  return found(works ? checkout : null, 'payment');
}

export const toProgress = ({
  checkout: { state, cancelReason, paymentToken },
  payment,
}: Settled): PaymentProgress => ({
  state: state === 'claimed' || (state === 'open' && paymentToken) ? 'paying' : state,
  cancelReason,
  challengeSecret: state === 'open' && payment?.status === 'challenge' ? payment.clientSecret : null,
});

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
  const times = { now: nowInstant(arena), settle_at: toInstant(arena.clock.now() + SETTLE_AGAIN_MS) };
  const first = token ? await storeToken(arena, { id, secret, token, ...times }) : undefined;
  return toProgress(await settleOrLeave(arena, first ?? (await findByPageSecret(arena, id, secret))));
}

const leaseDue = statement<StoredCheckout>(`
  update checkouts c set settle_at = case when c.expires_at > $1 then least(c.expires_at, $2) else $2 end
  where c.id = any(array(
    select id from checkouts where settle_at <= $1 order by settle_at limit ${SWEEP_BATCH} for no key update skip locked))
  returning ${STORED}`);

const selectOverdue = statement<{ id: string }>(`
  select id from checkouts where settle_at <= $1 and state = 'open' and expires_at <= $1`);

/** Expires what is overdue, and asks again about every unknown outcome. */
export async function settleDueCheckouts(arena: Arena): Promise<void> {
  const startedAt = nowInstant(arena);
  for (let due = SWEEP_BATCH; due === SWEEP_BATCH && !arena.changes.closed;) {
    // Before each batch, so that holds do not wait in line behind calls to a processor that is timing out.
    for (const { id } of await selectOverdue(arena.db, nowInstant(arena)))
      await cancelUnpaid(arena, id, 'expired');
    const checkouts = await leaseDue(arena.db, startedAt, toInstant(arena.clock.now() + SETTLE_AGAIN_MS));
    await Promise.all(checkouts.map((checkout) => settleOrLeave(arena, checkout)));
    due = checkouts.length;
  }
}
