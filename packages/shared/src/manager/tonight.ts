import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { byEvent, uuid, venueTime } from '../core/fields';
import { orderStateSchema } from '../orders/states';

export const getNearestEvent = endpoint({
  method: 'GET',
  path: '/api/staff/nearest-event',
  summary: 'The published event that is under way, or else nearest to now',
  access: 'editor',
  response: z.object({ eventId: uuid.nullable() }),
});

const laneLoadSchema = z.object({
  outletId: uuid,
  name: z.string(),
  laneCode: z.string(),
  paused: z.boolean(),
  /** Paid or being prepared. */
  toMake: z.int(),
  /** Of those, the ones whose slot has started. */
  late: z.int(),
  ready: z.int(),
  collected: z.int(),
  takingsPence: z.int(),
  slots: z.array(
    z.object({ id: uuid, name: z.string(), startsAt: venueTime, taken: z.int(), capacity: z.int() }),
  ),
});
export type LaneLoad = z.output<typeof laneLoadSchema>;

export const glanceSchema = z.object({
  /** These two are after refunds. */
  cardPence: z.int(),
  creditPence: z.int(),
  refundedPence: z.int(),
  paidOrders: z.int(),
  byState: z.array(z.object({ state: orderStateSchema, orders: z.int() })),
  /** What was paid in each quarter of an hour, for six hours up to now or to the event's end. */
  quarters: z.array(z.object({ from: venueTime, pence: z.int() })),
  lanes: z.array(laneLoadSchema),
  /** These two are for every event. */
  failedRefunds: z.int(),
  uncollected: z.int(),
});
export type Glance = z.output<typeof glanceSchema>;

export const getGlance = endpoint({
  method: 'GET',
  path: '/api/staff/events/:eventId/glance',
  summary: "An event's takings, orders and lanes as they stand",
  access: 'editor',
  params: byEvent,
  response: glanceSchema,
});
