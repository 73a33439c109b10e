import { showPounds, sumOf } from '../core/money';
import { canOrder, type MenuItem } from '../shop/menu';
import type { Deal, PriceRule } from './deal';
import { showChoice, showReward } from './deal-words';
import { isChosen, spendOn, stacksOf, type Stack } from './eligibility';
import type { Counts } from './plan';
import { fillParts } from './quick-claims';
import { shareOut } from './share-out';

export interface DealHint {
  offerId: string;
  text: string;
}

/** What to do, and the least that it costs at menu prices. */
interface Step {
  text: string;
  costPence: number;
}

type Bundle = Extract<PriceRule, { kind: 'bundle' }>;

/** Half of the minimum spend is there already. */
function stepsToMinimum(rule: Exclude<PriceRule, Bundle>, stacks: Stack[], menu: MenuItem[]): Step[] {
  const short = rule.minimumSpendPence - spendOn(stacks.filter((stack) => isChosen(stack, rule.items, rule)));
  if (short <= 0 || short * 2 > rule.minimumSpendPence) return [];
  if (!menu.some((item) => isChosen(item, rule.items, rule))) return [];
  const text = `Spend ${showPounds(short)} more on ${showChoice(rule.items, menu, 'all')} to get ${showReward(rule)}.`;
  return [{ text, costPence: short }];
}

/** Every part but one is there already, and something on sale would finish it at a saving. */
function stepsToBundle(rule: Bundle, stacks: Stack[], spare: Counts, menu: MenuItem[]): Step[] {
  const parts = rule.parts.map((part) => stacks.filter((stack) => isChosen(stack, part, rule)));
  if (fillParts(parts, spare)) return [];
  return rule.parts.flatMap((missing, index) => {
    const have = fillParts(
      parts.filter((_, other) => other !== index),
      spare,
    );
    if (!have) return [];
    const havePence = sumOf(have, (unit) => unit.unitPricePence);
    const finishers = menu.filter(
      (item) => isChosen(item, missing, rule) && havePence + item.pricePence > rule.pricePence,
    );
    if (finishers.length === 0) return [];
    const text = `Add ${showChoice(missing, finishers, 'one')} to get ${showReward(rule)}.`;
    return [{ text, costPence: Math.min(...finishers.map((item) => item.pricePence)) }];
  });
}

/** The deal that the basket is closest to reaching, or null. `menuItems` is the event's whole menu. */
export function nearDeal(
  basket: readonly { item: MenuItem; qty: number }[],
  deals: readonly Deal[],
  menuItems: readonly MenuItem[],
): DealHint | null {
  const stacks = stacksOf(
    basket.map(({ item, qty }) => ({ ...item, menuItemId: item.id, unitPricePence: item.pricePence, qty })),
  );
  const { spare } = shareOut(stacks, deals);
  const menu = menuItems.filter(canOrder);
  const [nearest] = deals
    .flatMap(({ id: offerId, rule }) =>
      (rule.kind === 'bundle'
        ? stepsToBundle(rule, stacks, spare, menu)
        : stepsToMinimum(rule, stacks, menu)
      ).map((step) => ({ offerId, ...step })),
    )
    .sort((a, b) => a.costPence - b.costPence);
  return nearest ? { offerId: nearest.offerId, text: nearest.text } : null;
}
