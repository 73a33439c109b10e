import { fromSql } from './from-sql';

export const hockey = fromSql(`
create table fixtures (
  id uuid primary key default gen_random_uuid(),
  external_id text,
  date date not null,
  time text,
  home_team text not null,
  away_team text not null,
  home_score integer,
  away_score integer,
  decided text check (decided in ('overtime', 'shootout')),
  version integer not null default 1,
  check ((home_score is null) = (away_score is null))
);
create unique index one_game_a_day on fixtures (date, lower(home_team), lower(away_team));

create table league_rows (
  id uuid primary key default gen_random_uuid(),
  rank integer not null,
  team text not null,
  played integer not null,
  won integer not null,
  lost integer not null,
  points integer not null,
  version integer not null default 1
);
create unique index one_row_a_team on league_rows (lower(team));

-- One row. Whatever changes the fixtures or the table updates it, and so they take turns.
create table league (
  only_row boolean primary key default true check (only_row),
  team text,
  fixtures_fetched_at timestamptz,
  table_fetched_at timestamptz,
  source_tried_at timestamptz,
  source_problem text
);
insert into league default values;
`);
