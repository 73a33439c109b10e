import { sumOf, type Order, type PaymentProgress, type VenueTime } from '@arena/shared';
import type { Arena } from '../arena';
import { readCheckout } from '../orders/read-orders';
import { found } from '../refusal';
import { isPretendMoney } from './choose-processor';
import { findByPageSecret, toProgress } from './settle-checkout';

/** What the payment page shows. */
export interface Bill {
  checkoutId: string;
  apiPath: string;
  pretend: boolean;
  /** Stripe's publishable key, or null for the sandbox. */
  stripeKey: string | null;
  progress: PaymentProgress;
  expiresAt: VenueTime;
  /** By the server's clock, because the phone's may be wrong. */
  msLeft: number;
  orders: Order[];
  discountPence: number;
  creditPence: number;
  cardPence: number;
}

export async function readBill(arena: Arena, id: string, secret: string): Promise<Bill> {
  const processor = found(arena.processor, 'payment');
  const checkout = await findByPageSecret(arena, id, secret);
  const { orders, expiresAt } = found(await readCheckout(arena, id), 'payment');
  return {
    checkoutId: id,
    apiPath: `/api/payments/${id}/${secret}`,
    pretend: isPretendMoney(arena.settings),
    stripeKey: processor.name === 'stripe' ? arena.settings.STRIPE_PUBLISHABLE_KEY! : null,
    progress: toProgress({ checkout }),
    expiresAt,
    msLeft: Date.parse(expiresAt) - arena.clock.now(),
    orders,
    discountPence: sumOf(orders, (order) => order.discountPence),
    creditPence: sumOf(orders, (order) => order.creditUsedPence),
    cardPence: checkout.cardPence,
  };
}
