import { getOffer, listEventOffers, unexpired, type EventOffers, type Offer } from '@arena/shared';
import { useServerNow } from '../hooks/useServerNow';
import { useChosenEventId } from './choice';
import { isWithdrawn } from './events';
import { savedCopies, type Copy } from './frame/saved-copies';

export const eventOffers = savedCopies(listEventOffers, { keep: 6 });
const offers = savedCopies(getOffer);

const forEvent = (eventId: string | null): { params: { eventId: string } } | null =>
  eventId ? { params: { eventId } } : null;

/** What has expired since the copy was saved is left out. */
export function useEventOffers(eventId: string | null): Copy<EventOffers> {
  const { data, ...copy } = eventOffers.useCopy(forEvent(eventId));
  const now = useServerNow();
  return {
    ...copy,
    data: data && { own: unexpired(data.own, now), venueWide: unexpired(data.venueWide, now) },
  };
}

/** The chosen event's saved list stands in, so that its offers open at once and with no signal. */
export function useOffer(id: string): Copy<Offer> & { ended: boolean } {
  const copy = offers.useCopy({ params: { id } });
  const listed = eventOffers.useSaved(forEvent(useChosenEventId()));
  const now = useServerNow();
  const data =
    copy.data ?? [...(listed?.own ?? []), ...(listed?.venueWide ?? [])].find((offer) => offer.id === id);
  const expired = data !== undefined && unexpired([data], now).length === 0;
  return { ...copy, data, ended: expired || isWithdrawn(copy) };
}
