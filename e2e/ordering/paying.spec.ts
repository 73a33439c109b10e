import { markSoldOut, menuItemRecords, watchLaneQueue } from '@arena/shared';
import { expect, expectAccessible, newCredentials, shownText, test } from '../support';
import {
  button,
  creditOf,
  DRINK,
  expectState,
  fanWithCredit,
  fillBasket,
  menuItem,
  ordersOf,
  payWith,
  SHIRT,
} from './steps';

test('acceptance 3: 500p of credit on a 700p drink and a 1500p shirt leaves 1700p to pay', async ({
  demo,
  openApp,
}) => {
  const fan = await fanWithCredit(demo, 500);
  const page = await openApp({ as: fan, event: demo.concert, path: 'shop' });
  await expect(shownText(page, 'Cheeseburger')).toBeVisible();
  await expectAccessible(page);
  await fillBasket(page, DRINK, SHIRT);
  await expect(page.getByTestId('Subtotal')).toContainText('£22.00');
  await expect(page.getByTestId('Credit used')).toContainText('£5.00');
  await expect(page.getByTestId('To pay')).toContainText('£17.00');
  await expectAccessible(page);

  await payWith(page, 'Card that asks for a challenge');
  await button(page, 'Approve').click();
  await expectState(page, 'Paid');
  for (const order of await ordersOf(fan)) {
    await page.getByRole('radio', { name: `Lane ${order.laneCode}` }).click();
    await expect(page.getByTestId('collection-code')).toHaveText(order.collectionCode);
  }
  expect((await ordersOf(fan)).map((order) => order.paidPence).sort((a, b) => a - b)).toEqual([200, 1500]);
  expect(await creditOf(fan)).toBe(0);
  await expectAccessible(page);
});

test('acceptance 4: when the lane marks an order ready, the fan is told and sees Ready with the code', async ({
  demo,
  openApp,
}) => {
  const page = await openApp({ as: await demo.newFan(), event: demo.concert, path: 'shop' });
  await fillBasket(page, DRINK);
  await payWith(page);
  const code = await page.getByTestId('collection-code').innerText();

  const lane = await openApp({ as: demo.lane, event: demo.concert });
  await button(lane.getByRole('group', { name: demo.concert.title }).first(), /Concourse Bar/).click();
  const card = lane.getByRole('group', { name: `Order ${code}` });
  await button(card, 'Mark ready').click();
  await expect(page.getByRole('alert')).toContainText('Your order is ready');
  await expectState(page, 'Ready');
  await expect(page.getByTestId('collection-code')).toHaveText(code);

  await lane.getByLabel('Search by code').fill(code);
  await button(card, 'Mark collected').click();
  await expectState(page, 'Collected');
});

test('acceptance 5: a decline cancels the order, keeps the credit and reaches no lane; a retry then pays', async ({
  demo,
  openApp,
}) => {
  const fan = await fanWithCredit(demo, 500);
  const page = await openApp({ as: fan, event: demo.concert, path: 'shop' });
  await fillBasket(page, DRINK);
  await payWith(page, 'Card that is declined');
  await page.waitForURL('**/app/checkout/**');
  await expect(shownText(page, 'Cancelled')).toBeVisible();
  await expect(shownText(page, /Your card was declined/)).toBeVisible();
  await expectAccessible(page);
  const [declined] = await ordersOf(fan);
  const { eventId, outletId } = declined;
  const queue = async () =>
    JSON.stringify(await demo.lane.call(watchLaneQueue, { params: { eventId, outletId }, query: {} }));
  expect(declined.state).toBe('cancelled');
  expect(await creditOf(fan)).toBe(500);
  expect(await queue()).not.toContain(declined.id);

  await button(page, 'Back to basket').click();
  await payWith(page);
  await expectState(page, 'Paid');
  const [paid] = await ordersOf(fan);
  expect(await queue()).toContain(paid.id);
  expect(await creditOf(fan)).toBe(0);
});

