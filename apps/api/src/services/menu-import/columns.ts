import { MENU_COLUMNS, type ColumnMatch, type MenuColumn } from '@arena/shared';
import { headingKey } from '../spreadsheets/read-table';

/** What tills and people call each column, besides our own heading. The earlier name wins. */
const OTHER_HEADINGS: Record<MenuColumn, string[]> = {
  name: ['item name', 'product name', 'menu item', 'item', 'product', 'title'],
  price: [
    'price £',
    'price GBP',
    'price pence',
    'price inc VAT',
    'selling price',
    'retail price',
    'unit price',
  ],
  option: ['variation name', 'variation', 'variant name', 'variant', 'option', 'option 1 value', 'portion'],
  section: ['reporting category', 'category', 'menu group', 'product group', 'group', 'department'],
  sectionList: ['categories'],
  tillId: ['token', 'item id', 'product id', 'id', 'PLU', 'SKU'],
  description: ['item description', 'product description'],
  ageRestricted: ['contains alcohol', 'alcohol', 'alcoholic', 'is alcohol', '18+'],
  category: [],
  vatPercent: ['VAT', 'VAT percent', 'tax rate'],
  allergens: ['allergen', 'contains allergens'],
  diets: ['diet', 'dietary', 'dietary preferences'],
  calories: ['kcal', 'calorie count', 'calories kcal'],
  available: [],
  everyEvent: [],
  imageUrl: [],
  archived: ['deleted', 'discontinued'],
};

/** Matches the headings that are known. `chosen` overrules that, column by column. */
export function matchColumns(header: string[], chosen: ColumnMatch = {}): ColumnMatch {
  const keys = header.map(headingKey);
  const taken = Object.values(chosen);
  const columns = (Object.keys(MENU_COLUMNS) as MenuColumn[]).map((column) => {
    const choice = chosen[column];
    if (choice !== undefined) return [column, choice !== null && choice < header.length ? choice : null];
    const positions = [MENU_COLUMNS[column], ...OTHER_HEADINGS[column]].map((name) =>
      keys.indexOf(headingKey(name)),
    );
    return [column, positions.find((position) => position >= 0 && !taken.includes(position)) ?? null];
  });
  return Object.fromEntries(columns) as ColumnMatch;
}

export const missingColumns = (columns: ColumnMatch): MenuColumn[] =>
  (['name', 'price'] as const).filter((column) => typeof columns[column] !== 'number');
