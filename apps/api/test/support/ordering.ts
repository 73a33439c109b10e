import { randomUUID } from 'node:crypto';
import {
  getCheckout,
  getMenu,
  payCheckout,
  placeCheckout,
  priceBasket,
  usableDeals,
  type Checkout,
  type CheckoutRequest,
} from '@arena/shared';
import { readMenu } from '../../src/services/shop/menu';
import { usedUpOfferIds } from '../../src/services/shop/own-limits';
import type { Person, TestArena } from './harness';

type Item = { id: string };
/** Items, each alone or with a quantity. */
export type Basket = (Item | [Item, number])[];

export const creditOf = async (t: TestArena, fan: Person) =>
  (await t.db.selectFrom('users').select('creditPence').where('id', '=', fan.id).executeTakeFirstOrThrow())
    .creditPence;

/** Test data goes straight into the database and the clock stands still, so the cached menu is dropped first. */
export function freshMenu(t: TestArena, night: { event: Item }) {
  readMenu.forget(t.arena, night.event.id);
  return t.guest.call(getMenu, { params: { eventId: night.event.id } });
}

/** What the app would send for this basket: priced from the menu, for each outlet's last slot. */
export async function requestFor(
  t: TestArena,
  fan: Person,
  night: { event: Item },
  basket: Basket,
  changes: Partial<CheckoutRequest> = {},
) {
  const menu = await freshMenu(t, night);
  const lines = basket
    .map((entry) => (Array.isArray(entry) ? entry : ([entry, 1] as const)))
    .map(([{ id }, qty]) => ({ item: menu.items.find((item) => item.id === id)!, qty }));
  const { creditUsedPence, toPayPence } = priceBasket(lines, {
    deals: usableDeals(menu.deals, await usedUpOfferIds(t.arena, fan.id), t.clock.now()),
    creditPence: await creditOf(t, fan),
    minimumChargePence: menu.minimumChargePence,
  });
  return {
    idempotencyKey: randomUUID(),
    eventId: menu.eventId,
    lines: lines.map(({ item, qty }) => ({ menuItemId: item.id, qty })),
    slotIds: menu.outlets
      .filter(({ id }) => lines.some(({ item }) => item.outletId === id))
      .map(({ slots }) => slots.at(-1)!.id),
    ageConfirmed: true,
    shown: { creditUsedPence, toPayPence },
    ...changes,
  };
}

export const checkOut = async (...[t, fan, ...rest]: Parameters<typeof requestFor>) =>
  fan.call(placeCheckout, { body: await requestFor(t, fan, ...rest) });

/** Posts a token as the payment page does. With null it only asks for progress. */
export function pay(t: TestArena, checkout: Checkout, token: string | null = 'success') {
  const secret = checkout.paymentPath!.split('/').at(-1)!;
  return t.guest.call(payCheckout, {
    params: { id: checkout.id, secret },
    body: { token: token ?? undefined },
  });
}

export const reread = (fan: Person, checkout: Checkout) =>
  fan.call(getCheckout, { params: { id: checkout.id } });

/** Checks out and pays, and returns the paid checkout. */
export async function buy(...[t, fan, ...rest]: Parameters<typeof requestFor>) {
  const checkout = await checkOut(t, fan, ...rest);
  if (checkout.paymentPath) await pay(t, checkout);
  return reread(fan, checkout);
}
