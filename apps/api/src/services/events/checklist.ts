import type { ChecklistItem } from '@arena/shared';
import { sql } from 'kysely';
import { nowInstant, type Arena } from '../arena';
import { findEvent, type EventRow } from './listing';

type Check = [isMissing: boolean, part: ChecklistItem['part'], missing: string];

async function tradingOutlets(arena: Arena, event: EventRow) {
  const slots = sql`select count(*) from slots s where s.event_id = o.event_id and s.outlet_id = o.id and not s.retired`;
  const items = sql`select count(*) from listed_items i where i.event_id = o.event_id and i.outlet_id = o.id and i.available`;
  return arena.db
    .selectFrom('listedOutlets as o')
    .select([
      'o.name',
      sql<number>`(${slots})`.as('slots'),
      sql<number>`(${slots} and s.starts_at not between ${event.doorsAt} and ${event.endsAt})`.as(
        'straySlots',
      ),
      sql<number>`(${items})`.as('items'),
      sql<number>`(${items} and i.category <> 'merch' and i.allergens is null)`.as('unlabelledItems'),
    ])
    .where('o.eventId', '=', event.id)
    .orderBy('o.name')
    .execute();
}

async function extrasOf({ db }: Arena, event: EventRow) {
  const offers = db
    .selectFrom('offers')
    .select('id')
    .where('eventId', '=', event.id)
    .where('retired', '=', false)
    .where('validUntil', '>', event.doorsAt);
  const content = db.selectFrom('exclusives').select('id').where('eventId', '=', event.id);
  return db
    .selectNoFrom(({ exists }) => [exists(offers).as('hasOffer'), exists(content).as('hasContent')])
    .executeTakeFirstOrThrow();
}

/** It advises and does not forbid: an event is often announced long before its menu is settled. */
export async function readChecklist(arena: Arena, eventId: string): Promise<ChecklistItem[]> {
  const event = await findEvent(arena, eventId);
  const outlets = await tradingOutlets(arena, event);
  const { hasOffer, hasContent } = await extrasOf(arena, event);
  function atOutlets(
    isWrong: (outlet: (typeof outlets)[number]) => boolean,
    part: ChecklistItem['part'],
    problem: string,
  ): Check {
    const names = outlets.filter(isWrong).map((outlet) => outlet.name);
    return [names.length > 0, part, `${problem} at ${new Intl.ListFormat('en-GB').format(names)}`];
  }

  const essential: Check[] = [
    [event.endsAt <= nowInstant(arena), 'details', 'Its date has passed'],
    [outlets.length === 0, 'outlets', 'No outlet is trading'],
    atOutlets((outlet) => outlet.items === 0, 'stock', 'Nothing on sale'),
    atOutlets((outlet) => outlet.slots === 0, 'slots', 'No collection slots'),
    [arena.processor === null, 'server', 'Card payments are not set up on the server'],
  ];
  const advisable: Check[] = [
    atOutlets((outlet) => outlet.straySlots > 0, 'slots', 'Slots before doors or after the end'),
    atOutlets((outlet) => outlet.unlabelledItems > 0, 'stock', 'Allergens not stated for some items'),
    [!event.artworkUrl, 'details', 'No artwork'],
    [!event.description, 'details', 'No description'],
    [!event.ticketUrl, 'details', 'No ticket link'],
    [!hasOffer, 'offers', 'No offer for the night'],
    [!hasContent, 'content', 'No exclusive content'],
  ];
  return [...essential, ...advisable]
    .filter(([isMissing]) => isMissing)
    .map((check) => ({ part: check[1], missing: check[2], essential: essential.includes(check) }));
}
