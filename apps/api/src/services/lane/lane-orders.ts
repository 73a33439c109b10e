import { inZone, showItemName, tidyCode, type CodeMatch, type LaneOrder } from '@arena/shared';
import { statement } from '../../data/statement';
import type { Arena } from '../arena';
import type { Lane } from './lanes';

type Row = Omit<LaneOrder, 'lines'> & {
  lines: (LaneOrder['lines'][number] & { option: string })[];
};

const selectOrders = statement<Row>(`
  select o.id, o.seq, o.order_code, o.collection_code, o.slot_id, o.state, o.paid_at,
    coalesce(case o.state
      when 'ready' then (
        select min(s.at) from order_steps s where s.order_id = o.id and s.state = 'ready'
          and s.seq > (select max(seq) from order_steps where order_id = o.id and state = 'preparing'))
      when 'collected' then (
        select a.offline_at from lane_actions a where a.order_id = o.id and a.kind = 'collect' and a.moved
        order by a.seq desc limit 1)
    end, o.moved_at) as marked_at,
    case when o.state = 'collected' then (
      select u.display_name from order_steps s left join users u on u.id = s.actor_id
      where s.order_id = o.id and s.state = 'collected' order by s.seq desc limit 1)
    end as collected_by,
    (select json_agg(json_build_object(
        'name', l.name, 'option', l.option, 'qty', l.qty - l.refunded_qty, 'refundedQty', l.refunded_qty,
        'allergens', case when l.category = 'merch' then '{}' else l.allergens end, 'ageRestricted', l.age_restricted
      ) order by l.category, l.name, l.option) from order_lines l where l.order_id = o.id) as lines
  from orders o where o.id = any($1::uuid[]) order by o.seq`);

/** Orders as a lane sees them: no prices, and nothing about the fan. The caller has checked whose they are. */
export async function readLaneOrders(arena: Arena, { timeZone }: Lane, ids: string[]): Promise<LaneOrder[]> {
  return (await selectOrders(arena.db, ids)).map((row) => ({
    ...row,
    paidAt: inZone(row.paidAt, timeZone),
    markedAt: inZone(row.markedAt, timeZone),
    lines: row.lines.map((line) => ({ ...line, name: showItemName(line) })),
  }));
}

export const readLaneOrder = async (arena: Arena, lane: Lane, id: string): Promise<LaneOrder> =>
  (await readLaneOrders(arena, lane, [id]))[0]!;

export async function matchCode(arena: Arena, lane: Lane, typed: string): Promise<CodeMatch> {
  const order = await arena.db
    .selectFrom('orders as o')
    .innerJoin('outlets as l', 'l.id', 'o.outletId')
    .select(['o.id', 'o.outletId', 'l.name', 'l.laneCode'])
    .where('o.collectionCode', '=', tidyCode(typed))
    .where('o.eventId', '=', lane.eventId)
    .where('o.paidAt', 'is not', null)
    .executeTakeFirst();
  if (!order) return { match: 'none' };
  if (order.outletId !== lane.outletId)
    return { match: 'elsewhere', outletName: order.name, laneCode: order.laneCode };
  return { match: 'here', order: await readLaneOrder(arena, lane, order.id) };
}
