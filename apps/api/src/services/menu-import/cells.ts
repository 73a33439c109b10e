import {
  ALLERGEN_NAMES,
  CATEGORY_NAMES,
  DIET_NAMES,
  LIMITS,
  showPounds,
  type Allergen,
  type Category,
  type Diet,
} from '@arena/shared';
import { headingKey } from '../spreadsheets/read-table';

/** A cell that cannot be read. The message finishes a sentence that starts with the item's name. */
export class BadCell extends Error {}

export const shorten = (text: string, length = 60): string =>
  text.length > length ? `${text.slice(0, length - 1)}…` : text;

export const quote = (cell: string): string => `“${shorten(cell)}”`;

function refuse(message: string): never {
  throw new BadCell(message);
}

const NO_FIXED_PRICE = /^(|[-–—]|variable|varies|open( price)?|market price|poa|tb[ac]|n\/a|null)$/i;

export function readPence(cell: string, inPence: boolean): number {
  if (NO_FIXED_PRICE.test(cell)) refuse('has no fixed price');
  if (/[$€]|USD|EUR/i.test(cell)) refuse(`has a price, ${quote(cell)}, that is not in pounds`);
  const [, whole, fraction = '', p] =
    /^(\d*)(?:[.,](\d+))?(p?)$/i.exec(cell.normalize('NFKC').replace(/£|GBP/gi, '').trim()) ?? [];
  if (!whole && !fraction) refuse(`has a price, ${quote(cell)}, that is not an amount such as 6.50`);
  if (fraction.length === 3)
    refuse(`has a price, ${quote(cell)}, that could be read two ways. Give it two decimal places`);
  const pence =
    Number(`${whole}.${fraction}`) * ((inPence || p) && !fraction && !cell.includes('£') ? 1 : 100);
  // A spreadsheet may write 5.95 as 5.9500000000000002.
  if (Math.abs(pence - Math.round(pence)) > 1e-3) refuse(`has a price, ${quote(cell)}, with part of a penny`);
  if (pence > LIMITS.pricePence) refuse(`costs more than the limit of ${showPounds(LIMITS.pricePence)}`);
  return Math.round(pence);
}

export function readYesNo(cell: string, heading: string): boolean {
  if (/^(y|yes|true|1|x|✓|✔)$/i.test(cell)) return true;
  if (/^(n|no|false|0|-)$/i.test(cell)) return false;
  return refuse(`has ${quote(cell)} under ${quote(heading)}, where Yes or No is needed`);
}

const VAT_WORDS = new Map([
  ['standard', 20],
  ['reduced', 5],
  ['zero', 0],
  ['exempt', 0],
]);

export function readVat(cell: string): number {
  const rate =
    VAT_WORDS.get(cell.toLowerCase()) ??
    Number(/^\d+([.,]\d\d?)?(?=\s*%?$)/.exec(cell)?.[0].replace(',', '.'));
  // A spreadsheet holds 20% as 0.2, and no real rate is under 1%.
  if (rate < 1 && !cell.endsWith('%')) return Math.round(rate * 100);
  return rate <= 100 ? rate : refuse(`has a VAT rate, ${quote(cell)}, that is not a percentage such as 20`);
}

/** Finds a key by itself, by its name, or by another word for it. */
function lookUp<K extends string>(names: Record<K, string>, more: Record<string, K> = {}) {
  const own = (Object.keys(names) as K[]).flatMap((key) => [[key, key] as const, [names[key], key] as const]);
  const byWord = new Map([...own, ...Object.entries(more)].map(([word, key]) => [headingKey(word), key]));
  return (word: string): K | undefined => byWord.get(headingKey(word));
}

const categoryOf = lookUp<Category>(CATEGORY_NAMES, { drinks: 'drink' });
const dietOf = lookUp<Diet>(DIET_NAMES, { v: 'vegetarian', veggie: 'vegetarian', vg: 'vegan', ve: 'vegan' });
const allergenOf = lookUp<Allergen>(ALLERGEN_NAMES, {
  wheat: 'gluten',
  barley: 'gluten',
  'cereals containing gluten': 'gluten',
  egg: 'eggs',
  dairy: 'milk',
  peanut: 'peanuts',
  soy: 'soya',
  soybeans: 'soya',
  sulfites: 'sulphites',
  'sulphur dioxide': 'sulphites',
});

export const readCategory = (cell: string): Category =>
  categoryOf(cell) ?? refuse(`is of the kind ${quote(cell)}, where food, drink or merchandise is needed`);

function readList<K>(cell: string, find: (word: string) => K | undefined, what: string): K[] {
  if (/^none$/i.test(cell)) return [];
  const words = cell
    .split(/[,;/|&\n]| and /)
    .map((word) => word.trim())
    .filter(Boolean);
  if (words.length === 0) refuse(`lists no ${what} that is known`);
  return [
    ...new Set(
      words.map((word) => find(word) ?? refuse(`lists ${quote(word)}, which is not a known ${what}`)),
    ),
  ];
}

export const readAllergens = (cell: string): Allergen[] | null =>
  /^not stated$/i.test(cell) ? null : readList(cell, allergenOf, 'allergen');

export const readDiets = (cell: string): Diet[] => readList(cell, dietOf, 'diet');

export function readCalories(cell: string): number {
  const figure = /^(\d[,. ]?\d{3}|\d{1,3})(?:\.00?)?\s*(?:kcal)?$/i.exec(cell.normalize('NFKC'))?.[1];
  return Number((figure ?? refuse(`has ${quote(cell)} for its calories`)).replace(/\D/, ''));
}

/** Square writes "Drinks > Beer (2I7RGOAKS7B3EZAWQDGIRNHS)" for the section Beer. */
export const readTillSection = (cell: string): string =>
  cell
    .replace(/ \([A-Z0-9]{20,}\)/g, '')
    .split(' > ')
    .at(-1)!
    .trim();
