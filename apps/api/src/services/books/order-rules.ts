import { countDiffers, fault, inEvent, moneyDiffers, type Rule } from './rule';

const ORDER = `format('order %s (%s)', o.order_code, o.id)`;

const orders: Rule = {
  area: 'orders',
  label: ORDER,
  from: `orders o
    join checkouts c on c.id = o.checkout_id
    join slots s on s.id = o.slot_id
    left join (
      select l.order_id, sum(l.discount_pence) as discount, sum(l.credit_pence) as credit, sum(l.card_pence) as card,
        sum(l.qty - l.refunded_qty) as units_left
      from order_lines l where $1::uuid is null or l.order_id in (select id from orders where event_id = $1::uuid)
      group by l.order_id
    ) l on l.order_id = o.id
    left join (
      select order_id, sum(card_pence) as card, sum(credit_pence) as credit from refunds group by order_id
    ) r on r.order_id = o.id
    where ${inEvent('o.event_id')}`,
  faults: [
    fault('l.order_id is null', 'It has no lines.'),
    moneyDiffers('o.paid_pence', 'l.card', 'It says %s by card, and its lines say %s.'),
    moneyDiffers('o.credit_used_pence', 'l.credit', 'It says %s of credit, and its lines say %s.'),
    moneyDiffers('o.discount_pence', 'l.discount', 'It says %s off, and its lines say %s.'),
    moneyDiffers(
      'o.refunded_card_pence',
      'r.card',
      'It says %s went back to the card, and its refunds say %s.',
    ),
    moneyDiffers(
      'o.refunded_credit_pence',
      'r.credit',
      'It says %s went back as credit, and its refunds say %s.',
    ),
    [
      `case c.state when 'paid' then o.state in ('pending_payment', 'cancelled')
        when 'cancelled' then o.state <> 'cancelled' else o.state <> 'pending_payment' end`,
      `format('It is %s, but its checkout is %s.', replace(o.state, '_', ' '), c.state)`,
    ],
    fault(`(c.state = 'paid') <> (o.paid_at is not null)`, 'Its time of payment does not fit its state.'),
    fault(`o.state = 'refunded' and l.units_left > 0`, 'It is marked refunded, but some of it has not been.'),
    fault(
      `o.state <> 'refunded' and l.units_left = 0`,
      'All of it has been refunded, but it is not marked so.',
    ),
    fault(
      `o.state = 'refunded' and o.refunded_card_pence + o.refunded_credit_pence <> o.subtotal_pence`,
      'It is marked refunded, but not all of its money went back.',
    ),
    fault(
      `o.state <> 'refunded' and o.holds_place <> (o.state <> 'cancelled')`,
      'Its place in the slot does not fit its state.',
    ),
    fault(
      `o.event_id <> c.event_id or o.user_id is distinct from c.user_id
        or o.event_id <> s.event_id or o.outlet_id <> s.outlet_id`,
      'Its fan, event or outlet is not that of its checkout and slot.',
    ),
  ],
};

const lines: Rule = {
  area: 'orders',
  label: `l.name || ' in ' || ${ORDER}`,
  from: `order_lines l
    join orders o on o.id = l.order_id
    left join (
      select order_line_id, sum(qty) as qty, sum(card_pence) as card, sum(credit_pence) as credit
      from refund_lines group by order_line_id
    ) r on r.order_line_id = l.id
    where ${inEvent('o.event_id')}`,
  faults: [
    countDiffers('l.refunded_qty', 'r.qty', 'It says %s refunded, and its refunds say %s.'),
    moneyDiffers(
      'r.card + r.credit',
      '(l.card_pence + l.credit_pence) * l.refunded_qty / l.qty',
      '%s went back, and what was refunded cost %s.',
    ),
    fault('r.card > l.card_pence or r.credit > l.credit_pence', 'Card or credit got back more than it paid.'),
    fault(`l.category = 'merch' and l.credit_pence > 0`, 'Credit was spent on merchandise.'),
    fault(
      `o.state <> 'cancelled' and l.restocked_qty > l.refunded_qty`,
      'More went back into stock than was refunded.',
    ),
  ],
};

const checkouts: Rule = {
  area: 'checkouts',
  label: `'checkout ' || c.id`,
  from: `checkouts c
    left join (
      select checkout_id, sum(paid_pence) as card, sum(credit_used_pence) as credit, sum(discount_pence) as discount
      from orders where ${inEvent('event_id')} group by checkout_id
    ) o on o.checkout_id = c.id
    left join (select checkout_id, sum(saving_pence) as saving from offer_uses group by checkout_id) u
      on u.checkout_id = c.id
    left join credit_entries e on e.kind = 'spend' and e.source_id = c.id
    where ${inEvent('c.event_id')}`,
  faults: [
    fault('o.checkout_id is null', 'It has no orders.'),
    moneyDiffers('c.card_pence', 'o.card', 'It says %s by card, and its orders say %s.'),
    moneyDiffers('c.credit_pence', 'o.credit', 'It says %s of credit, and its orders say %s.'),
    moneyDiffers('u.saving', 'o.discount', 'Its offers saved %s, and its orders say %s.'),
    moneyDiffers(
      '-e.change_pence',
      `case when c.state = 'paid' then c.credit_pence end`,
      '%s of credit was taken for it, and %s should have been.',
    ),
    fault('e.user_id <> c.user_id', 'Its credit was taken from someone else.'),
    fault(
      `c.state = 'paid' and c.card_pence > 0 and c.payment_ref is null`,
      'It is paid, but has no card payment.',
    ),
    fault(
      `c.state in ('open', 'claimed') and c.settle_at is null`,
      'It is unfinished, and no sweep will finish it.',
    ),
  ],
};

const refunds: Rule = {
  area: 'refunds',
  label: `'refund ' || r.id || coalesce(' on order ' || o.order_code, '')`,
  from: `refunds r
    join checkouts c on c.id = r.checkout_id
    left join orders o on o.id = r.order_id
    left join (
      select refund_id, sum(card_pence) as card, sum(credit_pence) as credit from refund_lines group by refund_id
    ) l on l.refund_id = r.id
    left join credit_entries e on e.kind = 'refund' and e.source_id = r.id
    where ${inEvent('c.event_id')}`,
  faults: [
    moneyDiffers(
      'r.card_pence',
      'case when r.order_id is null then c.card_pence else l.card end',
      'It says %s to the card, and what it refunds comes to %s.',
    ),
    moneyDiffers('r.credit_pence', 'l.credit', 'It says %s of credit, and its lines say %s.'),
    // A deleted account has nowhere to take credit back to.
    moneyDiffers(
      'case when c.user_id is null then r.credit_pence else e.change_pence end',
      'r.credit_pence',
      '%s of credit was given back, and %s should have been.',
    ),
    fault('e.user_id <> c.user_id', 'Its credit went to someone else.'),
    fault(
      `o.checkout_id <> c.id or c.state <> case when r.order_id is null then 'cancelled' else 'paid' end`,
      'It does not fit its checkout.',
    ),
    fault(`r.state = 'pending' and r.settle_at is null`, 'It is pending, and no sweep will send it.'),
  ],
};

export const ORDER_RULES: Rule[] = [orders, lines, checkouts, refunds];
