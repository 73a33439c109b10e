import { countDiffers, fault, inEvent, moneyDiffers, type Rule } from './rule';

// Balances and offers outlive an event. For one event, those that it touched are checked whole.
const touched = (column: string, ids: string): string => `($1::uuid is null or ${column} in (${ids}))`;
const FANS = 'select user_id from checkouts where event_id = $1::uuid';
const OFFERS = `select id from offers where venue_id = (select venue_id from events where id = $1::uuid)
  and coalesce(event_id, $1::uuid) = $1::uuid`;

const balances: Rule = {
  area: 'credit',
  label: `'account ' || u.id`,
  from: `users u
    left join (select user_id, sum(change_pence) as pence from credit_entries group by user_id) e on e.user_id = u.id
    left join checkouts c on c.user_id = u.id and c.state in ('open', 'claimed')
    where ${touched('u.id', FANS)}`,
  faults: [
    moneyDiffers('u.credit_pence', 'e.pence', 'Its balance is %s, and its history adds up to %s.'),
    moneyDiffers('u.credit_held_pence', 'c.credit_pence', '%s is on hold, and its unpaid checkout needs %s.'),
  ],
};

const entries: Rule = {
  area: 'credit',
  label: `'credit entry ' || e.id`,
  from: `credit_entries e
    left join checkouts c on e.kind = 'spend' and c.id = e.source_id
    left join refunds r on e.kind = 'refund' and r.id = e.source_id
    where ${touched('e.user_id', FANS)}`,
  faults: [
    fault(`e.kind = 'spend' and c.id is null`, 'It is a spend with no checkout.'),
    fault(`e.kind = 'refund' and r.id is null`, 'It gives credit back for a refund that does not exist.'),
  ],
};

const prizes: Rule = {
  area: 'credit',
  label: `format('the prize of entry %s in %s', n.id, d.title)`,
  from: `draw_entries n
    join draws d on d.id = n.draw_id
    left join draw_wins w on w.entry_id = n.id and w.redrawn_at is null
    left join credit_entries e on e.kind = 'prize' and e.source_id = n.id
    where n.user_id is not null and ${inEvent('d.event_id')}`,
  faults: [
    moneyDiffers(
      'e.change_pence',
      `case when w.entry_id is not null and d.prize_kind = 'credit' then d.prize_credit_pence end`,
      '%s of credit was given, and %s was won.',
    ),
  ],
};

const stock: Rule = {
  area: 'stock',
  label: `format('%s (%s) at %s', trim(i.name || ' ' || i.option), i.id, e.title)`,
  from: `(select * from event_items where ${inEvent('event_id')}) x
    full join (
      select o.event_id, l.menu_item_id, sum(l.qty - l.restocked_qty) as qty
      from order_lines l join orders o on o.id = l.order_id
      where o.state <> 'cancelled' and ${inEvent('o.event_id')} group by o.event_id, l.menu_item_id
    ) sold using (event_id, menu_item_id)
    join menu_items i on i.id = menu_item_id
    join events e on e.id = event_id
    where ${inEvent('e.id')}`,
  faults: [countDiffers('x.stock_taken', 'sold.qty', 'Stock says %s taken, and orders hold %s.')],
};

const slots: Rule = {
  area: 'slots',
  label: `format('slot %s (%s) of %s', to_char(s.starts_at at time zone v.time_zone, 'DD Mon HH24:MI'), s.id, u.name)`,
  from: `slots s
    join outlets u on u.id = s.outlet_id
    join venues v on v.id = u.venue_id
    left join (
      select slot_id, count(*) as places from orders where holds_place and ${inEvent('event_id')} group by slot_id
    ) o on o.slot_id = s.id
    where ${inEvent('s.event_id')}`,
  faults: [countDiffers('s.taken', 'o.places', 'It says %s places are taken, and orders hold %s.')],
};

const offers: Rule = {
  area: 'offers',
  label: `format('offer %s (%s)', f.title, f.id)`,
  from: `offers f
    left join (select offer_id, count(*) as uses from offer_uses where not returned group by offer_id) u
      on u.offer_id = f.id
    where ${touched('f.id', OFFERS)}`,
  faults: [countDiffers('f.used', 'u.uses', 'It says %s uses, and checkouts hold %s.')],
};

const uses: Rule = {
  area: 'offers',
  label: `format('use of %s in checkout %s', u.title, c.id)`,
  from: `offer_uses u join checkouts c on c.id = u.checkout_id where ${inEvent('c.event_id')}`,
  faults: [
    fault(
      `c.state = 'cancelled' and not u.returned`,
      'The checkout was cancelled, but the use was not given back.',
    ),
    fault(
      `u.returned and c.state <> 'cancelled'
        and not exists (select from orders o where o.checkout_id = c.id and o.state = 'refunded')`,
      'The use was given back, but nothing was cancelled or refunded.',
    ),
  ],
};

const tallies: Rule = {
  area: 'offers',
  label: `format('offer %s for account %s', offer_id, user_id)`,
  from: `offer_tallies t
    full join (
      select c.user_id, u.offer_id, count(*) as uses from offer_uses u join checkouts c on c.id = u.checkout_id
      where not u.returned and c.user_id is not null and ${touched('u.offer_id', OFFERS)} group by c.user_id, u.offer_id
    ) held using (user_id, offer_id)
    where ${touched('offer_id', OFFERS)}`,
  faults: [countDiffers('t.used', 'held.uses', 'The fan is counted %s uses, and their checkouts hold %s.')],
};

/** Each running total against the records that it counts. */
export const COUNTER_RULES: Rule[] = [balances, entries, prizes, stock, slots, offers, uses, tallies];
