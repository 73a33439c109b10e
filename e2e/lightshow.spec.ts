import { setTimeout as travel } from 'node:timers/promises';
import { getLightshow, listEvents, MINUTE_MS, saveLightCues } from '@arena/shared';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support';

const CUE_MS = 700;
const COLOURS = ['#FF0000', '#00FF00', '#0000FF', '#FFFF00', '#FF00FF'];
const asCss = (hex: string) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')})`;
const median = (values: number[]) => values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];

/** Runs in the page: sets its clock wrong, and notes each change of colour by the true one. */
function misleadAndWatch(wrongByMs: number) {
  const trueNow = Date.now;
  Date.now = () => trueNow() + wrongByMs;
  window.changes = [];
  new MutationObserver(() => {
    const colour = document.querySelector('[data-testid=light-surface]')?.style.backgroundColor;
    if (colour && colour !== window.changes.at(-1)?.colour) window.changes.push({ colour, at: trueNow() });
  }).observe(document, { subtree: true, childList: true, attributeFilter: ['style'] });
}

async function joinShow(page: Page, { wrongByMs, oneWayMs }) {
  let clockChecks = 0;
  await page.addInitScript(misleadAndWatch, wrongByMs);
  await page.route('**/api/**', async (route) => {
    const isClockCheck = route.request().url().endsWith('/api/time');
    await travel(oneWayMs);
    const response = await route.fetch();
    // The last check comes back late, so taking the latest round trip and not the quickest would fail.
    await travel(isClockCheck && clockChecks === 5 ? 4 * oneWayMs : oneWayMs);
    await route.fulfill({ response });
    if (isClockCheck) clockChecks++;
  });
  await page.goto('/app/lightshow');
  await expect(page.getByRole('heading', { name: 'Warning: flashing lights' })).toBeVisible();
  await page.getByRole('button', { name: 'Join the lightshow' }).click();
  await expect.poll(() => clockChecks).toBe(6);
}

test('acceptance 11: two phones with different clocks and signals change colour within 200 ms', async ({
  demo,
  openApp,
  openConsole,
}) => {
  const events = await demo.guest.call(listEvents, { params: { venueId: demo.concert.venueId } });
  const event = events.findLast(({ type }) => type === 'concert');
  const params = { eventId: event.id };
  const { version } = await demo.guest.call(getLightshow, { params });
  const cues = COLOURS.slice(0, -1).map((colour) => ({ colour, effect: 'solid', durationMs: CUE_MS }));
  await demo.editor.call(saveLightCues, { params, body: { cues, repeats: true, version } });

  const desk = await openConsole({ path: `#/lightshow?eventId=${event.id}` });
  await desk.getByRole('button', { name: 'Add a cue' }).click();
  const lastCue = desk.getByRole('group', { name: 'Cue 5' });
  await lastCue.getByLabel('Colour').fill(COLOURS.at(-1));
  await lastCue.getByLabel('Seconds').fill(String(CUE_MS / 1000));
  await desk.getByRole('button', { name: 'Save cues' }).click();
  await expect(desk.getByText('3.5 seconds, repeating until stopped.')).toBeVisible();

  const as = await demo.newFan();
  const [near, far] = await Promise.all([0, 1].map(() => openApp({ as, event, path: '../health' })));
  await Promise.all([
    joinShow(near, { wrongByMs: 4 * MINUTE_MS, oneWayMs: 10 }),
    joinShow(far, { wrongByMs: -7 * MINUTE_MS, oneWayMs: 300 }),
  ]);
  await desk.getByRole('button', { name: 'Start now' }).click();
  await desk.getByRole('dialog').getByRole('button', { name: 'Start now' }).click();

  async function timesOfColours(page: Page) {
    await page.waitForFunction(
      (wanted) => wanted.every((css) => window.changes.some(({ colour }) => colour === css)),
      COLOURS.map(asCss),
      { polling: 250 },
    );
    const changes = await page.evaluate(() => window.changes);
    return COLOURS.map((hex) => changes.find(({ colour }) => colour === asCss(hex)).at);
  }
  const [nearTimes, farTimes] = await Promise.all([near, far].map(timesOfColours));
  const cueTimes = (await demo.guest.call(getLightshow, { params })).cues.map((cue) =>
    Date.parse(cue.startAt),
  );
  // A wrong offset moves every change. The median forgives only a moment when the machine was busy elsewhere.
  const apartMs = (these, those) => median(these.map((at, index) => Math.abs(at - those[index])));
  expect(apartMs(nearTimes, farTimes)).toBeLessThan(200);
  expect(apartMs(nearTimes, cueTimes)).toBeLessThan(200);
  expect(apartMs(farTimes, cueTimes)).toBeLessThan(200);

  await desk.getByRole('button', { name: 'Stop the show' }).click();
  for (const page of [near, far]) {
    await expect(page.getByRole('dialog').getByText('Waiting for the show')).toBeVisible();
    await expect(page.getByTestId('light-surface')).toHaveCSS('background-color', 'rgb(0, 0, 0)');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  }
  await near.getByRole('button', { name: 'Leave the lightshow' }).click();
  await expectAccessible(near);
});
