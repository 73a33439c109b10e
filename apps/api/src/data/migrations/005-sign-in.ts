import { fromSql } from './from-sql';

export const signIn = fromSql(`
create table authorization_codes (
  code_hash text primary key,
  user_id uuid not null references users on delete cascade,
  -- Stands for the password that was typed, so that a code does not outlive it.
  password_stamp text not null,
  client_id text not null,
  redirect_uri text not null,
  code_challenge text not null,
  expires_at timestamptz not null
);
create index authorization_codes_by_user on authorization_codes (user_id);

create table mail_links (
  secret_hash text primary key,
  user_id uuid not null references users on delete cascade,
  purpose text not null check (purpose in ('reset', 'confirm')),
  -- A spent link stays until it expires, because it still counts towards the limit on mail.
  spent boolean not null default false,
  sent_at timestamptz not null,
  expires_at timestamptz not null
);
create index mail_links_by_user on mail_links (user_id);

-- By a hash of the email address typed, whether or not it has an account.
create table password_guesses (
  email_hash text primary key,
  guesses integer not null,
  next_at timestamptz not null
);

create index sessions_by_expiry on sessions (expires_at);
`);
