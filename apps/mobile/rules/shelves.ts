import {
  CATEGORY_NAMES,
  categorySchema,
  dealsFor,
  itemKey,
  type Allergen,
  type Category,
  type Deal,
  type Diet,
  type Menu,
  type MenuItem,
  type MenuOutlet,
} from '@arena/shared';

/** An item as Shop lists it: all of its sizes together. */
export interface Product {
  key: string;
  outlet: MenuOutlet;
  sizes: [MenuItem, ...MenuItem[]];
}

export interface Shelf {
  category: Category;
  title: string;
  products: Product[];
}

export interface DietaryNeeds {
  diets: Diet[];
  avoid: Allergen[];
}

export interface ShopFilter extends DietaryNeeds {
  search: string;
  deal: Deal | undefined;
}

const plain = (words: string): string =>
  words
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();

const suits = ({ diets }: MenuItem, diet: Diet): boolean =>
  diets.includes(diet) || (diet === 'vegetarian' && diets.includes('vegan'));

/** Allergens that are not stated never pass. */
const isFreeOf = ({ allergens }: MenuItem, allergen: Allergen): boolean =>
  allergens !== null && !allergens.includes(allergen);

const holdsWords = (text: string, search: string): boolean =>
  plain(search)
    .split(/\s+/)
    .every((word) => plain(text).includes(word));

const passes = (item: MenuItem, { search, diets, avoid, deal }: ShopFilter): boolean =>
  holdsWords(`${item.name} ${item.option} ${item.section} ${item.description}`, search) &&
  diets.every((diet) => suits(item, diet)) &&
  avoid.every((allergen) => isFreeOf(item, allergen)) &&
  (!deal || dealsFor(item, [deal]).length > 0);

/** "Cider" should find the cider before the lagers that share its section. */
function namesFirst(shelves: Shelf[], search: string): Shelf[] {
  const isNamed = ({ sizes }: Product): boolean => holdsWords(sizes[0].name, search);
  const lead = <T>(list: T[], leads: (one: T) => boolean): T[] => [
    ...list.filter(leads),
    ...list.filter((one) => !leads(one)),
  ];
  return lead(shelves, ({ products }) => products.some(isNamed)).map((shelf) => ({
    ...shelf,
    products: lead(shelf.products, isNamed),
  }));
}

/** Food, then drink, then merchandise. Within each, sections and items keep the menu's order. */
export function stockShelves(menu: Menu, filter: ShopFilter): Shelf[] {
  const shelves = new Map<string, Shelf>();
  const products = new Map<string, Product>();
  for (const item of menu.items) {
    const outlet = menu.outlets.find(({ id }) => id === item.outletId);
    if (!outlet || !passes(item, filter)) continue;
    const key = itemKey(item);
    if (products.get(key)?.sizes.push(item)) continue;
    const product: Product = { key, outlet, sizes: [item] };
    products.set(key, product);
    const title = item.section || CATEGORY_NAMES[item.category];
    const shelf = shelves.get(item.category + title) ?? { category: item.category, title, products: [] };
    shelf.products.push(product);
    shelves.set(item.category + title, shelf);
  }
  const inOrder = categorySchema.options.flatMap((category) =>
    [...shelves.values()].filter((shelf) => shelf.category === category),
  );
  return filter.search ? namesFirst(inOrder, filter.search) : inOrder;
}

/** Everything that any size contains, or null if one size does not say. */
export function allergensOf(sizes: readonly MenuItem[]): Allergen[] | null {
  if (sizes.some(({ allergens }) => allergens === null)) return null;
  return [...new Set(sizes.flatMap(({ allergens }) => allergens ?? []))];
}

/** The diets that every size suits. Vegan makes vegetarian go without saying. */
export function dietsOf(sizes: Product['sizes']): Diet[] {
  const shared = sizes[0].diets.filter((diet) => sizes.every((size) => suits(size, diet)));
  return shared.filter((diet) => diet !== 'vegetarian' || !shared.includes('vegan'));
}

const FEW_LEFT = 10;

export const fewLeftLabel = (stockLeft: number | null): string | null =>
  stockLeft !== null && stockLeft > 0 && stockLeft <= FEW_LEFT ? `Only ${stockLeft} left` : null;
