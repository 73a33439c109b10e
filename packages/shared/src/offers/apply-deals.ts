import type { Category } from '../shop/food-facts';
import type { Deal } from './deal';

export interface DealLine {
  menuItemId: string;
  category: Category;
  ageRestricted: boolean;
  unitPricePence: number;
  qty: number;
}

export interface Saving {
  offerId: string;
  title: string;
  savingPence: number;
  /** Every line that the offer took money off or relied on, for instance to reach a minimum spend. */
  menuItemIds: string[];
}

export interface DealOutcome {
  /** Pence off each line, in the order given. */
  discounts: number[];
  savings: Saving[];
}

export function applyDeals(lines: readonly DealLine[], _deals: readonly Deal[]): DealOutcome {
  return { discounts: lines.map(() => 0), savings: [] };
}
