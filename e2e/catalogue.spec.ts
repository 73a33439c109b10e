import { readFile } from 'node:fs/promises';
import { eventRecords, getMenu, listEvents, outletRecords, venueRecords } from '@arena/shared';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, shownText, test, type Demo } from './support';

const TILL_FILE = `Winter price list

Token;Item Name;Variation Name;Category;Sell at;Archived;Contains Alcohol
K1;Glühwein;Cup;Warmers;£5,50;N;Y
K2;Glühwein;Mug;Warmers;£7,00;N;
K3;Hot apple juice;Regular;Warmers;£3,20;N;N
K4;Gingerbread;Regular;Bakes;£2,75;N;N
K5;Raffle ticket;Regular;Bakes;variable;N;N
K6;Summer tart;Regular;Bakes;£3,00;Y;N
`;

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

/** A venue of the test's own, named to sort after the demo's. */
async function ownKiosk({ editor }: Demo, name: string) {
  const venue = await editor.call(venueRecords.create, { body: { name, lat: 53, lng: -1 } });
  const outlet = await editor.call(outletRecords.create, {
    body: { venueId: venue.id, name: 'Kiosk', laneCode: 'K' },
  });
  return { venue, outlet };
}

async function chooseFile(page: Page, buffer: Buffer) {
  await page.getByRole('link', { name: 'Import', exact: true }).click();
  await page.getByLabel('Menu file').setInputFiles({ name: 'till.csv', mimeType: 'text/csv', buffer });
  await press(page, 'Read the file');
}

test("an editor imports a till's file, edits an item, and finds that the export changes nothing", async ({
  demo,
  openConsole,
}) => {
  const { outlet } = await ownKiosk(demo, 'Winter Gardens');
  const page = await openConsole({ path: `#/outlets/${outlet.id}` });
  await chooseFile(page, Buffer.from(TILL_FILE, 'latin1'));

  await expect(page.getByText('Match the price column.')).toBeVisible();
  await page.getByLabel('Price').selectOption('Sell at');
  await press(page, 'Use these columns');
  await page.getByLabel('Warmers: Kind').selectOption('Drink');
  await page.getByLabel('Bakes: VAT').selectOption('0%');
  await press(page, 'Confirm sections');
  await expect(page.getByText('Row 8: “Raffle ticket” has no fixed price.')).toBeVisible();
  await expect(page.getByText('Row 9: “Summer tart” is archived.')).toBeVisible();
  await expect(page.getByRole('row', { name: /Glühwein \(Mug\)/ })).toContainText(/18\+.*£7\.00.*New/);
  await expectAccessible(page);
  await press(page, 'Import');
  await page.getByRole('link', { name: 'See the menu' }).click();

  await page.getByRole('link', { name: 'Open Gingerbread' }).click();
  await expect(page.getByLabel('VAT rate')).toHaveValue('0');
  await page.getByLabel('Price').fill('2.95');
  await page.getByLabel('None of these').check();
  await press(page, 'Save');
  await expect(page.getByRole('row', { name: /Gingerbread/ })).toHaveText('GingerbreadBakes£2.95');

  const download = page.waitForEvent('download');
  await press(page, 'Export');
  const exported = await readFile(await (await download).path());
  expect(exported.toString()).toContain('Hot apple juice,3.20,,Warmers,K3,,No,Drink,20%,Not stated');
  await chooseFile(page, exported);
  await press(page, 'Use these columns');
  await press(page, 'Confirm sections');
  await expect(page.getByText('The menu already matches this file.')).toBeVisible();
});

test('an editor abroad enters a 16:00 face-off on the day that the clocks go forward', async ({
  demo,
  openConsole,
}) => {
  const { venue } = await ownKiosk(demo, 'Westside Rink');
  const prefill = encodeURIComponent(
    JSON.stringify({ venueId: venue.id, type: 'hockey', title: 'Spring Cup' }),
  );
  const page = await openConsole({ path: `#/events/create?source=${prefill}` });
  await page.getByLabel('Doors').fill('2027-03-28T01:30');
  await page.getByLabel('Face-off').fill('2027-03-28T16:00');
  await page.getByLabel('Ends').fill('2027-03-28T19:00');
  await press(page, 'Save');
  await expect(page.getByText('That time does not exist')).toBeVisible();

  await page.getByLabel('Doors').fill('2027-03-28T15:00');
  await press(page, 'Save');
  await expect(page.getByText(/Sun 28 Mar.*16:00/).first()).toBeVisible();
  await expect(page.getByLabel('Face-off')).toHaveValue('2027-03-28T16:00');
  const { data } = await demo.editor.call(eventRecords.list, { query: { venueId: venue.id } });
  expect(data).toMatchObject([{ startsAt: '2027-03-28T15:00:00.000Z' }]);
});

test('an editor counts stock and moves slots, and the fan sees the new time', async ({
  demo,
  openConsole,
  openApp,
}) => {
  // The last of the demo's events, which no other test orders from.
  const event = (await demo.guest.call(listEvents, { params: { venueId: demo.concert.venueId } })).at(-1);
  const fan = await demo.newFan();
  const { orders } = await demo.buy(fan, event, { 'Still Water': 1 });
  const phone = await openApp({ as: fan, event, path: `orders/${orders[0].id}` });
  await expect(shownText(phone, /18:45/).first()).toBeVisible();

  const page = await openConsole({ path: `#/events/${event.id}?part=stock` });
  await page.getByLabel('Still Water: how many are left').fill('3');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Count saved')).toBeVisible();
  const { items } = await demo.guest.call(getMenu, { params: { eventId: event.id } });
  expect(items.find(({ name }) => name === 'Still Water').stockLeft).toBe(3);

  await page.getByRole('tab', { name: 'Slots' }).click();
  await page.getByLabel('18:45 As doors open').check();
  await press(page, 'Edit slots');
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Capacity').fill('0');
  await press(page, 'Save');
  await expect(dialog.getByText('Concourse Bar at 18:45 already has 1 order').first()).toBeVisible();
  await press(page, 'Cancel');
  await press(page, 'Move slots');
  await dialog.getByLabel('Minutes later').fill('20');
  await dialog.getByRole('button', { name: 'Move' }).click();
  await expect(page.getByLabel('Concourse Bar at 19:05: 1 of 150')).toBeVisible();
  await expect(shownText(phone, 'Your collection time has moved from 18:45 to 19:05.')).toBeVisible();
});
