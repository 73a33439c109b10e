import { z } from 'zod';
import { done, endpoint } from '../core/endpoint';
import { byEvent, uuid } from '../core/fields';
import { LIMITS } from '../core/limits';

const eventOutletSchema = z.object({
  id: uuid,
  name: z.string(),
  laneCode: z.string(),
  everyEvent: z.boolean(),
  listed: z.boolean(),
  paused: z.boolean(),
});
export type EventOutlet = z.output<typeof eventOutletSchema>;

export const listEventOutlets = endpoint({
  method: 'GET',
  path: '/api/staff/events/:eventId/outlets',
  summary: "List the venue's outlets, and whether each trades at this event",
  access: 'editor',
  params: byEvent,
  response: z.object({ timeZone: z.string(), doorsAt: z.string(), outlets: z.array(eventOutletSchema) }),
});

export const setEventOutlet = endpoint({
  method: 'PUT',
  path: '/api/staff/events/:eventId/outlets/:outletId',
  summary: 'Open or close an outlet for one event. A newly opened one gets the usual slots',
  access: 'editor',
  params: byEvent.extend({ outletId: uuid }),
  body: z.object({ listed: z.boolean() }),
  response: done,
});

const eventItemSchema = z.object({
  id: uuid,
  outletId: uuid,
  section: z.string(),
  name: z.string(),
  option: z.string(),
  pricePence: z.int(),
  /** False when it is switched off everywhere. */
  available: z.boolean(),
  everyEvent: z.boolean(),
  listed: z.boolean(),
  soldOut: z.boolean(),
  /** Null when there is no count. */
  stockLeft: z.int().nullable(),
  /** Sold, or held by someone who is paying. */
  stockTaken: z.int(),
});
export type EventItem = z.output<typeof eventItemSchema>;

export const listEventItems = endpoint({
  method: 'GET',
  path: '/api/staff/events/:eventId/items',
  summary: "List the items of the event's outlets, with what is on sale and how many are left",
  access: 'editor',
  params: byEvent,
  response: z.array(eventItemSchema),
});

export const stockLeftSchema = z.int().min(0).max(1_000_000);

export const changeEventItems = endpoint({
  method: 'PUT',
  path: '/api/staff/events/:eventId/items',
  summary: 'List or unlist items for one event, mark them sold out, or say how many are left',
  access: 'editor',
  params: byEvent,
  body: z.object({
    itemIds: z.array(uuid).min(1).max(LIMITS.pageSize),
    listed: z.boolean().optional(),
    soldOut: z.boolean().optional(),
    /** Null stops counting. */
    stockLeft: stockLeftSchema.nullable().optional(),
  }),
  response: done,
});
export type EventItemsChange = z.output<typeof changeEventItems.body>;
