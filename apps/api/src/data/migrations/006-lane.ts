import { fromSql } from './from-sql';

export const lane = fromSql(`
-- What lanes' devices have asked for and had accepted, so that a repeat does nothing more.
create table lane_actions (
  order_id uuid not null references orders,
  id uuid not null,
  kind text not null,
  -- False if the order did not move: it was already there, or this raised a conflict.
  moved boolean not null,
  offline_at timestamptz,
  seq bigint generated always as identity,
  primary key (order_id, id)
);

create table lane_conflicts (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  action_id uuid not null,
  event_id uuid not null references events,
  outlet_id uuid not null references outlets,
  kind text not null check (kind in ('refunded', 'part_refunded', 'collected_twice')),
  actor_id uuid references users on delete set null,
  handed_over_at timestamptz not null,
  seen_at_lane boolean not null default false,
  resolved_at timestamptz,
  resolved_by uuid references users on delete set null,
  resolution text not null default '',
  constraint one_conflict_per_action unique (order_id, action_id)
);
create index lane_conflicts_by_lane on lane_conflicts (event_id, outlet_id);

create index orders_lately_finished on orders (event_id, outlet_id, moved_at)
  where state in ('collected', 'refunded');
`);
