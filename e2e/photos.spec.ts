import { deletePhoto, listOwnPhotos } from '@arena/shared';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, expectAccessible, shownText, test } from './support';

const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: typeof name === 'string' });
const expectDrawn = (picture: Locator) =>
  expect.poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);

test('acceptance 8: a denied camera shows the settings message and the gallery, whose photo posts once', async ({
  demo,
  openApp,
}) => {
  const fan = await demo.newFan();
  const phone = await openApp({ as: fan, event: demo.homeGame, path: 'photos' });
  await button(phone, 'Take a selfie').click();
  await expect(shownText(phone, /allow the camera for this site in your browser’s settings/)).toBeVisible();
  await expectAccessible(phone);

  await test.step('a large PNG is picked from the gallery', async () => {
    const [chooser] = await Promise.all([
      phone.waitForEvent('filechooser'),
      button(phone, 'Choose from gallery').click(),
    ]);
    const buffer = await sharp({ create: { width: 2000, height: 1000, channels: 3, background: '#63c' } })
      .png()
      .toBuffer();
    await chooser.setFiles({ name: 'stands.png', mimeType: 'image/png', buffer });
    await phone.getByRole('radio', { name: 'Ticket' }).click();
    await phone.getByRole('checkbox', { name: /I agree/ }).click();
  });

  await test.step('offline, the draft is kept', async () => {
    await phone.context().setOffline(true);
    await button(phone, 'Post photo').click();
    await expect(shownText(phone, /You're offline/)).toBeVisible();
    await phone.context().setOffline(false);
  });

  await test.step('the reply is lost, the app restarts, and posting again makes no second photo', async () => {
    const replyLost = phone.waitForEvent('requestfailed', (request) => request.method() === 'POST');
    await phone.route(/me\/photos\?.*key=/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(phone, 'Post photo').click();
    const sent = await sharp((await replyLost).postDataBuffer()).metadata();
    expect(sent).toMatchObject({ format: 'jpeg', width: 1600, height: 800 });
    expect((await fan.call(listOwnPhotos, { query: {} })).photos).toHaveLength(1);

    await phone.reload();
    await button(phone, 'Post photo').click();
    await expect(shownText(phone, 'Waiting')).toBeVisible();
    const { photos } = await fan.call(listOwnPhotos, { query: {} });
    expect(photos).toMatchObject([{ state: 'pending', frameId: 'ticket' }]);
    await fan.call(deletePhoto, { params: { id: photos[0].id } });
  });
});

test('acceptance 9: another fan sees a selfie only once an editor approves it', async ({
  demo,
  openApp,
  openConsole,
}) => {
  const event = demo.concert;
  const [fan, other] = [await demo.newFan({ displayName: 'Jo Lens' }), await demo.newFan()];
  const phone = await openApp({ as: fan, event, path: 'photos' });
  await phone.context().grantPermissions(['camera']);

  await test.step('the fan takes a selfie, and sees it waiting', async () => {
    await button(phone, 'Take a selfie').click();
    await phone.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
    await button(phone, 'Take photo').click();
    await phone.getByRole('checkbox', { name: /I agree/ }).click();
    await expectAccessible(phone);
    await button(phone, 'Post photo').click();
    await expect(shownText(phone, 'Waiting')).toBeVisible();
    await expectDrawn(button(phone, /^Your photo,/).locator('img'));
  });

  const [{ imageUrl }] = (await fan.call(listOwnPhotos, { query: {} })).photos;
  const statusForOther = async () =>
    (await fetch(demo.url + imageUrl, { headers: { authorization: `Bearer ${other.token}` } })).status;
  const wall = await openApp({ as: other, event, path: 'photos' });
  const selfie = wall.locator(`img[src*="${imageUrl}"]`).filter({ visible: true }).first();
  await expect(button(wall, /^Photo,/).first()).toBeVisible();
  await expect(selfie).toHaveCount(0);
  expect(await statusForOther()).toBe(404);

  const desk = await openConsole({ path: `#/photos?eventId=${event.id}` });
  const card = desk.getByRole('group', { name: 'Photo by Jo Lens' });
  await test.step('the editor approves it', async () => {
    await expectDrawn(card.locator('img'));
    await button(card, 'Approve').click();
    await expect(card.getByText('On the wall')).toBeVisible();
    await expectAccessible(desk);
    await wall.reload();
    await expectDrawn(selfie);
    await expectAccessible(wall);
  });

  await test.step('the other fan blocks, unblocks and reports, and the editor reads the report', async () => {
    const open = () =>
      button(wall, /^Photo,/)
        .filter({ has: selfie })
        .click();
    await open();
    await button(wall, 'Block').click();
    await button(wall.getByRole('dialog', { name: 'Block this person?' }), 'Block').click();
    await expect(selfie).toHaveCount(0);
    await wall.getByRole('radio', { name: 'Your photos' }).click();
    await button(wall, /Blocked people/).click();
    await button(wall, 'Unblock').click();
    await expect(shownText(wall, 'Nobody is blocked')).toBeVisible();
    await wall.goBack();
    await wall.getByRole('radio', { name: 'The wall' }).click();

    await open();
    await button(wall, 'Report').click();
    await wall.getByRole('radio', { name: /Spam/ }).click();
    await button(wall, 'Send report').click();
    await expect(shownText(wall, /Staff will look at it, and/)).toBeVisible();
    await expect(selfie).toHaveCount(0);
    await desk.getByRole('tab', { name: /Reported/ }).click();
    await expect(card.getByText('1 × Spam or advertising')).toBeVisible();
  });

  await test.step('its owner deletes it', async () => {
    expect(await statusForOther()).toBe(200);
    await button(phone, /^Your photo,/).click();
    await button(phone, 'Delete photo').click();
    await button(phone, 'Delete').click();
    await expect(shownText(phone, 'You have not posted yet')).toBeVisible();
    expect(await statusForOther()).toBe(404);
  });
});
