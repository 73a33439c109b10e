import { randomUUID } from 'node:crypto';
import { changeCredit, getMenu, getProfile, showItemName, watchOrders } from '@arena/shared';
import type { Page } from '@playwright/test';
import { expect, type Demo, type Person } from '../support';

/** £7.00 and £15.00, and no offer touches either. */
export const DRINK = 'Blueberry Ice Cooler';
export const SHIRT = 'Arena Logo T-shirt';

export const button = (page: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

export const ordersOf = async (fan: Person) => (await fan.call(watchOrders, { query: {} })).value;
export const creditOf = async (fan: Person) => (await fan.call(getProfile)).creditPence;

export async function fanWithCredit(demo: Demo, amountPence: number) {
  const fan = await demo.newFan();
  await demo.editor.call(changeCredit, {
    params: { id: fan.id },
    body: { idempotencyKey: randomUUID(), direction: 'grant', amountPence, reason: 'Welcome credit' },
  });
  return fan;
}

export async function menuItem(demo: Demo, name: string) {
  const { items } = await demo.guest.call(getMenu, { params: { eventId: demo.concert.id } });
  return items.find((item) => showItemName(item) === name);
}

/** From Shop: adds items that have one size, and opens the basket. */
export async function fillBasket(page: Page, ...names: string[]) {
  for (const name of names) {
    await page.getByLabel('Search the menu').fill(name);
    await button(page, `Add ${name}`).click();
  }
  await button(page, /^View basket/).click();
}

export async function payWith(page: Page, card = 'Pay with test card') {
  await button(page, /^Pay £/).click();
  await button(page, card).click();
}

export const expectState = (page: Page, state: string) =>
  expect(page.getByTestId('order-state')).toContainText(state);
