import { readFile } from 'node:fs/promises';
import { getHome, getProfile } from '@arena/shared';
import { expect, expectAccessible, shownText, test } from './support';

const press = (page, name) => page.getByRole('button', { name }).first().click();
async function cardsOf(demo, event) {
  const home = await demo.guest.call(getHome, { params: { eventId: event.id } });
  return [...home.offers, ...home.exclusives].map((card) => card.title);
}

test('acceptance 1: a fresh install shows the picker, and no Home content', async ({ demo, openApp }) => {
  const page = await openApp();
  await expect(shownText(page, 'Where are you going?')).toBeVisible();
  await press(page, 'Skip and browse');
  await expect(shownText(page, demo.concert.title).first()).toBeVisible();
  await expectAccessible(page);
  await page.goto('/app/');
  await expect(shownText(page, 'Which night is yours?')).toBeVisible();
  await expect(page.getByText(demo.concert.title)).toHaveCount(0);
});

test("acceptance 2: Home has only the chosen concert's offers and content, even after a late reply", async ({
  demo,
  openApp,
}) => {
  const [ours, theirs] = [await cardsOf(demo, demo.concert), await cardsOf(demo, demo.homeGame)];
  const page = await openApp();
  const late = new Promise((hold) => page.route(`**/${demo.homeGame.id}/home`, hold));
  await press(page, demo.concert.venueName);
  await press(page, demo.homeGame.title);
  await press(page, 'Change event');
  await press(page, demo.concert.title);
  for (const title of ours) await expect(shownText(page, title)).toBeVisible();
  await (await late).continue();
  await page.waitForFunction(
    (id) => localStorage['arena.copies/api/events/:eventId/home'].includes(`"eventId\\":\\"${id}`),
    demo.homeGame.id,
  );
  const onlyTheirs = theirs.filter((title) => !ours.includes(title));
  expect([ours.length, onlyTheirs.length]).not.toContain(0);
  for (const title of onlyTheirs) await expect(shownText(page, title)).toHaveCount(0);
  await expectAccessible(page);
});

test("a poster's link chooses its event, which follows the fan to another browser", async ({
  demo,
  openApp,
}) => {
  const fan = await demo.newFan();
  const page = await openApp({ as: fan });
  await page.goto(`/e/${demo.homeGame.id}`);
  await page.getByRole('link', { name: 'Continue in the browser' }).click();
  await expect.poll(async () => (await fan.call(getProfile)).selectedEventId).toBe(demo.homeGame.id);
  const other = await openApp({ as: fan });
  await expect(shownText(other, demo.homeGame.title)).toBeVisible();
});

test('an editor sets up a night, publishes, moves and cancels it, and a fan’s Home follows', async ({
  demo,
  openApp,
  openConsole,
}) => {
  const staff = await openConsole({ path: '#/events/create' });
  const confirm = (name) => staff.getByRole('dialog').getByRole('button', { name }).click();
  await staff.getByLabel('Title').fill('Gala; with friends');
  await staff.getByLabel('Venue').click();
  await staff.getByRole('option', { name: demo.concert.venueName }).click();
  await staff.getByLabel('Starts').fill('2099-06-06T20:00');
  await expect(staff.getByLabel('Doors')).toHaveValue('2099-06-06T19:00');
  await press(staff, 'Save');
  await expect(staff.getByText('No ticket link')).toBeVisible();
  await staff.getByLabel('Ticket link').fill(`${demo.url}/health`);
  await expect(staff.getByText('Save the details to publish')).toBeVisible();
  await press(staff, 'Save');
  await press(staff, 'Publish');
  await expect(staff.getByRole('dialog')).toContainText('No artwork');
  await confirm('Publish');
  await expect(staff.getByRole('link', { name: 'QR poster' })).toBeVisible();

  const eventId = /events\/([\w-]+)/.exec(staff.url())[1];
  const phone = await openApp({ path: `events/${eventId}` });
  const [file] = await Promise.all([phone.waitForEvent('download'), press(phone, 'Add to calendar')]);
  expect(await readFile(await file.path(), 'utf8')).toContain(
    'DTSTART:20990606T180000Z\r\nDTEND:20990606T223000Z\r\nSUMMARY:Gala\\; with friends\r\n',
  );
  const [seller] = await Promise.all([phone.context().waitForEvent('page'), press(phone, 'Buy tickets')]);
  await expect(seller).toHaveURL('/health');
  await expectAccessible(phone);
  await press(phone, "I'm going");

  await press(staff, 'Move');
  await staff.getByLabel('New start').fill('2099-06-07T19:00');
  await confirm('Move the event');
  await expect(staff.getByLabel('Doors')).toHaveValue('2099-06-07T18:00');
  await phone.reload();
  await expect(shownText(phone, /moved from Sat 6 Jun, 20:00 to Sun 7 Jun, 19:00/)).toBeVisible();

  await press(staff, 'Cancel event');
  await confirm('Cancel event');
  await expect(staff.getByText('no order is waiting for a refund')).toBeVisible();
  await phone.reload();
  await expect(shownText(phone, 'This event has been cancelled')).toBeVisible();
});

test('an editor copies a night, and previews the draft at other times', async ({ demo, openConsole }) => {
  const page = await openConsole({ path: `#/events/${demo.concert.id}` });
  await press(page, 'Copy');
  await page.getByLabel('Title of the copy').fill('Second night');
  await press(page, 'Make the copy');
  const phone = page.frameLocator('iframe');
  await expect(phone.getByText('Second night')).toBeVisible();
  await expect(phone.getByText('Doors open in')).toBeVisible();
  await page.getByRole('button', { name: 'After', exact: true }).click();
  await expect(phone.getByText('This event has ended')).toBeVisible();
});
