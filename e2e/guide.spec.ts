import {
  articleRecords,
  getLeague,
  getVenueMap,
  HOUR_MS,
  importHockeyFile,
  listEvents,
  listVenues,
  mapPointRecords,
  venueRecords,
} from '@arena/shared';
import type { Page } from '@playwright/test';
import { HALL } from '../apps/api/src/demo/programme';
import { fetchWhenDue } from '../apps/api/src/services/hockey';
import { startHockeySource } from '../apps/api/test/support/hockey-source';
import { plainPicture, upload } from '../apps/api/test/support/uploads';
import { button, DRINK } from './ordering/steps';
import { expect, expectAccessible, shownText, test } from './support';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();

const waitUntilSaved = (page: Page, ...endings: string[]) =>
  page.waitForFunction(
    (wanted) =>
      wanted.every((ending) =>
        Object.entries(localStorage).some(
          ([key, value]) => key.endsWith(ending) && value.includes('savedAt'),
        ),
      ),
    endings,
  );

test('acceptance 10: in airplane mode the map and Discover open unvisited, and adding to the basket says so', async ({
  demo,
  openApp,
}) => {
  const page = await openApp({ event: demo.concert });
  await waitUntilSaved(page, '/map', '/discover', '/menu');
  await page.context().setOffline(true);

  await openTab(page, 'Discover');
  await expectAccessible(page);
  await button(page, /^Bag policy/).click();
  await expect(shownText(page, 'Glass, cans and flasks')).toBeVisible();
  await page.goBack();

  await button(page, /^Map/).click();
  await expect(page.getByRole('img', { name: 'Floor plan' })).toContainText('NORTH');
  await expect(shownText(page, /^You.re offline/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Cash machine/).click();
  await expect(page.getByRole('dialog')).toContainText('Free to use');
  await button(page, 'Close').click();
  await choose(page, 'Level 1');
  await expect(button(page, /^Gallery Bar/)).toBeVisible();
  await expect(button(page, /^Cash machine/)).toBeHidden();
  await page.goBack();

  await openTab(page, 'Shop');
  await page.getByLabel('Search the menu').fill(DRINK);
  await button(page, `Add ${DRINK}`).click();
  await expect(shownText(page, /^You.re offline\. .* is saved in your basket/)).toBeVisible();
});

test('an editor’s story and pin reach the phone, on the venue’s own plan and with no signal', async ({
  demo,
  openApp,
  openConsole,
}) => {
  const { editor, guest } = demo;
  const { id: venueId } = (await guest.call(listVenues)).find(({ name }) => name === HALL.name);
  async function setPlan(floorPlanUrl: string | null) {
    const params = { id: venueId };
    const venue = await editor.call(venueRecords.read, { params });
    await editor.call(venueRecords.update, { params, body: { ...venue, floorPlanUrl } });
  }
  await setPlan(await upload(editor, await plainPicture(800, 400).png().toBuffer()));
  const prefilled = `create?source=${encodeURIComponent(JSON.stringify({ venueId }))}`;

  const desk = await openConsole({ path: `#/map-points/${prefilled}` });
  await desk.getByLabel('Name').fill('Balcony cashpoint');
  await desk.getByLabel('Category').click();
  await desk.getByRole('option', { name: 'Cash machine' }).click();
  await button(desk, 'Save').click();
  await expect(desk.getByText('Click the plan to place the pin.', { exact: true })).toBeVisible();
  await desk.getByLabel('Floor plan').click({ position: { x: 210, y: 63 } });
  await expectAccessible(desk);
  await button(desk, 'Save').click();
  await expect(desk.getByText('Pin added')).toBeVisible();
  await desk.goto(`/staff/#/articles/${prefilled}`);
  await desk.getByLabel('Title').fill('A cash machine at last');
  await desk.getByLabel('Article text').fill('It is **upstairs**.');
  await button(desk, 'Save').click();
  await expect(desk.getByText('Article added')).toBeVisible();

  const [event] = await guest.call(listEvents, { params: { venueId } });
  const page = await openApp({ event });
  await button(page, /^A cash machine at last/).click();
  await expect(shownText(page, 'It is upstairs.')).toBeVisible();
  const articleId = page.url().split('/').at(-1);
  await page.goBack();
  const { venue, points } = await guest.call(getVenueMap, { params: { venueId } });
  await page.waitForFunction(
    (plan) => performance.getEntriesByName(plan).length > 0,
    demo.url + venue.floorPlanUrl,
  );
  await page.context().setOffline(true);
  await openTab(page, 'Discover');
  await button(page, /^Map/).click();
  await expect(async () => {
    const plan = await page.getByRole('img', { name: 'Floor plan' }).boundingBox();
    const pin = await button(page, /^Balcony cashpoint/).boundingBox();
    expect(plan.width / plan.height).toBeCloseTo(2, 1);
    expect((pin.x + pin.width / 2 - plan.x) / plan.width).toBeCloseTo(0.5, 1);
    expect((pin.y + pin.height / 2 - plan.y) / plan.height).toBeCloseTo(0.3, 1);
  }).toPass({ timeout: 15_000 });

  await setPlan(null);
  await editor.call(articleRecords.remove, { params: { id: articleId } });
  await editor.call(mapPointRecords.remove, {
    params: { id: points.find(({ name }) => name === 'Balcony cashpoint').id },
  });
});

test('an editor uploads a table, mends the row that is named, and sees it saved', async ({
  demo,
  openConsole,
}) => {
  const { table } = await demo.guest.call(getLeague);
  const desk = await openConsole({ path: '#/hockey/table' });
  const chooseFile = (points: string) =>
    desk.locator('input[type=file]').setInputFiles({
      name: 'table.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(`Pos,Team,GP,W,L,Pts\n1,Calder Lightning,11,8,3,${points}\n`),
    });
  await button(desk, 'Upload a file').click();
  await chooseFile('lots');
  await expect(desk.getByText('Row 2: Points is “lots”.')).toBeVisible();
  await expect(button(desk, 'Replace the table')).toBeHidden();
  await chooseFile('17');
  await button(desk, 'Replace the table').click();
  await expect(desk.getByRole('dialog')).toBeHidden();
  await expect(desk.getByRole('row', { name: 'Calder Lightning 11 8 3 17' })).toBeVisible();
  await expectAccessible(desk);

  const asItWas = [Object.keys(table.rows[0]), ...table.rows.map(Object.values)].join('\n');
  await demo.editor.call(importHockeyFile, { body: { file: btoa(asItWas) } });
});

test('acceptance 12: with the source unreachable, the table shows its cached rows and when they were updated', async ({
  page,
  startOwnServer,
  openConsole,
}) => {
  const source = await startHockeySource();
  const { arena, clock, url, person } = await startOwnServer({ ARENA_HOCKEY_URL: source.url });
  async function expectTable() {
    await page.goto(`${url}/app/hockey`);
    await choose(page, 'Table');
    await expect(page.getByRole('listitem')).toHaveText(['1Gulls2113', '2Hammers2112']);
  }
  clock.set('2027-04-10T17:00:00Z');
  await fetchWhenDue(arena).finally(source.stop);
  await expectTable();
  await expect(shownText(page, /Last updated/)).toBeHidden();

  clock.advance(HOUR_MS);
  await fetchWhenDue(arena);
  await page.evaluate(() => localStorage.clear());
  await expectTable();
  await expect(
    shownText(page, /cannot be fetched just now\. Last updated Sat 10 Apr, 18:00\.$/),
  ).toBeVisible();
  await expectAccessible(page);

  const desk = await openConsole({ at: url, as: await person('editor'), path: '#/hockey/table' });
  await expect(desk.getByRole('alert')).toContainText('It could not be reached. Last asked');
  await desk.getByRole('cell', { name: 'Hammers', exact: true }).click();
  await desk.getByLabel('Points').fill('4');
  await button(desk, 'Save').click();
  await expect(desk.getByRole('row', { name: 'Hammers 2 1 1 4' })).toBeVisible();
});
