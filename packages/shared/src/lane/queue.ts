import { z } from 'zod';
import { endpoint, heldQuery } from '../core/endpoint';
import { text, uuid, venueTime } from '../core/fields';
import { orderStateSchema } from '../orders/states';
import { allergensSchema } from '../shop/food-facts';
import { laneConflictSchema } from './conflicts';
import { byLane, LANE_PATH } from './lanes';

export const laneOrderSchema = z.object({
  id: uuid,
  /** Rises with each checkout. */
  seq: z.int(),
  orderCode: z.string(),
  collectionCode: z.string(),
  slotId: uuid,
  state: orderStateSchema,
  paidAt: venueTime,
  /** When it reached this state. An undo back to Ready does not count. */
  markedAt: venueTime,
  /** The member of staff who handed it over. */
  collectedBy: z.string().nullable(),
  /** `qty` is what is left to hand over. */
  lines: z.array(
    z.object({
      name: z.string(),
      qty: z.int(),
      refundedQty: z.int(),
      allergens: allergensSchema,
      ageRestricted: z.boolean(),
    }),
  ),
});
export type LaneOrder = z.output<typeof laneOrderSchema>;

export const laneSlotSchema = z.object({ id: uuid, name: z.string(), startsAt: venueTime });
export type LaneSlot = z.output<typeof laneSlotSchema>;

export const laneHeadSchema = z.object({
  paused: z.boolean(),
  /** Earliest first. */
  slots: z.array(laneSlotSchema),
  /** Those that the lane has not acknowledged and no manager has settled. */
  conflicts: z.array(laneConflictSchema),
});
export type LaneHead = z.output<typeof laneHeadSchema>;

/**
 * A queue is cut into this many parts, each with a short digest. A device sends back the digests that it has and gets
 * only the parts that differ, so a change costs few bytes and the server remembers nothing about any device.
 */
export const QUEUE_PARTS = 64;
export const PART_DIGEST_LENGTH = 6;

export const queueChangesSchema = z.object({
  tag: z.string(),
  digests: z.string(),
  /** Null if it has not changed. */
  head: laneHeadSchema.nullable(),
  parts: z.array(z.object({ index: z.int(), orders: z.array(laneOrderSchema) })),
});
export type QueueChanges = z.output<typeof queueChangesSchema>;

export const watchLaneQueue = endpoint({
  method: 'GET',
  path: `${LANE_PATH}/queue`,
  summary:
    "What has changed in a lane's queue, held until something has. Send back the last `tag` and `digests`",
  access: 'lane',
  urgent: true,
  params: byLane,
  query: heldQuery.extend({
    digests: z
      .string()
      .max((QUEUE_PARTS + 1) * PART_DIGEST_LENGTH)
      .regex(/^[\w-]*$/)
      .optional(),
  }),
  response: queueChangesSchema,
});

export const codeMatchSchema = z.discriminatedUnion('match', [
  z.object({ match: z.literal('here'), order: laneOrderSchema }),
  z.object({ match: z.literal('elsewhere'), outletName: z.string(), laneCode: z.string() }),
  z.object({ match: z.literal('none') }),
]);
export type CodeMatch = z.output<typeof codeMatchSchema>;

export const findByCollectionCode = endpoint({
  method: 'GET',
  path: `${LANE_PATH}/codes`,
  summary: "Find tonight's order by its collection code. Of another lane's order it says only which lane",
  access: 'lane',
  urgent: true,
  params: byLane,
  query: z.object({ code: text(40) }),
  response: codeMatchSchema,
});
