import { showPounds } from '@arena/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../accounts/sessions';
import { atomically, nowInstant, type Arena } from '../arena';
import { recordChange } from '../audit/record-change';

/** True of an order `o` that was paid for and not collected by its event's end, until an editor decides. */
export const awaitsDecision = (arena: Arena): RawBuilder<boolean> => sql<boolean>`(
  o.state in ('paid', 'preparing', 'ready')
  and o.event_id in (select id from events where ends_at <= ${nowInstant(arena)})
  and not exists (select from kept_orders k where k.order_id = o.id))`;

export function keepMoney(
  arena: Arena,
  actor: Actor,
  { orderIds, reason }: { orderIds: string[]; reason: string },
): Promise<{ kept: number }> {
  return atomically(arena, async (tx) => {
    const orders = await tx.db
      .selectFrom('orders as o')
      .select(['id', 'orderCode'])
      .select(sql<number>`subtotal_pence - refunded_card_pence - refunded_credit_pence`.as('pence'))
      .where('id', 'in', orderIds)
      .where(awaitsDecision(tx))
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    let kept = 0;
    for (const order of orders) {
      const isFirst = await tx.db
        .insertInto('keptOrders')
        .values({ orderId: order.id, actorId: actor.id, reason, at: nowInstant(tx) })
        .onConflict((clash) => clash.doNothing())
        .returning('orderId')
        .executeTakeFirst();
      if (!isFirst) continue;
      kept += 1;
      await recordChange(tx, {
        actorId: actor.id,
        action: 'uncollected',
        subjectId: order.id,
        summary: `Kept ${showPounds(order.pence)} for order ${order.orderCode}: ${reason}`,
      });
    }
    return { kept };
  });
}
