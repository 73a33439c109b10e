import {
  inZone,
  MINUTE_MS,
  orderStateSchema,
  sumOf,
  toInstant,
  type EventRecord,
  type Glance,
  type LaneLoad,
  type OrderState,
} from '@arena/shared';
import { sql } from 'kysely';
import { nowInstant, type Arena } from '../arena';
import { eventKeeper } from '../events/event-keeper';
import { inSnapshot } from './snapshot';
import { awaitsDecision } from './uncollected';

const QUARTER_MS = 15 * MINUTE_MS;
const QUARTERS_SHOWN = 24;

interface Tally {
  outletId: string;
  state: OrderState;
  orders: number;
  /** Those whose slot has started. */
  due: number;
  cardPence: number;
  creditPence: number;
  refundedPence: number;
}

export async function nearestEventId(arena: Arena): Promise<string | null> {
  const now = sql`${nowInstant(arena)}::timestamptz`;
  const event = await arena.db
    .selectFrom('events')
    .select('id')
    .where('status', '=', 'published')
    .where('retired', '=', false)
    .orderBy(sql`greatest(doors_at - ${now}, ${now} - ends_at, interval '0')`)
    .orderBy('startsAt')
    .limit(1)
    .executeTakeFirst();
  return event?.id ?? null;
}

async function tallyOrders(arena: Arena, eventId: string): Promise<Tally[]> {
  const { rows } = await sql<Tally>`
    select o.outlet_id, o.state, count(*) as orders, count(*) filter (where s.starts_at <= ${nowInstant(arena)}) as due,
      sum(o.paid_pence - o.refunded_card_pence) as card_pence,
      sum(o.credit_used_pence - o.refunded_credit_pence) as credit_pence,
      sum(o.refunded_card_pence + o.refunded_credit_pence) as refunded_pence
    from orders o join slots s on s.id = o.slot_id
    where o.event_id = ${eventId} group by 1, 2`.execute(arena.db);
  return rows;
}

const wasPaid = ({ state }: Tally): boolean => state !== 'pending_payment' && state !== 'cancelled';
const count = (tallies: Tally[], states: OrderState[], figure: 'orders' | 'due' = 'orders'): number =>
  sumOf(tallies, (tally) => (states.includes(tally.state) ? tally[figure] : 0));

async function readQuarters(arena: Arena, event: EventRecord): Promise<Glance['quarters']> {
  const last = Math.floor(Math.min(arena.clock.now(), Date.parse(event.endsAt)) / QUARTER_MS);
  const first = last - QUARTERS_SHOWN + 1;
  const { rows } = await sql<{ quarter: number; pence: number }>`
    select floor(extract(epoch from paid_at) * 1000 / ${QUARTER_MS}::int) as quarter, sum(subtotal_pence) as pence
    from orders where event_id = ${event.id} and paid_at >= ${toInstant(first * QUARTER_MS)}
    group by 1`.execute(arena.db);
  return Array.from({ length: QUARTERS_SHOWN }, (_, index) => ({
    from: inZone(toInstant((first + index) * QUARTER_MS), event.timeZone),
    pence: rows.find((row) => row.quarter === first + index)?.pence ?? 0,
  }));
}

async function readLanes(arena: Arena, event: EventRecord, paid: Tally[]): Promise<LaneLoad[]> {
  const { rows: outlets } = await sql<Pick<LaneLoad, 'outletId' | 'name' | 'laneCode' | 'paused'>>`
    select o.id as outlet_id, o.name, o.lane_code, coalesce(listed.paused, false) as paused
    from outlets o left join listed_outlets listed on listed.id = o.id and listed.event_id = ${event.id}
    where listed.id is not null or o.id = any(${paid.map((tally) => tally.outletId)}::uuid[])
    order by o.lane_code`.execute(arena.db);
  const slots = await arena.db
    .selectFrom('slots')
    .selectAll()
    .where('eventId', '=', event.id)
    .where('retired', '=', false)
    .orderBy('startsAt')
    .execute();
  return outlets.map((outlet) => {
    const own = paid.filter((tally) => tally.outletId === outlet.outletId);
    return {
      ...outlet,
      toMake: count(own, ['paid', 'preparing']),
      late: count(own, ['paid', 'preparing'], 'due'),
      ready: count(own, ['ready']),
      collected: count(own, ['collected']),
      takingsPence: sumOf(own, (tally) => tally.cardPence + tally.creditPence),
      slots: slots
        .filter((slot) => slot.outletId === outlet.outletId)
        .map((slot) => ({ ...slot, startsAt: inZone(slot.startsAt, event.timeZone) })),
    };
  });
}

export function readGlance(arena: Arena, eventId: string): Promise<Glance> {
  return inSnapshot(arena, async (still) => {
    const event = await eventKeeper.read(still, eventId);
    const tallies = await tallyOrders(still, eventId);
    const paid = tallies.filter(wasPaid);
    const toDecide = await still.db
      .selectNoFrom([
        sql<number>`(select count(*) from refunds where state = 'failed')`.as('failedRefunds'),
        sql<number>`(select count(*) from orders o where ${awaitsDecision(still)})`.as('uncollected'),
      ])
      .executeTakeFirstOrThrow();
    return {
      ...toDecide,
      cardPence: sumOf(paid, (tally) => tally.cardPence),
      creditPence: sumOf(paid, (tally) => tally.creditPence),
      refundedPence: sumOf(paid, (tally) => tally.refundedPence),
      paidOrders: sumOf(paid, (tally) => tally.orders),
      byState: orderStateSchema
        .exclude(['draft'])
        .options.map((state) => ({ state, orders: count(tallies, [state]) })),
      quarters: await readQuarters(still, event),
      lanes: await readLanes(still, event, paid),
    };
  });
}
