import {
  addSlots,
  changeEventItems,
  changeSlots,
  DONE,
  listEventItems,
  listEventOutlets,
  menuItemRecords,
  outletRecords,
  removeSlots,
  setEventOutlet,
  slotRecords,
  venueRecords,
} from '@arena/shared';
import type { Edge } from '../http/edge';
import { changeItems, eventItems, eventOutlets, listOutlet } from '../services/shop/event-range';
import { itemKeeper } from '../services/shop/item-keeper';
import { outletKeeper } from '../services/shop/outlet-keeper';
import { addSlotAtOutlets, changeManySlots, removeManySlots } from '../services/shop/slot-changes';
import { slotKeeper } from '../services/shop/slot-keeper';
import { venueKeeper } from '../services/venues/venue-keeper';

export function catalogueRoutes({ arena, serve, serveRecords }: Edge): void {
  serveRecords(venueRecords, venueKeeper);
  serveRecords(outletRecords, outletKeeper);
  serveRecords(menuItemRecords, itemKeeper);
  serveRecords(slotRecords, slotKeeper);

  serve(listEventOutlets, ({ params }) => eventOutlets(arena, params.eventId));
  serve(setEventOutlet, ({ params, body }) =>
    listOutlet(arena, params.eventId, params.outletId, body.listed).then(() => DONE),
  );
  serve(listEventItems, ({ params }) => eventItems(arena, params.eventId));
  serve(changeEventItems, ({ params, body }) => changeItems(arena, params.eventId, body).then(() => DONE));

  serve(addSlots, ({ params, body }) => addSlotAtOutlets(arena, params.eventId, body).then(() => DONE));
  serve(changeSlots, ({ params, body }) => changeManySlots(arena, params.eventId, body).then(() => DONE));
  serve(removeSlots, ({ params, body }) =>
    removeManySlots(arena, params.eventId, body.slotIds).then(() => DONE),
  );
}
