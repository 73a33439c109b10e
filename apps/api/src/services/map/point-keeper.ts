import { PINS_PER_VENUE, type MapPointInput, type MapPointRecord } from '@arena/shared';
import { recordKeeper } from '../records/record-keeper';
import { badField } from '../refusal';
import { requireVenue } from '../venues/venue-keeper';

export const pointKeeper = recordKeeper<'mapPoints', MapPointInput, MapPointRecord>({
  table: 'mapPoints',
  noun: 'pin',
  select: ({ db }) =>
    db
      .selectFrom('mapPoints')
      .innerJoin('venues', 'venues.id', 'mapPoints.venueId')
      .selectAll('mapPoints')
      .select('venues.name as venueName')
      .where('venues.retired', '=', false),
  search: ['name', 'note'],
  sort: ['name', 'category', 'level', 'venueName'],
  async beforeSave(tx, { id, input: { venueId } }) {
    await requireVenue(tx, venueId);
    const { others } = await tx.db
      .selectFrom('mapPoints')
      .select((eb) => eb.fn.countAll<number>().as('others'))
      .where('venueId', '=', venueId)
      .where('id', '<>', id)
      .executeTakeFirstOrThrow();
    if (others >= PINS_PER_VENUE)
      throw badField('venueId', `A venue has at most ${PINS_PER_VENUE} pins. Delete one first.`);
  },
});
