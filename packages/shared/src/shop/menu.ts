import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { byEvent, uuid, venueTime } from '../core/fields';
import { LIMITS, MINUTE_MS } from '../core/limits';
import { dealSchema } from '../offers/deal';
import { allergensSchema, categorySchema, dietSchema } from './food-facts';

/** One size of one item. Sizes share an outlet and a name. */
export const menuItemSchema = z.object({
  id: uuid,
  outletId: uuid,
  category: categorySchema,
  section: z.string(),
  name: z.string(),
  /** The size, or empty. */
  option: z.string(),
  description: z.string(),
  imageUrl: z.string().nullable(),
  pricePence: z.int(),
  ageRestricted: z.boolean(),
  allergens: allergensSchema,
  diets: z.array(dietSchema),
  calories: z.int().nullable(),
  /** False when switched off, or marked sold out for this event. See `canOrder` for stock. */
  available: z.boolean(),
  /** Null when there is no count, or more than any basket could hold. */
  stockLeft: z.int().nullable(),
});
export type MenuItem = z.output<typeof menuItemSchema>;

export const canOrder = (item: Pick<MenuItem, 'available' | 'stockLeft'>): boolean =>
  item.available && item.stockLeft !== 0;

/** What an item's sizes have in common. */
export const itemKey = (item: Pick<MenuItem, 'outletId' | 'name'>): string => `${item.outletId} ${item.name}`;

export const showItemName = ({ name, option }: Pick<MenuItem, 'name' | 'option'>): string =>
  option ? `${name} (${option})` : name;

export const slotSchema = z.object({
  id: uuid,
  name: z.string(),
  startsAt: venueTime,
  closesAt: venueTime,
  room: z.enum(['plenty', 'nearly_full', 'full']),
});
export type Slot = z.output<typeof slotSchema>;

export const slotClosesMs = (startsAt: string): number =>
  Date.parse(startsAt) - LIMITS.slotClosesMinutes * MINUTE_MS;

export const isSlotOpen = (slot: Pick<Slot, 'startsAt' | 'room'>, nowMs: number): boolean =>
  slot.room !== 'full' && nowMs < slotClosesMs(slot.startsAt);

export const menuOutletSchema = z.object({
  id: uuid,
  name: z.string(),
  laneCode: z.string(),
  paused: z.boolean(),
  /** Earliest first, closed ones included. */
  slots: z.array(slotSchema),
});
export type MenuOutlet = z.output<typeof menuOutletSchema>;

export const menuSchema = z.object({
  eventId: uuid,
  /** False once the event has ended or been cancelled. */
  takingOrders: z.boolean(),
  cardPayments: z.enum(['live', 'sandbox', 'off']),
  minimumChargePence: z.int(),
  outlets: z.array(menuOutletSchema),
  items: z.array(menuItemSchema),
  deals: z.array(dealSchema),
});
export type Menu = z.output<typeof menuSchema>;

export const getMenu = endpoint({
  method: 'GET',
  path: '/api/events/:eventId/menu',
  summary: "Read an event's outlets, slots, items and deals, at most a second old",
  access: 'public',
  params: byEvent,
  response: menuSchema,
});
