import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { byEvent, venueTime } from '../core/fields';

/** gross − discount − refunded = net = card + credit. */
export const salesSchema = z.object({
  qty: z.int(),
  refundedQty: z.int(),
  grossPence: z.int(),
  discountPence: z.int(),
  refundedPence: z.int(),
  netPence: z.int(),
  cardPence: z.int(),
  creditPence: z.int(),
});
export type Sales = z.output<typeof salesSchema>;

/** Added up from payments and refunds, never from order lines. */
const paymentTotalsSchema = z.object({
  cardTakenPence: z.int(),
  /** Captured for orders that had been cancelled, and so owed back. */
  cardStrayPence: z.int(),
  cardReturnedPence: z.int(),
  /** The balance that the processor should show, before its fees. */
  cardHeldPence: z.int(),
  /** Refunds that are pending or have failed. */
  cardOwedPence: z.int(),
  creditSpentPence: z.int(),
  creditReturnedPence: z.int(),
});
export type PaymentTotals = z.output<typeof paymentTotalsSchema>;

export const eventReportSchema = z.object({
  eventTitle: z.string(),
  startsAt: venueTime,
  total: salesSchema,
  byOutlet: z.array(salesSchema.extend({ outletName: z.string() })),
  byItem: z.array(
    salesSchema.extend({ outletName: z.string(), itemName: z.string(), vatPercent: z.number() }),
  ),
  byVatRate: z.array(salesSchema.extend({ vatPercent: z.number(), vatPence: z.int() })),
  payments: paymentTotalsSchema,
  /** Sales less payments. Both are 0 when the report agrees. */
  difference: z.object({ cardPence: z.int(), creditPence: z.int() }),
});
export type EventReport = z.output<typeof eventReportSchema>;

export const getEventReport = endpoint({
  method: 'GET',
  path: '/api/staff/events/:eventId/report',
  summary:
    "An event's sales by outlet, item and VAT rate, set against its payments. Add `.csv` for a spreadsheet",
  access: 'editor',
  params: byEvent,
  response: eventReportSchema,
});

export const reportFileName = ({ startsAt }: Pick<EventReport, 'startsAt'>): string =>
  `arena-report-${startsAt.slice(0, 10)}.csv`;

export const SALES_HEADINGS: Record<keyof Sales, string> = {
  qty: 'Sold',
  refundedQty: 'Returned',
  grossPence: 'Gross',
  discountPence: 'Discounts',
  refundedPence: 'Refunds',
  netPence: 'Net',
  cardPence: 'Card',
  creditPence: 'Credit',
};

export const PAYMENT_HEADINGS: Record<keyof PaymentTotals, string> = {
  cardTakenPence: 'Card payments for orders',
  cardStrayPence: 'Card payments for cancelled orders',
  cardReturnedPence: 'Refunded to cards',
  cardHeldPence: 'With the processor, before fees',
  cardOwedPence: 'Card refunds not yet returned',
  creditSpentPence: 'Credit spent',
  creditReturnedPence: 'Credit given back',
};
