import type { ReactNode } from 'react';
import { useServerNow } from '../../hooks/useServerNow';
import { useEventOffers } from '../../stores/offers';
import { OfferRow } from './OfferTile';
import { Shelf } from './Shelf';

const CARD_WIDTH = 280;

/** One low row above the menu: the event's offers that change a price, and then the venue's offers. */
export function VenueOffersStrip({ eventId }: { eventId: string }): ReactNode {
  const { data } = useEventOffers(eventId);
  const now = useServerNow();
  const offers = data ? [...data.own.filter((offer) => offer.label), ...data.venueWide] : [];
  if (offers.length === 0) return null;
  return (
    <Shelf cardWidth={CARD_WIDTH}>
      {offers.map((offer) => (
        <OfferRow key={offer.id} offer={offer} nowMs={now} width={CARD_WIDTH} />
      ))}
    </Shelf>
  );
}
