import { getOffer, listEventOffers, offerRecords } from '@arena/shared';
import type { Edge } from '../http/edge';
import { offerKeeper, readEventOffers, readOffer } from '../services/offers';

export function offersRoutes({ arena, serveShared, serveRecords }: Edge): void {
  serveShared(listEventOffers, ({ params }) => readEventOffers(arena, params.eventId));
  serveShared(getOffer, ({ params }) => readOffer(arena, params.id));
  serveRecords(offerRecords, offerKeeper);
}
