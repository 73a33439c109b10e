import { sumOf } from '../core/money';
import type { Deal } from './deal';
import { choicesOf, isChosen, spendOn, type Stack } from './eligibility';

/** A deal whose conditions the basket meets, with the lines that suit each of its parts. */
export interface Contender {
  deal: Deal;
  parts: Stack[][];
}

/** Units given to a bundle (one whole bundle) or to an amount off (one unit), and the pence that they save. */
export interface Claim {
  by: Contender;
  units: Stack[];
  savingPence: number;
}

/**
 * Percentages never compete for long: a unit simply gets the largest. So the search is only over
 * bundles and amounts, each judged by what it saves beyond the percentage that its units give up.
 */
export interface Contest {
  stacks: Stack[];
  claimants: Contender[];
  /** By `Stack.at`. */
  bestPercent: (Contender | undefined)[];
}

export const percentOf = (contender: Contender | undefined): number =>
  contender?.deal.rule.kind === 'percent' ? contender.deal.rule.percent : 0;

/** In hundredths of a penny, which keeps percentages whole. */
export const forgone = (contest: Contest, unit: Stack): number =>
  unit.unitPricePence * percentOf(contest.bestPercent[unit.at]);

export const gainOf = (contest: Contest, claim: Claim): number =>
  claim.savingPence * 100 - sumOf(claim.units, (unit) => forgone(contest, unit));

export const bundleClaim = (by: Contender, units: Stack[], pricePence: number): Claim => ({
  by,
  units,
  savingPence: sumOf(units, (unit) => unit.unitPricePence) - pricePence,
});

export const amountClaim = (by: Contender, unit: Stack, unspentPence: number): Claim => ({
  by,
  units: [unit],
  savingPence: Math.min(unit.unitPricePence, unspentPence),
});

/** How many units of each line are still free, by `Stack.at`. */
export type Counts = readonly number[];

export const allUnits = (stacks: Stack[]): Counts => stacks.map((stack) => stack.qty);
export const hasUnit = (left: Counts, stack: Stack): boolean => (left[stack.at] ?? 0) > 0;

export function without(left: Counts, units: readonly Stack[]): Counts {
  const rest = [...left];
  for (const { at } of units) rest[at] = (rest[at] ?? 0) - 1;
  return rest;
}

export function contestOf(stacks: Stack[], deals: readonly Deal[]): Contest {
  const contenders = [...deals]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .map((deal) => ({
      deal,
      parts: choicesOf(deal.rule).map((choice) =>
        stacks.filter((stack) => isChosen(stack, choice, deal.rule)),
      ),
    }))
    .filter(({ deal: { rule }, parts }) =>
      parts.every(
        (part) => part.length > 0 && (rule.kind === 'bundle' || spendOn(part) >= rule.minimumSpendPence),
      ),
    );
  const percentages = contenders.filter(percentOf).sort((a, b) => percentOf(b) - percentOf(a));
  return {
    stacks,
    claimants: contenders.filter((contender) => !percentOf(contender)),
    bestPercent: stacks.map((stack) => percentages.find(({ parts }) => parts[0]?.includes(stack))),
  };
}
