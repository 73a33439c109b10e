import { inZone, LIMITS, tidyCode, type findOrders, type ParsedInput, type Reply } from '@arena/shared';
import { sql, type RawBuilder } from 'kysely';
import type { Arena } from '../arena';
import { containing, countListed } from '../records/record-keeper';
import { awaitsDecision } from './uncollected';

type Search = ParsedInput<typeof findOrders>['query'];

const MOST_BUYERS_MATCHED = 200;

/** True of an order `o` with that code, or whose buyer's email address starts that way. */
export function matchesWords(words: string): RawBuilder<boolean> {
  const code = tidyCode(words);
  const emailStart = containing(words.toLowerCase()).slice(1);
  return sql<boolean>`(o.order_code = ${code} or o.collection_code = ${code}
    or o.user_id = any(array(select id from users where email like ${emailStart} limit ${MOST_BUYERS_MATCHED})))`;
}

export async function searchOrders(arena: Arena, search: Search): Promise<Reply<typeof findOrders>> {
  const { page, perPage, q, eventId, userId, state, uncollected } = search;
  let matching = arena.db.selectFrom('orders as o').select(['o.id', 'o.seq']);
  if (q) matching = matching.where(matchesWords(q));
  if (eventId) matching = matching.where('o.eventId', '=', eventId);
  if (userId) matching = matching.where('o.userId', '=', userId);
  if (state) matching = matching.where('o.state', '=', state);
  if (uncollected) matching = matching.where(awaitsDecision(arena));

  const total = await countListed(arena, matching);
  const skipped = (page - 1) * perPage;
  if (skipped >= total) return { data: [], total };

  // Sorting by an expression stops the planner walking back through every newer order to reach a few old ones.
  const isNarrow = Boolean(eventId) || total < LIMITS.listLength;
  const onPage = matching
    .orderBy(isNarrow ? sql`o.seq + 0` : 'o.seq', 'desc')
    .limit(perPage)
    .offset(skipped);
  const rows = await arena.db
    .selectFrom(onPage.as('page'))
    .innerJoin('orders as o', 'o.id', 'page.id')
    .innerJoin('events as e', 'e.id', 'o.eventId')
    .innerJoin('venues as v', 'v.id', 'e.venueId')
    .innerJoin('outlets as outlet', 'outlet.id', 'o.outletId')
    .leftJoin('users as u', 'u.id', 'o.userId')
    .select(['o.id', 'o.orderCode', 'o.state', 'o.subtotalPence', 'o.createdAt', 'o.userId', 'v.timeZone'])
    .select([
      'e.title as eventTitle',
      'outlet.name as outletName',
      'u.displayName as buyerName',
      'u.email as buyerEmail',
    ])
    .select(sql<number>`o.refunded_card_pence + o.refunded_credit_pence`.as('refundedPence'))
    .orderBy('page.seq', 'desc')
    .execute();
  return { data: rows.map((row) => ({ ...row, createdAt: inZone(row.createdAt, row.timeZone) })), total };
}
