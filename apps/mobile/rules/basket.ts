import {
  basketLimitProblem,
  canOrder,
  showItemName,
  showPounds,
  type BasketLine,
  type Menu,
  type MenuItem,
} from '@arena/shared';

/** The name and price are as the fan last saw them, so that a change can be put into words. */
export interface DraftLine {
  menuItemId: string;
  name: string;
  pricePence: number;
  qty: number;
}

export const toDraftLine = (item: MenuItem, qty: number): DraftLine => ({
  menuItemId: item.id,
  name: showItemName(item),
  pricePence: item.pricePence,
  qty,
});

export const qtyOf = (lines: readonly DraftLine[], menuItemId: string): number =>
  lines.find((line) => line.menuItemId === menuItemId)?.qty ?? 0;

export const withItems = (lines: readonly DraftLine[], menu: Menu): BasketLine[] =>
  lines.flatMap(({ menuItemId, qty }) => {
    const item = menu.items.find(({ id }) => id === menuItemId);
    return item ? [{ item, qty }] : [];
  });

/** A line keeps its place, and leaves at 0. */
export function withLine(lines: readonly DraftLine[], line: DraftLine): DraftLine[] {
  const placed = qtyOf(lines, line.menuItemId)
    ? lines.map((old) => (old.menuItemId === line.menuItemId ? line : old))
    : [...lines, line];
  return placed.filter(({ qty }) => qty > 0);
}

/** Why the basket cannot hold `qty` of this item, or null. */
export function qtyProblem(
  lines: readonly DraftLine[],
  menu: Menu,
  item: MenuItem,
  qty: number,
): string | null {
  if (qty <= qtyOf(lines, item.id)) return null;
  const name = showItemName(item);
  if (!canOrder(item)) return `${name} is sold out.`;
  if (item.stockLeft !== null && qty > item.stockLeft) return `Only ${item.stockLeft} of ${name} left.`;
  return basketLimitProblem(withItems(withLine(lines, toDraftLine(item, qty)), menu));
}

/** Brings lines up to date with the menu, and says what that changed. */
export function matchMenu(
  lines: readonly DraftLine[],
  menu: Menu,
): { lines: DraftLine[]; changes: string[] } {
  const changes: string[] = [];
  const kept = lines.flatMap((line) => {
    const item = menu.items.find(({ id }) => id === line.menuItemId);
    if (!item || !canOrder(item)) {
      changes.push(`${line.name} is no longer available, so it was removed from your basket.`);
      return [];
    }
    const qty = Math.min(line.qty, item.stockLeft ?? Infinity);
    if (qty < line.qty) changes.push(`Only ${qty} of ${line.name} left, so your basket now has ${qty}.`);
    if (item.pricePence !== line.pricePence)
      changes.push(
        `${line.name} is now ${showPounds(item.pricePence)}. It was ${showPounds(line.pricePence)}.`,
      );
    return [toDraftLine(item, qty)];
  });
  return { lines: kept, changes };
}
