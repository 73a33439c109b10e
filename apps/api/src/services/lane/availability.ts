import { CATEGORY_NAMES, showItemName, type LaneItem, type LaneRef } from '@arena/shared';
import type { Arena } from '../arena';
import { found } from '../refusal';
import { topics } from '../watching';

export async function laneItems(arena: Arena, { eventId, outletId }: LaneRef): Promise<LaneItem[]> {
  const items = await arena.db
    .selectFrom('listedItems')
    .select(['id', 'name', 'option', 'category', 'section', 'soldOut', 'stockLeft'])
    .where((eb) => eb.and({ eventId, outletId }))
    // What an editor has switched off everywhere is not the lane's to bring back.
    .where((eb) => eb.or({ available: true, soldOut: true }))
    .orderBy('position')
    .execute();
  return items.map((item) => ({
    ...item,
    name: showItemName(item),
    section: item.section || CATEGORY_NAMES[item.category],
  }));
}

/** Fans' menus are never more than a second old, so only the lane's devices need waking. */
export async function setSoldOut(
  arena: Arena,
  { eventId, outletId }: LaneRef,
  menuItemId: string,
  soldOut: boolean,
): Promise<void> {
  const item = await arena.db
    .selectFrom('listedItems')
    .select('id')
    .where((eb) => eb.and({ eventId, outletId, id: menuItemId }))
    .executeTakeFirst();
  found(item, 'item');
  await arena.db
    .insertInto('eventItems')
    .values({ eventId, menuItemId, soldOut })
    .onConflict((clash) => clash.columns(['eventId', 'menuItemId']).doUpdateSet({ soldOut }))
    .execute();
  arena.changes.announce(topics.lane(eventId, outletId));
}

export async function setPaused(
  arena: Arena,
  { eventId, outletId }: LaneRef,
  paused: boolean,
): Promise<void> {
  await arena.db
    .insertInto('eventOutlets')
    .values({ eventId, outletId, paused })
    .onConflict((clash) => clash.columns(['eventId', 'outletId']).doUpdateSet({ paused }))
    .execute();
  arena.changes.announce(topics.lane(eventId, outletId));
}
