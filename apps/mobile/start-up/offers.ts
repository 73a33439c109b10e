import { useEffect } from 'react';
import { useChosenEventId } from '../stores/choice';
import { eventOffers } from '../stores/offers';

/** Saves the chosen event's offers, so that they open with no signal. */
export function useOffersStartUp(): void {
  const eventId = useChosenEventId();
  useEffect(() => {
    if (eventId) void eventOffers.refresh({ params: { eventId } });
  }, [eventId]);
}
