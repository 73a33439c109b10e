import {
  inZone,
  salesSchema,
  showItemName,
  sumOf,
  vatWithin,
  type EventReport,
  type PaymentTotals,
  type Sales,
} from '@arena/shared';
import { sql } from 'kysely';
import type { Arena } from '../arena';
import { eventKeeper } from '../events/event-keeper';
import { inSnapshot } from './snapshot';

interface ItemSales extends Sales {
  outletId: string;
  outletName: string;
  name: string;
  option: string;
  vatPercent: number;
}

/** Names and rates are the ones stored at the sale, so later changes to the menu do not rewrite a report. */
async function salesByItem(arena: Arena, eventId: string): Promise<ItemSales[]> {
  const { rows } = await sql<ItemSales>`
    with back as (
      select b.order_line_id, sum(b.card_pence) as card, sum(b.credit_pence) as credit
      from refund_lines b join refunds r on r.id = b.refund_id join orders o on o.id = r.order_id
      where o.event_id = ${eventId} group by 1
    ), sold as (
      select o.outlet_id, l.name, l.option, l.vat_percent, sum(l.qty) as qty, sum(l.refunded_qty) as refunded_qty,
        sum(l.qty * l.unit_price_pence) as gross_pence, sum(l.discount_pence) as discount_pence,
        coalesce(sum(back.card + back.credit), 0) as refunded_pence,
        sum(l.card_pence - coalesce(back.card, 0)) as card_pence,
        sum(l.credit_pence - coalesce(back.credit, 0)) as credit_pence
      from orders o join order_lines l on l.order_id = o.id left join back on back.order_line_id = l.id
      where o.event_id = ${eventId} and o.paid_at is not null group by 1, 2, 3, 4
    )
    select sold.*, card_pence + credit_pence as net_pence, outlets.name as outlet_name
    from sold join outlets on outlets.id = sold.outlet_id
    order by net_pence desc, sold.name, sold.option, outlet_name`.execute(arena.db);
  return rows;
}

async function totalPayments(arena: Arena, eventId: string): Promise<PaymentTotals> {
  const { rows } = await sql<PaymentTotals>`
    select *, card_taken_pence + card_stray_pence - card_returned_pence as card_held_pence
    from (
      select coalesce(sum(card_pence), 0) as card_taken_pence, coalesce(sum(credit_pence), 0) as credit_spent_pence
      from checkouts where event_id = ${eventId} and state = 'paid'
    ) taken, (
      select coalesce(sum(r.card_pence) filter (where r.order_id is null), 0) as card_stray_pence,
        coalesce(sum(r.card_pence) filter (where r.state = 'succeeded'), 0) as card_returned_pence,
        coalesce(sum(r.card_pence) filter (where r.state <> 'succeeded'), 0) as card_owed_pence,
        coalesce(sum(r.credit_pence), 0) as credit_returned_pence
      from refunds r join checkouts c on c.id = r.checkout_id where c.event_id = ${eventId}
    ) returned`.execute(arena.db);
  return rows[0]!;
}

const addUp = (rows: Sales[]): Sales =>
  Object.fromEntries(
    salesSchema.keyof().options.map((figure) => [figure, sumOf(rows, (row) => row[figure])]),
  ) as Sales;

const groupBy = (items: ItemSales[], key: 'outletId' | 'vatPercent'): ItemSales[][] =>
  [...new Set(items.map((item) => item[key]))].map((value) => items.filter((item) => item[key] === value));

function rateTotal(items: ItemSales[]): EventReport['byVatRate'][number] {
  const [sales, { vatPercent }] = [addUp(items), items[0]!];
  return { ...sales, vatPercent, vatPence: vatWithin(sales.netPence, vatPercent) };
}

export function readEventReport(arena: Arena, eventId: string): Promise<EventReport> {
  return inSnapshot(arena, async (still) => {
    const event = await eventKeeper.read(still, eventId);
    const items = await salesByItem(still, eventId);
    const payments = await totalPayments(still, eventId);
    const total = addUp(items);
    return {
      eventTitle: event.title,
      startsAt: inZone(event.startsAt, event.timeZone),
      total,
      byOutlet: groupBy(items, 'outletId')
        .map((group) => ({ ...addUp(group), outletName: group[0]!.outletName }))
        .sort((a, b) => b.netPence - a.netPence),
      byItem: items.map((item) => ({ ...item, itemName: showItemName(item) })),
      byVatRate: groupBy(items, 'vatPercent')
        .map(rateTotal)
        .sort((a, b) => b.vatPercent - a.vatPercent),
      payments,
      difference: {
        cardPence: total.cardPence - (payments.cardHeldPence - payments.cardOwedPence),
        creditPence: total.creditPence - (payments.creditSpentPence - payments.creditReturnedPence),
      },
    };
  });
}
