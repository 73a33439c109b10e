import { fromSql } from './from-sql';

export const orders = fromSql(`
create table checkouts (
  id uuid primary key,
  user_id uuid references users on delete set null,
  event_id uuid not null references events,
  idempotency_key uuid not null,
  basket_hash text not null,
  state text not null check (state in ('open', 'claimed', 'paid', 'cancelled')),
  cancel_reason text,
  card_pence integer not null check (card_pence >= 0),
  credit_pence integer not null check (credit_pence >= 0),
  age_confirmed boolean not null,
  cancels_together boolean not null,
  page_secret text not null,
  payment_token text,
  payment_ref text,
  -- When the sweep should next look at it. Null once nothing is left to settle.
  settle_at timestamptz,
  expires_at timestamptz not null,
  created_at timestamptz not null,
  constraint one_checkout_per_key unique (user_id, idempotency_key)
);
create unique index one_unpaid_checkout on checkouts (user_id) where state in ('open', 'claimed');
create index checkouts_to_settle on checkouts (settle_at) where settle_at is not null;
create index checkouts_by_event on checkouts (event_id);

create table orders (
  id uuid primary key,
  seq bigint generated always as identity,
  checkout_id uuid not null references checkouts,
  user_id uuid references users on delete set null,
  event_id uuid not null references events,
  outlet_id uuid not null references outlets,
  slot_id uuid not null references slots,
  -- As it was at checkout. The slot itself says when it starts now.
  slot_start timestamptz not null,
  state text not null
    check (state in ('pending_payment', 'paid', 'preparing', 'ready', 'collected', 'cancelled', 'refunded')),
  holds_place boolean not null default true,
  order_code text not null,
  collection_code text not null,
  discount_pence integer not null,
  subtotal_pence integer not null,
  credit_used_pence integer not null check (credit_used_pence >= 0),
  paid_pence integer not null check (paid_pence >= 0),
  refunded_card_pence integer not null default 0,
  refunded_credit_pence integer not null default 0,
  paid_at timestamptz,
  moved_at timestamptz not null,
  created_at timestamptz not null,
  constraint order_adds_up check (subtotal_pence = credit_used_pence + paid_pence),
  constraint refund_within_payment
    check (refunded_card_pence between 0 and paid_pence and refunded_credit_pence between 0 and credit_used_pence),
  constraint one_collection_code_per_event unique (collection_code, event_id),
  constraint one_order_code_per_event unique (order_code, event_id)
);
create index orders_by_checkout on orders (checkout_id);
create index orders_by_user on orders (user_id, seq);
create index orders_by_lane on orders (event_id, outlet_id, state);
create index orders_by_slot on orders (slot_id);
create index orders_in_order on orders (seq);

create table order_lines (
  id uuid primary key,
  order_id uuid not null references orders,
  menu_item_id uuid not null references menu_items,
  name text not null,
  option text not null,
  category text not null,
  allergens text[],
  age_restricted boolean not null,
  vat_percent double precision not null,
  qty integer not null check (qty > 0),
  unit_price_pence integer not null,
  discount_pence integer not null check (discount_pence >= 0),
  credit_pence integer not null check (credit_pence >= 0),
  card_pence integer not null check (card_pence >= 0),
  refunded_qty integer not null default 0,
  restocked_qty integer not null default 0,
  constraint line_adds_up check (qty * unit_price_pence = discount_pence + credit_pence + card_pence),
  constraint refund_within_line check (refunded_qty between 0 and qty and restocked_qty between 0 and qty)
);
create index order_lines_by_order on order_lines (order_id);

create table order_steps (
  seq bigint generated always as identity,
  order_id uuid not null references orders,
  state text not null,
  actor_id uuid references users on delete set null,
  note text not null default '',
  at timestamptz not null,
  primary key (order_id, seq)
);
create index order_steps_by_actor on order_steps (actor_id) where actor_id is not null;

create table offer_uses (
  checkout_id uuid not null references checkouts,
  offer_id uuid not null references offers,
  title text not null,
  saving_pence integer not null,
  -- The orders that the offer relied on.
  order_ids uuid[] not null,
  returned boolean not null default false,
  primary key (checkout_id, offer_id)
);
create index offer_uses_by_offer on offer_uses (offer_id);

create table offer_tallies (
  user_id uuid not null references users on delete cascade,
  offer_id uuid not null references offers,
  used integer not null check (used >= 0),
  -- The offer's limit per person at the latest use, copied here so that the database can enforce it.
  allowed integer,
  primary key (user_id, offer_id),
  constraint offer_within_person_limit check (used <= allowed)
);

create table refunds (
  id uuid primary key default gen_random_uuid(),
  checkout_id uuid not null references checkouts,
  -- Null when a payment was captured for orders that had been cancelled.
  order_id uuid references orders,
  idempotency_key uuid not null,
  card_pence integer not null check (card_pence >= 0),
  credit_pence integer not null check (credit_pence >= 0),
  reason text not null,
  actor_id uuid references users on delete set null,
  state text not null check (state in ('pending', 'succeeded', 'failed')),
  attempt integer not null default 1,
  processor_ref text,
  settle_at timestamptz,
  created_at timestamptz not null,
  constraint one_refund_per_key unique (checkout_id, idempotency_key)
);
create index refunds_by_order on refunds (order_id);
create index refunds_by_actor on refunds (actor_id);
create index refunds_to_settle on refunds (settle_at) where settle_at is not null;

create table refund_lines (
  refund_id uuid not null references refunds,
  order_line_id uuid not null references order_lines,
  qty integer not null check (qty > 0),
  card_pence integer not null,
  credit_pence integer not null,
  primary key (refund_id, order_line_id)
);
create index refund_lines_by_line on refund_lines (order_line_id);

-- The sandbox processor's own records. Nothing refers to them, so that the books have a second opinion.
create table sandbox_payments (
  ref text primary key,
  amount_pence integer not null,
  status text not null,
  decline_reason text
);

create table sandbox_refunds (
  ref text primary key,
  payment_ref text not null references sandbox_payments,
  amount_pence integer not null,
  status text not null
);
create index sandbox_refunds_by_payment on sandbox_refunds (payment_ref);
`);
