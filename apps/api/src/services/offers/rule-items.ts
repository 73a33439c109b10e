import { choicesOf, type NamedItem, type PriceRule } from '@arena/shared';
import type { Arena } from '../arena';

export const listedIds = (rules: PriceRule[]): string[] => [
  ...new Set(rules.flatMap(choicesOf).flatMap((choice) => choice.menuItemIds)),
];

/** The items that these rules list, less any that have left the menu. */
export async function namedItems(
  arena: Arena,
  rules: PriceRule[],
): Promise<(NamedItem & { venueId: string; ageRestricted: boolean })[]> {
  const ids = listedIds(rules);
  if (ids.length === 0) return [];
  return arena.db
    .selectFrom('menuItems as i')
    .innerJoin('outlets as o', 'o.id', 'i.outletId')
    .select(['i.id', 'i.name', 'i.ageRestricted', 'o.venueId'])
    .where('i.id', 'in', ids)
    .where('i.retired', '=', false)
    .orderBy('i.position')
    .execute();
}
