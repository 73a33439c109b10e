import type { OfferCard } from '@arena/shared';
import type { ReactNode } from 'react';
import { Section } from '..';
import { useServerNow } from '../../hooks/useServerNow';
import { useEventOffers } from '../../stores/offers';
import { OfferRow } from './OfferTile';

function OfferRows({ label, offers = [] }: { label: string; offers?: OfferCard[] }): ReactNode {
  const now = useServerNow();
  if (offers.length === 0) return null;
  return (
    <Section label={label}>
      {offers.map((offer) => (
        <OfferRow key={offer.id} offer={offer} nowMs={now} />
      ))}
    </Section>
  );
}

/** An event's own offers, and then its venue's. */
export function OffersForEvent({ eventId }: { eventId: string }): ReactNode {
  const { data } = useEventOffers(eventId);
  return (
    <>
      <OfferRows label="Offers for this event" offers={data?.own} />
      <OfferRows label="Venue offers" offers={data?.venueWide} />
    </>
  );
}
