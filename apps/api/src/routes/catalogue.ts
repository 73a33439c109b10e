import { menuItemRecords, outletRecords, slotRecords, venueRecords } from '@arena/shared';
import type { Edge } from '../http/edge';
import { itemKeeper } from '../services/shop/item-keeper';
import { outletKeeper } from '../services/shop/outlet-keeper';
import { slotKeeper } from '../services/shop/slot-keeper';
import { venueKeeper } from '../services/venues/venue-keeper';

export function catalogueRoutes({ serveRecords }: Edge): void {
  serveRecords(venueRecords, venueKeeper);
  serveRecords(outletRecords, outletKeeper);
  serveRecords(menuItemRecords, itemKeeper);
  serveRecords(slotRecords, slotKeeper);
}
