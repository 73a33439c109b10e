import { bestClaims } from './best-claims';
import type { Deal } from './deal';
import type { Stack } from './eligibility';
import { allUnits, contestOf, without, type Contender, type Counts } from './plan';
import { quickClaims, unitsOf } from './quick-claims';

/** The units that one deal discounts. */
export interface Share {
  by: Contender;
  /** By `Stack.at`. */
  counts: number[];
  /** What a bundle or an amount saves on them. */
  claimedPence: number;
}

/** `spare` counts the units that no bundle or amount needed. */
export function shareOut(stacks: Stack[], deals: readonly Deal[]): { shares: Share[]; spare: Counts } {
  const contest = contestOf(stacks, deals);
  const claims = bestClaims(contest) ?? quickClaims(contest);
  const shares = new Map<Contender, Share>();
  function give(by: Contender, { at }: Stack, count: number): Share {
    const share = shares.get(by) ?? { by, counts: stacks.map(() => 0), claimedPence: 0 };
    share.counts[at] = (share.counts[at] ?? 0) + count;
    shares.set(by, share);
    return share;
  }

  for (const { by, units, savingPence } of claims)
    units.forEach((unit, index) => (give(by, unit, 1).claimedPence += index === 0 ? savingPence : 0));

  // An amount is spread over all of its items that nothing else discounts, so each bears a fair share in a refund.
  const amounts = contest.claimants.filter((by) => by.deal.rule.kind === 'amount' && shares.has(by));
  const spare = without(allUnits(stacks), unitsOf(claims));
  for (const stack of stacks) {
    const by = contest.bestPercent[stack.at] ?? amounts.find(({ parts }) => parts[0]?.includes(stack));
    if (by) give(by, stack, spare[stack.at] ?? 0);
  }
  return { shares: [...shares.values()], spare };
}
