import { getProfile } from '@arena/shared';
import { expect, expectAccessible, test } from './support';
import { clientFor } from './support/people';

test('a fan who has forgotten their password resets it by mail, and signs in to the app', async ({
  demo,
  openApp,
}) => {
  const fan = await demo.newFan();
  const app = await openApp({ event: demo.concert, path: 'account' });
  const [page] = await Promise.all([
    app.waitForEvent('popup'),
    app.getByRole('button', { name: 'Sign in' }).click(),
  ]);
  await page.getByLabel('Email').fill(fan.email);
  await page.getByLabel('Password').fill('a wrong guess');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toContainText('do not match');
  await expect(page.getByLabel('Email')).toHaveValue(fan.email);
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Forgot your password?' }).click();
  await page.getByLabel('Email').fill(fan.email);
  await page.getByRole('button', { name: 'Send the link' }).click();
  const printedLink = () =>
    /http\S+reset-password\S+/.exec(demo.output().split(`Mail to ${fan.email}`)[1] ?? '')?.[0];
  await expect.poll(printedLink).toBeDefined();

  const mail = await app.context().newPage();
  await mail.goto(printedLink());
  await mail.getByLabel('New password').fill('three blue lanterns');
  await expectAccessible(mail);
  await mail.getByRole('button', { name: 'Save password' }).click();
  await expect(mail.getByRole('heading')).toHaveText('Password changed');
  await mail.goto(printedLink());
  await expect(mail.getByRole('heading')).toHaveText('This link has expired');
  await expect(fan.call(getProfile)).rejects.toMatchObject({ status: 401 });

  await page.getByRole('link', { name: 'Back to sign in' }).click();
  await page.getByLabel('Email').fill(fan.email);
  await page.getByLabel('Password').fill('three blue lanterns');
  await page.getByRole('button', { name: 'Sign in' }).click();
  const savedToken = () => app.evaluate(() => localStorage.getItem('arena.token'));
  await expect.poll(savedToken).not.toBeNull();
  expect((await clientFor(demo.url, await savedToken()).call(getProfile)).id).toBe(fan.id);
});
