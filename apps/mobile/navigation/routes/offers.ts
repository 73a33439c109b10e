import { ExclusiveScreen } from '../../screens/content/ExclusiveScreen';
import { OfferScreen } from '../../screens/offers/OfferScreen';
import { VenueOffersScreen } from '../../screens/offers/VenueOffersScreen';
import type { Routes } from '../types';

export type OffersParams = {
  Offer: { offerId: string };
  VenueOffers: undefined;
  Exclusive: { contentId: string };
};

export const offersRoutes: Routes<OffersParams> = {
  Offer: { component: OfferScreen, path: 'offers/:offerId', options: { title: 'Offer' } },
  VenueOffers: { component: VenueOffersScreen, path: 'offers', options: { title: 'Venue offers' } },
  Exclusive: { component: ExclusiveScreen, path: 'exclusive/:contentId', options: { title: 'Exclusive' } },
};
