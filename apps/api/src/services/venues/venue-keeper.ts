import type { VenueInput, VenueRecord } from '@arena/shared';
import { nowInstant, type Arena } from '../arena';
import { checkUpload } from '../media';
import { recordKeeper } from '../records/record-keeper';
import { badField, conflict } from '../refusal';

export const venueKeeper = recordKeeper<'venues', VenueInput, VenueRecord>({
  table: 'venues',
  noun: 'venue',
  select: ({ db }) => db.selectFrom('venues').selectAll(),
  search: ['name', 'address'],
  sort: ['name', 'address', 'timeZone'],
  retires: true,
  beforeSave: (tx, { input }) => checkUpload(tx, 'floorPlanUrl', input.floorPlanUrl, 'image'),
  async beforeRemove(tx, venue) {
    const coming = await tx.db
      .selectFrom('events')
      .select('title')
      .where('venueId', '=', venue.id)
      .where('retired', '=', false)
      .where('status', '!=', 'cancelled')
      .where('endsAt', '>', nowInstant(tx))
      .executeTakeFirst();
    if (coming)
      throw conflict('in_use', `“${coming.title}” is still to come here. Cancel or delete its events first.`);
    await tx.db.updateTable('outlets').set({ retired: true }).where('venueId', '=', venue.id).execute();
  },
});

export async function requireVenue(arena: Arena, venueId: string): Promise<void> {
  const venue = await arena.db
    .selectFrom('venues')
    .select('id')
    .where('id', '=', venueId)
    .where('retired', '=', false)
    .executeTakeFirst();
  if (!venue) throw badField('venueId', 'Choose a venue.');
}
