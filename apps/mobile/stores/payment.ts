import { abandonCheckout, getCheckout, getCheckoutByKey, placeCheckout, type Checkout } from '@arena/shared';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { client } from '../config/client';
import type { CheckoutDraft } from '../rules/checkout';
import { wasPaid } from '../rules/orders';
import { removePaidLines } from './basket';
import { asFailure } from './frame/failure';
import { savedCopies } from './frame/saved-copies';
import { savedStore } from './frame/saved-store';
import { menus } from './menu';
import { keepOrders, readLatestOrders } from './orders';
import { refreshProfile } from './session';

/** One press of Pay, from before it is sent until its outcome is final. */
export interface Attempt {
  idempotencyKey: string;
  draft: CheckoutDraft;
  /** Null until the server's answer has arrived. */
  checkoutId: string | null;
  /** The fan has been told that it never reached the server. */
  reportedLost?: boolean;
}

/** The server's menu can be a second old, and so still count what a cancelled checkout held. */
const MENU_LAG_MS = 1500;

export const usePayment = savedStore('payment', { attempt: null as Attempt | null }, { personal: true });
export const checkouts = savedCopies(getCheckout, { keep: 4 });
/** A checkout that has just been cancelled, as it was while it still held its stock and places. */
export const useJustReleased = create(() => ({ checkout: null as Checkout | null }));

export const isFinal = ({ state }: Checkout): boolean => state === 'paid' || state === 'cancelled';

function outlastMenuLag(checkout: Checkout): void {
  useJustReleased.setState({ checkout: { ...checkout, state: 'open' } });
  setTimeout(async () => {
    await menus.refresh({ params: { eventId: checkout.eventId } });
    useJustReleased.setState({ checkout: null });
  }, MENU_LAG_MS);
}

/** Acts on what the server says of a checkout. It is safe to repeat. */
export function absorbCheckout(checkout: Checkout): Checkout {
  checkouts.put({ params: { id: checkout.id } }, checkout);
  if (!isFinal(checkout)) return checkout;
  // An order that the poll has already brought may be further on than this reply.
  const known = readLatestOrders().filter(wasPaid);
  keepOrders(checkout.orders.filter((order) => known.every(({ id }) => id !== order.id)));
  if (usePayment.getState().attempt?.checkoutId !== checkout.id) return checkout;
  if (checkout.state === 'paid') removePaidLines(checkout);
  else outlastMenuLag(checkout);
  usePayment.setState({ attempt: null });
  void refreshProfile();
  return checkout;
}

/** Ties the server's answer to its attempt, unless a later press of Pay has replaced that. */
async function takeAnswer(attempt: Attempt, checkout: Checkout): Promise<Checkout> {
  if (usePayment.getState().attempt?.idempotencyKey === attempt.idempotencyKey)
    await usePayment.save({ attempt: { ...attempt, checkoutId: checkout.id } });
  return absorbCheckout(checkout);
}

/** What became of an attempt, or null if the server never had it. Asking places no order. */
async function findOut(attempt: Attempt): Promise<Checkout | null> {
  try {
    const params = { key: attempt.idempotencyKey };
    return await takeAnswer(attempt, await client.call(getCheckoutByKey, { params }));
  } catch (error) {
    if (asFailure(error).code === 'not_found') return null;
    throw error;
  }
}

let paying = false;

/** For after a restart, and whenever the fan's orders change. Null when there is nothing to find. */
export async function followAttempt(): Promise<Checkout | null> {
  const { attempt } = usePayment.getState();
  return attempt && !paying ? findOut(attempt) : null;
}

async function sendAnew(draft: CheckoutDraft): Promise<Checkout> {
  const { attempt: earlier } = usePayment.getState();
  const attempt: Attempt =
    earlier && JSON.stringify(earlier.draft) === JSON.stringify(draft)
      ? { ...earlier, reportedLost: false }
      : { idempotencyKey: randomUUID(), draft, checkoutId: null };
  await usePayment.save({ attempt });
  try {
    const body = { ...draft, idempotencyKey: attempt.idempotencyKey };
    return await takeAnswer(attempt, await client.call(placeCheckout, { body }));
  } catch (error) {
    const failure = asFailure(error);
    // A refusal stored nothing, so an earlier checkout is still the one to follow.
    if (failure.kind === 'refused') await usePayment.save({ attempt: earlier?.checkoutId ? earlier : null });
    throw failure;
  }
}

/** Resolves to the checkout to go on with. That is an earlier one, if it turns out to have been paid. */
export async function startPayment(draft: CheckoutDraft): Promise<Checkout> {
  const { attempt } = usePayment.getState();
  paying = true;
  try {
    const earlier = attempt && (await findOut(attempt));
    return earlier?.state === 'paid' ? earlier : await sendAnew(draft);
  } finally {
    paying = false;
  }
}

export const abandonPayment = async (id: string): Promise<Checkout> =>
  absorbCheckout(await client.call(abandonCheckout, { params: { id } }));
