import {
  COLLECTION_CODE_LENGTH,
  LIMITS,
  MINUTE_MS,
  sumOf,
  toInstant,
  type CheckoutRequest,
  type Quote,
} from '@arena/shared';
import { v7 as timeOrderedId } from 'uuid';
import { statement } from '../../data/statement';
import type { Arena } from '../arena';
import { batched } from '../batched';
import { newCode, newSecret } from '../secrets';
import type { SlotRow } from '../shop/menu';
import { topics } from '../watching';
import type { SaleItem } from './checkout-facts';

const ORDER_CODE_LENGTH = 5;

// One statement, so that the rows everyone wants (stock, slots, offers) stay locked for no round trip. The last line
// fixes the order of the writes, with those rows last. Constraints refuse whatever another checkout took first.
const insertCheckouts = statement(`
  with new_checkouts as (
    insert into checkouts select * from json_populate_recordset(null::checkouts, $1::text::json)
    returning id, user_id, event_id, credit_pence, created_at
  ), new_orders as (
    insert into orders (id, checkout_id, user_id, event_id, outlet_id, slot_id, slot_start, state, order_code,
      collection_code, discount_pence, subtotal_pence, credit_used_pence, paid_pence, moved_at, created_at)
    select o.id, c.id, c.user_id, c.event_id, outlet_id, slot_id, slot_start, 'pending_payment', order_code,
      collection_code, discount_pence, credit_used_pence + paid_pence, credit_used_pence, paid_pence, c.created_at, c.created_at
    from json_populate_recordset(null::orders, $2::text::json) o join new_checkouts c on c.id = o.checkout_id
    returning id, event_id, slot_id, state, created_at
  ), steps as (
    insert into order_steps (order_id, state, at) select id, state, created_at from new_orders returning 1
  ), lines as (
    insert into order_lines select * from json_populate_recordset(null::order_lines, $3::text::json)
    returning order_id, menu_item_id, qty
  ), uses as (
    insert into offer_uses select * from json_populate_recordset(null::offer_uses, $4::text::json)
    returning checkout_id, offer_id
  ), credit as (
    update users u set credit_held_pence = credit_held_pence + (select credit_pence from new_checkouts where user_id = u.id)
    where id = any(array(select user_id from new_checkouts where credit_pence > 0))
    returning 1
  ), stock as (
    insert into event_items as x (event_id, menu_item_id, stock_taken)
    select o.event_id, l.menu_item_id, sum(l.qty) from lines l join new_orders o on o.id = l.order_id
    group by 1, 2 order by 1, 2
    on conflict (event_id, menu_item_id) do update set stock_taken = x.stock_taken + excluded.stock_taken
    returning 1
  ), places as (
    update slots s set taken = taken + (select count(*) from new_orders where slot_id = s.id) where id = any(array(
      select id from slots where id = any(array(select slot_id from new_orders)) order by id for no key update))
    returning 1
  ), counted as (
    update offers f set used = used + (select count(*) from uses where offer_id = f.id) where id = any(array(
      select id from offers where id = any(array(select offer_id from uses)) order by id for no key update))
    returning id, per_person_limit
  ), tallies as (
    insert into offer_tallies as t (user_id, offer_id, used, allowed)
    select c.user_id, f.id, 1, f.per_person_limit
    from uses u join counted f on f.id = u.offer_id join new_checkouts c on c.id = u.checkout_id
    on conflict (user_id, offer_id) do update set used = t.used + 1, allowed = excluded.allowed
    returning 1
  )
  select (select count(*) from new_checkouts) + (select count(*) from steps) + (select count(*) from credit)
    + (select count(*) from stock) + (select count(*) from places) + (select count(*) from tallies) as writes`);

/** Each checkout is its rows of checkouts, orders, order_lines and offer_uses. */
const insertCheckout = batched(
  async (arena, checkouts: readonly [object[], object[], object[], object[]][]) => {
    await insertCheckouts(
      arena.db,
      ...[0, 1, 2, 3].map((table) => JSON.stringify(checkouts.flatMap((rows) => rows[table]))),
    );
    return checkouts.map(() => null);
  },
);

export interface NewCheckout {
  userId: string;
  request: CheckoutRequest;
  basketHash: string;
  quote: Quote<SaleItem>;
  slots: SlotRow[];
}

/** Stores a checkout with one order per outlet, and holds its credit, stock, places and offers. Returns its id. */
export async function storeCheckout(
  arena: Arena,
  { userId, request, basketHash, quote, slots }: NewCheckout,
): Promise<string> {
  const id = timeOrderedId();
  const parts = slots.map((slot) => ({
    orderId: timeOrderedId(),
    slot,
    lines: quote.lines.filter(({ item }) => item.outletId === slot.outletId),
  }));
  const orders = parts.map(({ orderId, slot, lines }) => ({
    id: orderId,
    checkout_id: id,
    outlet_id: slot.outletId,
    slot_id: slot.id,
    slot_start: slot.startsAt,
    order_code: newCode(ORDER_CODE_LENGTH),
    collection_code: newCode(COLLECTION_CODE_LENGTH),
    discount_pence: sumOf(lines, (line) => line.discountPence),
    credit_used_pence: sumOf(lines, (line) => line.creditPence),
    paid_pence: sumOf(lines, (line) => line.cardPence),
  }));
  const orderLines = parts.flatMap(({ orderId, lines }) =>
    lines.map(({ item, ...line }) => ({
      id: timeOrderedId(),
      order_id: orderId,
      menu_item_id: item.id,
      name: item.name,
      option: item.option,
      category: item.category,
      allergens: item.allergens,
      age_restricted: item.ageRestricted,
      vat_percent: item.vatPercent,
      qty: line.qty,
      unit_price_pence: item.pricePence,
      discount_pence: line.discountPence,
      credit_pence: line.creditPence,
      card_pence: line.cardPence,
      refunded_qty: 0,
      restocked_qty: 0,
    })),
  );
  const uses = quote.savings.map((saving) => ({
    checkout_id: id,
    offer_id: saving.offerId,
    title: saving.title,
    saving_pence: saving.savingPence,
    order_ids: parts
      .filter(({ lines }) => lines.some(({ item }) => saving.menuItemIds.includes(item.id)))
      .map((part) => part.orderId),
    returned: false,
  }));
  const now = arena.clock.now();
  const expiresAt = toInstant(now + LIMITS.paymentMinutes * MINUTE_MS);
  const checkout = {
    id,
    user_id: userId,
    event_id: request.eventId,
    idempotency_key: request.idempotencyKey,
    basket_hash: basketHash,
    state: 'open',
    card_pence: quote.toPayPence,
    credit_pence: quote.creditUsedPence,
    age_confirmed: request.ageConfirmed,
    cancels_together: uses.some((use) => use.order_ids.length > 1),
    page_secret: newSecret(),
    created_at: toInstant(now),
    expires_at: expiresAt,
    // With nothing to pay, the sweep finishes it at once if this process does not.
    settle_at: quote.toPayPence === 0 ? toInstant(now) : expiresAt,
  };
  await insertCheckout(arena, [[checkout], orders, orderLines, uses]);
  arena.changes.announce(topics.ordersOf(userId));
  return id;
}
