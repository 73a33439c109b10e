import { statement } from '../../data/statement';
import type { Arena } from '../arena';

const selectUsedUp = statement<{ id: string }>(`
  select f.id from offer_tallies t join offers f on f.id = t.offer_id
  where t.user_id = $1 and f.per_person_limit <= t.used - (
    select count(*) from checkouts c join offer_uses u on u.checkout_id = c.id
    where c.user_id = $1 and c.state in ('open', 'claimed') and u.offer_id = f.id)`);

/** Offers that this person may not use again. Their unpaid checkout does not count, since a new one replaces it. */
export const usedUpOfferIds = async (arena: Arena, userId: string): Promise<string[]> =>
  (await selectUsedUp(arena.db, userId)).map((row) => row.id);
