import type { RefundRow } from '@arena/shared';
import { sql } from 'kysely';
import { recordKeeper } from '../records/record-keeper';
import { matchesWords } from './order-search';

export const { list: refundList } = recordKeeper<'refunds', object, RefundRow>({
  table: 'refunds',
  noun: 'refund',
  select: ({ db }) =>
    db
      .selectFrom('refunds as r')
      // Outer joins, so that counting can leave them out.
      .leftJoin('checkouts as c', 'c.id', 'r.checkoutId')
      .leftJoin('events as e', 'e.id', 'c.eventId')
      .leftJoin('venues as v', 'v.id', 'e.venueId')
      .leftJoin('orders as o', 'o.id', 'r.orderId')
      .leftJoin('users as buyer', 'buyer.id', 'c.userId')
      .leftJoin('users as actor', 'actor.id', 'r.actorId')
      .selectAll('r')
      .select(['o.orderCode', 'c.paymentRef', 'c.userId', 'e.title as eventTitle', 'v.timeZone'])
      .select([
        'buyer.displayName as buyerName',
        'buyer.email as buyerEmail',
        'actor.displayName as actorName',
      ])
      .select([
        sql<boolean>`r.state <> 'succeeded'`.as('unsettled'),
        sql<boolean>`r.order_id is null`.as('withoutOrder'),
      ])
      .$narrowType<Pick<RefundRow, 'eventTitle' | 'timeZone'>>(),
  search: async (words) =>
    sql`checkout_id = any(array(select o.checkout_id from orders o where ${matchesWords(words)}))`,
  sort: ['createdAt'],
});
