import { showPounds, toInstant } from '@arena/shared';
import { statement } from '../../data/statement';
import { atomically, nowInstant, type Arena } from '../arena';
import { recordChange } from '../audit/record-change';
import { conflict, found } from '../refusal';

const ASK_AGAIN_MS = 30_000;
const SWEEP_BATCH = 20;

/** Sends a refund's card part, or reads how it stands. It rejects if the outcome is still unknown. */
export async function settleRefund(arena: Arena, refundId: string): Promise<void> {
  const { processor, db } = arena;
  const { checkoutId, orderId, state, paymentRef, processorRef, attempt, cardPence } = await db
    .selectFrom('refunds as r')
    .innerJoin('checkouts as c', 'c.id', 'r.checkoutId')
    .select([
      'r.checkoutId',
      'r.orderId',
      'r.state',
      'r.processorRef',
      'r.attempt',
      'r.cardPence',
      'c.paymentRef',
    ])
    .where('r.id', '=', refundId)
    .executeTakeFirstOrThrow();
  if (!processor || !paymentRef || cardPence === 0 || state === 'failed') return;
  const { ref, status } = processorRef
    ? await processor.readRefund(processorRef)
    : await processor.refund({ checkoutId, ref: paymentRef }, { refundId, attempt, amountPence: cardPence });
  const store = (scope: Arena): Promise<unknown> =>
    scope.db
      .updateTable('refunds')
      .set({ processorRef: ref, state: status, ...(status !== 'pending' && { settleAt: null }) })
      .where('id', '=', refundId)
      .where('attempt', '=', attempt)
      // A refund only goes from pending to succeeded to failed, so a slow reader cannot turn it back.
      .where('state', 'in', status === 'pending' ? ['pending'] : ['pending', 'succeeded'])
      .returning('id')
      .executeTakeFirst();
  if (status !== 'failed') return void (await store(arena));
  await atomically(arena, async (tx) => {
    if (!(await store(tx))) return;
    const summary = `A card refund of ${showPounds(cardPence)} failed, and is still owed (${ref})`;
    await recordChange(tx, { actorId: null, action: 'refund', subjectId: orderId ?? checkoutId, summary });
  });
}

/** Leaves an unknown outcome to the sweep. Inside a transaction it leaves everything to the sweep. */
export async function trySettleRefund(arena: Arena, refundId: string): Promise<void> {
  if (arena.db.isTransaction) return;
  await settleRefund(arena, refundId).catch((err: unknown) =>
    arena.log.warn({ err, refundId }, 'refund outcome unknown'),
  );
}

/** Gives back, once, a payment that was captured although its orders were cancelled. */
export async function refundStrayCapture(arena: Arena, checkoutId: string, cardPence: number): Promise<void> {
  const reason = 'Captured after its orders were cancelled';
  const refund = await atomically(arena, async (tx) => {
    const now = nowInstant(tx);
    const added = await tx.db
      .insertInto('refunds')
      .values({
        checkoutId,
        idempotencyKey: checkoutId,
        cardPence,
        creditPence: 0,
        reason,
        state: 'pending',
        settleAt: now,
        createdAt: now,
      })
      .onConflict((clash) => clash.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (added)
      await recordChange(tx, {
        actorId: null,
        action: 'refund',
        subjectId: checkoutId,
        summary: `${showPounds(cardPence)} to card: ${reason}`,
      });
    return added;
  });
  if (refund) await trySettleRefund(arena, refund.id);
}

export async function retryRefund(arena: Arena, actorId: string, refundId: string): Promise<void> {
  await atomically(arena, async (tx) => {
    const refund = found(
      await tx.db
        .selectFrom('refunds')
        .selectAll()
        .where('id', '=', refundId)
        .forNoKeyUpdate()
        .executeTakeFirst(),
      'refund',
    );
    if (refund.state !== 'failed') throw conflict('not_failed', 'Only a failed refund can be sent again.');
    await tx.db
      .updateTable('refunds')
      .set({ state: 'pending', attempt: refund.attempt + 1, processorRef: null, settleAt: nowInstant(tx) })
      .where('id', '=', refundId)
      .execute();
    const summary = `Sent a failed card refund of ${showPounds(refund.cardPence)} again`;
    await recordChange(tx, {
      actorId,
      action: 'refund',
      subjectId: refund.orderId ?? refund.checkoutId,
      summary,
    });
  });
  await trySettleRefund(arena, refundId);
}

const leaseDue = statement<{ id: string }>(`
  update refunds set settle_at = $2 where id = any(array(
    select id from refunds where settle_at <= $1 order by settle_at limit ${SWEEP_BATCH} for no key update skip locked))
  returning id`);

export async function settleDueRefunds(arena: Arena): Promise<void> {
  const startedAt = nowInstant(arena);
  for (let due = SWEEP_BATCH; due === SWEEP_BATCH && !arena.changes.closed;) {
    const refunds = await leaseDue(arena.db, startedAt, toInstant(arena.clock.now() + ASK_AGAIN_MS));
    await Promise.all(refunds.map(({ id }) => trySettleRefund(arena, id)));
    due = refunds.length;
  }
}
