import { z } from 'zod';

export const categorySchema = z.enum(['food', 'drink', 'merch']);
export type Category = z.output<typeof categorySchema>;
export const CATEGORY_NAMES: Record<Category, string> = {
  food: 'Food',
  drink: 'Drink',
  merch: 'Merchandise',
};

/** The 14 that UK law lists. */
export const ALLERGEN_NAMES = {
  celery: 'Celery',
  gluten: 'Gluten',
  crustaceans: 'Crustaceans',
  eggs: 'Eggs',
  fish: 'Fish',
  lupin: 'Lupin',
  milk: 'Milk',
  molluscs: 'Molluscs',
  mustard: 'Mustard',
  tree_nuts: 'Tree nuts',
  peanuts: 'Peanuts',
  sesame: 'Sesame',
  soya: 'Soya',
  sulphites: 'Sulphites',
} as const;
export type Allergen = keyof typeof ALLERGEN_NAMES;
export const allergenSchema = z.enum(Object.keys(ALLERGEN_NAMES) as Allergen[]);

/** Null means "not stated", which must never read as "none". */
export const allergensSchema = z.array(allergenSchema).max(14).nullable();

export function showAllergens(allergens: readonly Allergen[] | null): string {
  if (!allergens) return 'Allergens not stated';
  if (allergens.length === 0) return 'None of the 14 allergens';
  return `Contains ${allergens.map((allergen) => ALLERGEN_NAMES[allergen].toLowerCase()).join(', ')}`;
}

export const DIET_NAMES = { vegetarian: 'Vegetarian', vegan: 'Vegan', halal: 'Halal' } as const;
export type Diet = keyof typeof DIET_NAMES;
export const dietSchema = z.enum(Object.keys(DIET_NAMES) as Diet[]);
