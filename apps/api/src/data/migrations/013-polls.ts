import { fromSql } from './from-sql';

export const polls = fromSql(`
create table polls (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events,
  question text not null,
  options text[] not null,
  closes_at timestamptz not null,
  -- Set by the first vote, and never cleared.
  frozen boolean not null default false,
  version integer not null default 1
);
create index polls_by_event on polls (event_id, closes_at);

create table votes (
  poll_id uuid not null references polls on delete cascade,
  user_id uuid not null references users on delete cascade,
  option_index integer not null check (option_index >= 0),
  constraint one_vote_each primary key (user_id, poll_id)
);
create index votes_by_option on votes (poll_id, option_index);
`);
