import { apportion, sumOf } from '../core/money';
import type { Deal } from './deal';
import { stacksOf, type DealLine } from './eligibility';
import { percentOf } from './plan';
import { shareOut } from './share-out';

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
  /** Largest first. */
  savings: Saving[];
}

/** Gives each unit to at most one deal, so as to save the most. A basket has one line for each item. */
export function applyDeals(lines: readonly DealLine[], deals: readonly Deal[]): DealOutcome {
  const stacks = stacksOf(lines);
  const discountOf = new Map<string, number>();
  const savings: Saving[] = [];
  for (const { by, counts, claimedPence } of shareOut(stacks, deals).shares) {
    const values = stacks.map((stack) => stack.unitPricePence * (counts[stack.at] ?? 0));
    const savingPence = claimedPence + Math.ceil((sumOf(values, (value) => value) * percentOf(by)) / 100);
    if (savingPence === 0) continue;
    const shares = apportion(savingPence, values);
    for (const { id, at } of stacks) discountOf.set(id, (discountOf.get(id) ?? 0) + (shares[at] ?? 0));

    const { id: offerId, title, rule } = by.deal;
    const hasMinimum = rule.kind !== 'bundle' && rule.minimumSpendPence > 0;
    const reliedOn = hasMinimum ? by.parts.flat() : stacks.filter((stack) => counts[stack.at]);
    savings.push({ offerId, title, savingPence, menuItemIds: reliedOn.map((stack) => stack.id).sort() });
  }
  return {
    discounts: lines.map((line) => discountOf.get(line.menuItemId) ?? 0),
    savings: savings.sort((a, b) => b.savingPence - a.savingPence || (a.offerId < b.offerId ? -1 : 1)),
  };
}
