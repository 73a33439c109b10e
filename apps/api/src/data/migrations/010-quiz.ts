import { fromSql } from './from-sql';

export const quiz = fromSql(`
create table quizzes (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events,
  title text not null,
  seconds_per_question integer not null,
  opens_at timestamptz not null,
  closes_at timestamptz not null,
  pass_mark integer not null check (pass_mark between 0 and 100),
  shows_answers boolean not null,
  published boolean not null default false,
  -- Set by the first attempt, and never cleared.
  frozen boolean not null default false,
  -- Rises with each voided question, the only change that a frozen quiz allows.
  edition integer not null default 0,
  version integer not null default 1,
  constraint quiz_times_in_order check (opens_at < closes_at)
);
create index quizzes_by_event on quizzes (event_id);

create table quiz_questions (
  id uuid primary key default gen_random_uuid(),
  quiz_id uuid not null references quizzes on delete cascade,
  position integer not null,
  text text not null,
  options text[] not null,
  correct_index integer not null,
  explanation text not null,
  image_url text,
  void_reason text,
  version integer not null default 1,
  constraint answer_is_an_option check (correct_index between 0 and cardinality(options) - 1)
);
create index quiz_questions_in_order on quiz_questions (quiz_id, position);

create table quiz_attempts (
  id uuid primary key default gen_random_uuid(),
  quiz_id uuid not null references quizzes,
  user_id uuid not null references users on delete cascade,
  edition integer not null,
  shuffle_seed text not null,
  question_order integer[] not null,
  step integer not null,
  asked_at timestamptz not null,
  -- One element per question, in the editor's order.
  choices integer[] not null,
  spent_ms integer[] not null,
  score integer not null default 0,
  time_ms integer not null,
  name_hidden boolean not null default false,
  submitted_at timestamptz,
  constraint one_attempt_each unique (user_id, quiz_id)
);
create index quiz_attempts_ranked on quiz_attempts (quiz_id, (-score), time_ms) where submitted_at is not null;
create index quiz_attempts_in_play on quiz_attempts (quiz_id) where submitted_at is null;
`);
