import {
  categorySchema,
  menuColumnSchema,
  sectionChoiceSchema,
  type ColumnMatch,
  type SectionChoice,
} from '@arena/shared';
import type { Arena } from '../services/arena';
import { headingKey } from '../services/spreadsheets/read-table';
import { SetupProblem } from '../settings';

/** "price=Sell at" */
export function parseColumns(options: string[], header: string[]): ColumnMatch {
  const pairs = options.map((option) => {
    const [field, ...heading] = option.split('=');
    const column = menuColumnSchema.safeParse(field).data;
    if (!column)
      throw new SetupProblem(`--column ${option}: start with one of ${menuColumnSchema.options.join(', ')}.`);
    const position = header.map(headingKey).indexOf(headingKey(heading.join('=')));
    if (position < 0) throw new SetupProblem(`--column ${option}: the file has no such heading.`);
    return [column, position];
  });
  return Object.fromEntries(pairs) as ColumnMatch;
}

/** "Beer=drink,20,18+", where each of the three may be left out. */
export function parseSections(options: string[], known: string[]): SectionChoice[] {
  return options.map((option) => {
    const [, given = option, settings = ''] = /^(.*)=(.*)$/.exec(option) ?? [];
    const name = known.find((section) => section.toLowerCase() === given.toLowerCase());
    if (name === undefined) throw new SetupProblem(`--section ${option}: the file has no such section.`);
    const choice: SectionChoice = { name, category: null, vatPercent: null, ageRestricted: null };
    for (const word of settings.split(',').map((part) => part.trim().toLowerCase())) {
      const category = categorySchema.safeParse(word).data;
      if (category) choice.category = category;
      else if (word === '18+' || word === 'any-age') choice.ageRestricted = word === '18+';
      else choice.vatPercent = Number(word.replace(/%$/, '') || NaN);
      if (!sectionChoiceSchema.safeParse(choice).success)
        throw new SetupProblem(
          `--section ${option}: use food, drink or merch; a VAT rate; and 18+ or any-age.`,
        );
    }
    return choice;
  });
}

/** By its name or its lane. */
export async function findOutletId(
  arena: Arena,
  wanted: { outlet?: string; venue?: string },
): Promise<string> {
  const outlets = await arena.db
    .selectFrom('outlets as o')
    .innerJoin('venues as v', 'v.id', 'o.venueId')
    .select(['o.id', 'o.name', 'o.laneCode', 'v.name as venue'])
    .where('o.retired', '=', false)
    .orderBy('v.name')
    .orderBy('o.laneCode')
    .execute();
  const same = (a: string, b = ''): boolean => a.toLowerCase() === b.toLowerCase();
  const matches = outlets.filter(
    ({ name, laneCode, venue }) =>
      (same(name, wanted.outlet) || same(laneCode, wanted.outlet)) && same(venue, wanted.venue ?? venue),
  );
  if (matches.length === 1) return matches[0]!.id;
  if (outlets.length === 0) throw new SetupProblem('There are no outlets yet. Add one in the console first.');
  const choices = outlets.map(({ name, venue }) => `  --outlet "${name}" --venue "${venue}"`);
  throw new SetupProblem(`Say which outlet the menu is for:\n${choices.join('\n')}`);
}
