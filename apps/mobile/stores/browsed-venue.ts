import { useChoice } from './choice';
import { venueCopies } from './events';

/** The chosen event's venue. Someone who has chosen nothing yet reads about the first. */
export function useBrowsedVenueId(): string | undefined {
  const chosenId = useChoice((state) => state.venueId);
  const venues = venueCopies.useSaved({});
  return chosenId ?? venues?.[0]?.id;
}
