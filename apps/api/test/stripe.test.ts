import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { answerChallengeAsBank, DAY_MS, MINUTE_MS, retryFailedRefund } from '@arena/shared';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { checkBooks } from '../src/services/books/check-books';
import { chooseProcessor } from '../src/services/payments/choose-processor';
import { createStripe } from '../src/services/payments/stripe/processor';
import { readSettings } from '../src/settings';
import { tokenFor } from './support/fake-stripe';
import { refusalOf, useArena } from './support/harness';
import { makeNight } from './support/night';
import { checkOut, creditOf, pay, reread } from './support/ordering';
import { expectBooksToAgree, pageKey, refund, refundsOf, staffLog, usePaying } from './support/paying';

describe('with the real SDK against a stand-in', () => {
  const paying = usePaying('stripe');
  const { t, unpaid, paid, money, sweepLater } = paying;
  afterEach(async () => {
    paying.stripe.clearFaults();
    vi.restoreAllMocks();
    await expectBooksToAgree(t);
    expect(paying.stripe.totals()).toMatchObject({ chargedTwice: 0, heldPence: 0 });
  });

  const callsDuring = async (work: () => Promise<unknown>) => {
    const before = paying.stripe.calls.length;
    await work();
    return paying.stripe.calls.slice(before);
  };
  const latest = (type: string) => paying.stripe.events.findLast((event) => event.type === type)!;
  const deliver = (event: object, signing = {}) =>
    paying.stripe.deliver(event, t.url, { timestamp: t.clock.now() / 1000, ...signing });

  test('a payment is three calls, each with its own key, and says nothing of the fan', async () => {
    const { checkout } = await unpaid();
    const calls = await callsDuring(() => pay(t, checkout, tokenFor('success')));
    expect(calls.map((call) => call.key)).toEqual(
      ['create', 'confirm', 'capture'].map((step) => `${checkout.id}-${step}`),
    );
    expect(Object.fromEntries(calls[0]!.params)).toEqual({
      amount: '200',
      currency: 'gbp',
      capture_method: 'manual',
      'allowed_payment_method_types[0]': 'card',
      'metadata[checkoutId]': checkout.id,
    });
  });

  describe.each(['create', 'confirm', 'capture'] as const)(
    'trouble with %s is not a decline',
    (operation) => {
      test.each([
        ['a 500 that the key replays', ['500']],
        ['a 500 after the work was done', ['500_after']],
        ['a 503 that the SDK takes for a success', ['bare_503']],
        ['dropped replies', ['drop_reply', 'drop_reply']],
        ['429s that outlast the back-off', ['429', '429', '429', '429']],
      ] as const)('%s', async (_, faults) => {
        const { fan, checkout } = await unpaid();
        paying.stripe.failNext(operation, ...faults);
        expect(await pay(t, checkout, tokenFor('success'))).toMatchObject({ state: 'paying' });
        await sweepLater();
        expect(await reread(fan, checkout)).toMatchObject({ state: 'paid' });
        expect(await money(checkout)).toMatchObject({ capturedPence: 200 });
      });
    },
  );

  test('a brief 429 is waited out, with the same key', async () => {
    const { checkout } = await unpaid();
    paying.stripe.failNext('confirm', '429', '429');
    const calls = await callsDuring(async () =>
      expect((await pay(t, checkout, tokenFor('success'))).state).toBe('paid'),
    );
    expect(calls.filter((call) => call.key === `${checkout.id}-confirm`)).toHaveLength(3);
  });

  test('a stalled call times out, and its repeat is told that the key is in use', async () => {
    const impatient = createStripe(t.arena.settings, { timeoutMs: 300, backOffMs: [] });
    const request = { checkoutId: randomUUID(), amountPence: 500 };
    paying.stripe.failNext('create', 'stall');
    await expect(impatient.create(request)).rejects.toThrow('StripeConnectionError');
    await expect(t.arena.processor!.create(request)).rejects.toThrow('409');
  });

  test('a burst is paced, and what would wait too long is given up unsent', async () => {
    const processor = createStripe(t.arena.settings);
    vi.useFakeTimers({ toFake: ['setTimeout', 'Date'] });
    const burst = Array.from({ length: 200 }, () =>
      processor.readRefund('re_none').catch((error) => error.message),
    );
    const late = await Promise.all(burst.slice(125)).finally(() => vi.useRealTimers());
    expect(new Set(late)).toEqual(new Set(['Too many calls are waiting for Stripe.']));
    await Promise.all(burst.slice(0, 25));
    expect(paying.stripe.calls.filter((call) => call.operation === 'read_refund')).toHaveLength(25);
  });

  test.each([{ currency: 'eur' }, { amount: 199 }, { metadata: { checkoutId: 'another' } }])(
    'a payment with %o is not captured',
    async (difference) => {
      const { checkout } = await unpaid();
      await pay(t, checkout, tokenFor('challenge'));
      await paying.answerChallenge(checkout, true);
      const intent = paying.stripe.account.intent((await paying.reference(checkout)).ref);
      const truth = structuredClone(intent);
      Object.assign(intent, difference);
      expect(await pay(t, checkout, null)).toMatchObject({ state: 'paying' });
      expect(intent.amount_received).toBe(0);
      Object.assign(intent, truth);
      expect(await pay(t, checkout, null)).toMatchObject({ state: 'paid' });
    },
  );

  test('a bank that is still deciding at the deadline has its late approval let go', async () => {
    const { fan, checkout } = await unpaid();
    expect(await pay(t, checkout, tokenFor('slow_bank'))).toMatchObject({ state: 'paying' });
    await sweepLater(10 * MINUTE_MS);
    expect(await reread(fan, checkout)).toMatchObject({ cancelReason: 'expired' });
    await paying.answerChallenge(checkout, true);
    await sweepLater();
    expect(await money(checkout)).toMatchObject({ status: 'cancelled' });
  });

  test('an error that can be logged holds no client secret, token or key', async () => {
    const { checkout } = await unpaid();
    const warn = vi.spyOn(t.arena.log, 'warn');
    paying.stripe.failNext('confirm', '500');
    paying.stripe.failNext('read', 'bare_503');
    await pay(t, checkout, tokenFor('decline'));
    await sweepLater();
    await sweepLater();
    expect(warn).toHaveBeenCalledTimes(2);
    expect(inspect(warn.mock.calls, { depth: null })).not.toMatch(/_secret_|ctoken|sk_test/);
  });

  test('the fan cannot play the bank', async () => {
    const { checkout } = await unpaid();
    const answer = t.guest.call(answerChallengeAsBank, {
      params: pageKey(checkout),
      body: { approved: true },
    });
    expect(await refusalOf(answer)).toMatchObject({ status: 404 });
  });

  test('the statement reads many payments in few calls', async () => {
    const made = Array.from({ length: 250 }, () => paying.stripe.account.create(100, 'gbp', {}).id);
    const calls = await callsDuring(async () =>
      expect(await t.arena.processor!.statement(made.toReversed())).toHaveLength(250),
    );
    expect(calls).toHaveLength(4);
  });

  describe('webhooks', () => {
    test('finish a payment whose page was closed, however they repeat', async () => {
      const { fan, checkout } = await unpaid();
      await pay(t, checkout, tokenFor('challenge'));
      await paying.answerChallenge(checkout, true);
      const event = latest('payment_intent.amount_capturable_updated');
      expect(await Promise.all([deliver(event), deliver(event), pay(t, checkout, null)])).toMatchObject([
        200,
        200,
        {},
      ]);
      expect(await reread(fan, checkout)).toMatchObject({ state: 'paid' });
      const stale = { ...event, type: 'payment_intent.payment_failed' };
      expect(
        await callsDuring(() => Promise.all([deliver(stale), deliver(latest('payment_intent.succeeded'))])),
      ).toEqual([]);
      expect(await creditOf(t, fan)).toBe(0);
    });

    test('are refused unless signed and recent, and are not believed over Stripe itself', async () => {
      const { fan, checkout } = await unpaid();
      await pay(t, checkout, tokenFor('challenge'));
      const intent = paying.stripe.account.intent((await paying.reference(checkout)).ref);
      const event = {
        type: 'payment_intent.succeeded',
        data: { object: { ...intent, status: 'succeeded' } },
      };
      expect(await deliver(event, { secret: 'whsec_other' })).toBe(400);
      expect(await deliver(event, { timestamp: t.clock.now() / 1000 - 301 })).toBe(400);
      expect((await fetch(`${t.url}/webhooks/stripe`, { method: 'POST' })).status).toBe(400);
      expect(await deliver(event)).toBe(200);
      expect(await reread(fan, checkout)).toMatchObject({ state: 'paying' });

      paying.stripe.failNext('read', '500');
      expect(await deliver(event)).toBe(503);
    });

    test("pass over other systems' events", async () => {
      const object = {
        id: 'pi_other',
        payment_intent: 'pi_other',
        metadata: { checkoutId: 'order 7' },
        status: 'succeeded',
      };
      for (const type of ['payment_intent.succeeded', 'refund.created', 'customer.created'])
        expect(await deliver({ type, data: { object } })).toBe(200);
    });
  });

  describe('refunds', () => {
    const retry = async (id: string) =>
      (await t.person('editor')).call(retryFailedRefund, { params: { id } });

    test('a pending one gives the credit back at once, and is followed until it ends', async () => {
      const { fan, checkout, order } = await paid();
      paying.stripe.failNext('refund', 'refund_pending');
      await refund(t, order);
      await sweepLater();
      const [pending] = await refundsOf(t, checkout);
      expect([pending!.state, await creditOf(t, fan)]).toEqual(['pending', 500]);
      await expectBooksToAgree(t);
      paying.stripe.account.endRefund(pending!.processorRef!, 'succeeded');
      await sweepLater();
      expect(await refundsOf(t, checkout)).toMatchObject([{ state: 'succeeded', settleAt: null }]);
    });

    test.each(['refund_failed', 'decline'] as const)(
      'after %s it is shown to editors, and can be sent again',
      async (fault) => {
        const { fan, checkout, order } = await paid();
        paying.stripe.failNext('refund', fault);
        await refund(t, order);
        const [failed] = await refundsOf(t, checkout);
        expect(failed!.state).toBe('failed');
        expect((await staffLog(t, order)).at(-1)).toContain('£2.00 failed');
        await expectBooksToAgree(t);
        await retry(failed!.id);
        expect(await refusalOf(retry(failed!.id))).toMatchObject({ code: 'not_failed' });
        expect([(await money(checkout)).refundedPence, await creditOf(t, fan)]).toEqual([200, 500]);
      },
    );

    test('one that fails weeks later is caught by the books, then reopened by the webhook', async () => {
      const { night, checkout, order } = await paid();
      await refund(t, order);
      const [{ id, processorRef }] = await refundsOf(t, checkout);
      t.clock.advance(21 * DAY_MS);
      paying.stripe.account.endRefund(processorRef!, 'failed');
      expect((await checkBooks(t.arena, { eventId: night.event.id })).problems).toMatchObject([
        { area: 'payments' },
      ]);
      const [created, failed] = [latest('refund.created'), latest('refund.failed')];
      for (const event of [failed, failed, created]) expect(await deliver(event)).toBe(200);
      expect(await refundsOf(t, checkout)).toMatchObject([{ state: 'failed' }]);
      expect((await staffLog(t, order)).filter((line) => line.includes('failed'))).toHaveLength(1);
      await retry(id);
      await deliver(failed);
      expect(await refundsOf(t, checkout)).toMatchObject([{ state: 'succeeded', attempt: 2 }]);
    });

    test('one whose reply was lost is not sent twice, even once Stripe has forgotten the key', async () => {
      const [night, fan] = [await makeNight(t), await t.person()];
      const checkout = await checkOut(t, fan, night, [[night.drink, 2]]);
      await pay(t, checkout, tokenFor('success'));
      const order = checkout.orders[0]!;
      paying.stripe.failNext('refund', '500_after');
      await refund(t, order, { lines: [{ orderLineId: order.lines[0]!.id, qty: 1 }] });
      paying.stripe.forgetKeys();
      await sweepLater(2 * DAY_MS);
      expect(await refundsOf(t, checkout)).toMatchObject([{ state: 'succeeded' }]);
      expect(await money(checkout)).toMatchObject({ refundedPence: 700 });
    });

    test('one that met a 500 stays pending, with the same key, until Stripe forgets that answer', async () => {
      const { checkout, order } = await paid();
      paying.stripe.failNext('refund', '500');
      await refund(t, order);
      await sweepLater();
      expect(await refundsOf(t, checkout)).toMatchObject([{ state: 'pending' }]);
      paying.stripe.forgetKeys();
      await sweepLater(DAY_MS);
      expect(await refundsOf(t, checkout)).toMatchObject([{ state: 'succeeded' }]);
    });

    test("one made in Stripe's dashboard reaches editors and the books, and is matched by refunding here", async () => {
      const { night, checkout, order } = await paid();
      const outside = paying.stripe.account.makeRefund((await paying.reference(checkout)).ref, 200);
      await Promise.all([deliver(latest('refund.created')), deliver(latest('refund.created'))]);
      expect(await staffLog(t, order)).toEqual([
        expect.stringContaining("£2.00 was refunded in Stripe's dashboard"),
      ]);
      expect((await checkBooks(t.arena, { eventId: night.event.id })).problems).toMatchObject([
        { message: expect.stringContaining('has refunded £2.00') },
      ]);
      await refund(t, order);
      expect(await refundsOf(t, checkout)).toMatchObject([{ state: 'succeeded', processorRef: outside.id }]);
    });
  });
});

