import { sumOf } from '../core/money';
import type { Stack } from './eligibility';
import {
  allUnits,
  amountClaim,
  bundleClaim,
  forgone,
  gainOf,
  hasUnit,
  without,
  type Claim,
  type Contender,
  type Contest,
  type Counts,
} from './plan';

/** One unit for each part, taking the first that is free, or null. The fussiest part chooses first. */
export function fillParts(parts: Stack[][], left: Counts): Stack[] | null {
  const units: Stack[] = [];
  for (const part of [...parts].sort((a, b) => a.length - b.length)) {
    const free = without(left, units);
    const unit = part.find((stack) => hasUnit(free, stack));
    if (!unit) return null;
    units.push(unit);
  }
  return units;
}

/** All that one deal takes from the free units when it has first pick. */
function takeTurn(contest: Contest, by: Contender, free: Counts): Claim[] {
  const { rule } = by.deal;
  const worth = (unit: Stack): number => unit.unitPricePence * 100 - forgone(contest, unit);
  const parts = by.parts.map((part) => [...part].sort((a, b) => worth(b) - worth(a)));
  let unspentPence = rule.kind === 'amount' ? rule.amountPence : 0;

  function nextClaim(left: Counts): Claim | undefined {
    if (rule.kind === 'bundle') {
      const units = fillParts(parts, left);
      return units ? bundleClaim(by, units, rule.pricePence) : undefined;
    }
    const units = parts[0]?.filter((unit) => hasUnit(left, unit)) ?? [];
    // Once the amount no longer covers the worthiest unit, a cheaper one may give up less of a percentage.
    const choices = (units[0]?.unitPricePence ?? 0) <= unspentPence ? units.slice(0, 1) : units;
    return choices
      .map((unit) => amountClaim(by, unit, unspentPence))
      .sort((a, b) => gainOf(contest, b) - gainOf(contest, a))[0];
  }

  const claims: Claim[] = [];
  for (let left = free, claim; (claim = nextClaim(left)) && gainOf(contest, claim) > 0;) {
    claims.push(claim);
    left = without(left, claim.units);
    unspentPence -= claim.savingPence;
  }
  return claims;
}

export const unitsOf = (claims: Claim[]): Stack[] => claims.flatMap((claim) => claim.units);

/** For a basket too tangled to search: the deals take turns, the one worth most on its own going first. */
export function quickClaims(contest: Contest): Claim[] {
  const all = allUnits(contest.stacks);
  const turns = contest.claimants
    .map((by) => ({ by, gain: sumOf(takeTurn(contest, by, all), (claim) => gainOf(contest, claim)) }))
    .sort((a, b) => b.gain - a.gain);
  const claims: Claim[] = [];
  for (const { by } of turns) claims.push(...takeTurn(contest, by, without(all, unitsOf(claims))));
  return claims;
}
