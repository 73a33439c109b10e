import {
  castVote,
  competitionRecords,
  getPolls,
  inZone,
  MINUTE_MS,
  pollRecords,
  toInstant,
} from '@arena/shared';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, shownText, test } from './support';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).click();
const option = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const newRecord = (resource: string, eventId: string) => ({
  path: `#/${resource}/create?source=${encodeURIComponent(JSON.stringify({ eventId }))}`,
});
const soon = () => inZone(toInstant(Date.now() + 15 * MINUTE_MS), 'Europe/London').slice(0, 16);

async function fillIn(page: Page, fields: Record<string, string>) {
  for (const [label, value] of Object.entries(fields))
    await page.getByLabel(label, { exact: true }).fill(value);
}

/** Sending with no signal says so, and the choice is still there after a restart. */
async function expectDraftKept(page: Page, choice: string, send: string) {
  await option(page, choice).click();
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  await press(page, send);
  await expect(shownText(page, "You're offline. Try again when you have signal.")).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(option(page, choice)).toBeChecked();
}

test('acceptance 6: entering a competition again says "already entered", and the count stays the same', async ({
  demo,
  openApp,
  openConsole,
}) => {
  const event = demo.concert;
  const staff = await openConsole(newRecord('competitions', event.id));
  await staff.getByRole('radio', { name: /ticket giveaway/ }).check();
  await expect(staff.getByLabel('Prize for each winner')).toBeVisible();
  await staff.getByRole('radio', { name: 'A question' }).check();
  await fillIn(staff, {
    Title: 'Name that drum',
    Opens: '2020-01-01T00:00',
    Closes: soon(),
    Question: 'Which is played with a pedal?',
    'Option 1': 'Snare',
    'Option 2': 'Kick',
    'Credit for each winner': '5',
    "Promoter's name and address": 'Encore Ltd, 1 Arena Way',
  });
  await staff.getByRole('combobox', { name: 'Right answer' }).click();
  await staff.getByRole('option', { name: 'Kick' }).click();
  await press(staff, 'Save');
  const link = new URL(await staff.getByRole('link', { name: /\/c\// }).getAttribute('href'));
  await expectAccessible(staff);
  const params = { id: link.pathname.split('/').at(-1) };
  const entryCount = async () => (await demo.editor.call(competitionRecords.read, { params })).entryCount;

  // One fan with two phones: one follows the banner on Home, and the other the public link.
  const as = await demo.newFan();
  const [phone, other] = await Promise.all([openApp({ as, event }), openApp({ as })]);
  await press(phone, /^Name that drum/);
  await expectDraftKept(phone, 'Kick', 'Submit answer');
  await expectAccessible(phone);
  await other.goto(link.pathname);
  await other.getByRole('link', { name: 'Continue in the browser' }).click();
  await option(other, 'Snare').click();

  await press(phone, 'Submit answer');
  await expect(shownText(phone, 'Your entry is in. Good luck!')).toBeVisible();
  expect(await entryCount()).toBe(1);
  await press(other, 'Submit answer');
  await expect(shownText(other, /already entered\. Your first entry stands/)).toBeVisible();
  await expect(shownText(other, 'Your answer: Kick')).toBeVisible();
  expect(await entryCount()).toBe(1);
});

test('acceptance 7: a concert lists no ticket giveaway, and a home game does', async ({ demo, openApp }) => {
  const page = await openApp({ as: await demo.newFan(), event: demo.concert, path: 'competitions' });
  await expect(shownText(page, 'The interval is on us')).toBeVisible();
  await expect(shownText(page, /Ticket giveaway/)).toHaveCount(0);

  await page.goto('/app/');
  await press(page, 'Change event');
  await page.getByRole('button', { name: demo.homeGame.title }).first().click();
  await expect(shownText(page, 'Rinkside next time')).toBeVisible();
  await press(page, /^Competitions/);
  await expect(shownText(page, /^Ticket giveaway/)).toBeVisible();
  await press(page, /^Rinkside next time/);
  await press(page, 'Confirm entry');
  await expect(shownText(page, "You're in the draw")).toBeVisible();
  await page.goBack();
  await expect(shownText(page, 'Draw to come')).toBeVisible();
  await expectAccessible(page);
});

test('an editor writes a poll, and a fan votes and watches the percentages move', async ({
  demo,
  openApp,
  openConsole,
}) => {
  const event = demo.concert;
  const staff = await openConsole(newRecord('polls', event.id));
  await press(staff, 'Add an option');
  const options = { 'Option 1': 'Red', 'Option 2': 'Gold', 'Option 3': 'Blue' };
  await fillIn(staff, { Question: 'Which colour for the finale?', ...options, Closes: soon() });
  await press(staff, 'Save');
  await expect(staff.getByRole('row', { name: /Which colour for the finale/ })).toContainText('Current');
  const params = { id: (await demo.guest.call(getPolls, { params: { eventId: event.id } })).current.id };

  const [as, ...others] = await Promise.all([demo.newFan(), demo.newFan(), demo.newFan()]);
  const page = await openApp({ as, event, path: 'votes' });
  await expectDraftKept(page, 'Gold', 'Vote');
  await expect(shownText(page, /%$/)).toHaveCount(0);
  await press(page, 'Vote');
  await expect(page.getByRole('listitem', { name: 'Gold, 100%, your vote' })).toBeVisible();
  await others[0].call(castVote, { params, body: { option: 'Red' } });
  await others[1].call(castVote, { params, body: { option: 'Blue' } });
  await expectAccessible(page);
  await expect(shownText(page, /%$/)).toHaveText(['34%', '33%', '33%']);
  await demo.editor.call(pollRecords.remove, { params });
});
