import { isSlotOpen, type Checkout, type CheckoutRequest } from '@arena/shared';
import { brokenConstraint } from '../../data/errors';
import { atomically, retryingDeadlocks, type Arena } from '../arena';
import { settleCheckout } from '../payments/settle-checkout';
import { conflict, Refusal } from '../refusal';
import { digest } from '../secrets';
import { readMenu } from '../shop/menu';
import { readCheckoutFacts, type CheckoutFacts } from './checkout-facts';
import { quoteCheckout, SlotRefusal } from './checkout-rules';
import { cancelUnpaid } from './checkout-states';
import { ownCheckout } from './own-orders';
import { storeCheckout } from './store-checkout';

const ATTEMPTS = 6;

/** Another request got there first. Reading again gives the repeat's orders, a clear refusal, or fresh codes. */
const LOST_RACES = new Set([
  'one_checkout_per_key',
  'one_unpaid_checkout',
  'credit_covers_holds',
  'stock_not_oversold',
  'slot_not_overfull',
  'offer_within_total',
  'offer_within_person_limit',
  'one_collection_code_per_event',
  'one_order_code_per_event',
]);

const hashBasket = ({ eventId, lines, slotIds }: CheckoutRequest): string =>
  digest(
    [eventId, ...lines.map((line) => `${line.menuItemId}x${line.qty}`).sort(), ...slotIds.toSorted()].join(),
  );

/** Returns the checkout's id, or null if things changed underneath it. */
async function attemptCheckout(
  arena: Arena,
  userId: string,
  request: CheckoutRequest,
): Promise<string | null> {
  const basketHash = hashBasket(request);
  const store = (scope: Arena, facts: CheckoutFacts): Promise<string> =>
    storeCheckout(scope, {
      userId,
      request,
      basketHash,
      quote: quoteCheckout(scope, request, facts),
      slots: facts.slots,
    });

  const facts = await readCheckoutFacts(arena, userId, request);
  const { sameKey, unpaid } = facts;
  if (sameKey) {
    if (sameKey.basketHash !== basketHash)
      throw conflict('key_reused', 'That checkout was for a different basket. Start a new one.');
    return sameKey.id;
  }
  if (!unpaid) return retryingDeadlocks(() => store(arena, facts));

  const expired = Date.parse(unpaid.expiresAt) <= arena.clock.now();
  // One transaction, so that a refused checkout leaves the earlier one as it was.
  return atomically(arena, async (tx) => {
    if (await cancelUnpaid(tx, unpaid.id, expired ? 'expired' : 'replaced')) {
      return store(tx, await readCheckoutFacts(tx, userId, request));
    }
    if (unpaid.state === 'open') return null;
    throw conflict('payment_under_way', 'You already have a payment under way.', { checkoutId: unpaid.id });
  });
}

async function offerNextSlot(arena: Arena, eventId: string, refusal: SlotRefusal): Promise<void> {
  const { outletId, startsAt } = refusal.slot;
  const { outlets } = await readMenu(arena, eventId);
  const open =
    outlets
      .find((outlet) => outlet.id === outletId)
      ?.slots.filter((slot) => isSlotOpen(slot, arena.clock.now())) ?? [];
  const next = open.find((slot) => Date.parse(slot.startsAt) > Date.parse(startsAt)) ?? open.at(-1);
  refusal.extra.details = { outletId, nextSlotId: next?.id ?? null };
}

async function placeOrders(arena: Arena, userId: string, request: CheckoutRequest): Promise<string> {
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    try {
      const id = await attemptCheckout(arena, userId, request);
      if (id) return id;
    } catch (error) {
      if (LOST_RACES.has(brokenConstraint(error) ?? '')) continue;
      // The app asks for the menu next, and must see what changed.
      if (error instanceof Refusal && error.status === 409) readMenu.forget(arena, request.eventId);
      if (error instanceof SlotRefusal) await offerNextSlot(arena, request.eventId, error);
      throw error;
    }
  }
  throw new Refusal(503, 'busy', 'Lots of people are ordering. Try again.');
}

export async function checkOut(arena: Arena, userId: string, request: CheckoutRequest): Promise<Checkout> {
  const id = await placeOrders(arena, userId, request);
  if (request.shown.toPayPence === 0) await settleCheckout(arena, id);
  return ownCheckout(arena, userId, id);
}
