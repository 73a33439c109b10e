import { randomUUID } from 'node:crypto';
import {
  boardPath,
  getOrder,
  listLaneConflicts,
  refundAsEditor,
  sendLaneAction,
  type Order,
} from '@arena/shared';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, shownText, test, type Demo } from './support';

const card = (page: Page, order: Order) => page.getByRole('group', { name: `Order ${order.collectionCode}` });
const tap = (place: Pick<Page, 'getByRole'>, name: string) =>
  place.getByRole('button', { name, exact: true }).click();
const laneOf = ({ eventId, outletId }: Order) => ({ eventId, outletId });

async function buy(demo: Demo, basket: Record<string, number> = { 'Cola (Regular)': 1 }) {
  const fan = await demo.newFan();
  const [order] = (await demo.buy(fan, demo.homeGame, basket)).orders;
  return { ...order, asFanSeesIt: () => fan.call(getOrder, { params: { id: order.id } }) };
}

const onAnotherDevice = (demo: Demo, order: Order, kind: 'ready' | 'collect') =>
  demo.editor.call(sendLaneAction, {
    params: laneOf(order),
    body: { id: randomUUID(), orderId: order.id, kind, itemCount: 1 },
  });

async function chooseBar(page: Page, demo: Demo) {
  const event = page.getByRole('group', { name: demo.homeGame.title }).first();
  await event.getByRole('button', { name: /Concourse Bar/ }).click();
  await expect(page.getByLabel('Search by code')).toBeVisible();
}

async function search(page: Page, order: Order) {
  await page.getByLabel('Search by code').fill(order.collectionCode.toLowerCase());
  return card(page, order);
}

/** Gives the browser a camera, and a decoder that finds this code in it. */
async function holdUpCode(page: Page, code: string) {
  await page.context().grantPermissions(['camera']);
  await page.addInitScript((rawValue) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = document.createElement('canvas');
      setInterval(() => canvas.getContext('2d').fillRect(0, 0, 9, 9), 100);
      return canvas.captureStream();
    };
    window.BarcodeDetector = class {
      detect = async () => [{ format: 'qr_code', rawValue, boundingBox: new DOMRect() }];
    };
  }, code);
  await page.reload();
}

test('a lane makes an order, shows it on the board, refuses its alcohol and hands over the rest once', async ({
  demo,
  openApp,
  openBrowser,
}) => {
  const page = await openApp({ as: demo.lane, event: demo.homeGame });
  await chooseBar(page, demo);
  const order = await buy(demo, { 'Orchard Lane Cider (Pint)': 1, 'Cola (Large)': 1 });
  const board = await openBrowser(boardPath(laneOf(order)), {}, { viewport: { width: 1920, height: 1080 } });
  const onBoard = (list: string) => board.getByRole('list', { name: list }).getByText(order.orderCode);

  await tap(card(page, order), 'Start');
  await expect(onBoard('Preparing')).toBeVisible();
  await expectAccessible(page);
  await tap(card(page, order), 'Mark ready');
  await expect(onBoard('Ready to collect')).toBeVisible();
  expect(await board.content()).not.toContain(order.collectionCode);
  await expectAccessible(board);

  await holdUpCode(page, order.collectionCode);
  await tap(page, 'Scan');
  await expect(page.getByLabel('Search by code')).toHaveValue(order.collectionCode);
  await tap(card(page, order), 'Mark collected');
  await tap(page, 'Failed ID check');
  await tap(page, 'Refund these items');
  await expect(card(page, order).getByText('Refunded')).toBeVisible();
  await tap(card(page, order), 'Mark collected');
  await expect(onBoard('Ready to collect')).toBeHidden();
  const { state, lines } = await order.asFanSeesIt();
  expect(state).toBe('collected');
  expect(lines.filter((line) => line.refundedQty).map((line) => line.name)).toEqual(['Orchard Lane Cider']);

  await expect(await search(page, order)).toContainText(`handed over by ${demo.lane.displayName}`);
  await tap(card(page, order), 'Undo');
  await expect(onBoard('Ready to collect')).toBeVisible();
  await search(page, await buy(demo, { 'Flat White': 1 }));
  await expect(shownText(page, 'This order is for Lane C')).toBeVisible();
});

test('Lane: offline for 60 s while three orders are paid, it warns, then shows all three by itself', async ({
  demo,
  openApp,
}) => {
  const page = await openApp({ as: demo.lane, event: demo.homeGame, path: 'lane' });
  await chooseBar(page, demo);
  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 65_000);
  await expect(
    shownText(page, /This queue is out of date: last updated \d\d:\d\d \(1 min ago\)/),
  ).toBeVisible();
  const orders = [await buy(demo), await buy(demo), await buy(demo)];
  await expect(card(page, orders[2])).toBeHidden();

  await page.context().setOffline(false);
  for (const order of orders) await expect(card(page, order)).toBeVisible();
  await expect(shownText(page, /out of date/)).toBeHidden();
});

test('a lane works offline, survives a restart, catches up, and its conflicts reach it and the manager', async ({
  demo,
  openApp,
}) => {
  const [plain, refunded, twice, cancellable] = await Promise.all([1, 2, 3, 4].map(() => buy(demo)));
  for (const order of [plain, refunded, twice]) await onAnotherDevice(demo, order, 'ready');
  const page = await openApp({ as: demo.lane, event: demo.homeGame, path: 'lane' });
  await chooseBar(page, demo);
  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(shownText(page, /This queue is out of date/)).toBeVisible();

  await onAnotherDevice(demo, twice, 'collect');
  await demo.editor.call(refundAsEditor, {
    params: { id: refunded.id },
    body: { idempotencyKey: randomUUID(), reason: 'Could not stay', restock: false },
  });
  for (const order of [plain, refunded, twice]) {
    await tap(await search(page, order), 'Mark collected');
    await expect(shownText(page, `${order.collectionCode} collected. Saved on this device.`)).toBeVisible();
  }
  await tap(await search(page, cancellable), 'Mark collected');
  await expect(shownText(page, /Do not hand it over yet/)).toBeVisible();
  await page.reload();
  await expect(shownText(page, /3 actions waiting/)).toBeVisible();
  await expect(await search(page, plain)).toContainText('Already collected');

  await tap(page, 'Clear the code');
  await page.unroute('**/api/**');
  await expect(shownText(page, /Handed over twice.*1 more after this/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Seen');
  await expect(shownText(page, new RegExp(`Order ${refunded.orderCode}.*had been refunded`))).toBeVisible();
  await tap(page, 'Seen');
  await expect(shownText(page, /waiting to be sent|Handed over (twice|offline)/)).toBeHidden();
  expect((await plain.asFanSeesIt()).state).toBe('collected');
  expect((await cancellable.asFanSeesIt()).state).toBe('paid');
  const { data } = await demo.editor.call(listLaneConflicts, { query: { status: 'open' } });
  expect(data.slice(0, 2)).toMatchObject([
    { orderId: twice.id, kind: 'collected_twice' },
    { orderId: refunded.id, kind: 'refunded' },
  ]);
});
