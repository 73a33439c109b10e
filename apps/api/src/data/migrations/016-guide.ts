import { fromSql } from './from-sql';

export const guide = fromSql(`
create table articles (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references venues on delete cascade,
  section text not null check (section in ('news', 'discover')),
  title text not null,
  body text not null,
  published_at timestamptz not null,
  version integer not null default 1
);
create index articles_by_date on articles (venue_id, section, published_at desc, id);

create table map_points (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references venues on delete cascade,
  category text not null check (category in ('bar', 'atm', 'toilet', 'merch', 'lane', 'exit', 'first_aid')),
  name text not null,
  note text not null default '',
  x double precision not null check (x between 0 and 1),
  y double precision not null check (y between 0 and 1),
  level integer not null,
  version integer not null default 1
);
create index map_points_by_venue on map_points (venue_id);
`);
