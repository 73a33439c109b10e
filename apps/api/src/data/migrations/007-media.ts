import { fromSql } from './from-sql';

export const media = fromSql(`
create table media (
  id uuid primary key,
  kind text not null check (kind in ('image', 'video')),
  width integer,
  -- When it was uploaded, or last found to be in use. The sweep counts its grace from here.
  wanted_at timestamptz not null
);
`);
