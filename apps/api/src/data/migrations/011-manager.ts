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
`);
