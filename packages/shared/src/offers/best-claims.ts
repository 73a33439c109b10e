import type { Stack } from './eligibility';
import {
  allUnits,
  amountClaim,
  bundleClaim,
  gainOf,
  hasUnit,
  without,
  type Claim,
  type Contender,
  type Contest,
  type Counts,
} from './plan';

/** Counted in steps and not in time, so that a phone and the server always stop at the same place. */
const SEARCH_STEPS = 5000;

interface Best {
  gain: number;
  claim?: Claim;
  rest?: Best;
}

/** The claims that save the most, or null if there are too many ways to try them all. */
export function bestClaims(contest: Contest): Claim[] | null {
  const { stacks, claimants } = contest;
  const contested = stacks.filter((stack) =>
    claimants.some(({ parts }) => parts.some((part) => part.includes(stack))),
  );
  const known = new Map<string, Best>();
  let steps = 0;

  function fillings(parts: Stack[][], left: Counts, units: Stack[]): Stack[][] {
    const [part, ...others] = parts;
    if (++steps > SEARCH_STEPS) return [];
    if (!part) return [units];
    return part.flatMap((unit) =>
      hasUnit(left, unit) ? fillings(others, without(left, [unit]), [...units, unit]) : [],
    );
  }

  function claimsWith(unit: Stack, by: Contender, left: Counts, unspentPence: number): Claim[] {
    const { rule } = by.deal;
    steps += 1;
    if (rule.kind !== 'bundle')
      return by.parts[0]?.includes(unit) ? [amountClaim(by, unit, unspentPence)] : [];
    return by.parts.flatMap((part, index) => {
      if (!part.includes(unit)) return [];
      const others = by.parts.filter((_, other) => other !== index);
      return fillings(others, without(left, [unit]), [unit]).map((units) =>
        bundleClaim(by, units, rule.pricePence),
      );
    });
  }

  // The first free unit either joins a claim, or its whole line is left to the percentages.
  function search(left: Counts, unspent: number[]): Best {
    const unit = contested.find((stack) => hasUnit(left, stack));
    if (!unit || ++steps > SEARCH_STEPS) return { gain: 0 };
    const key = `${left.join()} ${unspent.join()}`;
    let best = known.get(key);
    if (best) return best;

    best = search(
      left.map((count, at) => (at === unit.at ? 0 : count)),
      unspent,
    );
    for (const [index, by] of claimants.entries()) {
      if (steps > SEARCH_STEPS) break;
      for (const claim of claimsWith(unit, by, left, unspent[index] ?? 0)) {
        const gain = gainOf(contest, claim);
        if (gain <= 0) continue;
        const rest = search(
          without(left, claim.units),
          unspent.map((pence, at) => (at === index && pence > 0 ? pence - claim.savingPence : pence)),
        );
        if (gain + rest.gain > best.gain) best = { gain: gain + rest.gain, claim, rest };
      }
    }
    known.set(key, best);
    return best;
  }

  const amounts = claimants.map(({ deal: { rule } }) => (rule.kind === 'amount' ? rule.amountPence : 0));
  const claims: Claim[] = [];
  for (let best: Best | undefined = search(allUnits(stacks), amounts); best?.claim; best = best.rest)
    claims.push(best.claim);
  return steps > SEARCH_STEPS ? null : claims;
}
