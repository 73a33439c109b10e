import {
  inZone,
  LIMITS,
  slotClosesMs,
  toInstant,
  type EventState,
  type Menu,
  type Slot,
} from '@arena/shared';
import { statement } from '../../data/statement';
import { nowInstant, type Arena } from '../arena';
import { found } from '../refusal';
import { briefCache } from '../watching';
import { dealsJson, toDeals, type DealRow } from './deals';

const MENU_STALE_MS = 900;
const NEARLY_FULL_SHARE = 0.15;

export interface SlotRow {
  id: string;
  outletId: string;
  name: string;
  startsAt: string;
  capacity: number;
  taken: number;
}

/** SQL for the slots of event `e`, earliest first. */
export const slotsJson = (condition = 'true'): string => `(
  select coalesce(json_agg(json_build_object(
    'id', s.id, 'outletId', s.outlet_id, 'name', s.name, 'startsAt', s.starts_at, 'capacity', s.capacity, 'taken', s.taken
  ) order by s.starts_at, s.id), '[]')
  from slots s where s.event_id = e.id and not s.retired and ${condition})`;

function toSlot({ id, name, startsAt, capacity, taken }: SlotRow, timeZone: string): Slot {
  const left = capacity - taken;
  return {
    id,
    name,
    startsAt: inZone(startsAt, timeZone),
    closesAt: inZone(toInstant(slotClosesMs(startsAt)), timeZone),
    room: left <= 0 ? 'full' : left <= Math.ceil(capacity * NEARLY_FULL_SHARE) ? 'nearly_full' : 'plenty',
  };
}

export interface EventRow {
  status: EventState;
  endsAt: string;
  timeZone: string;
}

export const isTakingOrders = (event: EventRow, nowMs: number): boolean =>
  event.status === 'published' && nowMs < Date.parse(event.endsAt);

const selectEvent = statement<EventRow & { slots: SlotRow[]; deals: DealRow[] }>(`
  select e.status, e.ends_at, v.time_zone, ${slotsJson()} as slots, ${dealsJson('$2::timestamptz')} as deals
  from events e join venues v on v.id = e.venue_id
  where e.id = $1 and e.status <> 'draft' and not e.retired`);

async function loadMenu(arena: Arena, eventId: string): Promise<Menu> {
  const { db, processor } = arena;
  const [[row], outlets, items] = await Promise.all([
    selectEvent(db, eventId, nowInstant(arena)),
    db.selectFrom('listedOutlets').selectAll().where('eventId', '=', eventId).orderBy('laneCode').execute(),
    db
      .selectFrom('listedItems')
      .selectAll()
      .where('eventId', '=', eventId)
      .orderBy('position')
      .orderBy('id')
      .execute(),
  ]);
  const event = found(row, 'event');
  return {
    eventId,
    takingOrders: isTakingOrders(event, arena.clock.now()),
    cardPayments: !processor ? 'off' : processor.name === 'sandbox' ? 'sandbox' : 'live',
    minimumChargePence: processor?.minimumChargePence ?? 0,
    outlets: outlets.map((outlet) => ({
      ...outlet,
      slots: event.slots
        .filter((slot) => slot.outletId === outlet.id)
        .map((slot) => toSlot(slot, event.timeZone)),
    })),
    // Hiding large counts keeps the menu the same between sales, so phones get a 304.
    items: items.map((item) => ({
      ...item,
      stockLeft: (item.stockLeft ?? 0) > LIMITS.qtyPerItem ? null : item.stockLeft,
    })),
    deals: toDeals(event.deals, event.timeZone),
  };
}

export const readMenu = briefCache(MENU_STALE_MS, loadMenu);
