import { inZone, type Deal } from '@arena/shared';

export type DealRow = Omit<Deal, 'validUntil'> & { validUntil: string };

/** SQL for the price-changing offers of event `e` at the moment `now`, narrowed by a condition on offer `f`. */
export const dealsJson = (now: string, condition = 'true'): string => `(
  select coalesce(json_agg(json_build_object(
    'id', f.id, 'title', f.title, 'validUntil', f.valid_until, 'rule', f.rule, 'usesLeft', f.total_limit - f.used
  ) order by f.id), '[]')
  from offers f
  where f.venue_id = e.venue_id and coalesce(f.event_id, e.id) = e.id and not f.retired and f.rule is not null
    and coalesce(f.starts_at, ${now}) <= ${now} and f.valid_until > ${now} and ${condition})`;

export const toDeals = (rows: DealRow[], timeZone: string): Deal[] =>
  rows.map((row) => ({ ...row, validUntil: inZone(row.validUntil, timeZone) }));
