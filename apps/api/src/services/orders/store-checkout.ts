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
import { newCode, newSecret } from '../secrets';
import type { SlotRow } from '../shop/menu';
import { topics } from '../watching';
import type { SaleItem } from './checkout-facts';

const ORDER_CODE_LENGTH = 5;

// One statement, so that the rows everyone wants (stock, slots, offers) stay locked for no round trip. The last line
// fixes the order of the writes, with those rows last. Constraints refuse whatever another checkout took first.
const insertCheckout = statement(`
  with checkout as (
    insert into checkouts (id, user_id, event_id, idempotency_key, basket_hash, state, card_pence, credit_pence,
      age_confirmed, cancels_together, page_secret, created_at, expires_at, settle_at)
    values ($1, $2, $3, $4, $5, 'open', $6, $7, $8, $9, $10, $11, $12, $13)
    returning id
  ), new_orders as (
    insert into orders (id, checkout_id, user_id, event_id, outlet_id, slot_id, slot_start, state, order_code,
      collection_code, discount_pence, subtotal_pence, credit_used_pence, paid_pence, moved_at, created_at)
    select id, $1, $2, $3, outlet_id, slot_id, slot_start, 'pending_payment', order_code,
      collection_code, discount_pence, credit_used_pence + paid_pence, credit_used_pence, paid_pence, $11, $11
    from json_populate_recordset(null::orders, $14::text::json)
    returning id, slot_id
  ), steps as (
    insert into order_steps (order_id, state, at) select id, 'pending_payment', $11 from new_orders returning 1
  ), lines as (
    insert into order_lines select * from json_populate_recordset(null::order_lines, $15::text::json)
    returning menu_item_id, qty
  ), uses as (
    insert into offer_uses select * from json_populate_recordset(null::offer_uses, $16::text::json) returning offer_id
  ), credit as (
    update users set credit_held_pence = credit_held_pence + $7 where id = $2 and $7 > 0 returning 1
  ), stock as (
    insert into event_items as x (event_id, menu_item_id, stock_taken)
    select $3, menu_item_id, qty from lines order by menu_item_id
    on conflict (event_id, menu_item_id) do update set stock_taken = x.stock_taken + excluded.stock_taken
    returning 1
  ), places as (
    update slots set taken = taken + 1 where id = any(array(
      select id from slots where id = any(array(select slot_id from new_orders)) order by id for no key update))
    returning 1
  ), counted as (
    update offers set used = used + 1 where id = any(array(
      select id from offers where id = any(array(select offer_id from uses)) order by id for no key update))
    returning id, per_person_limit
  ), tallies as (
    insert into offer_tallies as t (user_id, offer_id, used, allowed) select $2, id, 1, per_person_limit from counted
    on conflict (user_id, offer_id) do update set used = t.used + 1, allowed = excluded.allowed
    returning 1
  )
  select (select count(*) from checkout) + (select count(*) from steps) + (select count(*) from credit)
    + (select count(*) from stock) + (select count(*) from places) + (select count(*) from tallies) as writes`);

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
  await insertCheckout(
    arena.db,
    ...[
      id,
      userId,
      request.eventId,
      request.idempotencyKey,
      basketHash,
      quote.toPayPence,
      quote.creditUsedPence,
    ],
    ...[
      request.ageConfirmed,
      uses.some((use) => use.order_ids.length > 1),
      newSecret(),
      toInstant(now),
      expiresAt,
    ],
    // With nothing to pay, the sweep finishes it at once if this process does not.
    quote.toPayPence === 0 ? toInstant(now) : expiresAt,
    ...[orders, orderLines, uses].map((rows) => JSON.stringify(rows)),
  );
  arena.changes.announce(topics.ordersOf(userId));
  return id;
}
