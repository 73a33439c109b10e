import { fromSql } from './from-sql';

export const prizes = fromSql(`
-- A draw has the id of the quiz, competition or giveaway that feeds it.
create table draws (
  id uuid primary key,
  kind text not null,
  event_id uuid not null references events,
  title text not null,
  listed boolean not null,
  entry_rule text not null,
  opens_at timestamptz not null,
  closes_at timestamptz not null,
  chosen_draws_at timestamptz,
  draws_at timestamptz not null,
  prize_kind text not null check (prize_kind in ('credit', 'described')),
  prize_credit_pence integer,
  prize_description text not null,
  how_to_claim text not null,
  winners_count integer not null check (winners_count > 0),
  promoter text not null,
  terms text not null,
  seed text not null,
  notes text[] not null default '{}',
  drawn_at timestamptz,
  constraint credit_prize_has_amount check ((prize_kind = 'credit') = (coalesce(prize_credit_pence, 0) > 0)),
  constraint drawn_after_closing check (closes_at <= draws_at)
);
create index draws_due on draws (draws_at) where drawn_at is null;
create index draws_by_event on draws (event_id);

-- An entry outlives its account, so that a past draw still verifies.
create table draw_entries (
  id uuid primary key default gen_random_uuid(),
  draw_id uuid not null references draws,
  user_id uuid references users on delete set null,
  -- Its place in the drawn order. Null before the draw, and for an entry that did not qualify.
  place integer,
  constraint one_entry_each unique (user_id, draw_id),
  constraint one_entry_per_place unique (draw_id, place)
);

create table draw_wins (
  entry_id uuid primary key references draw_entries,
  draw_id uuid not null references draws,
  won_at timestamptz not null,
  claim_code text constraint one_win_per_code unique,
  claimed_at timestamptz,
  redrawn_at timestamptz,
  redraw_reason text,
  constraint claimed_or_redrawn check (claimed_at is null or redrawn_at is null)
);
create index draw_wins_by_draw on draw_wins (draw_id);
`);
