import { menuItemRecords, type SectionChoice } from '@arena/shared';
import { guessSection } from './guess-section';
import { isPlainSize, nameKey, sizeKey, type ItemFacts, type MenuRow } from './read-menu-file';

export type SavedItem = ItemFacts & { id: string };

/** One item as it is, and as it will be. */
export interface Merged {
  row: number | null;
  before: SavedItem | null;
  after: ItemFacts;
}

const factsSchema = menuItemRecords.input.omit({ outletId: true });

/** By the till's id where there is one, else by name and size. An item that was typed in takes its id from the file. */
function matchRows(rows: MenuRow[], menu: SavedItem[]): (SavedItem | undefined)[] {
  const byTillId = new Map(menu.map((item) => [item.tillId, item]));
  const matches = rows.map((row) => (row.tillId ? byTillId.get(row.tillId) : undefined));
  const unmatched = new Map(
    menu.filter((item) => !matches.includes(item)).map((item) => [item, sizeKey(item)]),
  );
  return rows.map((row, index) => {
    if (matches[index]) return matches[index];
    const key = sizeKey(row);
    for (const [item, itemsKey] of unmatched) {
      if (itemsKey === key && !(row.tillId && item.tillId) && unmatched.delete(item)) return item;
    }
  });
}

/** Lays the file over the menu. The result has every item that the outlet will have, the file's rows first. */
export function mergeMenu(rows: MenuRow[], menu: SavedItem[], choices: SectionChoice[]): Merged[] {
  const matches = matchRows(rows, menu);
  const chosen = new Map(choices.map((choice) => [choice.name, choice]));
  const sized = new Set(
    [...rows, ...menu].filter((item) => !isPlainSize(item)).map(({ name }) => nameKey(name)),
  );
  const markedSections = new Set(rows.filter((row) => row.ageRestricted).map((row) => row.section));

  const merged: Merged[] = rows.map(({ row, ...given }, index) => {
    const before = matches[index] ?? null;
    const stated = Object.fromEntries(Object.entries(given).filter(([, value]) => value !== undefined));
    const section = given.section ?? before?.section ?? '';
    const guess = guessSection(section);
    const own = factsSchema.parse({ category: guess.category, ...before, ...stated });
    const choice = chosen.get(section);
    // A till's "No" is often just its default, so it never lifts a restriction. Only the editor does.
    const restricted = before?.ageRestricted ?? (guess.ageRestricted && !markedSections.has(section));
    const isOnlySize = !sized.has(nameKey(own.name));
    const after = {
      ...own,
      option: isOnlySize ? (before && isPlainSize(before) ? before.option : '') : own.option,
      category: choice?.category ?? own.category,
      vatPercent: choice?.vatPercent ?? own.vatPercent,
      ageRestricted: given.ageRestricted || (choice?.ageRestricted ?? restricted),
    };
    return { row, before, after };
  });
  for (const item of menu)
    if (!matches.includes(item)) merged.push({ row: null, before: item, after: factsSchema.parse(item) });

  const restrictedNames = new Set(
    merged.filter(({ after }) => after.ageRestricted).map(({ after }) => after.name),
  );
  for (const { after } of merged) after.ageRestricted = restrictedNames.has(after.name);
  return merged;
}
