import { isSameVenueDay, showClock, showDay, type OfferCard } from '@arena/shared';

export const showUntil = ({ validUntil }: OfferCard, nowMs: number): string =>
  isSameVenueDay(validUntil, nowMs) ? `Until ${showClock(validUntil)} today` : `Until ${showDay(validUntil)}`;

/** What a screen reader says for a card. */
export const speakOffer = (offer: OfferCard, nowMs: number): string =>
  [offer.title, offer.label, showUntil(offer, nowMs)].filter(Boolean).join(', ');
