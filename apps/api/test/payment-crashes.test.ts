import { randomUUID } from 'node:crypto';
import { MINUTE_MS, placeCheckout } from '@arena/shared';
import { describe, expect, test } from 'vitest';
import type { Arena } from '../src/services/arena';
import { checkOut } from '../src/services/orders/checkout';
import { refundOrder } from '../src/services/orders/refund-order';
import { payWithToken, settleCheckout } from '../src/services/payments/settle-checkout';
import { dyingAt } from './support/crashing';
import { START } from './support/harness';
import { makeNight, type Night } from './support/night';
import { creditOf, pay, requestFor, reread } from './support/ordering';
import { expectBooksToAgree, pageKey, PROCESSORS, refundsOf, usePaying } from './support/paying';

interface Story {
  /** What the process was doing when it died. */
  work(dying: Arena): Promise<unknown>;
  /** Runs on a healthy process afterwards, and says what came of it. */
  recover(): Promise<unknown>;
}

describe.each(PROCESSORS)('a crash before and after every step, with %s', { timeout: 180_000 }, (name) => {
  const paying = usePaying(name);
  const { t, token, money, stored, sweepLater } = paying;

  /** Plays the story once for each moment at which the process can die. Returns the outcomes, each with its moments. */
  async function crashEverywhere(begin: (night: Night) => Promise<Story>) {
    const night = await makeNight(t);
    const outcomes = new Map<string, string[]>();
    for (let step = 1; ; step++) {
      for (const moment of ['before', 'after'] as const) {
        t.clock.set(START);
        const story = await begin(night);
        const { arena, life } = dyingAt(t.arena, step, moment);
        await story.work(arena).catch(() => {});
        // Half-done work is not an error in the books.
        await expectBooksToAgree(t, night);
        const outcome = JSON.stringify(await story.recover());
        if (!life.diedAt) {
          await expectBooksToAgree(t, night);
          expect(step).toBeGreaterThan(5);
          return [...outcomes].map(([result, moments]) => ({ ...JSON.parse(result), moments }));
        }
        outcomes.set(outcome, [...(outcomes.get(outcome) ?? []), life.diedAt]);
      }
    }
  }

  async function paymentStory(night: Night, card: 'success' | 'decline', waitMs: number): Promise<Story> {
    const { fan, checkout } = await paying.unpaid(night);
    const { id, secret } = pageKey(checkout);
    const cardToken = token(card);
    return {
      work: (dying) => payWithToken(dying, id, secret, cardToken),
      async recover() {
        await sweepLater(waitMs);
        // The server never heard of the card, so the page, which had no reply, sends it again.
        if ((await reread(fan, checkout)).state === 'open') await pay(t, checkout, cardToken);
        const { state, cancelReason, settleAt } = await stored(checkout);
        const { status, capturedPence } = await money(checkout);
        const held = status === 'authorised';
        return { state, cancelReason, settleAt, capturedPence, held, credit: await creditOf(t, fan) };
      },
    };
  }

  const PAID = {
    state: 'paid',
    cancelReason: null,
    settleAt: null,
    capturedPence: 200,
    held: false,
    credit: 0,
  };
  const UNPAID = { state: 'cancelled', settleAt: null, capturedPence: 0, held: false, credit: 500 };

  test('a good card is charged once, and the credit taken once', async () => {
    expect(await crashEverywhere((night) => paymentStory(night, 'success', MINUTE_MS))).toMatchObject([PAID]);
  });

  test('with no process until past the deadline, only a claimed checkout is paid, and no other money is kept', async () => {
    const outcomes = await crashEverywhere((night) => paymentStory(night, 'success', 11 * MINUTE_MS));
    expect(outcomes).toMatchObject([{ ...UNPAID, cancelReason: 'expired' }, PAID]);
    expect(outcomes[1].moments[0]).toMatch(/^after .*state = 'claimed'/);
  });

  test('a declined card ends cancelled, with everything released', async () => {
    expect(await crashEverywhere((night) => paymentStory(night, 'decline', MINUTE_MS))).toMatchObject([
      { ...UNPAID, cancelReason: 'declined' },
    ]);
  });

  test('a refund gives back card and credit once', async () => {
    const outcomes = await crashEverywhere(async (night) => {
      const { fan, checkout, order } = await paying.paid(night);
      const request = { actorId: null, idempotencyKey: randomUUID(), reason: 'Spilt', restock: true };
      return {
        work: (dying) => refundOrder(dying, order.id, request),
        async recover() {
          await sweepLater();
          if ((await refundsOf(t, checkout)).length === 0) await refundOrder(t.arena, order.id, request);
          const states = (await refundsOf(t, checkout)).map((refund) => refund.state);
          return { states, ...(await money(checkout)), credit: await creditOf(t, fan) };
        },
      };
    });
    expect(outcomes).toMatchObject([{ states: ['succeeded'], refundedPence: 200, credit: 500 }]);
  });

  test('money captured for cancelled orders is refunded once', async () => {
    const outcomes = await crashEverywhere(async (night) => {
      const { fan, checkout } = await paying.unpaid(night);
      await pay(t, checkout, token('challenge'));
      await paying.answerChallenge(checkout, true);
      t.clock.advance(10 * MINUTE_MS);
      return {
        async work(dying) {
          // The capture lands between our reading the payment and our cancelling it.
          const { cancel } = dying.processor!;
          dying.processor!.cancel = (payment) =>
            t.arena.processor!.capture(payment).then(() => cancel(payment));
          await settleCheckout(dying, checkout.id);
        },
        async recover() {
          await sweepLater();
          await sweepLater();
          const { capturedPence, refundedPence } = await money(checkout);
          const { state, settleAt } = await stored(checkout);
          return { state, settleAt, capturedPence, refundedPence, credit: await creditOf(t, fan) };
        },
      };
    });
    expect(outcomes).toMatchObject([
      { state: 'cancelled', settleAt: null, capturedPence: 0, refundedPence: 0, credit: 500 },
      { state: 'cancelled', settleAt: null, capturedPence: 200, refundedPence: 200, credit: 500 },
    ]);
  });

  test.runIf(name === 'sandbox')('a checkout that credit covers is paid once', async () => {
    const outcomes = await crashEverywhere(async (night) => {
      const fan = await t.person('visitor', { creditPence: 1000 });
      const body = await requestFor(t, fan, night, [night.drink]);
      return {
        work: (dying) => checkOut(dying, fan.id, body),
        async recover() {
          await sweepLater();
          const { state } = await fan.call(placeCheckout, { body });
          return { state, credit: await creditOf(t, fan) };
        },
      };
    });
    expect(outcomes).toMatchObject([{ state: 'paid', credit: 300 }]);
  });
});
