import { ALLERGEN_NAMES, CATEGORY_NAMES, DIET_NAMES, menuColumnSchema, type MenuColumn } from '@arena/shared';
import type { ItemFacts } from './read-menu-file';

const yesNo = (value: boolean): string => (value ? 'Yes' : 'No');
const list = (names: string[]): string => names.sort().join(', ') || 'None';

type Exported = Exclude<MenuColumn, 'archived' | 'sectionList'>;

export const EXPORTED_COLUMNS = menuColumnSchema.options.filter(
  (column): column is Exported => column !== 'archived' && column !== 'sectionList',
);

/** An item as an export writes it, and as a preview compares it. */
export const itemCells = (item: ItemFacts): Record<Exported, string> => ({
  name: item.name,
  option: item.option,
  price: (item.pricePence / 100).toFixed(2),
  section: item.section,
  category: CATEGORY_NAMES[item.category],
  vatPercent: `${item.vatPercent}%`,
  ageRestricted: yesNo(item.ageRestricted),
  description: item.description,
  allergens: item.allergens ? list(item.allergens.map((allergen) => ALLERGEN_NAMES[allergen])) : 'Not stated',
  diets: list(item.diets.map((diet) => DIET_NAMES[diet])),
  calories: String(item.calories ?? ''),
  available: yesNo(item.available),
  everyEvent: yesNo(item.everyEvent),
  imageUrl: item.imageUrl ?? '',
  tillId: item.tillId ?? '',
});
