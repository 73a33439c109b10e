import { canStillCancel, sumOf, type DeletionOutlook, type Order } from '@arena/shared';
import type { Arena } from '../../arena';
import { orderReader } from '../../orders/read-orders';
import { found } from '../../refusal';

export const readUncollected = orderReader(`o.user_id = $1 and o.state in ('paid', 'preparing', 'ready')`);

export const findUnpaid = (
  arena: Arena,
  userId: string,
): Promise<{ id: string; state: string } | undefined> =>
  arena.db
    .selectFrom('checkouts')
    .select(['id', 'state'])
    .where('userId', '=', userId)
    .where('state', 'in', ['open', 'claimed'])
    .executeTakeFirst();

const cardLeft = (order: Order): number => order.paidPence - order.refundedCardPence;
const creditLeft = (order: Order): number => order.creditUsedPence - order.refundedCreditPence;

async function countUnclaimedPrizes(arena: Arena, userId: string): Promise<number> {
  const wins = await arena.db
    .selectFrom('drawWins as w')
    .innerJoin('drawEntries as n', 'n.id', 'w.entryId')
    .select('w.entryId')
    .where('n.userId', '=', userId)
    .where('w.claimCode', 'is not', null)
    .where('w.claimedAt', 'is', null)
    .where('w.redrawnAt', 'is', null)
    .execute();
  return wins.length;
}

export async function readDeletionOutlook(arena: Arena, userId: string): Promise<DeletionOutlook> {
  const { creditPence } = found(
    await arena.db.selectFrom('users').select('creditPence').where('id', '=', userId).executeTakeFirst(),
    'account',
  );
  const orders = await readUncollected(arena, userId);
  const cancellable = orders.filter((order) => canStillCancel(order, arena.clock.now()));
  return {
    creditPence: creditPence + sumOf(cancellable, creditLeft),
    refunded: cancellable.map((order) => ({ orderCode: order.orderCode, pence: cardLeft(order) })),
    unrefunded: orders
      .filter((order) => !cancellable.includes(order))
      .map((order) => ({ orderCode: order.orderCode, pence: cardLeft(order) + creditLeft(order) })),
    unclaimedPrizes: await countUnclaimedPrizes(arena, userId),
    paymentUnderWay: (await findUnpaid(arena, userId)) !== undefined,
  };
}
