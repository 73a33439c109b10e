import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createArenaClient } from '@arena/api-client';
import { getReceiptLink, MINUTE_MS } from '@arena/shared';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { openArena } from '../../apps/api/src/open-arena';
import { startServer } from '../../apps/api/src/server';
import { openSession } from '../../apps/api/src/services/accounts/sessions';
import { createStripe } from '../../apps/api/src/services/payments/stripe/processor';
import { readSettings } from '../../apps/api/src/settings';
import { startFakeStripe, tokenFor } from '../../apps/api/test/support/fake-stripe';
import { makeNight } from '../../apps/api/test/support/night';
import { checkOut, reread } from '../../apps/api/test/support/ordering';

// These need a clock to move and a processor to upset, so the server runs in this process and not as the demo.
const START = Date.parse('2027-01-09T17:00:00Z');
let now = START;
let dataDir, server, t, night;

test.beforeAll(async () => {
  dataDir = mkdtempSync(path.join(tmpdir(), 'arena-pay-'));
  const env = { PORT: '0', ARENA_DATA_DIR: dataDir, ARENA_PAYMENTS: 'sandbox', ARENA_LOG_LEVEL: 'error' };
  const arena = await openArena(readSettings(env), { now: () => now });
  server = await startServer(arena, []);
  const url = `http://127.0.0.1:${arena.settings.PORT}`;
  const clientFor = (token) => createArenaClient({ baseUrl: url, tokens: { read: () => token } });
  t = { arena, db: arena.db, clock: arena.clock, url, clientFor, guest: clientFor(null) };
  night = await makeNight(t);
});

test.afterAll(async () => {
  await server?.stop();
  rmSync(dataDir, { recursive: true, force: true });
});

test.beforeEach(async ({ page }) => {
  now = START;
  await page.route('**/app/checkout/*', (route) => route.fulfill({ body: 'The app' }));
});

async function openPage(page: Page, query = '?from=web') {
  const account = {
    email: `${randomUUID()}@example.test`,
    displayName: 'Sam',
    passwordHash: '',
    createdAt: new Date(),
  };
  const { id } = await night.insert('users', account);
  const fan = { id, ...t.clientFor(await openSession(t.arena, id)) };
  const checkout = await checkOut(t, fan, night, [night.drink]);
  await page.goto(t.url + checkout.paymentPath + query);
  return {
    fan,
    checkout,
    async expectBackInApp(outcome: object) {
      await expect(page).toHaveURL(`${t.url}/app/checkout/${checkout.id}`);
      expect(await reread(fan, checkout)).toMatchObject(outcome);
    },
  };
}

const press = (page: Page, name: string) => page.getByRole('button', { name }).click();
const expectAccessible = async (page: Page) =>
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

test('the sandbox page ends in the app, whatever the outcome', async ({ page }) => {
  for (const [buttons, outcome] of [
    [['Pay with test wallet'], { state: 'paid' }],
    [['Card that is declined'], { cancelReason: 'declined' }],
    [['Card with insufficient funds'], { cancelReason: 'insufficient_funds' }],
    [['Card that asks for a challenge', 'Fail'], { cancelReason: 'challenge_failed' }],
    [['Cancel and go back'], { cancelReason: 'abandoned' }],
  ] as const) {
    const { expectBackInApp } = await openPage(page);
    for (const button of buttons) await press(page, button);
    await expectBackInApp(outcome);
  }
});

test('a lost reply and a reload lose nothing, and the receipt follows', async ({ page }) => {
  const { fan, checkout, expectBackInApp } = await openPage(page);
  await expect(page.getByText('Pay by 17:10')).toBeVisible();
  await expectAccessible(page);
  await page.route('**/api/payments/**', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Card that asks for a challenge');
  await expect(page.getByText('This page keeps trying')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
  // As a bank's own page returns: without our query.
  await page.goto(t.url + checkout.paymentPath);
  await press(page, 'Approve');
  await expectBackInApp({ state: 'paid' });

  await page.goto(t.url + (await fan.call(getReceiptLink, { params: { id: checkout.orders[0].id } })).path);
  await expect(page.getByRole('row', { name: '20% £5.83 £1.17 £7.00' })).toBeVisible();
  await expectAccessible(page);
});

test('a card sent after the deadline is not charged, and the page later closes', async ({ page }) => {
  const { checkout } = await openPage(page, '');
  now += 10 * MINUTE_MS;
  await press(page, 'Pay with test card');
  await expect(page.getByText('not completed within 10 minutes')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Back to the app' })).toHaveAttribute(
    'href',
    `arena://checkout/${checkout.id}`,
  );
  now += 15 * MINUTE_MS;
  await page.reload();
  await expect(page.getByRole('heading', { name: 'This payment page has closed' })).toBeVisible();
});

test("Stripe's page, against stand-ins for Stripe.js and the API", async ({ page }) => {
  const stripe = await startFakeStripe();
  const sandbox = t.arena.processor;
  t.arena.processor = createStripe(Object.assign(t.arena.settings, stripe.env));
  const complaints: string[] = [];
  page.on('pageerror', (error) => complaints.push(error.message));
  page.on(
    'console',
    (message) => message.text().includes('Content Security Policy') && complaints.push(message.text()),
  );
  await page.exposeFunction('tokenFor', tokenFor);
  await page.exposeFunction('bankChallenge', (secret: string) =>
    stripe.account.answer(secret.split('_secret')[0]!, true),
  );
  let reachable = false;
  await page.route('https://js.stripe.com/**', (route) =>
    reachable ? route.fulfill({ path: path.join(import.meta.dirname, 'stripe-stub.js') }) : route.abort(),
  );
  const payWith = async (card: string) => {
    await page.getByLabel('Card').selectOption(card);
    await press(page, 'Pay £7.00');
  };

  try {
    const challenged = await openPage(page);
    await expect(page.getByText('The card form could not be loaded')).toBeVisible();
    reachable = true;
    await press(page, 'Try again');
    await payWith('');
    await expect(page.getByRole('alert')).toHaveText('Your card number is incomplete.');
    await expectAccessible(page);
    expect(await page.evaluate('stripeWasGiven')).toMatchObject({
      key: stripe.env.STRIPE_PUBLISHABLE_KEY,
      amount: 700,
      currency: 'gbp',
      captureMethod: 'manual',
      allowedPaymentMethodTypes: ['card'],
    });
    await payWith('challenge');
    await challenged.expectBackInApp({ state: 'paid' });

    const unknown = await openPage(page);
    stripe.failNext('capture', 'bare_503');
    await payWith('success');
    await expect(page.getByRole('heading', { name: 'Confirming your payment' })).toBeVisible();
    await unknown.expectBackInApp({ state: 'paid' });

    const declined = await openPage(page);
    await payWith('decline');
    await declined.expectBackInApp({ cancelReason: 'declined' });
    expect(stripe.totals()).toMatchObject({ captures: 2, capturedPence: 1400, heldPence: 0 });
    expect(complaints).toEqual([]);
  } finally {
    t.arena.processor = sandbox;
    await stripe.stop();
  }
});
