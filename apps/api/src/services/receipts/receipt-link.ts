import { createHmac } from 'node:crypto';
import type { Arena } from '../arena';
import { conflict, found, notFound } from '../refusal';
import { sameSecret } from '../secrets';

interface ReceiptKey {
  userId: string | null;
  paid: boolean;
  secret: string;
}

/**
 * A receipt gets shared, so its secret is a one-way mix that gives away neither of the checkout's own. The processor
 * sees the payment page's secret but never the idempotency key, so it cannot work out this one either.
 */
async function receiptKey(arena: Arena, orderId: string): Promise<ReceiptKey | undefined> {
  const row = await arena.db
    .selectFrom('orders as o')
    .innerJoin('checkouts as c', 'c.id', 'o.checkoutId')
    .select(['o.userId', 'o.paidAt', 'c.pageSecret', 'c.idempotencyKey'])
    .where('o.id', '=', orderId)
    .executeTakeFirst();
  if (!row) return undefined;
  const mix = createHmac('sha256', row.pageSecret + row.idempotencyKey).update(`receipt ${orderId}`);
  return { userId: row.userId, paid: row.paidAt !== null, secret: mix.digest('base64url') };
}

export async function receiptPath(arena: Arena, userId: string, orderId: string): Promise<string> {
  const key = found(await receiptKey(arena, orderId), 'order');
  if (key.userId !== userId) throw notFound('order');
  if (!key.paid) throw conflict('not_paid', 'There is no receipt, because this order has not been paid for.');
  return `/receipt/${orderId}/${key.secret}`;
}

export async function checkReceiptSecret(arena: Arena, orderId: string, secret: string): Promise<void> {
  const key = await receiptKey(arena, orderId);
  if (!key?.paid || !sameSecret(key.secret, secret)) throw notFound('receipt');
}
