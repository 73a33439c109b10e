import { inZone, slotClosesMs, toInstant, type Checkout, type Order } from '@arena/shared';
import { statement } from '../../data/statement';
import type { Arena } from '../arena';
import { batched } from '../batched';

export type OwnedOrder = Order & { userId: string | null };

type Times = 'eventEndsAt' | 'slotStart' | 'slotMovedFrom' | 'createdAt' | 'cancellableUntil';
type OrderRow = Omit<OwnedOrder, Times> & {
  timeZone: string;
  eventEndsAt: string;
  slotStart: string;
  promisedStart: string;
  createdAt: string;
  /** The earliest slot among the orders that a cancel would refund, or null if any has been started. */
  cancelBySlot: string | null;
};

const selectOrders = (condition: string, checkoutColumns = ''): string => `
  select o.id, o.checkout_id, o.user_id, o.event_id, e.title as event_title, e.ends_at as event_ends_at, v.time_zone,
    o.outlet_id, t.name as outlet_name, t.lane_code, o.slot_id, s.name as slot_name, s.starts_at as slot_start,
    o.slot_start as promised_start, o.state, c.cancel_reason, o.order_code,
    case when o.paid_at is not null then o.collection_code end as collection_code,
    c.cancels_together, c.age_confirmed, o.discount_pence, o.subtotal_pence, o.credit_used_pence, o.paid_pence,
    o.refunded_card_pence, o.refunded_credit_pence, o.created_at, ${checkoutColumns}
    case when o.state <> 'paid' then null when not c.cancels_together then s.starts_at else (
      select case when bool_and(other.state = 'paid') then min(its.starts_at) end
      from orders other join slots its on its.id = other.slot_id
      where other.checkout_id = c.id and other.state <> 'refunded'
    ) end as cancel_by_slot,
    (select json_agg(json_build_object(
      'id', l.id, 'menuItemId', l.menu_item_id, 'name', l.name, 'option', l.option, 'category', l.category,
      'qty', l.qty, 'refundedQty', l.refunded_qty, 'unitPricePence', l.unit_price_pence,
      'discountPence', l.discount_pence, 'creditPence', l.credit_pence, 'cardPence', l.card_pence,
      'vatPercent', l.vat_percent, 'allergens', l.allergens, 'ageRestricted', l.age_restricted
    ) order by l.name, l.option, l.id) from order_lines l where l.order_id = o.id) as lines
  from orders o
  join checkouts c on c.id = o.checkout_id
  join events e on e.id = o.event_id
  join venues v on v.id = e.venue_id
  join outlets t on t.id = o.outlet_id
  join slots s on s.id = o.slot_id
  where ${condition}
  order by o.seq desc`;

function toOrder({ timeZone, promisedStart, cancelBySlot, ...row }: OrderRow): OwnedOrder {
  return {
    ...row,
    eventEndsAt: inZone(row.eventEndsAt, timeZone),
    slotStart: inZone(row.slotStart, timeZone),
    slotMovedFrom: promisedStart === row.slotStart ? null : inZone(promisedStart, timeZone),
    cancellableUntil: cancelBySlot === null ? null : inZone(toInstant(slotClosesMs(cancelBySlot)), timeZone),
    createdAt: inZone(row.createdAt, timeZone),
  };
}

/** Reads the orders that meet a condition on `o`, newest first. */
export function orderReader(
  condition: string,
): (arena: Arena, ...values: unknown[]) => Promise<OwnedOrder[]> {
  const select = statement<OrderRow>(selectOrders(condition));
  return async (arena, ...values) => (await select(arena.db, ...values)).map(toOrder);
}

export const readOrders: (arena: Arena, ids: readonly string[]) => Promise<OwnedOrder[]> =
  orderReader('o.id = any($1::uuid[])');

// Small batches, so that the database reads the next while this process sends the last.
export const readOrder = batched(
  async (arena, ids: readonly string[]) => {
    const orders = new Map((await readOrders(arena, ids)).map((order) => [order.id, order]));
    return ids.map((id) => orders.get(id));
  },
  { size: 8 },
);

/** SQL for whether checkout `c` waits for the fan's card. One that credit covers never does. */
export const AWAITS_CARD = `(c.state = 'open' and c.payment_token is null and c.card_pence > 0)`;

/** SQL for the state that a fan is shown of checkout `c`. */
export const SHOWN_CHECKOUT_STATE = `
  case when c.state in ('open', 'claimed') and not ${AWAITS_CARD} then 'paying' else c.state end`;

const selectCheckouts = statement<
  OrderRow & {
    checkoutState: Checkout['state'];
    expiresAt: string;
    pageSecret: string | null;
    savings: Checkout['savings'];
  }
>(
  selectOrders(
    'o.checkout_id = any($1::uuid[])',
    `${SHOWN_CHECKOUT_STATE} as checkout_state, c.expires_at,
     case when c.state in ('open', 'claimed') and c.card_pence > 0 then c.page_secret end as page_secret,
     (select coalesce(json_agg(json_build_object('offerId', u.offer_id, 'title', u.title, 'savingPence', u.saving_pence)
        order by u.title), '[]') from offer_uses u where u.checkout_id = c.id) as savings,`,
  ),
);

export const paymentPath = (checkoutId: string, secret: string): string => `/pay/${checkoutId}/${secret}`;

export const readCheckout = batched(async (arena, ids: readonly string[]) => {
  const checkouts = new Map<string, Checkout & { userId: string | null }>();
  for (const { checkoutState, expiresAt, pageSecret, savings, ...row } of await selectCheckouts(
    arena.db,
    ids,
  )) {
    const { checkoutId: id, userId, eventId, cancelReason } = row;
    const checkout = checkouts.get(id) ?? {
      id,
      userId,
      eventId,
      state: checkoutState,
      cancelReason,
      expiresAt: inZone(expiresAt, row.timeZone),
      paymentPath: pageSecret && paymentPath(id, pageSecret),
      savings,
      orders: [],
    };
    checkout.orders.unshift(toOrder(row));
    checkouts.set(id, checkout);
  }
  return ids.map((id) => checkouts.get(id));
});
