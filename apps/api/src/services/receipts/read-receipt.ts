import { inZone, sumOf, vatWithin, type OrderLine, type RefundState, type VenueTime } from '@arena/shared';
import type { Arena } from '../arena';
import { holdsPretendMoney } from '../payments/choose-processor';
import { checkReceiptSecret } from './receipt-link';

type Sold = Pick<OrderLine, 'name' | 'option' | 'qty' | 'vatPercent' | 'cardPence' | 'creditPence'>;

export interface VatBand {
  vatPercent: number;
  grossPence: number;
  vatPence: number;
}

export interface ReceiptRefund {
  at: VenueTime;
  state: RefundState;
  cardPence: number;
  creditPence: number;
  lines: Sold[];
  vat: VatBand[];
}

export interface Receipt {
  pretend: boolean;
  seller: { name: string; address: string; vatNumber: string };
  orderCode: string;
  eventTitle: string;
  outletName: string;
  paidAt: VenueTime;
  lines: (Sold & { unitPricePence: number })[];
  savings: { title: string; savingPence: number }[];
  cardPence: number;
  creditPence: number;
  vat: VatBand[];
  refunds: ReceiptRefund[];
}

/** VAT is worked out on each rate's total after offers, so that rounding happens once. */
function vatBands(lines: Sold[]): VatBand[] {
  const rates = [...new Set(lines.map((line) => line.vatPercent))].sort((a, b) => b - a);
  return rates.map((vatPercent) => {
    const grossPence = sumOf(lines, (line) =>
      line.vatPercent === vatPercent ? line.cardPence + line.creditPence : 0,
    );
    return { vatPercent, grossPence, vatPence: vatWithin(grossPence, vatPercent) };
  });
}

async function readSavings(
  arena: Arena,
  order: { id: string; checkoutId: string; discountPence: number },
): Promise<Receipt['savings']> {
  if (order.discountPence === 0) return [];
  const uses = await arena.db
    .selectFrom('offerUses')
    .select(['title', 'savingPence', 'orderIds'])
    .where('checkoutId', '=', order.checkoutId)
    .orderBy('title')
    .execute();
  const own = uses.filter((use) => use.orderIds.includes(order.id));
  if (own.every((use) => use.orderIds.length === 1)) return own;
  // An offer spans several orders, and only this order's share of all its offers is stored.
  return [{ title: own.map((use) => use.title).join(', '), savingPence: order.discountPence }];
}

async function readRefunds(arena: Arena, orderId: string, timeZone: string): Promise<ReceiptRefund[]> {
  const refunds = await arena.db
    .selectFrom('refunds')
    .select(['id', 'state', 'cardPence', 'creditPence', 'createdAt'])
    .where('orderId', '=', orderId)
    .orderBy('createdAt')
    .execute();
  const refunded = await arena.db
    .selectFrom('refundLines as r')
    .innerJoin('orderLines as l', 'l.id', 'r.orderLineId')
    .select(['r.refundId', 'r.qty', 'r.cardPence', 'r.creditPence', 'l.name', 'l.option', 'l.vatPercent'])
    .where('l.orderId', '=', orderId)
    .orderBy('l.name')
    .execute();
  return refunds.map(({ id, createdAt, ...refund }) => {
    const lines = refunded.filter((line) => line.refundId === id);
    return { ...refund, at: inZone(createdAt, timeZone), lines, vat: vatBands(lines) };
  });
}

/** It reads neither the collection code nor anything about the fan, so neither can reach a shared page. */
export async function readReceipt(arena: Arena, orderId: string, secret: string): Promise<Receipt> {
  await checkReceiptSecret(arena, orderId, secret);
  const order = await arena.db
    .selectFrom('orders as o')
    .innerJoin('events as e', 'e.id', 'o.eventId')
    .innerJoin('venues as v', 'v.id', 'e.venueId')
    .innerJoin('outlets as u', 'u.id', 'o.outletId')
    .select([
      'o.id',
      'o.checkoutId',
      'o.orderCode',
      'o.paidAt',
      'o.discountPence',
      'o.paidPence',
      'o.creditUsedPence',
    ])
    .select(['e.title as eventTitle', 'u.name as outletName', 'v.name as venueName'])
    .select(['v.sellerName', 'v.address', 'v.vatNumber', 'v.timeZone'])
    .where('o.id', '=', orderId)
    .executeTakeFirstOrThrow();
  const lines = await arena.db
    .selectFrom('orderLines')
    .select(['name', 'option', 'qty', 'unitPricePence', 'vatPercent', 'cardPence', 'creditPence'])
    .where('orderId', '=', orderId)
    .orderBy('name')
    .orderBy('option')
    .execute();
  return {
    pretend: await holdsPretendMoney(arena.db),
    seller: { name: order.sellerName || order.venueName, address: order.address, vatNumber: order.vatNumber },
    orderCode: order.orderCode,
    eventTitle: order.eventTitle,
    outletName: order.outletName,
    paidAt: inZone(order.paidAt!, order.timeZone),
    lines,
    savings: await readSavings(arena, order),
    cardPence: order.paidPence,
    creditPence: order.creditUsedPence,
    vat: vatBands(lines),
    refunds: await readRefunds(arena, orderId, order.timeZone),
  };
}
