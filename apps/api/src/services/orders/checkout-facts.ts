import type { Checkout, CheckoutRequest, MenuItem } from '@arena/shared';
import { statement } from '../../data/statement';
import { nowInstant, type Arena } from '../arena';
import { batched } from '../batched';
import { found } from '../refusal';
import { dealsJson, type DealRow } from '../shop/deals';
import { slotsJson, type EventRow, type SlotRow } from '../shop/menu';
import { SHOWN_CHECKOUT_STATE } from './read-orders';

export type SaleItem = Pick<
  MenuItem,
  | 'id'
  | 'outletId'
  | 'category'
  | 'name'
  | 'option'
  | 'pricePence'
  | 'ageRestricted'
  | 'allergens'
  | 'available'
  | 'stockLeft'
> & { vatPercent: number; paused: boolean };

/** All that a checkout depends on, from one snapshot. Unlike the menu, it is never cached. */
export interface CheckoutFacts extends EventRow {
  creditPence: number;
  sameKey: { id: string; basketHash: string } | null;
  unpaid: { id: string; state: Checkout['state']; expiresAt: string } | null;
  items: SaleItem[];
  /** The chosen ones. */
  slots: SlotRow[];
  deals: DealRow[];
}

const WITHIN_PERSON_LIMIT = `(f.per_person_limit is null or f.per_person_limit >
  coalesce((select t.used from offer_tallies t where t.user_id = r.user_id and t.offer_id = f.id), 0))`;

const selectFacts = statement<{ facts: CheckoutFacts | null }>(`
  select (
    select json_build_object('status', e.status, 'endsAt', e.ends_at, 'timeZone', v.time_zone,
      'creditPence', (select credit_pence - credit_held_pence from users where id = r.user_id),
      'sameKey', (select json_build_object('id', c.id, 'basketHash', c.basket_hash)
        from checkouts c where c.user_id = r.user_id and c.idempotency_key = r.key),
      'unpaid', (select json_build_object('id', c.id, 'state', ${SHOWN_CHECKOUT_STATE}, 'expiresAt', c.expires_at)
        from checkouts c where c.user_id = r.user_id and c.state in ('open', 'claimed')),
      'items', (select coalesce(json_agg(json_build_object(
          'id', i.id, 'outletId', i.outlet_id, 'category', i.category, 'name', i.name, 'option', i.option,
          'pricePence', i.price_pence, 'vatPercent', i.vat_percent, 'ageRestricted', i.age_restricted,
          'allergens', i.allergens, 'available', i.available, 'stockLeft', i.stock_left, 'paused', i.paused)), '[]')
        from listed_items i where i.event_id = r.event_id and i.id = any(r.item_ids)),
      'slots', ${slotsJson('s.id = any(r.slot_ids)')},
      'deals', ${dealsJson('$2::timestamptz', WITHIN_PERSON_LIMIT)})
    from events e join venues v on v.id = e.venue_id
    where e.id = r.event_id and e.status <> 'draft' and not e.retired
  ) as facts
  from json_to_recordset($1::text::json)
    as r (position int, user_id uuid, event_id uuid, key uuid, item_ids uuid[], slot_ids uuid[])
  order by r.position`);

const findFacts = batched(async (arena, asked: readonly { userId: string; request: CheckoutRequest }[]) => {
  const rows = asked.map(({ userId, request }, position) => ({
    position,
    user_id: userId,
    event_id: request.eventId,
    key: request.idempotencyKey,
    item_ids: request.lines.map((line) => line.menuItemId),
    slot_ids: request.slotIds,
  }));
  return selectFacts(arena.db, JSON.stringify(rows), nowInstant(arena));
});

export const readCheckoutFacts = async (
  arena: Arena,
  userId: string,
  request: CheckoutRequest,
): Promise<CheckoutFacts> => found((await findFacts(arena, { userId, request })).facts, 'event');
