import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DAY_MS, getEventReport, getProfile, refundAsEditor, showPounds } from '@arena/shared';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { makeNight } from '../apps/api/test/support/night';
import { buy } from '../apps/api/test/support/ordering';
import { expect, expectAccessible, test } from './support';

const DRINK = 'Blueberry Ice Cooler';

const goTo = (page: Page, name: string) =>
  page.getByRole('navigation', { name: 'Console' }).getByRole('link', { name, exact: true }).click();
const press = (within, name: string) => within.getByRole('button', { name, exact: true }).click();
const figure = (within, name: string) => within.getByRole('group', { name, exact: true });

async function signIn(page: Page, { email, password }) {
  await press(page, 'Sign in');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await press(page, 'Sign in');
}

test('a fan is refused, and an editor signs in to the page that was asked for', async ({
  demo,
  openConsole,
}) => {
  const page = await openConsole({ as: null, path: '#/people' });
  const elsewhere: string[] = [];
  page.on('request', (request) => request.url().startsWith(demo.url) || elsewhere.push(request.url()));

  await signIn(page, await demo.newFan());
  await expect(page.getByRole('heading', { name: 'For editors only' })).toBeVisible();
  await expect(page.getByRole('navigation')).toHaveCount(0);
  await expectAccessible(page);
  await press(page, 'Sign out');

  await signIn(page, demo.editor);
  await expect(page.getByRole('heading', { name: 'People' })).toBeVisible();
  await expect(page).toHaveURL(`${demo.url}/staff/#/people`);

  const token = await page.evaluate(() => localStorage.getItem('arena.console.token'));
  await press(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Run the night' })).toBeVisible();
  const reused = await page.request.get('/api/me', { headers: { authorization: `Bearer ${token}` } });
  expect(reused.status()).toBe(401);
  expect(elsewhere).toEqual([]);
});

test('an editor grants credit, refunds part of an order, and exports a report that agrees', async ({
  demo,
  openConsole,
}) => {
  const fan = await demo.newFan({ displayName: 'Morgan Vale' });
  const page = await openConsole({ path: '#/people' });
  const dialog = page.getByRole('dialog');

  await test.step('a grant whose reply is lost counts once', async () => {
    await page.getByLabel('Name or email').fill(fan.email);
    await page.getByRole('link', { name: 'Open Morgan Vale' }).click();
    await press(page, 'Grant credit');
    await dialog.getByLabel('Amount').fill('4.505');
    await press(dialog, 'Grant credit');
    await expect(dialog).toContainText('Enter an amount such as 6.50');
    await expect(dialog).toContainText('This is required.');
    await dialog.getByLabel('Amount').fill('£4.5');
    await dialog.getByLabel('Reason').fill('Long queue');
    await page.route('**/credit', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await press(dialog, 'Grant credit');
    await expect(dialog).toContainText("You're offline");
    await press(dialog, 'Grant credit');
    await expect(dialog).toBeHidden();
    await expect(figure(page, 'Credit balance')).toContainText('£4.50');
    await expect(page.getByRole('row', { name: /Long queue/ })).toHaveCount(1);
    await expectAccessible(page);
  });

  const [order] = (await demo.buy(fan, demo.concert, { [DRINK]: 3 })).orders;

  await test.step('a part refund shows its shares first', async () => {
    await goTo(page, 'Orders');
    await page.getByLabel('Either code, or email').fill(order.collectionCode.toLowerCase());
    await expect(page.getByText('1 order, newest first')).toBeVisible();
    await page.getByRole('link', { name: `Open ${order.orderCode}` }).click();
    await press(page, 'Refund');
    await dialog.getByLabel('Reason').fill('Spilt at the counter');
    await press(dialog, 'Refund');
    await expect(dialog).toContainText('Choose what to refund.');
    await press(dialog, `Refund more ${DRINK}`);
    await expect(figure(dialog, 'Back to card')).toContainText('£5.50');
    await expect(figure(dialog, 'Back as credit')).toContainText('£1.50');
    await expectAccessible(page);
    await press(dialog, 'Refund');
    await expect(page.getByRole('list', { name: 'Timeline' })).toContainText(
      `Refund of £7.00 by ${demo.editor.displayName}`,
    );
    await expect(page.getByText('1 refunded')).toBeVisible();
    expect((await fan.call(getProfile)).creditPence).toBe(150);

    await goTo(page, 'Audit log');
    await expect(
      page.getByRole('row', { name: new RegExp(`${order.orderCode}.*Spilt at the counter`) }),
    ).toBeVisible();
  });

  await test.step('the live figures, the report, its CSV and the books agree', async () => {
    const eventId = demo.concert.id;
    const { total } = await demo.editor.call(getEventReport, { params: { eventId } });
    await page.goto(`/staff/#/tonight?eventId=${eventId}`);
    await expect(figure(page, 'Takings')).toContainText(showPounds(total.netPence));
    await expect(page.locator('.recharts-bar-rectangle path').first()).toBeVisible();
    await expectAccessible(page);

    await page.goto(`/staff/#/report?eventId=${eventId}`);
    await expect(page.getByText('Sales agree with the payments to the penny.')).toBeVisible();
    await expect(page.getByRole('table', { name: 'By item' })).toContainText(DRINK);
    await expectAccessible(page);
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Export CSV')]);
    expect(download.suggestedFilename()).toBe(`arena-report-${demo.concert.startsAt.slice(0, 10)}.csv`);
    const [totalRow] = Papa.parse(await readFile(await download.path(), 'utf8'), { header: true }).data;
    expect(totalRow).toMatchObject({ Section: 'Total', Net: String(total.netPence / 100) });

    await page.goto(`/staff/#/books?eventId=${eventId}`);
    await press(page, 'Check this event');
    await expect(page.getByText('The books agree.')).toBeVisible();
  });
});

test('the morning after, an editor sends a failed refund again and keeps the money for an uncollected order', async ({
  startOwnServer,
  openConsole,
}) => {
  const t = await startOwnServer();
  const [night, editor, fan] = [await makeNight(t), await t.person('editor'), await t.person()];
  const [spilt] = (await buy(t, fan, night, [night.drink])).orders;
  const [forgotten] = (await buy(t, fan, night, [night.hotDog])).orders;
  const { refund } = t.arena.processor;
  t.arena.processor.refund = async (_, { amountPence }) => ({
    ref: 'refused',
    amountPence,
    status: 'failed',
  });
  await editor.call(refundAsEditor, {
    params: { id: spilt.id },
    body: { idempotencyKey: randomUUID(), reason: 'Spilt', restock: false },
  });
  t.arena.processor.refund = refund;
  t.clock.advance(DAY_MS);

  const page = await openConsole({ at: t.url, as: editor, path: '#/refunds' });
  const refundRow = page.getByRole('row', { name: spilt.orderCode });
  await expect(refundRow).toContainText('Failed');
  await press(refundRow, 'Send again');
  await press(page.getByRole('dialog'), 'Send again');
  await expect(page.getByText('Every refund has been returned')).toBeVisible();
  expect(await t.db.selectFrom('sandboxRefunds').select('amountPence').execute()).toEqual([
    { amountPence: 700 },
  ]);

  await goTo(page, 'Uncollected');
  await expect(page.getByRole('row', { name: forgotten.orderCode })).toBeVisible();
  await press(page, 'Keep the money for the 1 shown');
  const dialog = page.getByRole('dialog', { name: 'Keep £3.00 for 1 order?' });
  await dialog.getByLabel('Reason').fill('Made, and never collected');
  await press(dialog, 'Keep the money');
  await expect(page.getByText('Nothing to decide')).toBeVisible();
});
