import { fromSql } from './from-sql';

export const people = fromSql(`
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null constraint one_account_per_email unique,
  email_confirmed boolean not null default false,
  password_hash text not null,
  display_name text not null,
  phone text,
  role text not null default 'visitor' check (role in ('visitor', 'lane_staff', 'editor')),
  credit_pence integer not null default 0,
  credit_held_pence integer not null default 0,
  selected_venue_id uuid references venues on delete set null,
  selected_event_id uuid references events on delete set null,
  push_token text,
  created_at timestamptz not null,
  version integer not null default 1,
  constraint credit_covers_holds check (credit_held_pence between 0 and credit_pence)
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);

create table credit_entries (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid references users on delete set null,
  kind text not null check (kind in ('grant', 'prize', 'spend', 'refund', 'forfeit')),
  change_pence integer not null check (change_pence <> 0),
  -- The checkout, refund, prize or request behind it, so that none is counted twice.
  source_id uuid not null,
  note text not null,
  at timestamptz not null,
  constraint one_entry_per_source unique (kind, source_id)
);
create index credit_entries_by_user on credit_entries (user_id, seq);

create table audit_entries (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  actor_id uuid references users on delete set null,
  action text not null,
  subject_id uuid not null,
  summary text not null,
  at timestamptz not null
);
create index audit_entries_in_order on audit_entries (seq);
create index audit_entries_by_subject on audit_entries (subject_id);
create index audit_entries_by_actor on audit_entries (actor_id);
`);
