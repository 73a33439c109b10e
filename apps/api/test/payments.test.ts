import { randomUUID } from 'node:crypto';
import {
  cancelFromPaymentPage,
  getPaymentProgress,
  MINUTE_MS,
  payCheckout,
  placeCheckout,
  type Checkout,
} from '@arena/shared';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { settleCheckout } from '../src/services/payments/settle-checkout';
import { refusalOf } from './support/harness';
import { makeNight } from './support/night';
import { checkOut, creditOf, pay, requestFor, reread } from './support/ordering';
import { expectBooksToAgree, pageKey, PROCESSORS, refundsOf, staffLog, usePaying } from './support/paying';

describe.each(PROCESSORS)('%s', (name) => {
  const paying = usePaying(name);
  const { t, token, money, unpaid, answerChallenge, sweepLater } = paying;
  const processor = () => t.arena.processor!;
  afterEach(async () => {
    vi.restoreAllMocks();
    await expectBooksToAgree(t);
  });

  describe('keeps the processor contract', () => {
    async function start(card?: Parameters<typeof token>[0]) {
      const checkoutId = randomUUID();
      const created = await processor().create({ checkoutId, amountPence: 1000 });
      const payment = { checkoutId, ref: created.ref };
      const request = { token: token(card ?? 'success'), returnUrl: 'https://arena.example/pay' };
      const authorise = () => processor().authorise(payment, request);
      return { payment, authorise, state: card ? await authorise() : created };
    }

    test('every step can be repeated, and answers with the present state', async () => {
      const { payment, authorise, state } = await start();
      const create = () => processor().create({ checkoutId: payment.checkoutId, amountPence: 1000 });
      expect([state, await create()]).toEqual(
        Array(2).fill({ ref: payment.ref, amountPence: 1000, status: 'new' }),
      );
      expect([await authorise(), await authorise()]).toMatchObject(Array(2).fill({ status: 'authorised' }));
      expect(await processor().statement([payment.ref])).toMatchObject([{ capturedPence: 0 }]);
      const { capture, cancel, read } = processor();
      for (const step of [capture, capture, authorise, create, cancel, read])
        expect(await step(payment)).toEqual({ ref: payment.ref, amountPence: 1000, status: 'captured' });
      expect(await processor().statement([payment.ref, 'pi_unknown'])).toEqual([
        { ref: payment.ref, capturedPence: 1000, refundedPence: 0 },
      ]);
    });

    test.each([
      ['decline', 'declined'],
      ['stolen', 'declined'],
      ['insufficient_funds', 'insufficient_funds'],
    ] as const)('the %s card resolves as %s', async (card, reason) => {
      const { payment, authorise, state } = await start(card);
      expect([state, await authorise(), await processor().read(payment)]).toMatchObject(
        Array(3).fill({ status: 'declined', reason }),
      );
    });

    test('a token that the processor never issued is a decline', async () => {
      const { payment } = await start();
      const outcome = await processor().authorise(payment, {
        token: 'made_up',
        returnUrl: 'https://arena.example',
      });
      expect(outcome).toMatchObject({ status: 'declined', reason: 'declined' });
    });

    test.each([
      [true, { status: 'authorised' }],
      [false, { status: 'declined', reason: 'challenge_failed' }],
    ])('a challenge answered %s', async (approved, outcome) => {
      const { payment, state } = await start('challenge');
      expect(state).toMatchObject({
        status: 'challenge',
        clientSecret: expect.stringContaining(payment.ref),
      });
      await paying.answer(payment.ref, approved);
      expect(await processor().read(payment)).toMatchObject(outcome);
    });

    test.each([undefined, 'wallet', 'challenge', 'decline'] as const)(
      'once cancelled after %s, it stays so',
      async (card) => {
        const { payment, authorise } = await start(card);
        const { cancel, capture } = processor();
        for (const step of [cancel, cancel, authorise, capture])
          expect(await step(payment)).toMatchObject({ status: 'cancelled' });
      },
    );

    test('there is one refund per id and attempt, and never more than was captured', async () => {
      const { payment } = await start('success');
      const refund = (refundId: string, amountPence: number, attempt = 1) =>
        processor().refund(payment, { refundId, attempt, amountPence });
      const [first, second] = [randomUUID(), randomUUID()];
      expect(await refund(second, 400)).toMatchObject({ status: 'failed' });
      await processor().capture(payment);
      const made = await refund(first, 600);
      expect(made).toMatchObject({ amountPence: 600, status: 'succeeded' });
      expect([await refund(first, 600), await processor().readRefund(made.ref)]).toEqual([made, made]);
      expect(await refund(randomUUID(), 401)).toMatchObject({ status: 'failed' });
      expect(await refund(second, 400, 2)).toMatchObject({ status: 'succeeded' });
      expect(await processor().statement([payment.ref])).toMatchObject([{ refundedPence: 1000 }]);
    });
  });

  const stepsOf = async ({ orders }: Checkout) =>
    (
      await t.db
        .selectFrom('orderSteps')
        .select('state')
        .where('orderId', '=', orders[0]!.id)
        .orderBy('seq')
        .execute()
    ).map((step) => step.state);

  test('the reply to Pay is lost, and the app restarts and tries again: one order, one charge', async () => {
    const [night, fan] = [await makeNight(t), await t.person()];
    const body = await requestFor(t, fan, night, [night.drink]);
    const checkout = await fan.call(placeCheckout, { body });
    await Promise.all([pay(t, checkout, token('success')), pay(t, checkout, token('wallet'))]);
    await pay(t, checkout, token('decline'));
    expect(await fan.call(placeCheckout, { body })).toMatchObject({
      id: checkout.id,
      state: 'paid',
      orders: [{}],
    });
    expect(await money(checkout)).toMatchObject({ capturedPence: 700 });
  });

  test('the bank approves at 10 minutes 5 seconds: no money is kept, the fan is told, no lane sees it', async () => {
    const { fan, checkout } = await unpaid();
    await pay(t, checkout, token('challenge'));
    t.clock.advance(10 * MINUTE_MS + 5000);
    await answerChallenge(checkout, true);
    expect(await pay(t, checkout, null)).toMatchObject({ state: 'cancelled', cancelReason: 'expired' });
    expect(await money(checkout)).toMatchObject({ status: 'cancelled', capturedPence: 0 });
    expect(await stepsOf(checkout)).toEqual(['pending_payment', 'cancelled']);
    expect(await creditOf(t, fan)).toBe(500);
  });

  test.each([
    ['the deadline passes', 'expired'],
    ['the event is cancelled', 'event_cancelled'],
  ])('%s while the bank is authorising: it is never captured', async (_, cancelReason) => {
    const { night, checkout } = await unpaid();
    const { authorise } = processor();
    vi.spyOn(processor(), 'authorise').mockImplementationOnce(async (...given) => {
      if (cancelReason === 'expired') t.clock.advance(10 * MINUTE_MS + 5000);
      else
        await t.db
          .updateTable('events')
          .set({ status: 'cancelled' })
          .where('id', '=', night.event.id)
          .execute();
      return authorise(...given);
    });
    expect(await pay(t, checkout, token('success'))).toMatchObject({ state: 'cancelled', cancelReason });
    expect(await money(checkout)).toMatchObject({ status: 'cancelled', capturedPence: 0 });
  });

  test('the page and the webhook confirm at once, then expiry runs: it stays paid, and credit is taken once', async () => {
    const [night, fan] = [await makeNight(t), await t.person('visitor', { creditPence: 1000 })];
    const checkout = await checkOut(t, fan, night, [night.hotDog, night.shirt]);
    await pay(t, checkout, token('challenge'));
    await answerChallenge(checkout, true);
    await Promise.all(
      [1, 2, 3].flatMap(() => [pay(t, checkout, null), settleCheckout(t.arena, checkout.id)]),
    );
    await sweepLater(11 * MINUTE_MS);
    expect(await stepsOf(checkout)).toEqual(['pending_payment', 'paid']);
    expect(await creditOf(t, fan)).toBe(700);
    expect(await money(checkout)).toMatchObject({ capturedPence: 1500 });
  });

  test('the browser is dismissed after a successful challenge: the app is told Paid', async () => {
    const { fan, checkout } = await unpaid();
    expect(await pay(t, checkout, token('challenge'))).toMatchObject({
      state: 'paying',
      challengeSecret: expect.any(String),
    });
    await answerChallenge(checkout, true);
    await sweepLater(15_000);
    expect(await reread(fan, checkout)).toMatchObject({
      state: 'paid',
      orders: [{ collectionCode: expect.any(String) }],
    });
  });

  test('500p of credit and two phones: it is spent once, and no one is charged more than was shown', async () => {
    const [night, fan] = [await makeNight(t), await t.person('visitor', { creditPence: 500 })];
    const bodies = [
      await requestFor(t, fan, night, [night.drink]),
      await requestFor(t, fan, night, [night.drink]),
    ];
    await Promise.allSettled(
      bodies.map(async (body) => pay(t, await fan.call(placeCheckout, { body }), token('success'))),
    );
    const checkouts = await t.db.selectFrom('checkouts').select('id').where('userId', '=', fan.id).execute();
    const charges = await Promise.all(
      checkouts.map(async (checkout) => (await money(checkout)).capturedPence),
    );
    expect(charges.filter(Boolean)).toEqual([200]);
    expect(await creditOf(t, fan)).toBe(0);
  });

  test('690p of credit and a 700p drink leave the card at least the minimum, shown beforehand', async () => {
    const [night, fan] = [await makeNight(t), await t.person('visitor', { creditPence: 690 })];
    const toPayPence = name === 'stripe' ? 30 : 10;
    const body = await requestFor(t, fan, night, [night.drink]);
    expect(body.shown).toEqual({ creditUsedPence: 700 - toPayPence, toPayPence });
    const checkout = await fan.call(placeCheckout, { body });
    await pay(t, checkout, token('success'));
    expect(await money(checkout)).toMatchObject({ capturedPence: toPayPence });
    expect(await creditOf(t, fan)).toBe(toPayPence - 10);
  });

  test('a failed challenge cancels the payment, and the next try is paid', async () => {
    const { night, fan, checkout } = await unpaid();
    await pay(t, checkout, token('challenge'));
    await answerChallenge(checkout, false);
    expect(await pay(t, checkout, null)).toMatchObject({
      state: 'cancelled',
      cancelReason: 'challenge_failed',
    });
    expect(await money(checkout)).toMatchObject({ status: 'cancelled' });
    const again = await checkOut(t, fan, night, [night.drink]);
    expect(await pay(t, again, token('wallet'))).toMatchObject({ state: 'paid' });
  });

  test('a capture that definitely fails is treated as a decline', async () => {
    const { fan, checkout } = await unpaid();
    if (name === 'stripe') paying.stripe.failNext('capture', 'decline');
    else vi.spyOn(processor(), 'capture').mockImplementationOnce(processor().cancel);
    expect(await pay(t, checkout, token('success'))).toMatchObject({
      state: 'cancelled',
      cancelReason: 'capture_failed',
    });
    expect(await money(checkout)).toMatchObject({ status: 'cancelled', capturedPence: 0 });
    expect(await creditOf(t, fan)).toBe(500);
  });

  test.each([
    ['12 minutes', 'paid', 200],
    ['an hour', 'cancelled', 0],
    ['the cancelling of the event', 'cancelled', 0],
  ])('a capture held up until after %s ends %s', async (delay, state, capturedPence) => {
    const { night, fan, checkout } = await unpaid();
    vi.spyOn(processor(), 'capture').mockRejectedValueOnce(new Error('No answer'));
    expect(await pay(t, checkout, token('success'))).toMatchObject({ state: 'paying' });
    expect(await t.guest.call(cancelFromPaymentPage, { params: pageKey(checkout) })).toMatchObject({
      state: 'paying',
    });
    if (delay.includes('event'))
      await t.db
        .updateTable('events')
        .set({ status: 'cancelled' })
        .where('id', '=', night.event.id)
        .execute();
    await sweepLater((delay === 'an hour' ? 60 : 12) * MINUTE_MS);
    expect(await reread(fan, checkout)).toMatchObject({ state });
    expect(await money(checkout)).toMatchObject({ capturedPence });
  });

  test('money captured for cancelled orders is refunded once, and staff are told', async () => {
    const { fan, checkout } = await unpaid();
    await pay(t, checkout, token('challenge'));
    await answerChallenge(checkout, true);
    await processor().capture(await paying.reference(checkout));
    t.clock.advance(10 * MINUTE_MS);
    await Promise.all([1, 2, 3].map(() => pay(t, checkout, null)));
    await sweepLater();
    expect(await refundsOf(t, checkout)).toMatchObject([{ cardPence: 200, state: 'succeeded' }]);
    expect(await money(checkout)).toMatchObject({ capturedPence: 200, refundedPence: 200 });
    expect(await staffLog(t, checkout)).toEqual([expect.stringContaining('£2.00')]);
    expect(await creditOf(t, fan)).toBe(500);
  });

  test('holds expire on time although the sweep is waiting on a silent processor', async () => {
    const night = await makeNight(t);
    const silent = vi.spyOn(processor(), 'create').mockRejectedValue(new Error('No answer'));
    for (let stuck = 0; stuck < 21; stuck++) {
      await pay(t, (await unpaid(night)).checkout, token('success'));
    }
    t.clock.advance(-9 * MINUTE_MS);
    const { checkout } = await unpaid(night);
    const seenDuringCalls = new Set();
    silent.mockImplementation(async () => {
      seenDuringCalls.add((await paying.stored(checkout)).state);
      throw new Error('No answer');
    });
    await sweepLater(10 * MINUTE_MS);
    expect([...seenDuringCalls]).toEqual(['cancelled']);
    await sweepLater(10 * MINUTE_MS);
  });

  describe('the payment page', () => {
    const open = async (path: string) => {
      const response = await fetch(t.url + path);
      return { status: response.status, headers: response.headers, text: await response.text() };
    };

    test("shows the bill as text, is labelled as a sandbox, and loads only its processor's script", async () => {
      const night = await makeNight(t, { event: { title: '<script>alert(1)</script>' } });
      const { checkout } = await unpaid(night);
      const { text, headers } = await open(checkout.paymentPath!);
      for (const shown of [
        'Sandbox',
        '1 × Lemonade',
        '−£5.00',
        '£2.00',
        'Pay by 17:10',
        '&lt;script&gt;alert(1)',
      ])
        expect(text).toContain(shown);
      expect(text).not.toMatch(/sk_test|whsec/);
      expect(text.includes('Pay with test card')).toBe(name === 'sandbox');
      const outside = headers.get('content-security-policy')!.match(/https:[^ ;]+|unsafe[^ ;]*/g) ?? [];
      expect(outside.filter((source) => name === 'sandbox' || !source.endsWith('.stripe.com'))).toEqual([]);
    });

    test('is the return address given to the processor', async () => {
      const { checkout } = await unpaid();
      const authorise = vi.spyOn(processor(), 'authorise');
      await pay(t, checkout, token('success'));
      expect(new URL(authorise.mock.calls[0]![1].returnUrl).pathname).toBe(checkout.paymentPath);
    });

    test('polls without asking the processor, and cancelling lets go of a challenge', async () => {
      const { checkout } = await unpaid();
      const params = pageKey(checkout);
      await pay(t, checkout, token('challenge'));
      const read = vi.spyOn(processor(), 'read');
      expect(await t.guest.call(getPaymentProgress, { params })).toMatchObject({ state: 'paying' });
      expect(read).not.toHaveBeenCalled();
      expect(await t.guest.call(cancelFromPaymentPage, { params })).toMatchObject({
        cancelReason: 'abandoned',
      });
      expect(await money(checkout)).toMatchObject({ status: 'cancelled' });
    });

    test('needs its secret, and closes 15 minutes after the deadline of an ended checkout', async () => {
      const { checkout } = await unpaid();
      const refusals = (params: object) =>
        Promise.all(
          [payCheckout, getPaymentProgress, cancelFromPaymentPage].map(async (call) => {
            const body = call === payCheckout ? { token: token('success') } : undefined;
            return (await refusalOf(t.guest.call(call, { params, body }))).status;
          }),
        );
      expect(await refusals({ id: checkout.id, secret: 'x'.repeat(32) })).toEqual([404, 404, 404]);
      expect((await open(`/pay/${checkout.id}/${'x'.repeat(32)}`)).status).toBe(404);
      expect((await open('/pay/nonsense/wrong')).status).toBe(400);

      await pay(t, checkout, token('success'));
      t.clock.advance(24 * MINUTE_MS);
      expect((await open(checkout.paymentPath!)).status).toBe(200);
      t.clock.advance(MINUTE_MS);
      expect(await open(checkout.paymentPath!)).toMatchObject({
        status: 404,
        text: expect.not.stringContaining('Lemonade'),
      });
      expect(await refusals(pageKey(checkout))).toEqual([404, 404, 404]);
    });
  });
});
