import { isDeepStrictEqual } from 'node:util';
import { showPounds, type BooksProblem } from '@arena/shared';
import { sql } from 'kysely';
import type { Arena } from '../arena';
import type { PaymentProcessor } from '../payments/processor';

const PAGE = 2000;

interface OurRecord {
  id: string;
  paymentRef: string;
  state: 'open' | 'claimed' | 'paid' | 'cancelled';
  settling: boolean;
  cardPence: number;
  /** The refund of a payment that was captured for cancelled orders. */
  takenInError: boolean;
  succeededPence: number;
  pendingPence: number;
  /** Tells a refund that failed twice from one that has not changed. */
  attempts: number;
}

type TheirRecord = Awaited<ReturnType<PaymentProcessor['statement']>>[number];

async function readOurs(
  arena: Arena,
  only: { eventId?: string; before?: string; ids?: string[] },
): Promise<OurRecord[]> {
  const { rows } = await sql<OurRecord>`
    select c.id, c.payment_ref, c.state, c.settle_at is not null as settling, c.card_pence, r.*
    from (
      select * from checkouts where payment_ref is not null
        ${only.eventId ? sql`and event_id = ${only.eventId}` : sql``}
        ${only.before ? sql`and id < ${only.before}` : sql``}
        ${only.ids ? sql`and id = any(${only.ids}::uuid[])` : sql``}
      order by id desc limit ${PAGE}
    ) c, lateral (
      select coalesce(bool_or(order_id is null), false) as taken_in_error, coalesce(sum(attempt), 0) as attempts,
        coalesce(sum(card_pence) filter (where state = 'succeeded'), 0) as succeeded_pence,
        coalesce(sum(card_pence) filter (where state = 'pending'), 0) as pending_pence
      from refunds where checkout_id = c.id
    ) r
    order by c.id desc`.execute(arena.db);
  return rows;
}

/** Work under way may have reached the processor or not, so either figure is right for it. */
function disagreement(ours: OurRecord, theirs: TheirRecord | undefined): string | null {
  if (!theirs) return 'The processor has no such payment.';
  const { capturedPence, refundedPence } = theirs;
  const expected = ours.state === 'paid' || ours.takenInError ? ours.cardPence : 0;
  const mayBeTaken = ours.state === 'claimed' || (ours.state === 'cancelled' && ours.settling);
  if (capturedPence !== expected && !(mayBeTaken && capturedPence === ours.cardPence))
    return `The processor took ${showPounds(capturedPence)}, and our records say ${showPounds(expected)}.`;

  const most = ours.succeededPence + ours.pendingPence;
  const refunded = `The processor has refunded ${showPounds(refundedPence)}, and our records say`;
  if (refundedPence < ours.succeededPence) return `${refunded} ${showPounds(ours.succeededPence)}.`;
  if (refundedPence > most)
    return `${refunded} ${showPounds(most)}. If that was done in its dashboard, refund the same amount on the order: the two are matched, and nothing is sent twice.`;
  return null;
}

async function comparePage(
  arena: Arena,
  processor: PaymentProcessor,
  page: OurRecord[],
): Promise<BooksProblem[]> {
  const statement = await processor.statement(page.map((ours) => ours.paymentRef));
  const theirs = new Map(statement.map((line) => [line.ref, line]));
  const suspects = page.flatMap((ours) => {
    const message = disagreement(ours, theirs.get(ours.paymentRef));
    return message ? [{ ours, message }] : [];
  });
  if (suspects.length === 0) return [];
  // The processor is outside any snapshot of ours. A record that moved while it was being asked proves nothing.
  const again = await readOurs(arena, { ids: suspects.map(({ ours }) => ours.id) });
  const now = new Map(again.map((ours) => [ours.id, ours]));
  return suspects
    .filter(({ ours }) => isDeepStrictEqual(ours, now.get(ours.id)))
    .map(({ ours, message }) => ({
      area: 'payments',
      where: `payment ${ours.paymentRef} of checkout ${ours.id}`,
      message,
    }));
}

const uncompared = (message: string): BooksProblem => ({ area: 'payments', where: 'the processor', message });

/** Holds every card payment against the processor's own statement, a page at a time, until `limit` problems. */
export async function comparePayments(
  arena: Arena,
  eventId: string | undefined,
  limit: number,
): Promise<{ problems: BooksProblem[]; compared: number }> {
  const problems: BooksProblem[] = [];
  let compared = 0;
  let page = await readOurs(arena, { eventId });
  while (page.length > 0 && problems.length < limit) {
    if (!arena.processor)
      return { problems: [uncompared('Card payments were not compared: set ARENA_PAYMENTS.')], compared };
    try {
      problems.push(...(await comparePage(arena, arena.processor, page)));
    } catch (err) {
      arena.log.warn({ err }, 'statement unavailable');
      problems.push(uncompared('It did not answer, so some card payments were not compared. Try again.'));
      break;
    }
    compared += page.length;
    page = await readOurs(arena, { eventId, before: page.at(-1)?.id });
  }
  return { problems, compared };
}
