import { fromSql } from './from-sql';

export const competitions = fromSql(`
alter table events add constraint events_with_home_game unique (id, is_home_game);

create table competitions (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events,
  kind text not null check (kind in ('question', 'ticket_giveaway')),
  title text not null,
  question text,
  options text[],
  right_answer text,
  opens_at timestamptz not null,
  closes_at timestamptz not null,
  -- Set by the first entry, and never cleared.
  frozen boolean not null default false,
  version integer not null default 1,
  -- Null for a question, which the key below then passes over.
  needs_home_game boolean generated always as (case when kind = 'ticket_giveaway' then true end) stored,
  -- It holds from both sides: an event with a giveaway cannot stop being a home game.
  constraint giveaway_at_home_game foreign key (event_id, needs_home_game) references events (id, is_home_game),
  constraint competition_times_in_order check (opens_at < closes_at),
  constraint only_questions_ask check (num_nonnulls(question, options, right_answer) = case kind when 'question' then 3 else 0 end),
  constraint right_answer_is_an_option check (right_answer = any(options))
);
create index competitions_by_event on competitions (event_id);

create table competition_entries (
  id uuid primary key default gen_random_uuid(),
  competition_id uuid not null references competitions,
  user_id uuid not null references users on delete cascade,
  answer text,
  created_at timestamptz not null,
  constraint one_competition_entry_each unique (user_id, competition_id)
);
create index competition_entries_by_competition on competition_entries (competition_id);
`);
