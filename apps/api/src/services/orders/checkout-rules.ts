import {
  basketLimitProblem,
  canOrder,
  LIMITS,
  priceBasket,
  showItemName,
  showPounds,
  slotClosesMs,
  usableDeals,
  type BasketLine,
  type CheckoutRequest,
  type Quote,
} from '@arena/shared';
import type { Arena } from '../arena';
import { conflict, Refusal } from '../refusal';
import { toDeals } from '../shop/deals';
import { isTakingOrders, type SlotRow } from '../shop/menu';
import type { CheckoutFacts, SaleItem } from './checkout-facts';

export class SlotRefusal extends Refusal {
  constructor(
    code: string,
    reason: string,
    readonly slot: SlotRow,
  ) {
    super(409, code, `${reason} Nothing was charged.`);
  }
}

function checkItems({ lines, ageConfirmed }: CheckoutRequest, facts: CheckoutFacts): BasketLine<SaleItem>[] {
  const basket = lines.flatMap(({ menuItemId, qty }) => {
    const item = facts.items.find((candidate) => candidate.id === menuItemId);
    return item && canOrder(item) ? [{ item, qty }] : [];
  });
  if (basket.length < lines.length) {
    const menuItemIds = lines
      .map((line) => line.menuItemId)
      .filter((id) => !basket.some(({ item }) => item.id === id));
    const named = facts.items.find((item) => item.id === menuItemIds[0]);
    const what = named ? showItemName(named) : 'Something in your basket';
    throw conflict('item_unavailable', `${what} is no longer available. Nothing was charged.`, {
      menuItemIds,
    });
  }
  const tooBig = basketLimitProblem(basket);
  if (tooBig) throw new Refusal(400, 'basket_too_big', tooBig);
  for (const { item, qty } of basket) {
    const { id: menuItemId, stockLeft, outletId } = item;
    if (item.paused)
      throw conflict('outlet_paused', `The lane for ${item.name} has paused new orders. Try again shortly.`, {
        outletId,
      });
    if (stockLeft !== null && qty > stockLeft) {
      throw conflict(
        'not_enough_stock',
        `Only ${stockLeft} left of ${showItemName(item)}. Nothing was charged.`,
        { menuItemId, stockLeft },
      );
    }
    if (item.ageRestricted && !ageConfirmed) {
      throw new Refusal(400, 'age_not_confirmed', `Confirm that you are 18 or over to order ${item.name}.`);
    }
  }
  return basket;
}

function checkSlots(
  basket: BasketLine<SaleItem>[],
  request: CheckoutRequest,
  { slots }: CheckoutFacts,
  nowMs: number,
): void {
  const outletIds = new Set(basket.map(({ item }) => item.outletId));
  const oneEach = [...outletIds].every((outletId) => slots.some((slot) => slot.outletId === outletId));
  if (!oneEach || request.slotIds.length !== outletIds.size) {
    throw new Refusal(400, 'slot_missing', 'Choose one collection time for each lane.');
  }
  for (const slot of slots) {
    if (nowMs >= slotClosesMs(slot.startsAt)) {
      throw new SlotRefusal(
        'slot_closed',
        `Orders close ${LIMITS.slotClosesMinutes} minutes before a collection time, and that one has closed.`,
        slot,
      );
    }
    if (slot.taken >= slot.capacity)
      throw new SlotRefusal('slot_full', 'That collection time is now full.', slot);
  }
}

function checkPayment(arena: Arena, { shown }: CheckoutRequest, quote: Quote<SaleItem>): void {
  const { subtotalPence, creditUsedPence, toPayPence } = quote;
  if (toPayPence !== shown.toPayPence || creditUsedPence !== shown.creditUsedPence) {
    const credit = creditUsedPence > 0 ? `, after ${showPounds(creditUsedPence)} of credit` : '';
    throw conflict(
      'total_changed',
      `Your total is now ${showPounds(toPayPence)}${credit}. Nothing was charged.`,
      {
        subtotalPence,
        creditUsedPence,
        toPayPence,
      },
    );
  }
  if (toPayPence === 0) return;
  if (!arena.processor)
    throw conflict('card_payments_off', 'This arena is not taking card payments in the app yet.');
  if (toPayPence < arena.processor.minimumChargePence) {
    throw conflict(
      'below_minimum',
      `The smallest card payment is ${showPounds(arena.processor.minimumChargePence)}.`,
    );
  }
}

/** Prices a checkout, or says why it cannot go ahead. */
export function quoteCheckout(arena: Arena, request: CheckoutRequest, facts: CheckoutFacts): Quote<SaleItem> {
  const now = arena.clock.now();
  if (!isTakingOrders(facts, now)) throw conflict('event_closed', 'This event is no longer taking orders.');
  const basket = checkItems(request, facts);
  checkSlots(basket, request, facts, now);
  const quote = priceBasket(basket, {
    deals: usableDeals(toDeals(facts.deals, facts.timeZone), [], now),
    creditPence: facts.creditPence,
    minimumChargePence: arena.processor?.minimumChargePence ?? 0,
  });
  checkPayment(arena, request, quote);
  return quote;
}
