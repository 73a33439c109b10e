import type { Page } from '@playwright/test';
import { expect, shownText, test } from '../support';
import { button, creditOf, DRINK, expectState, fanWithCredit, fillBasket, ordersOf } from './steps';

const cutOff = (page: Page) => page.route('**/api/**', (route) => route.abort());

/** The server gets Pay, and from then on the phone hears nothing. */
async function payAndLoseReply(page: Page, label: string) {
  await cutOff(page);
  await page.route('**/api/checkouts', (route) => route.fetch().then(() => route.abort()));
  await page.reload();
  await button(page, label).click();
  await expect(shownText(page, /cannot charge you twice/)).toBeVisible();
}

async function restartWithSignal(page: Page) {
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/app/');
}

test('the reply to Pay is lost and the app restarts: one order, one charge', async ({ demo, openApp }) => {
  const fan = await demo.newFan();
  const page = await openApp({ as: fan, event: demo.concert, path: 'shop' });
  await fillBasket(page, DRINK);
  await payAndLoseReply(page, 'Pay £7.00');
  await restartWithSignal(page);
  await button(page, 'Continue to payment').click();
  await button(page, 'Pay with test card').click();
  await expectState(page, 'Paid');
  expect(await ordersOf(fan)).toMatchObject([{ state: 'paid', paidPence: 700 }]);
});

test('an order paid by credit whose reply is lost is found after a restart, and not placed again', async ({
  demo,
  openApp,
}) => {
  const fan = await fanWithCredit(demo, 2000);
  const page = await openApp({ as: fan, event: demo.concert, path: 'shop' });
  await fillBasket(page, DRINK);
  await expect(button(page, 'Place order')).toBeVisible();
  await payAndLoseReply(page, 'Place order');
  await restartWithSignal(page);
  await expectState(page, 'Paid');
  expect(await ordersOf(fan)).toHaveLength(1);
  expect(await creditOf(fan)).toBe(1300);
  await page.goto('/app/basket');
  await expect(shownText(page, 'Your basket is empty')).toBeVisible();
});

test('with no network after a restart, the ticket opens and the basket still fills', async ({
  demo,
  openApp,
}) => {
  const fan = await demo.newFan();
  const [order] = (await demo.buy(fan, demo.concert, { [DRINK]: 1 })).orders;
  const page = await openApp({ as: fan, event: demo.concert });
  await expect(button(page, /Same again/)).toBeVisible();
  await cutOff(page);
  await page.reload();
  await shownText(page, order.collectionCode).click();
  await expect(page.getByTestId('collection-code')).toHaveText(order.collectionCode);
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  await expect(shownText(page, /You're offline/)).toBeVisible();

  await page.goto('/app/shop');
  await expect(shownText(page, /You're offline/)).toBeVisible();
  await page.getByLabel('Search the menu').fill(DRINK);
  await button(page, `Add ${DRINK}`).click();
  await expect(shownText(page, `You're offline. ${DRINK} is saved in your basket.`)).toBeVisible();
  await expect(button(page, 'View basket, 1 item, £7.00')).toBeVisible();
});

test('when requests hang, Pay shows a spinner and then a retry, and the basket and the code are kept', async ({
  demo,
  openApp,
}) => {
  const fan = await demo.newFan();
  const [order] = (await demo.buy(fan, demo.concert, { [DRINK]: 1 })).orders;
  const page = await openApp({ as: fan, event: demo.concert });
  await button(page, /Same again/).click();
  await page.route('**/api/**', () => {});
  await button(page, 'Pay £7.00').click();
  await expect(button(page, 'Pay £7.00')).toHaveAttribute('aria-busy', 'true');
  await expect(shownText(page, /The arena did not answer/)).toBeVisible({ timeout: 30_000 });
  await expect(button(page, 'Pay £7.00')).toBeEnabled();
  await page.goto(`/app/orders/${order.id}`);
  await expect(page.getByTestId('collection-code')).toHaveText(order.collectionCode);

  await restartWithSignal(page);
  await page.getByRole('alert').getByText('Your order was not placed').click();
  await button(page, 'Pay £7.00').click();
  await expect(button(page, 'Pay with test card')).toBeVisible();
  expect(await ordersOf(fan)).toHaveLength(2);
});
