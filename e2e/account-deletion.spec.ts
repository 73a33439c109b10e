import { randomUUID } from 'node:crypto';
import { ACCOUNT_PAGES, changeCredit, getOrderFile, getProfile } from '@arena/shared';
import { expect, expectAccessible, shownText, test } from './support';

test('a fan deletes their account in the app, and another on the web', async ({
  demo,
  openApp,
  openBrowser,
}) => {
  const [fan, other] = [await demo.newFan(), await demo.newFan()];
  const [order] = (await demo.buy(fan, demo.concert, { 'Cola (Large)': 1 })).orders;
  for (const { id } of [fan, other]) {
    const body = {
      idempotencyKey: randomUUID(),
      direction: 'grant',
      amountPence: 250,
      reason: 'A goodwill gesture',
    };
    await demo.editor.call(changeCredit, { params: { id }, body });
  }

  const app = await openApp({ as: fan, event: demo.concert, path: 'account' });
  await app.getByRole('button', { name: 'Delete account' }).click();
  await expect(shownText(app, /You will lose £2.50 of credit/)).toBeVisible();
  await expect(shownText(app, new RegExp(`Order ${order.orderCode} will be cancelled`))).toBeVisible();
  await expectAccessible(app);
  async function confirmWith(password: string) {
    await app.getByLabel('Your password').fill(password);
    await app.getByRole('button', { name: 'Delete my account' }).click();
    await app.getByRole('button', { name: 'Yes, delete it' }).click();
  }
  await confirmWith('a wrong guess');
  await expect(shownText(app, 'That is not your password.')).toBeVisible();
  await confirmWith(fan.password);
  await expect(shownText(app, 'Your account has been deleted.')).toBeVisible();
  expect(await app.evaluate(() => JSON.stringify(localStorage))).not.toContain(fan.email);
  expect(await demo.editor.call(getOrderFile, { params: { id: order.id } })).toMatchObject({
    state: 'refunded',
    refundedCardPence: order.paidPence,
  });

  const page = await openBrowser(ACCOUNT_PAGES.deletion, {});
  await page.getByLabel('Email').fill(other.email);
  await page.getByLabel('Password').fill(other.password);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('You will lose £2.50 of credit')).toBeVisible();
  await expectAccessible(page);
  expect((await other.call(getProfile)).id).toBe(other.id);
  await page.getByLabel('Password').fill(other.password);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('heading')).toHaveText('Your account has been deleted');
  for (const gone of [fan, other]) await expect(gone.call(getProfile)).rejects.toMatchObject({ status: 401 });
});
