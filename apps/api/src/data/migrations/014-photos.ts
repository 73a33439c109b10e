import { fromSql } from './from-sql';

export const photos = fromSql(`
create table photos (
  id uuid primary key,
  event_id uuid not null references events,
  -- With no owner a photo is deleted: nobody is shown it, and the row lasts only until its files are gone.
  user_id uuid references users on delete set null,
  upload_key uuid not null,
  frame_id text not null,
  width integer not null,
  height integer not null,
  state text not null default 'pending' check (state in ('pending', 'approved', 'rejected')),
  state_at timestamptz not null,
  created_at timestamptz not null,
  constraint one_photo_per_key unique (user_id, upload_key)
);
create index photos_in_order on photos (event_id, state, state_at, id);
create index photos_off_the_wall on photos (state, state_at) where state <> 'approved';

create table photo_reports (
  photo_id uuid not null references photos on delete cascade,
  user_id uuid not null references users on delete cascade,
  reason text not null,
  settled boolean not null default false,
  primary key (user_id, photo_id)
);
create index photo_reports_by_photo on photo_reports (photo_id);
create index open_photo_reports on photo_reports (photo_id) where not settled;

create table photo_blocks (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  -- The wall shows no names, so this is how the list of blocks says who is meant.
  photo_id uuid references photos on delete set null,
  created_at timestamptz not null,
  constraint one_block_each unique (user_id, blocked_id)
);
create index photo_blocks_by_blocked on photo_blocks (blocked_id);
create index photo_blocks_by_photo on photo_blocks (photo_id);
`);
