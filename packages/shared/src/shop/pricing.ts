import { LIMITS } from '../core/limits';
import { apportion, sumOf } from '../core/money';
import { applyDeals, type Saving } from '../offers/apply-deals';
import type { Deal } from '../offers/deal';
import { itemKey, type MenuItem } from './menu';

type Priceable = Pick<MenuItem, 'id' | 'category' | 'ageRestricted' | 'pricePence'>;

export interface BasketLine<Item = MenuItem> {
  item: Item;
  qty: number;
}

export interface PricedLine<Item = MenuItem> extends BasketLine<Item> {
  discountPence: number;
  creditPence: number;
  cardPence: number;
}

export interface Quote<Item = MenuItem> {
  /** In the order given. */
  lines: PricedLine<Item>[];
  savings: Saving[];
  discountPence: number;
  /** After discounts. */
  subtotalPence: number;
  creditUsedPence: number;
  toPayPence: number;
  /** Credit left unspent so that the card pays the processor's minimum. */
  creditKeptBackPence: number;
}

export interface PricingTerms {
  /** Only those that this person can use now: see `usableDeals`. */
  deals: readonly Deal[];
  creditPence: number;
  minimumChargePence: number;
}

export const usableDeals = (
  deals: readonly Deal[],
  usedUpOfferIds: readonly string[],
  nowMs: number,
): Deal[] =>
  deals.filter(
    (deal) => deal.usesLeft !== 0 && nowMs < Date.parse(deal.validUntil) && !usedUpOfferIds.includes(deal.id),
  );

/** The one pricing rule, for the phone and the server. */
export function priceBasket<Item extends Priceable>(
  basket: readonly BasketLine<Item>[],
  terms: PricingTerms,
): Quote<Item> {
  const lines = basket.map((line) => ({ ...line, discountPence: 0, creditPence: 0, cardPence: 0 }));
  // A fixed order keeps the odd pennies in the same place however the basket was filled.
  const fixed = [...lines].sort((a, b) => (a.item.id < b.item.id ? -1 : 1));
  const { discounts, savings } = applyDeals(
    fixed.map(({ item, qty }) => ({
      menuItemId: item.id,
      category: item.category,
      ageRestricted: item.ageRestricted,
      unitPricePence: item.pricePence,
      qty,
    })),
    terms.deals,
  );
  fixed.forEach((line, index) => (line.discountPence = discounts[index] ?? 0));

  const net = (line: PricedLine<Item>): number => line.item.pricePence * line.qty - line.discountPence;
  const creditable = (line: PricedLine<Item>): number => (line.item.category === 'merch' ? 0 : net(line));
  const subtotalPence = sumOf(fixed, net);
  const mostCredit = Math.min(terms.creditPence, sumOf(fixed, creditable));
  const rest = subtotalPence - mostCredit;
  const creditKeptBackPence =
    rest > 0 ? Math.min(mostCredit, Math.max(0, terms.minimumChargePence - rest)) : 0;
  const creditUsedPence = mostCredit - creditKeptBackPence;

  const creditShares = apportion(creditUsedPence, fixed.map(creditable));
  fixed.forEach((line, index) => {
    line.creditPence = creditShares[index] ?? 0;
    line.cardPence = net(line) - line.creditPence;
  });
  return {
    lines,
    savings,
    discountPence: sumOf(lines, (line) => line.discountPence),
    subtotalPence,
    creditUsedPence,
    toPayPence: subtotalPence - creditUsedPence,
    creditKeptBackPence,
  };
}

/** Why a basket is too big, or null. An item's sizes count together. */
export function basketLimitProblem(
  basket: readonly BasketLine<Pick<MenuItem, 'outletId' | 'name'>>[],
): string | null {
  if (basket.length > LIMITS.basketLines)
    return `A basket holds at most ${LIMITS.basketLines} different items.`;
  const counts = new Map<string, number>();
  for (const { item, qty } of basket) {
    const count = (counts.get(itemKey(item)) ?? 0) + qty;
    if (count > LIMITS.qtyPerItem) return `You can order at most ${LIMITS.qtyPerItem} of ${item.name}.`;
    counts.set(itemKey(item), count);
  }
  return null;
}
