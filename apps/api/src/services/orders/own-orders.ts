import { RECENT_ORDERS, type Checkout, type Held, type Order } from '@arena/shared';
import type { Arena } from '../arena';
import { stopCheckout } from '../payments/settle-checkout';
import { found } from '../refusal';
import { holdUntilChanged, topics } from '../watching';
import { orderReader, readCheckout, readOrder } from './read-orders';

const PAGE = 20;

/** Someone else's is not found, so that nobody learns whether it exists. */
const theirs = <T extends { userId: string | null }>(
  userId: string,
  record: T | undefined,
  what: string,
): T => found(record?.userId === userId ? record : null, what);

export const ownOrder = async (arena: Arena, userId: string, id: string): Promise<Order> =>
  theirs(userId, await readOrder(arena, id), 'order');

export const ownCheckout = async (arena: Arena, userId: string, id: string): Promise<Checkout> =>
  theirs(userId, await readCheckout(arena, id), 'checkout');

export async function ownCheckoutByKey(arena: Arena, userId: string, key: string): Promise<Checkout> {
  const made = await arena.db
    .selectFrom('checkouts')
    .select('id')
    .where('userId', '=', userId)
    .where('idempotencyKey', '=', key)
    .executeTakeFirst();
  return ownCheckout(arena, userId, found(made, 'checkout').id);
}

export async function abandonOwnCheckout(arena: Arena, userId: string, id: string): Promise<Checkout> {
  await ownCheckout(arena, userId, id);
  await stopCheckout(arena, id, 'abandoned');
  return ownCheckout(arena, userId, id);
}

const readLatest = orderReader(`o.id = any(array(
  (select id from orders where user_id = $1 order by seq desc limit ${RECENT_ORDERS})
  union
  (select id from orders where user_id = $1 and state in ('paid', 'preparing', 'ready') order by seq desc limit 50)))`);

export const watchOwnOrders = (arena: Arena, userId: string, seen?: string): Promise<Held<Order[]>> =>
  holdUntilChanged(arena, { watch: [topics.ordersOf(userId), topics.timetable], seen }, () =>
    readLatest(arena, userId),
  );

// A checkout that a newer one replaced was never an order in the fan's eyes.
const readPage = orderReader(`o.id = any(array(
  select past.id from orders past join checkouts its on its.id = past.checkout_id
  where past.user_id = $1 and its.cancel_reason is distinct from 'replaced'
    and past.seq < coalesce((select seq from orders where id = $2 and user_id = $1), 9223372036854775807)
  order by past.seq desc limit ${PAGE + 1}))`);

export async function pastOrders(
  arena: Arena,
  userId: string,
  after?: string,
): Promise<{ orders: Order[]; more: boolean }> {
  const orders = await readPage(arena, userId, after ?? null);
  return { orders: orders.slice(0, PAGE), more: orders.length > PAGE };
}
