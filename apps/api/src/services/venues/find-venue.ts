import type { Venue } from '@arena/shared';
import type { Arena } from '../arena';
import { found } from '../refusal';

/** A venue as fans know it. To them, one that has been deleted does not exist. */
export const findVenue = async ({ db }: Arena, venueId: string): Promise<Venue> =>
  found(
    await db
      .selectFrom('venues')
      .select(['id', 'name', 'address', 'lat', 'lng', 'floorPlanUrl'])
      .where('id', '=', venueId)
      .where('retired', '=', false)
      .executeTakeFirst(),
    'venue',
  );
