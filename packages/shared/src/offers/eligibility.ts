import { sumOf } from '../core/money';
import type { Category } from '../shop/food-facts';
import type { Deal, ItemChoice, PriceRule } from './deal';

export interface DealLine {
  menuItemId: string;
  category: Category;
  ageRestricted: boolean;
  unitPricePence: number;
  qty: number;
}

export interface DealItem {
  id: string;
  category: Category;
  ageRestricted: boolean;
}

export const choicesOf = (rule: PriceRule): ItemChoice[] =>
  rule.kind === 'bundle' ? rule.parts : [rule.items];

export const isEmptyChoice = (choice: ItemChoice): boolean =>
  choice.menuItemIds.length + choice.categories.length === 0;

export const isChosen = (item: DealItem, choice: ItemChoice, rule: PriceRule): boolean =>
  (rule.includeAgeRestricted || !item.ageRestricted) &&
  (choice.categories.includes(item.category) || choice.menuItemIds.includes(item.id));

/** The deals that this item can be part of. */
export const dealsFor = (item: DealItem, deals: readonly Deal[]): Deal[] =>
  deals.filter(({ rule }) => choicesOf(rule).some((choice) => isChosen(item, choice, rule)));

/** A line of the basket, with its place in the lists that count units. */
export interface Stack extends DealLine, DealItem {
  at: number;
}

/** In a fixed order, so that no outcome depends on how the basket was filled. */
export const stacksOf = (lines: readonly DealLine[]): Stack[] =>
  [...lines]
    .sort((a, b) => b.unitPricePence - a.unitPricePence || (a.menuItemId < b.menuItemId ? -1 : 1))
    .map((line, at) => ({ ...line, id: line.menuItemId, at }));

export const spendOn = (stacks: readonly Stack[]): number =>
  sumOf(stacks, (stack) => stack.unitPricePence * stack.qty);
