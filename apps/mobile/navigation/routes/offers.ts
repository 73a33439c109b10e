import type { Routes } from '../types';

const Blank = (): null => null;

export type OffersParams = {
  Offer: { offerId: string };
  VenueOffers: undefined;
  Exclusive: { contentId: string };
};

export const offersRoutes: Routes<OffersParams> = {
  Offer: { component: Blank, path: 'offers/:offerId', options: { title: 'Offer' } },
  VenueOffers: { component: Blank, path: 'offers', options: { title: 'Offers' } },
  Exclusive: { component: Blank, path: 'exclusive/:contentId', options: { title: 'Exclusive' } },
};
