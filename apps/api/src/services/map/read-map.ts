import type { VenueMap } from '@arena/shared';
import { findVenue } from '../venues/find-venue';
import { briefCache } from '../watching';

export const readVenueMap = briefCache(5000, async (arena, venueId): Promise<VenueMap> => ({
  venue: await findVenue(arena, venueId),
  points: await arena.db
    .selectFrom('mapPoints')
    .select(['id', 'category', 'name', 'note', 'x', 'y', 'level'])
    .where('venueId', '=', venueId)
    .orderBy('level')
    .orderBy('name')
    .orderBy('id')
    .execute(),
}));
