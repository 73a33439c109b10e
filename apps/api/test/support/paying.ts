import { randomUUID } from 'node:crypto';
import { refundAsEditor, type Checkout, type Order, type RefundRequest } from '@arena/shared';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';
import { checkBooks } from '../../src/services/books/check-books';
import { answerSandboxChallenge } from '../../src/services/payments/sandbox';
import { createStripe } from '../../src/services/payments/stripe/processor';
import { startFakeStripe, tokenFor, type Card, type FakeStripe } from './fake-stripe';
import { useArena, type TestArena } from './harness';
import { makeNight } from './night';
import { checkOut, pay, reread } from './ordering';

export const PROCESSORS = ['sandbox', 'stripe'] as const;

/** A server that pays through this processor, and the bank's side of it. */
export function usePaying(name: (typeof PROCESSORS)[number]) {
  const t = useArena();

  const bank = {} as { stripe: FakeStripe };
  if (name === 'stripe') {
    beforeAll(async () => {
      bank.stripe = await startFakeStripe();
      // The settings would insist on a PostgreSQL server, and these tests run on the embedded database too.
      Object.assign(t.arena.settings, bank.stripe.env);
      const processor = createStripe(t.arena.settings, { timeoutMs: 5000, backOffMs: [1, 1, 1] });
      Object.assign(t.arena, { processor });
    });
    beforeEach(() => bank.stripe.clearFaults());
    afterAll(() => bank.stripe.stop());
  }

  const token = (card: Card) => (name === 'stripe' ? tokenFor(card) : card);
  const stored = (checkout: { id: string }) =>
    t.db.selectFrom('checkouts').selectAll().where('id', '=', checkout.id).executeTakeFirstOrThrow();
  const reference = async (checkout: { id: string }) => ({
    checkoutId: checkout.id,
    ref: (await stored(checkout)).paymentRef!,
  });
  const answer = async (ref: string, approved: boolean) =>
    name === 'stripe'
      ? bank.stripe.account.answer(ref, approved)
      : answerSandboxChallenge(t.db, ref, approved);

  /** A fan with 500p of credit and an unpaid 700p drink, so the card pays 200p. */
  async function unpaid(night?: Awaited<ReturnType<typeof makeNight>>) {
    night ??= await makeNight(t);
    const fan = await t.person('visitor', { creditPence: 500 });
    return { night, fan, checkout: await checkOut(t, fan, night, [night.drink]) };
  }

  return {
    t,
    get stripe() {
      return bank.stripe;
    },
    token,
    stored,
    reference,
    answer,
    unpaid,
    async paid(night?: Awaited<ReturnType<typeof makeNight>>) {
      const made = await unpaid(night);
      await pay(t, made.checkout, token('success'));
      return { ...made, order: (await reread(made.fan, made.checkout)).orders[0]! };
    },
    answerChallenge: async (checkout: Checkout, approved: boolean) =>
      answer((await reference(checkout)).ref, approved),
    /** What the processor itself says of this checkout's money. */
    async money(checkout: { id: string }) {
      const payment = await reference(checkout);
      if (!payment.ref) return { status: 'none', capturedPence: 0, refundedPence: 0 };
      const [{ capturedPence, refundedPence }] = await t.arena.processor!.statement([payment.ref]);
      return { status: (await t.arena.processor!.read(payment)).status, capturedPence, refundedPence };
    },
    /** Lets enough time pass for anything unsettled to fall due. */
    async sweepLater(ms = 31_000) {
      t.clock.advance(ms);
      await t.sweep();
    },
  };
}

export const expectBooksToAgree = async (t: TestArena, night?: { event: { id: string } }) =>
  expect((await checkBooks(t.arena, { eventId: night?.event.id })).problems).toEqual([]);

export const refund = async (t: TestArena, order: Order, changes: Partial<RefundRequest> = {}) =>
  (await t.person('editor')).call(refundAsEditor, {
    params: { id: order.id },
    body: { idempotencyKey: randomUUID(), reason: 'Spilt', restock: false, ...changes },
  });

export const refundsOf = (t: TestArena, checkout: { id: string }) =>
  t.db.selectFrom('refunds').selectAll().where('checkoutId', '=', checkout.id).execute();

export const staffLog = async (t: TestArena, subject: { id: string }) =>
  (
    await t.db
      .selectFrom('auditEntries')
      .select('summary')
      .where('subjectId', '=', subject.id)
      .orderBy('seq')
      .execute()
  ).map((entry) => entry.summary);

export const pageKey = (checkout: Checkout) => ({
  id: checkout.id,
  secret: checkout.paymentPath!.split('/').at(-1)!,
});

export const percentOff = (
  night: Awaited<ReturnType<typeof makeNight>>,
  percent: number,
  categories = ['drink'],
) =>
  night.insert('offers', {
    venueId: night.venue.id,
    eventId: night.event.id,
    title: `${percent}% off`,
    validUntil: '2027-01-09T23:00:00Z',
    rule: JSON.stringify({
      kind: 'percent',
      percent,
      items: { menuItemIds: [], categories },
      minimumSpendPence: 0,
      includeAgeRestricted: false,
    }),
  });
