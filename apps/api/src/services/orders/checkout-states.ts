import type { CancelReason } from '@arena/shared';
import { statement } from '../../data/statement';
import { atomically, nowInstant, type Arena } from '../arena';
import { batched } from '../batched';
import { addCredit } from '../credit/ledger';
import { isAsked, rowWrite } from '../row-write';
import { returnPlacesAndOffers, returnStock } from './holds';
import { AWAITS_CARD } from './read-orders';
import { moveOrders } from './transitions';

interface Ended {
  id: string;
  userId: string | null;
  eventId: string;
  creditPence: number;
  orderIds: string[];
}

const ENDED = `c.id, c.user_id, c.event_id, c.credit_pence,
  array(select o.id from orders o where o.checkout_id = c.id) as order_ids`;

// A claimed checkout ends only on the processor's word, and a new checkout never replaces one that is being paid.
const markCancelled = statement<Ended>(`
  update checkouts c set state = 'cancelled', cancel_reason = $2,
    settle_at = case when c.payment_token is not null then $3::timestamptz end
  where c.id = $1 and case $2
    when 'capture_failed' then c.state in ('open', 'claimed')
    when 'replaced' then ${AWAITS_CARD}
    else c.state = 'open' end
  returning ${ENDED}`);

/** Cancels an unpaid checkout's orders and releases what it held. Returns false if it was too late for that. */
export function cancelUnpaid(arena: Arena, id: string, reason: CancelReason): Promise<boolean> {
  return atomically(arena, async (tx) => {
    const [checkout] = await markCancelled(tx.db, id, reason, nowInstant(tx));
    if (!checkout) return false;
    const { userId, eventId, creditPence, orderIds } = checkout;
    await moveOrders(tx, { orderIds, to: 'cancelled', actorId: null, note: reason });
    if (userId && creditPence > 0) {
      await tx.db
        .updateTable('users')
        .set((eb) => ({ creditHeldPence: eb('creditHeldPence', '-', creditPence) }))
        .where('id', '=', userId)
        .execute();
    }
    await returnStock(
      tx,
      eventId,
      await tx.db.selectFrom('orderLines').select(['id', 'qty']).where('orderId', 'in', orderIds).execute(),
    );
    await returnPlacesAndOffers(tx, id, orderIds);
    return true;
  });
}

const markClaimed = rowWrite<object>(
  'id uuid, now timestamptz',
  `update checkouts c set state = 'claimed' from asked
   where ${isAsked('c.id')} and (c.state = 'claimed' or (c.state = 'open' and c.expires_at > asked.now
     and (select e.status from events e where e.id = c.event_id) = 'published'))
   returning asked.id as asked_id`,
);

/** Keeps a checkout from expiring while its money is captured, if it is still unpaid, in time, and its event is on. */
export const claimCheckout = async (arena: Arena, id: string): Promise<boolean> =>
  (await markClaimed(arena, { id, now: nowInstant(arena) })) !== undefined;

const markPaid = statement<Ended>(`
  update checkouts c set state = 'paid', settle_at = null
  where c.state = 'claimed' and c.id = any(array(
    select id from checkouts where id = any($1::uuid[]) order by id for no key update))
  returning ${ENDED}`);

/** Makes a claimed checkout's orders paid and spends its credit. Returns false if it was not claimed. */
export const completeCheckout = batched((arena, ids: readonly string[]) =>
  atomically(arena, async (tx) => {
    const paid = await markPaid(tx.db, ids);
    await moveOrders(tx, {
      orderIds: paid.flatMap((checkout) => checkout.orderIds),
      to: 'paid',
      actorId: null,
    });
    for (const { id, userId, creditPence } of paid) {
      if (userId && creditPence > 0) {
        await addCredit(tx, {
          userId,
          kind: 'spend',
          changePence: -creditPence,
          sourceId: id,
          note: 'Food and drink order',
        });
      }
    }
    return ids.map((id) => paid.some((checkout) => checkout.id === id));
  }),
);
