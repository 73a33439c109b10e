import { statement } from '../../data/statement';
import type { Arena } from '../arena';

// Rows are locked in the order that checkout takes them: stock, slots, then offers, each by id.
const restockLines = statement(`
  with returned as (
    update order_lines l set restocked_qty = l.restocked_qty + given.qty
    from unnest($2::uuid[], $3::int[]) as given (id, qty) where l.id = given.id
    returning l.menu_item_id, given.qty
  ), locked as (
    select menu_item_id from event_items where event_id = $1 and menu_item_id in (select menu_item_id from returned)
    order by menu_item_id for no key update
  )
  update event_items x set stock_taken = x.stock_taken - returned.qty
  from returned where x.event_id = $1 and x.menu_item_id = returned.menu_item_id
    and x.menu_item_id = any(array(select menu_item_id from locked))`);

export async function returnStock(
  tx: Arena,
  eventId: string,
  lines: { id: string; qty: number }[],
): Promise<void> {
  await restockLines(
    tx.db,
    eventId,
    lines.map((line) => line.id),
    lines.map((line) => line.qty),
  );
}

const freePlaces = statement(`
  with freed as (update orders set holds_place = false where id = any($1::uuid[]) and holds_place returning slot_id)
  update slots set taken = taken - 1 where id = any(array(
    select id from slots where id = any(array(select slot_id from freed)) order by id for no key update))`);

const returnOffers = statement(`
  with returned as (
    update offer_uses u set returned = true
    where u.checkout_id = $1 and not u.returned
      and not exists (select from orders o where o.id = any(u.order_ids) and o.holds_place)
    returning offer_id
  ), counted as (
    update offers set used = used - 1 where id = any(array(
      select id from offers where id = any(array(select offer_id from returned)) order by id for no key update))
    returning id
  )
  update offer_tallies set used = used - 1
  where user_id = (select user_id from checkouts where id = $1) and offer_id = any(array(select id from counted))`);

/** Frees the slot places of orders that were never started, and each offer that no other order relies on. */
export async function returnPlacesAndOffers(
  tx: Arena,
  checkoutId: string,
  orderIds: string[],
): Promise<void> {
  await freePlaces(tx.db, orderIds);
  await returnOffers(tx.db, checkoutId);
}
