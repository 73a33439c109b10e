import { fromSql } from './from-sql';

export const venues = fromSql(`
create table venues (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  address text not null default '',
  lat double precision not null,
  lng double precision not null,
  time_zone text not null default 'Europe/London',
  floor_plan_url text,
  seller_name text not null default '',
  vat_number text not null default '',
  retired boolean not null default false,
  version integer not null default 1
);

create table events (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references venues,
  title text not null,
  type text not null check (type in ('concert', 'hockey')),
  status text not null default 'draft' check (status in ('draft', 'published', 'cancelled')),
  doors_at timestamptz not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  moved_from timestamptz,
  ticket_url text,
  description text not null default '',
  is_home_game boolean not null default false,
  external_event_id text,
  artwork_url text,
  accent text,
  retired boolean not null default false,
  version integer not null default 1,
  constraint event_times_in_order check (doors_at <= starts_at and starts_at < ends_at),
  constraint home_game_is_hockey check (type = 'hockey' or not is_home_game)
);
create index events_by_venue on events (venue_id, ends_at);

-- Facts about the database itself, such as that it has held pretend money.
create table markers (name text primary key);
`);