test('a guest signs up at the basket and is still there, then signs out and in again', async ({
  demo,
  openApp,
}) => {
  const { email, password } = newCredentials();
  const page = await openApp({ event: demo.concert, path: 'shop' });
  async function openSignIn(label: string) {
    const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, label).click()]);
    return popup;
  }
  await fillBasket(page, DRINK);
  const signUp = await openSignIn('Sign in to pay');
  await signUp.getByRole('link', { name: 'Create an account' }).click();
  await signUp.getByLabel('Name').fill('Jo Marsh');
  await signUp.getByLabel('Email').fill(email);
  await signUp.getByLabel('Password').fill(password);
  await button(signUp, 'Create account').click();
  await expect(button(page, 'Pay £7.00')).toBeVisible();

  await page.goto('/app/account');
  await button(page, /Name and phone/).click();
  await page.getByLabel('Phone', { exact: true }).fill('12');
  await button(page, 'Save').click();
  await expect(shownText(page, /Enter a phone number/)).toBeVisible();
  await page.getByLabel('Phone', { exact: true }).fill('07700 900123');
  await button(page, 'Save').click();
  await expect(shownText(page, /Jo Marsh · 07700 900123/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Sign out').click();
  await button(page, 'Yes, sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(email);

  await page.getByRole('tab', { name: 'Shop' }).click();
  await fillBasket(page, SHIRT);
  const signIn = await openSignIn('Sign in to pay');
  await signIn.getByLabel('Email').fill(email);
  await signIn.getByLabel('Password').fill(password);
  await button(signIn, 'Sign in').click();
  await expect(button(page, 'Pay £15.00')).toBeVisible();
});

test('a price that changes during checkout stops Pay, and an item that sells out leaves with a notice', async ({
  demo,
  openApp,
}) => {
  const fan = await demo.newFan();
  const page = await openApp({ as: fan, event: demo.concert, path: 'shop' });
  const [bag, defenders] = await Promise.all([
    menuItem(demo, 'Canvas Tote Bag'),
    menuItem(demo, 'Ear Defenders'),
  ]);
  const lane = { eventId: demo.concert.id, outletId: bag.outletId };
  const sellOut = (soldOut) =>
    demo.lane.call(markSoldOut, { params: { ...lane, id: defenders.id }, body: { soldOut } });
  async function reprice(pricePence) {
    const params = { id: bag.id };
    const record = await demo.editor.call(menuItemRecords.read, { params });
    await demo.editor.call(menuItemRecords.update, { params, body: { ...record, pricePence } });
  }

  try {
    await page.getByLabel('Search the menu').fill(defenders.name);
    await button(page, `Add ${defenders.name}`).click();
    await sellOut(true);
    await expect(shownText(page, 'Sold out')).toBeVisible();
    await expect(shownText(page, /Ear Defenders is no longer available/)).toBeVisible();

    await fillBasket(page, bag.name);
    await expect(button(page, /^Pay £/)).toBeVisible();
    await page.route('**/api/checkouts', (route) => reprice(950).then(() => route.continue()), { times: 1 });
    await button(page, /^Pay £/).click();
    await expect(shownText(page, /Canvas Tote Bag is now £9.50. It was £9.00./)).toBeVisible();
    await expect(shownText(page, /The total has changed/)).toBeVisible();
    expect(await ordersOf(fan)).toEqual([]);
    await payWith(page);
    await expectState(page, 'Paid');
    expect((await ordersOf(fan))[0].lines[0].unitPricePence).toBe(950);
  } finally {
    await Promise.all([sellOut(false), reprice(bag.pricePence)]);
  }
});

test('Same again takes three taps from Home to the payment page, and an order can be cancelled', async ({
  demo,
  openApp,
}) => {
  const fan = await demo.newFan();
  const [order] = (await demo.buy(fan, demo.concert, { 'Night Shift Stout': 2 })).orders;
  const page = await openApp({ as: fan, event: demo.concert });
  await expect(shownText(page, order.collectionCode)).toBeVisible();
  await button(page, /Same again/).click();
  await page.getByRole('checkbox', { name: /I am 18 or over/ }).click();
  await button(page, /^Pay £/).click();
  await expect(button(page, 'Pay with test card')).toBeVisible();

  // Opening the app in the middle of paying offers to go on or give up.
  await page.goto('/app/');
  await button(page, 'Cancel this payment').click();
  await expect(shownText(page, /You cancelled the payment/)).toBeVisible();

  await page.goto(`/app/orders/${order.id}`);
  const [receipt] = await Promise.all([page.waitForEvent('popup'), button(page, 'Receipt').click()]);
  await expect(receipt.getByText(order.orderCode).first()).toBeVisible();
  await page.bringToFront();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Share receipt').click();
  await expect(shownText(page, /link has been copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(receipt.url());
  await button(page, 'Cancel order').click();
  await button(page, 'Cancel and refund').click();
  await expectState(page, 'Refunded');
  await expect(page.getByTestId('collection-code')).toBeHidden();
});
