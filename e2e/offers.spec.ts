import { dealsFor, getMenu, listEvents, offerRecords } from '@arena/shared';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, shownText, test } from './support';

const TITLE = 'Nachos and sweets for a tenner';

const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: typeof name === 'string' });

test('an offer goes from the console to Home, the basket, the receipt and a part refund', async ({
  demo,
  openApp,
  openConsole,
}) => {
  const { concert, editor } = demo;
  const desk = await openConsole({ path: `#/events/${concert.id}` });
  const row = desk.getByRole('row', { name: new RegExp(TITLE) });

  await test.step('the editor builds a bundle from names and pounds', async () => {
    await desk.getByRole('tab', { name: 'Offers' }).click();
    await expect(desk.getByRole('row', { name: /Running/ }).first()).toBeVisible();
    await desk.getByRole('link', { name: 'Add offer' }).click();
    await expect(desk.getByRole('heading', { name: 'New offer' })).toBeVisible();
    await desk.getByLabel('Title').fill(TITLE);
    await button(desk, 'Bundle').click();
    await desk.getByLabel('Bundle price').fill('10');
    await desk.getByLabel('Uses per person').fill('1');
    async function choose(part: string, name: string) {
      await desk.getByRole('combobox', { name: part }).fill(name);
      await desk.getByRole('option', { name }).click();
    }
    await choose('Part 1', 'Loaded Nachos');
    await button(desk, 'Save').click();
    await expect(desk.getByText('Choose an item or a category.').first()).toBeVisible();
    await choose('Part 2', 'Pick and Mix Bag');
    await expect(
      desk.getByText('Fans will read: £10 for Loaded Nachos, plus Pick and Mix Bag.'),
    ).toBeVisible();
    await expectAccessible(desk);
    await button(desk, 'Save').click();
    await expect(row).toContainText('Running');
  });

  const phone = await openApp({ as: await demo.newFan(), event: concert });

  await test.step('it leads from Home to its items, and the basket hints and then saves', async () => {
    await button(phone, new RegExp(`^${TITLE}, 2 for £10`)).click();
    await expect(shownText(phone, 'One order per person.')).toBeVisible();
    await expectAccessible(phone);
    await button(phone, 'Shop this offer').click();
    await expect(button(phone, /^Add /)).toHaveCount(2);
    await button(phone, 'Add Loaded Nachos').click();
    await button(phone, /^View basket/).click();
    await expect(shownText(phone, 'Add Pick and Mix Bag to get 2 for £10.')).toBeVisible();
    await button(phone, 'See items').click();
    await button(phone, 'Add Pick and Mix Bag').click();
    await button(phone, 'View basket, 2 items, £10.00').click();
    await expect(shownText(phone, TITLE)).toBeVisible();
    await expect(shownText(phone, '−£1.45').first()).toBeVisible();
    await button(phone, 'Pay £10.00').click();
    await button(phone, 'Pay with test card').click();
    await phone.waitForURL(/\/app\/orders\//);
  });

  await test.step('a part refund returns only what that line cost after the saving', async () => {
    await desk.goto(`/staff/#/orders/${/orders\/([\w-]+)/.exec(phone.url())[1]}`);
    await button(desk, 'Refund').click();
    const dialog = desk.getByRole('dialog');
    await button(dialog, 'Refund more Loaded Nachos').click();
    await dialog.getByLabel('Reason').fill('Out of cheese sauce');
    await button(dialog, 'Refund').click();
    await expect(dialog).toBeHidden();

    await expect(shownText(phone, '£6.55')).toBeVisible();
    const [receipt] = await Promise.all([phone.waitForEvent('popup'), button(phone, 'Receipt').click()]);
    for (const words of [TITLE, '£10.00', '£6.55'])
      await expect(receipt.locator('body')).toContainText(words);
  });

  const [offer] = (await editor.call(offerRecords.list, { query: { q: TITLE } })).data;

  await test.step('the use is counted for the fan and for the editor', async () => {
    await phone.goto(`/app/offers/${offer.id}`);
    await expect(shownText(phone, 'You have used this offer as often as it allows.')).toBeVisible();
    await desk.goto(`/staff/#/offers/${offer.id}`);
    await expect(desk.getByRole('group', { name: 'Uses', exact: true })).toHaveText('Uses1');
    await expect(desk.getByRole('group', { name: 'Cost', exact: true })).toContainText('£1.45');
  });

  await editor.call(offerRecords.remove, { params: { id: offer.id } });
});

test('the demo has every kind of offer, and none on the items of the acceptance checks', async ({ demo }) => {
  const events = await demo.guest.call(listEvents, { params: { venueId: demo.concert.venueId } });
  const menus = await Promise.all(
    events.map(({ id }) => demo.guest.call(getMenu, { params: { eventId: id } })),
  );
  const kinds = menus.flatMap(({ deals }) => deals.map(({ rule }) => rule.kind));
  expect(new Set(kinds)).toEqual(new Set(['percent', 'amount', 'bundle']));
  for (const { items, deals } of menus) {
    const fullPrice = items.filter(({ name }) =>
      ['Blueberry Ice Cooler', 'Arena Logo T-shirt'].includes(name),
    );
    expect(fullPrice.map((item) => dealsFor(item, deals))).toEqual([[], []]);
  }
});