describe('real and pretend money', () => {
  const t = useArena({ ARENA_PAYMENTS: '' });
  const stripeSettings = (mode: 'live' | 'test', changes = {}) =>
    readSettings({
      ARENA_PAYMENTS: 'stripe',
      DATABASE_URL: 'postgres://127.0.0.1/unused',
      ARENA_PUBLIC_URL: 'https://arena.example',
      STRIPE_SECRET_KEY: `sk_${mode}_unused`,
      STRIPE_PUBLISHABLE_KEY: `pk_${mode}_unused`,
      STRIPE_WEBHOOK_SECRET: 'whsec_unused',
      ...changes,
    });
  const demo = () => readSettings({ ARENA_PAYMENTS: 'stripe' }, { demo: true });
  afterEach(async () => {
    for (const table of ['markers', 'sandboxPayments'] as const) await t.db.deleteFrom(table).execute();
  });

  test.each([
    ['live', { STRIPE_API_URL: 'http://127.0.0.1:12111' }, 'cannot be used with live keys'],
    ['test', { STRIPE_API_URL: 'https://stripe.example' }, 'STRIPE_API_URL'],
    ['live', { STRIPE_PUBLISHABLE_KEY: 'pk_test_unused' }, 'STRIPE_PUBLISHABLE_KEY'],
    ['live', { STRIPE_PUBLISHABLE_KEY: 'sk_live_unused' }, 'STRIPE_PUBLISHABLE_KEY'],
    ['live', { ARENA_PUBLIC_URL: 'http://arena.example' }, 'must be https'],
    ['live', { DATABASE_URL: '' }, 'DATABASE_URL'],
  ] as const)('%s keys with %o stop the server', (mode, changes, complaint) => {
    expect(() => stripeSettings(mode, changes)).toThrow(complaint);
  });

  test.each([
    ['the demo', demo],
    ["Stripe's test mode", () => stripeSettings('test')],
  ])('a database that has held %s refuses live keys, and the other way round', async (_, pretend) => {
    await chooseProcessor(t.db, pretend());
    await expect(chooseProcessor(t.db, stripeSettings('live'))).rejects.toThrow('has held pretend money');
    await t.db.deleteFrom('markers').execute();
    expect(await chooseProcessor(t.db, stripeSettings('live'))).toMatchObject({ name: 'stripe' });
    await expect(chooseProcessor(t.db, pretend())).rejects.toThrow('has held real money');
  });

  test('sandbox payments keep Stripe out, even in test mode', async () => {
    await (await chooseProcessor(t.db, demo()))!.create({ checkoutId: randomUUID(), amountPence: 100 });
    await expect(chooseProcessor(t.db, stripeSettings('test'))).rejects.toThrow('holds sandbox payments');
  });

  test('the webhook is not there without Stripe', async () => {
    expect((await fetch(`${t.url}/webhooks/stripe`, { method: 'POST' })).status).toBe(404);
  });
});
