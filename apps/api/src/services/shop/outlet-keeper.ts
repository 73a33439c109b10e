import type { OutletInput, OutletRecord } from '@arena/shared';
import { sql } from 'kysely';
import { nowInstant, type Arena } from '../arena';
import { recordKeeper } from '../records/record-keeper';
import { badField } from '../refusal';
import { requireVenue } from '../venues/venue-keeper';
import { refuseWhileOrdersWait } from './live-orders';
import { addDefaultSlots } from './slots';

async function comingEventIds(tx: Arena, venueId: string): Promise<string[]> {
  const events = await tx.db
    .selectFrom('events')
    .select('id')
    .where('venueId', '=', venueId)
    .where('retired', '=', false)
    .where('endsAt', '>', nowInstant(tx))
    .orderBy('id')
    .execute();
  return events.map(({ id }) => id);
}

/** An outlet that stops trading by default stays open at the events where fans have already ordered from it. */
async function keepListedWhereOrdered(tx: Arena, outletId: string): Promise<void> {
  await sql`
    insert into event_outlets (event_id, outlet_id, listed)
    select distinct event_id, outlet_id, true from slots where outlet_id = ${outletId} and taken > 0
    on conflict (event_id, outlet_id) do update set listed = coalesce(event_outlets.listed, true)`.execute(
    tx.db,
  );
}

export const outletKeeper = recordKeeper<'outlets', OutletInput, OutletRecord>({
  table: 'outlets',
  noun: 'outlet',
  select: ({ db }) =>
    db
      .selectFrom('outlets as o')
      .innerJoin('venues as v', 'v.id', 'o.venueId')
      .selectAll('o')
      .select([
        'v.name as venueName',
        sql<number>`(select count(*) from menu_items where outlet_id = o.id and not retired)`.as('itemCount'),
      ]),
  search: ['name', 'laneCode'],
  sort: ['name', 'laneCode', 'venueName', 'itemCount'],
  retires: true,
  constraints: { one_outlet_per_lane: ['laneCode', 'Another outlet at this venue has that lane.'] },
  async beforeSave(tx, { id, input, before }) {
    if (before && before.venueId !== input.venueId)
      throw badField('venueId', 'An outlet cannot move to another venue.');
    await requireVenue(tx, input.venueId);
    if (before?.everyEvent && !input.everyEvent) await keepListedWhereOrdered(tx, id);
  },
  async afterSave(tx, { input, before }) {
    if (!input.everyEvent || before?.everyEvent) return;
    for (const eventId of await comingEventIds(tx, input.venueId)) await addDefaultSlots(tx, eventId);
  },
  async beforeRemove(tx, { id, name }) {
    await refuseWhileOrdersWait(tx, { outletId: id }, name);
    await tx.db.updateTable('slots').set({ retired: true }).where('outletId', '=', id).execute();
    await tx.db.updateTable('menuItems').set({ retired: true }).where('outletId', '=', id).execute();
  },
});

export async function requireOutlet(
  arena: Arena,
  outletId: string,
): Promise<{ venueId: string; name: string }> {
  const outlet = await arena.db
    .selectFrom('outlets')
    .select(['venueId', 'name'])
    .where('id', '=', outletId)
    .where('retired', '=', false)
    .executeTakeFirst();
  if (!outlet) throw badField('outletId', 'Choose an outlet.');
  return outlet;
}
