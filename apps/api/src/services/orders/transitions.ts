import { ORDER_UNDO, orderPath, orderStateSchema, type OrderState } from '@arena/shared';
import { statement } from '../../data/statement';
import { nowInstant, type Arena } from '../arena';
import { topics } from '../watching';

export interface OrderMove {
  orderIds: readonly string[];
  to: OrderState;
  /** Null for the server's own work. */
  actorId: string | null;
  note?: string;
  /** Takes back a lane's last step. The caller checks that it is recent enough. */
  undo?: boolean;
}

export interface MovedOrder {
  id: string;
  userId: string | null;
  eventId: string;
  outletId: string;
  from: OrderState;
}

const move = statement<MovedOrder>(`
  with before as (
    select id, state from orders where id = any($1::uuid[]) order by id for no key update
  ), moved as (
    update orders o set state = $2, moved_at = $3, paid_at = case when $2 = 'paid' then $3 else o.paid_at end
    from before where o.id = any($1::uuid[]) and o.id = before.id and $4::text::jsonb ? before.state
    returning o.id, o.user_id, o.event_id, o.outlet_id, before.state as "from"
  ), steps as (
    insert into order_steps (order_id, state, actor_id, note, at)
    select moved.id, step.state, $5, $6, $3
    from moved, jsonb_array_elements_text($4::text::jsonb -> moved."from") with ordinality as step (state, position)
    order by step.position
  )
  select * from moved`);

/** The one gate for an order's state: it moves those that the rules allow, records each step, and returns them. */
export async function moveOrders(
  arena: Arena,
  { orderIds, to, actorId, note = '', undo }: OrderMove,
): Promise<MovedOrder[]> {
  const pathFrom = (from: OrderState): OrderState[] | null =>
    undo ? (ORDER_UNDO[from] === to ? [to] : null) : orderPath(from, to);
  const paths = Object.fromEntries(
    orderStateSchema.options.map((from) => [from, pathFrom(from) ?? undefined]),
  );
  const moved = await move(arena.db, orderIds, to, nowInstant(arena), JSON.stringify(paths), actorId, note);
  moved.forEach((order) => announceOrder(arena, order, to));
  return moved;
}

export function announceOrder(arena: Arena, order: Omit<MovedOrder, 'id' | 'from'>, state: OrderState): void {
  if (order.userId) arena.changes.announce(topics.ordersOf(order.userId));
  if (state !== 'cancelled') arena.changes.announce(topics.lane(order.eventId, order.outletId));
}
