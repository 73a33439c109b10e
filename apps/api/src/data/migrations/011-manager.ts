import { fromSql } from './from-sql';

export const manager = fromSql(`
-- Uncollected orders whose money an editor decided to keep. Their state stays as the lane left it.
create table kept_orders (
  order_id uuid primary key references orders,
  actor_id uuid references users on delete set null,
  reason text not null,
  at timestamptz not null
);
create index kept_orders_by_actor on kept_orders (actor_id);

create index live_orders on orders (state) where state in ('paid', 'preparing', 'ready');
create index users_by_email_start on users (email text_pattern_ops);
create index refunds_in_order on refunds (created_at);
create index refunds_unsettled on refunds (state) where state <> 'succeeded';
create index audit_entries_by_action on audit_entries (action, seq);
create index users_by_name on users (display_name, id);
create index users_by_role on users (role, id);
create index users_by_credit on users (credit_pence, id);
create index users_in_order on users (created_at, id);

-- For searches by any part of the text. Each search reads through the index's queue of recent writes, so that is
-- kept to 128 kB: the default of 4 MB makes a search ten times slower after a rush of sign-ups.
create extension if not exists pg_trgm;
create index users_by_words on users using gin (display_name gin_trgm_ops, email gin_trgm_ops)
  with (gin_pending_list_limit = 128);
create index audit_entries_by_words on audit_entries using gin (summary gin_trgm_ops)
  with (gin_pending_list_limit = 128);
`);
