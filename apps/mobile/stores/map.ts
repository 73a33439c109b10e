import { getVenueMap } from '@arena/shared';
import { Image } from 'expo-image';
import { onServer } from '../config/settings';
import { savedCopies } from './frame/saved-copies';

export const venueMaps = savedCopies(getVenueMap, { keep: 4 });

/** Saves the pins, and the venue's own plan if it has one. Resolves to undefined unless both arrived. */
export async function fetchMapAhead(venueId: string): Promise<true | undefined> {
  const map = await venueMaps.refresh({ params: { venueId } });
  const plan = map?.venue.floorPlanUrl;
  const arrived = plan ? await Image.prefetch(onServer(plan), 'disk').catch(() => false) : Boolean(map);
  return arrived || undefined;
}
