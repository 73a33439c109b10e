import { fromSql } from './from-sql';

export const lightshow = fromSql(`
create table lightshows (
  event_id uuid primary key references events on delete cascade,
  starts_at timestamptz,
  repeats boolean not null default false,
  version integer not null default 0
);

-- A cue's start follows from the show's start and the cues before it.
create table light_cues (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references lightshows on delete cascade,
  seq integer not null,
  colour text not null,
  effect text not null check (effect in ('solid', 'pulse', 'strobe')),
  duration_ms integer not null check (duration_ms > 0),
  unique (event_id, seq)
);
`);
