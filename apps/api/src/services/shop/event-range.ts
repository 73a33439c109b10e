import type { EventItem, EventItemsChange, listEventOutlets, Reply } from '@arena/shared';
import { sql } from 'kysely';
import { atomically, type Arena } from '../arena';
import { found, notFound } from '../refusal';
import { topics } from '../watching';
import { refuseWhileOrdersWait } from './live-orders';
import { addDefaultSlots } from './slots';

interface EventFacts {
  venueId: string;
  timeZone: string;
  doorsAt: string;
  endsAt: string;
}

export async function eventFacts(arena: Arena, eventId: string): Promise<EventFacts> {
  const event = await arena.db
    .selectFrom('events as e')
    .innerJoin('venues as v', 'v.id', 'e.venueId')
    .select(['e.venueId', 'v.timeZone', 'e.doorsAt', 'e.endsAt'])
    .where('e.id', '=', eventId)
    .where('e.retired', '=', false)
    .executeTakeFirst();
  return found(event, 'event');
}

export async function eventOutlets(arena: Arena, eventId: string): Promise<Reply<typeof listEventOutlets>> {
  const { venueId, timeZone, doorsAt } = await eventFacts(arena, eventId);
  const outlets = await arena.db
    .selectFrom('outlets as o')
    .leftJoin('listedOutlets as l', (join) => join.onRef('l.id', '=', 'o.id').on('l.eventId', '=', eventId))
    .select([
      'o.id',
      'o.name',
      'o.laneCode',
      'o.everyEvent',
      sql<boolean>`l.id is not null`.as('listed'),
      sql<boolean>`l.paused is true`.as('paused'),
    ])
    .where('o.venueId', '=', venueId)
    .where('o.retired', '=', false)
    .orderBy('o.laneCode')
    .execute();
  return { timeZone, doorsAt, outlets };
}

export const listOutlet = (arena: Arena, eventId: string, outletId: string, listed: boolean): Promise<void> =>
  atomically(arena, async (tx) => {
    const { outlets } = await eventOutlets(tx, eventId);
    const outlet = found(
      outlets.find(({ id }) => id === outletId),
      'outlet',
    );
    await tx.db
      .insertInto('eventOutlets')
      .values({ eventId, outletId, listed })
      .onConflict((clash) => clash.columns(['eventId', 'outletId']).doUpdateSet({ listed }))
      .execute();
    if (listed) await addDefaultSlots(tx, eventId);
    else await refuseWhileOrdersWait(tx, { eventId, outletId }, outlet.name);
    tx.changes.announce(topics.edited);
  });

export async function eventItems(arena: Arena, eventId: string): Promise<EventItem[]> {
  await eventFacts(arena, eventId);
  return arena.db
    .selectFrom('listedOutlets as o')
    .innerJoin('menuItems as i', 'i.outletId', 'o.id')
    .leftJoin('eventItems as x', (join) =>
      join.onRef('x.menuItemId', '=', 'i.id').onRef('x.eventId', '=', 'o.eventId'),
    )
    .select([
      'i.id',
      'i.outletId',
      'i.section',
      'i.name',
      'i.option',
      'i.pricePence',
      'i.available',
      'i.everyEvent',
      sql<boolean>`coalesce(x.listed, i.every_event)`.as('listed'),
      sql<boolean>`x.sold_out is true`.as('soldOut'),
      sql<number | null>`x.stock_total - x.stock_taken`.as('stockLeft'),
      sql<number>`coalesce(x.stock_taken, 0)`.as('stockTaken'),
    ])
    .where('o.eventId', '=', eventId)
    .where('i.retired', '=', false)
    .orderBy('o.laneCode')
    .orderBy('i.position')
    .execute();
}

export const changeItems = (arena: Arena, eventId: string, change: EventItemsChange): Promise<void> =>
  atomically(arena, async (tx) => {
    const { itemIds, listed, soldOut, stockLeft } = change;
    const { venueId } = await eventFacts(tx, eventId);
    const items = await tx.db
      .selectFrom('menuItems as i')
      .innerJoin('outlets as o', 'o.id', 'i.outletId')
      .select(['i.id', 'i.outletId'])
      .where('i.id', 'in', itemIds)
      .where('i.retired', '=', false)
      .where('o.venueId', '=', venueId)
      .orderBy('i.id')
      .execute();
    if (items.length !== new Set(itemIds).size) throw notFound('menu item');
    if ([listed, soldOut, stockLeft].every((value) => value === undefined)) return;

    // The count is added to what is taken in the same write, so a sale at that moment is not lost.
    const stockTotal =
      stockLeft === undefined ? undefined : sql<number>`event_items.stock_taken + ${stockLeft}`;
    await tx.db
      .insertInto('eventItems')
      .values(items.map(({ id }) => ({ eventId, menuItemId: id, listed, soldOut, stockTotal: stockLeft })))
      .onConflict((clash) =>
        clash.columns(['eventId', 'menuItemId']).doUpdateSet({ listed, soldOut, stockTotal }),
      )
      .execute();
    tx.changes.announce(topics.edited);
    for (const { outletId } of items) tx.changes.announce(topics.lane(eventId, outletId));
  });
