import type { Category } from '@arena/shared';

const anyOf = (words: string): RegExp => new RegExp(`\\b(${words.replaceAll(' ', '|')})s?\\b`, 'i');

const ALCOHOL = anyOf(
  'alcohol alcoholic beer lager ale stout cider wine spirit cocktail draught draft shot gin vodka rum whiske?y prosecco champagne',
);
const NO_ALCOHOL = /\b(non|no)[- ]?alcohol|alcohol[- ]free/i;
const DRINK = anyOf('drink beverage coffee tea juice water soft soda mixer smoothie shake mocktail');
const MERCH = anyOf(
  'merch merchandise clothing apparel shirt jersey hoodie hat kit souvenir gift programme poster',
);

/** A first guess from a section's name, for the editor to confirm. */
export function guessSection(name: string): { category: Category; ageRestricted: boolean } {
  const category = MERCH.test(name) ? 'merch' : ALCOHOL.test(name) || DRINK.test(name) ? 'drink' : 'food';
  return { category, ageRestricted: category === 'drink' && ALCOHOL.test(name) && !NO_ALCOHOL.test(name) };
}
