import type { Db } from '../../data/database';
import { statement } from '../../data/statement';
import { isAsked, rowWrite } from '../row-write';
import type { CardRefund, DeclineReason, Payment, PaymentProcessor } from './processor';

/** The tokens that the sandbox's page can post, and what each does. Any other is declined. */
const SANDBOX_CARDS = new Map<string, [Payment['status'], DeclineReason?]>([
  ['success', ['authorised']],
  ['wallet', ['authorised']],
  ['challenge', ['challenge']],
  ['decline', ['declined', 'declined']],
  ['insufficient_funds', ['declined', 'insufficient_funds']],
]);

interface Row {
  ref: string;
  amountPence: number;
  status: Payment['status'];
  declineReason: DeclineReason | null;
}

const insertPayment = rowWrite<Row>(
  'id text, pence integer',
  `insert into sandbox_payments (ref, amount_pence, status) select id, pence, 'new' from asked
   on conflict (ref) do update set ref = excluded.ref returning ref as asked_id, *`,
);

const movePayment = rowWrite<Row>(
  'id text, "from" text[], "to" text, reason text',
  `update sandbox_payments p set
     status = case when status = any(asked."from") then asked."to" else status end,
     decline_reason = case when status = any(asked."from") then asked.reason else decline_reason end
   from asked where ${isAsked('p.ref')} returning asked.id as asked_id, p.*`,
);

function toPayment(row: Row | undefined): Payment {
  if (!row) throw new Error('The sandbox has no such payment.');
  const { ref, amountPence, status, declineReason } = row;
  if (status === 'declined') return { ref, amountPence, status, reason: declineReason ?? 'declined' };
  if (status === 'challenge') return { ref, amountPence, status, clientSecret: ref };
  return { ref, amountPence, status };
}

const move = async (
  db: Db,
  ref: string,
  from: Payment['status'][],
  to: Payment['status'],
  reason?: DeclineReason,
): Promise<Payment> => toPayment(await movePayment({ db }, { id: ref, from, to, reason }));

/** The pretend bank's answer to its own challenge. */
export const answerSandboxChallenge = (db: Db, ref: string, passed: boolean): Promise<Payment> =>
  passed
    ? move(db, ref, ['challenge'], 'authorised')
    : move(db, ref, ['challenge'], 'declined', 'challenge_failed');

/** A processor that moves no money, and keeps its own records as a real one does. */
export function createSandbox(db: Db): PaymentProcessor {
  const readRefund = (ref: string): Promise<CardRefund> =>
    db
      .selectFrom('sandboxRefunds')
      .select(['ref', 'amountPence', 'status'])
      .where('ref', '=', ref)
      .executeTakeFirstOrThrow();

  return {
    name: 'sandbox',
    minimumChargePence: 0,
    create: async ({ checkoutId, amountPence }) =>
      toPayment(await insertPayment({ db }, { id: `sandbox_${checkoutId}`, pence: amountPence })),
    authorise({ ref }, { token }) {
      const [status, reason] = SANDBOX_CARDS.get(token) ?? ['declined', 'declined'];
      return move(db, ref, ['new'], status, reason);
    },
    read: async ({ ref }) =>
      toPayment(
        (await db.selectFrom('sandboxPayments').selectAll().where('ref', '=', ref).executeTakeFirst()) as
          Row | undefined,
      ),
    capture: ({ ref }) => move(db, ref, ['authorised'], 'captured'),
    cancel: ({ ref }) => move(db, ref, ['new', 'challenge', 'authorised', 'declined'], 'cancelled'),
    readRefund,
    async refund({ ref: paymentRef }, { refundId, attempt, amountPence }) {
      const ref = `sandbox_${refundId}_${attempt}`;
      await db.transaction().execute(async (tx) => {
        const payment = await tx
          .selectFrom('sandboxPayments')
          .selectAll()
          .where('ref', '=', paymentRef)
          .forUpdate()
          .executeTakeFirstOrThrow();
        const { refunded } = await tx
          .selectFrom('sandboxRefunds')
          .select((eb) => eb.fn.sum<number | null>('amountPence').as('refunded'))
          .where('paymentRef', '=', paymentRef)
          .where('status', '<>', 'failed')
          .executeTakeFirstOrThrow();
        const covered = payment.status === 'captured' && (refunded ?? 0) + amountPence <= payment.amountPence;
        await tx
          .insertInto('sandboxRefunds')
          .values({ ref, paymentRef, amountPence, status: covered ? 'succeeded' : 'failed' })
          .onConflict((clash) => clash.doNothing())
          .execute();
      });
      return readRefund(ref);
    },
    statement: (refs) => selectStatement(db, refs),
  };
}

const selectStatement = statement<{ ref: string; capturedPence: number; refundedPence: number }>(`
  select p.ref, case when p.status = 'captured' then p.amount_pence else 0 end as captured_pence,
    (select coalesce(sum(r.amount_pence), 0) from sandbox_refunds r
     where r.payment_ref = p.ref and r.status <> 'failed') as refunded_pence
  from sandbox_payments p where p.ref = any($1::text[])`);
