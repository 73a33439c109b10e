import { inZone, type OrderFile, type TimelineEntry } from '@arena/shared';
import { sql } from 'kysely';
import type { Arena } from '../arena';
import { readOrders } from '../orders/read-orders';
import { found } from '../refusal';
import { awaitsDecision } from './uncollected';

async function readTimeline(arena: Arena, orderId: string, zone: string): Promise<TimelineEntry[]> {
  // At the same moment, a refund comes before the state that it led to, and carries the reason for both.
  const { rows } = await sql<TimelineEntry>`
    select entry.at, entry.what, entry.note, entry.refund, u.display_name as actor_name
    from (
      select at, case when state = 'refunded' then 2 else 0 end as rank, seq, state as what, actor_id,
        case when state = 'refunded' then '' else note end as note, null::json as refund
      from order_steps where order_id = ${orderId}
      union all
      select created_at, 1, 0, 'refund', actor_id, reason, json_build_object(
        'id', id, 'state', state, 'cardPence', card_pence, 'creditPence', credit_pence,
        'lines', array(
          select json_build_object('orderLineId', order_line_id, 'qty', qty) from refund_lines where refund_id = r.id))
      from refunds r where order_id = ${orderId}
      union all
      select at, 1, 0, 'kept', actor_id, reason, null from kept_orders where order_id = ${orderId}
    ) entry
    left join users u on u.id = entry.actor_id
    order by entry.at, entry.rank, entry.seq`.execute(arena.db);
  return rows.map((row) => ({ ...row, at: inZone(row.at, zone) }));
}

export async function readOrderFile(arena: Arena, id: string): Promise<OrderFile> {
  const order = found((await readOrders(arena, [id]))[0], 'order');
  const { timeZone, ...extras } = await arena.db
    .selectFrom('orders as o')
    .innerJoin('checkouts as c', 'c.id', 'o.checkoutId')
    .innerJoin('events as e', 'e.id', 'o.eventId')
    .innerJoin('venues as v', 'v.id', 'e.venueId')
    .leftJoin('users as u', 'u.id', 'o.userId')
    .select(['v.timeZone', 'c.paymentRef', 'u.displayName as buyerName', 'u.email as buyerEmail'])
    .select(awaitsDecision(arena).as('awaitsDecision'))
    .where('o.id', '=', id)
    .executeTakeFirstOrThrow();
  const paidWith = await arena.db
    .selectFrom('orders as o')
    .innerJoin('outlets', 'outlets.id', 'o.outletId')
    .select(['o.id', 'o.orderCode', 'outlets.name as outletName'])
    .where('o.checkoutId', '=', order.checkoutId)
    .where('o.id', '!=', id)
    .orderBy('o.seq')
    .execute();
  return { ...order, ...extras, paidWith, timeline: await readTimeline(arena, id, timeZone) };
}
