import type { Checkout, CheckoutRequest, MenuItem } from '@arena/shared';
import { statement } from '../../data/statement';
import { nowInstant, type Arena } from '../arena';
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
  coalesce((select t.used from offer_tallies t where t.user_id = $2 and t.offer_id = f.id), 0))`;

const selectFacts = statement<CheckoutFacts>(`
  select e.status, e.ends_at, v.time_zone,
    (select credit_pence - credit_held_pence from users where id = $2) as credit_pence,
    (select json_build_object('id', c.id, 'basketHash', c.basket_hash)
     from checkouts c where c.user_id = $2 and c.idempotency_key = $3) as same_key,
    (select json_build_object('id', c.id, 'state', ${SHOWN_CHECKOUT_STATE}, 'expiresAt', c.expires_at)
     from checkouts c where c.user_id = $2 and c.state in ('open', 'claimed')) as unpaid,
    (select coalesce(json_agg(json_build_object(
       'id', i.id, 'outletId', i.outlet_id, 'category', i.category, 'name', i.name, 'option', i.option,
       'pricePence', i.price_pence, 'vatPercent', i.vat_percent, 'ageRestricted', i.age_restricted,
       'allergens', i.allergens, 'available', i.available, 'stockLeft', i.stock_left, 'paused', i.paused)), '[]')
     from listed_items i where i.event_id = $1 and i.id = any($4::uuid[])) as items,
    ${slotsJson('s.id = any($5::uuid[])')} as slots,
    ${dealsJson('$6::timestamptz', WITHIN_PERSON_LIMIT)} as deals
  from events e join venues v on v.id = e.venue_id
  where e.id = $1 and e.status <> 'draft' and not e.retired`);

export async function readCheckoutFacts(
  arena: Arena,
  userId: string,
  request: CheckoutRequest,
): Promise<CheckoutFacts> {
  const { eventId, idempotencyKey, lines, slotIds } = request;
  const itemIds = lines.map((line) => line.menuItemId);
  const [facts] = await selectFacts(
    arena.db,
    eventId,
    userId,
    idempotencyKey,
    itemIds,
    slotIds,
    nowInstant(arena),
  );
  return found(facts, 'event');
}
