import {
  basketLimitProblem,
  showItemName,
  type Checkout,
  type Menu,
  type MenuItem,
  type OrderLine,
} from '@arena/shared';
import {
  matchMenu,
  qtyOf,
  qtyProblem,
  toDraftLine,
  withItems,
  withLine,
  type DraftLine,
} from '../rules/basket';
import { onSignOut, savedStore } from './frame/saved-store';
import { useToken } from './frame/token';

export interface Basket {
  lines: DraftLine[];
  /** By outlet. An outlet with none gets its earliest open slot. */
  slotIds: Record<string, string>;
  ageConfirmed: boolean;
  /** What has changed that the fan did not change, until they dismiss it. */
  changes: string[];
}

const EMPTY: Basket = { lines: [], slotIds: {}, ageConfirmed: false, changes: [] };

/** Each event keeps its own. A guest has them too. */
export const useBaskets = savedStore('baskets', { byEvent: {} as Record<string, Basket> });

// A session that the server ended keeps the basket for when they sign in again.
onSignOut(() => {
  if (!useToken.getState().refused) useBaskets.setState({ byEvent: {} });
});

export const useBasket = (eventId: string): Basket => useBaskets(({ byEvent }) => byEvent[eventId] ?? EMPTY);

export const readBasket = (eventId: string): Basket => useBaskets.getState().byEvent[eventId] ?? EMPTY;

function edit(eventId: string, change: Partial<Basket>): void {
  const edited = { ...readBasket(eventId), ...change };
  const basket = edited.lines.length > 0 ? edited : { ...EMPTY, changes: edited.changes };
  useBaskets.setState(({ byEvent }) => ({ byEvent: { ...byEvent, [eventId]: basket } }));
}

/** Returns why not, or null once it is done. */
export function changeQty(menu: Menu, item: MenuItem, by: number): string | null {
  const { lines } = readBasket(menu.eventId);
  const qty = qtyOf(lines, item.id) + by;
  const problem = qtyProblem(lines, menu, item, qty);
  if (!problem) edit(menu.eventId, { lines: withLine(lines, toDraftLine(item, qty)) });
  return problem;
}

export const chooseSlot = (eventId: string, outletId: string, slotId: string): void =>
  edit(eventId, { slotIds: { ...readBasket(eventId).slotIds, [outletId]: slotId } });

export const confirmAge = (eventId: string, ageConfirmed: boolean): void => edit(eventId, { ageConfirmed });

export const noteChanges = (eventId: string, changes: string[]): void =>
  edit(eventId, { changes: [...new Set([...readBasket(eventId).changes, ...changes])] });

export const dismissChanges = (eventId: string): void => edit(eventId, { changes: [] });

export function matchBasketToMenu(menu: Menu): void {
  const { lines, changes } = matchMenu(readBasket(menu.eventId).lines, menu);
  if (changes.length === 0) return;
  edit(menu.eventId, { lines });
  noteChanges(menu.eventId, changes);
}

/** Takes out what was paid for, and leaves anything added since. */
export function removePaidLines({ eventId, orders }: Checkout): void {
  const paid = orders.flatMap((order) => order.lines);
  const lines = readBasket(eventId).lines.map((line) => ({
    ...line,
    qty: line.qty - (paid.find(({ menuItemId }) => menuItemId === line.menuItemId)?.qty ?? 0),
  }));
  edit(eventId, { ...EMPTY, lines: lines.filter(({ qty }) => qty > 0) });
}

/** Tops the basket up to hold these lines, so that asking twice does not double it. */
export function repeatLines(menu: Menu, wanted: readonly OrderLine[]): void {
  let { lines } = readBasket(menu.eventId);
  const problems: string[] = [];
  for (const line of wanted) {
    if (line.qty <= qtyOf(lines, line.menuItemId)) continue;
    const { menuItemId, unitPricePence: pricePence, qty } = line;
    const fuller = withLine(lines, { menuItemId, name: showItemName(line), pricePence, qty });
    const problem = basketLimitProblem(withItems(fuller, menu));
    if (problem) problems.push(problem);
    else lines = fuller;
  }
  edit(menu.eventId, { lines, changes: [...new Set(problems)] });
}
