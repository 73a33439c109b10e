export { copyOffers, shiftOffers } from './move-offers';
export { offerKeeper } from './offer-keeper';
export { offerCards, readEventOffers, readOffer } from './read-offers';
