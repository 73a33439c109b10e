import { showPounds } from '../core/money';
import { CATEGORY_NAMES } from '../shop/food-facts';
import type { ItemChoice, PriceRule } from './deal';

/** £9, or £9.50. */
const showRoundPounds = (pence: number): string => showPounds(pence).replace(/\.00$/, '');

/** "10% off", "£2 off", "2 for £9". */
export function showReward(rule: PriceRule): string {
  if (rule.kind === 'percent') return `${rule.percent}% off`;
  if (rule.kind === 'amount') return `${showRoundPounds(rule.amountPence)} off`;
  return `${rule.parts.length} for ${showRoundPounds(rule.pricePence)}`;
}

/** For a tag. It states any minimum spend, or "£5 off" on a £4 item would mislead: "£5 off £30+". */
export const dealLabel = (rule: PriceRule): string =>
  rule.kind !== 'bundle' && rule.minimumSpendPence > 0
    ? `${showReward(rule)} ${showRoundPounds(rule.minimumSpendPence)}+`
    : showReward(rule);

export interface NamedItem {
  id: string;
  name: string;
}

const NAMES_LISTED = 4;

const joined = (words: string[], last: string): string =>
  words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} ${last} ${words.at(-1)}`;

/** "food and Cola", or for one unit, "any food or Cola". */
export function showChoice(choice: ItemChoice, items: readonly NamedItem[], how: 'all' | 'one'): string {
  const categories = choice.categories.map(
    (category) => `${how === 'one' ? 'any ' : ''}${CATEGORY_NAMES[category].toLowerCase()}`,
  );
  const names = [
    ...new Set(items.filter(({ id }) => choice.menuItemIds.includes(id)).map(({ name }) => name)),
  ];
  const listed = names.length > NAMES_LISTED ? [] : names;
  const unlisted = how === 'one' ? 'a selected item' : 'selected items';
  const words = [...categories, ...listed];
  if (listed.length < names.length || words.length === 0) words.push(unlisted);
  return joined(words, how === 'one' ? 'or' : 'and');
}

/** The rule as a sentence, so that what fans read cannot drift from what the basket does. */
export function describeRule(rule: PriceRule, items: readonly NamedItem[]): string {
  if (rule.kind === 'bundle') {
    const parts = rule.parts.map((part) => showChoice(part, items, 'one')).join(', plus ');
    return `${showRoundPounds(rule.pricePence)} for ${parts}.`;
  }
  const minimum = rule.minimumSpendPence
    ? ` when you spend ${showRoundPounds(rule.minimumSpendPence)} or more on those items`
    : '';
  return `${showReward(rule)} ${showChoice(rule.items, items, 'all')}${minimum}.`;
}
