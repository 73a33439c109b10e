import { discoverLists } from './articles';
import { eventCopies, eventLists, venueCopies } from './events';
import { lightshows } from './lightshow';
import { fetchMapAhead } from './map';
import { menus } from './menu';
import { eventOffers } from './offers';

interface Night {
  venueId: string;
  eventId: string;
}

/** What must open with no signal, even if never visited, most needed first. Each resolves to undefined on failure. */
const NEEDS: ((night: Night) => Promise<unknown>)[] = [
  ({ eventId }) => menus.refresh({ params: { eventId } }),
  ({ eventId }) => eventCopies.refresh({ params: { eventId } }),
  ({ eventId }) => eventOffers.refresh({ params: { eventId } }),
  () => venueCopies.refresh({}),
  ({ venueId }) => eventLists.refresh({ params: { venueId } }),
  ({ venueId }) => discoverLists.refresh({ params: { venueId } }),
  ({ venueId }) => fetchMapAhead(venueId),
  ({ eventId }) => lightshows.refresh({ params: { eventId } }),
];

/** Resolves to whether all of it arrived. */
export async function fetchNightNeeds(night: Night): Promise<boolean> {
  const replies = await Promise.all(NEEDS.map((need) => need(night)));
  return !replies.includes(undefined);
}
