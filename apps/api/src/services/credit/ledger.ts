import {
  inZone,
  DEFAULT_TIME_ZONE,
  type CreditKind,
  type listCreditHistory,
  type Reply,
} from '@arena/shared';
import { statement } from '../../data/statement';
import { nowInstant, type Arena } from '../arena';

export interface CreditChange {
  userId: string;
  kind: CreditKind;
  changePence: number;
  /** The checkout, refund, prize or request behind it. Each counts once. */
  sourceId: string;
  /** Shown to the fan. */
  note: string;
}

const insertEntry = statement<{ id: string }>(`
  with entry as (
    insert into credit_entries (user_id, kind, change_pence, source_id, note, at) values ($1, $2, $3, $4, $5, $6)
    on conflict on constraint one_entry_per_source do nothing
    returning user_id, kind, change_pence
  )
  update users u set
    credit_pence = u.credit_pence + entry.change_pence,
    credit_held_pence = u.credit_held_pence + case when entry.kind = 'spend' then entry.change_pence else 0 end
  from entry where u.id = entry.user_id returning u.id`);

/**
 * The only way that a balance changes. A spend uses up the hold that its checkout took.
 * Returns false if this source was already counted. Going below what is held breaks `credit_covers_holds`.
 */
export async function addCredit(
  arena: Arena,
  { userId, kind, changePence, sourceId, note }: CreditChange,
): Promise<boolean> {
  return (
    (await insertEntry(arena.db, userId, kind, changePence, sourceId, note, nowInstant(arena))).length > 0
  );
}

const PAGE = 50;

export async function creditHistory(
  arena: Arena,
  userId: string,
  after?: string,
): Promise<Reply<typeof listCreditHistory>> {
  const rows = await arena.db
    .selectFrom('creditEntries as c')
    .innerJoin('users as u', 'u.id', 'c.userId')
    .leftJoin('venues as v', 'v.id', 'u.selectedVenueId')
    .select(['c.id', 'c.kind', 'c.changePence', 'c.note', 'c.at', 'v.timeZone'])
    .where('c.userId', '=', userId)
    .$if(Boolean(after), (query) =>
      query.where('c.seq', '<', arena.db.selectFrom('creditEntries').select('seq').where('id', '=', after!)),
    )
    .orderBy('c.seq', 'desc')
    .limit(PAGE + 1)
    .execute();
  return {
    entries: rows
      .slice(0, PAGE)
      .map((row) => ({ ...row, at: inZone(row.at, row.timeZone ?? DEFAULT_TIME_ZONE) })),
    more: rows.length > PAGE,
  };
}
