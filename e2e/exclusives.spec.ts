import { exclusiveRecords, toInstant } from '@arena/shared';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, expectAccessible, shownText, test } from './support';

const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: typeof name === 'string' });
const loadedWidth = (picture: Locator) => picture.evaluate((image: HTMLImageElement) => image.naturalWidth);

test('an editor’s timed article unlocks by itself, zooms, and then reads offline', async ({
  demo,
  openApp,
  openConsole,
}) => {
  const { concert, editor } = demo;
  const prefill = encodeURIComponent(JSON.stringify({ eventId: concert.id }));
  const desk = await openConsole({ path: `#/exclusives/create?source=${prefill}` });

  await test.step('the editor writes it, and previews its locked picture', async () => {
    await desk.getByLabel('Title').fill('From the wings');
    await desk.getByRole('combobox', { name: /Unlocks/ }).click();
    await desk.getByRole('option', { name: 'When the event ends' }).click();
    await desk.getByLabel('Article text').fill('Our secret <script>alert(1)</script> ');
    await button(desk, 'Bold').click();
    await desk.keyboard.type('guest');
    await desk.keyboard.press('Control+End');

    const chooser = desk.getByLabel('Article picture file');
    await chooser.setInputFiles({
      name: 'wings.png',
      mimeType: 'image/png',
      buffer: Buffer.from('only words'),
    });
    await expect(desk.getByText(/That kind of file is not accepted/)).toBeVisible();
    const buffer = await sharp({ create: { width: 1800, height: 1200, channels: 3, background: '#63c' } })
      .png()
      .toBuffer();
    await chooser.setInputFiles({ name: 'wings.png', mimeType: 'image/png', buffer });

    const preview = desk.getByRole('region', { name: 'Preview' });
    await expect.poll(() => loadedWidth(preview.locator('img'))).toBeGreaterThan(0);
    await expect(preview.getByText('guest')).toHaveCSS('font-weight', '700');
    await expectAccessible(desk);
    await button(desk, 'Save').click();
    await expect(desk.getByRole('row', { name: /From the wings.*When the event ends/ })).toBeVisible();
  });

  const [item] = (await editor.call(exclusiveRecords.list, { query: { q: 'From the wings' } })).data;
  const params = { id: item.id };
  const pictureAddress = demo.url + /\/media\/[\w-]+/.exec(item.body)[0];
  const phone = await openApp({ event: concert });
  const picture = button(phone, 'Enlarge: Caption');

  await test.step('a fan sees only the teaser, until it opens with no tap', async () => {
    await button(phone, 'From the wings, Article, Unlocks when the event ends').click();
    await expect(phone.getByRole('timer').filter({ visible: true })).toBeVisible();
    await expectAccessible(phone);
    expect((await fetch(pictureAddress)).status).toBe(404);

    // Saved just as the phone asks, so that it is still locked then however slow the machine is.
    await phone.route(
      `**/api/exclusives/${item.id}`,
      async (route) => {
        const body = { ...item, unlocks: 'time' as const, unlocksAt: toInstant(Date.now() + 4000) };
        await editor.call(exclusiveRecords.update, { params, body });
        await route.continue();
      },
      { times: 1 },
    );
    await phone.reload();
    await expect(shownText(phone, /^Unlocks \w{3} \d+ \w{3}, /)).toBeVisible();
    await expect(shownText(phone, /Our secret/)).toHaveCount(0);
    await expect(shownText(phone, 'Our secret <script>alert(1)</script> guest')).toBeVisible();
    await expect.poll(() => loadedWidth(picture.locator('img'))).toBeGreaterThan(0);
    await expectAccessible(phone);
  });

  await test.step('its picture zooms and drags', async () => {
    await picture.click();
    const enlarged = phone.getByRole('dialog').getByRole('img', { name: 'Caption' });
    await enlarged.dblclick();
    await expect.poll(async () => Math.round((await enlarged.boundingBox()).width)).toBe(390 * 2.5);
    await phone.mouse.move(20, 420);
    await phone.mouse.down();
    await phone.mouse.move(385, 420, { steps: 12 });
    await phone.mouse.up();
    await expect.poll(async () => Math.abs(Math.round((await enlarged.boundingBox()).x))).toBe(0);
    await expectAccessible(phone);
    await button(phone, 'Close').click();
  });

  await test.step('it is no longer new, and reads with no signal', async () => {
    await phone.goto('/app/');
    const card = button(phone, 'From the wings, Article');
    await card.waitFor();
    await phone.context().setOffline(true);
    await card.click();
    await expect(shownText(phone, /^You're offline/)).toBeVisible();
    await expect(shownText(phone, /Our secret/)).toBeVisible();
    await expect.poll(() => loadedWidth(picture.locator('img'))).toBeGreaterThan(0);
  });

  await editor.call(exclusiveRecords.remove, { params });
});

test('a video waits behind its poster, then plays and seeks', async ({ demo, openApp }) => {
  const phone = await openApp({ event: demo.homeGame });
  await button(phone, /Video, New$/).click();
  const poster = button(phone, /^Play /);
  await expect.poll(() => loadedWidth(poster.locator('img'))).toBeGreaterThan(0);
  await expect(phone.locator('video')).toHaveCount(0);
  await expectAccessible(phone);

  const [response] = await Promise.all([
    phone.waitForResponse((reply) => reply.headers()['content-type'] === 'video/mp4'),
    poster.click(),
  ]);
  expect(response.status()).toBe(206);
  const video = phone.locator('video');
  const position = () =>
    video.evaluate((element: HTMLVideoElement) => (element.seeking ? -1 : element.currentTime));
  await expect.poll(position).toBeGreaterThan(0);

  // The browser's own controls: pause, then press three quarters of the way along the bar.
  await video.press('Space');
  const { width, height } = await video.boundingBox();
  await video.click({ position: { x: width * 0.75, y: height - 22 } });
  await expect.poll(async () => Math.round(await position())).toBe(9);
  await expect(video).toHaveJSProperty('paused', true);
});
