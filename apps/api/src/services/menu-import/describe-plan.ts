import { MENU_COLUMNS, showItemName, type ImportPlan, type PlannedItem, type RowNote } from '@arena/shared';
import { digest } from '../secrets';
import { plainText } from '../spreadsheets/read-table';
import { quote, shorten } from './cells';
import { EXPORTED_COLUMNS, itemCells } from './item-cells';
import type { Merged } from './merge-menu';
import { sizeKey, type MenuRows } from './read-menu-file';

export function changesIn({ before, after }: Merged): PlannedItem['changes'] {
  if (!before) return [];
  const [was, will] = [itemCells(before), itemCells(after)];
  return EXPORTED_COLUMNS.filter((column) => plainText(was[column]) !== plainText(will[column])).map(
    (column) => {
      const show = (cell: string): string => (column === 'price' ? `£${cell}` : shorten(cell, 120));
      return { what: MENU_COLUMNS[column], from: show(was[column]), to: show(will[column]) };
    },
  );
}

function describeItem(merged: Merged): PlannedItem {
  const { section, pricePence, ageRestricted } = merged.after;
  const changes = changesIn(merged);
  const action = !merged.before ? 'add' : changes.length > 0 ? 'change' : 'same';
  return {
    row: merged.row,
    action,
    label: showItemName(merged.after),
    section,
    pricePence,
    ageRestricted,
    changes,
  };
}

function describeSections(merged: Merged[]): ImportPlan['sections'] {
  const items = merged.filter(({ row }) => row !== null).map(({ after }) => after);
  return [...new Set(items.map(({ section }) => section))].map((name) => {
    const own = items.filter(({ section }) => section === name);
    const shared = <K extends keyof Merged['after']>(key: K): Merged['after'][K] | null =>
      own.every((item) => item[key] === own[0]![key]) ? own[0]![key] : null;
    return {
      name,
      rows: own.length,
      examples: [...new Set(own.map((item) => item.name))].slice(0, 3),
      category: shared('category'),
      vatPercent: shared('vatPercent'),
      ageRestricted: shared('ageRestricted'),
    };
  });
}

/** Items that fans could not tell apart. */
function twinWarnings(merged: Merged[]): RowNote[] {
  const firstRows = new Map<string, number | null>();
  return merged.flatMap(({ row, after }) => {
    const key = sizeKey(after);
    const first = firstRows.get(key);
    if (first === undefined) firstRows.set(key, row);
    if (typeof first !== 'number') return [];
    const other = row === null ? 'an item already on the menu' : `row ${first}`;
    const reason = `${quote(showItemName(after))} has the same name and size as ${other}, under another till id. Fans will see both until one is deleted.`;
    return [{ row: row ?? first, reason }];
  });
}

export function describePlan(merged: Merged[], { skipped, warnings }: MenuRows): ImportPlan {
  const all = merged.map(describeItem);
  const isLeftAlone = ({ row, action }: PlannedItem): boolean => row === null && action === 'same';
  return {
    tag: digest(JSON.stringify(merged.map(({ before, after }) => [before && itemCells(before), after]))),
    sections: describeSections(merged),
    items: all.filter((item) => !isLeftAlone(item)),
    skipped,
    warnings: [...warnings, ...twinWarnings(merged)].sort((a, b) => a.row - b.row),
    leftAlone: all.filter(isLeftAlone).map(({ label }) => label),
  };
}
