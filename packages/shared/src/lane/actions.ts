import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { instant, uuid } from '../core/fields';
import { LIMITS } from '../core/limits';
import { byLane, LANE_PATH } from './lanes';
import { laneOrderSchema } from './queue';

const common = {
  /** Made on the device. Sending the same id again does nothing more. */
  id: uuid,
  orderId: uuid,
  /** When staff did it, if the device could not reach the server and let them go ahead. */
  offlineAt: instant.optional(),
};

export const laneActionSchema = z.discriminatedUnion('kind', [
  z.object({ ...common, kind: z.literal('start') }),
  z.object({ ...common, kind: z.literal('ready') }),
  z.object({
    ...common,
    kind: z.literal('collect'),
    /** How many items were on the screen, so that a part refund since then is noticed. */
    itemCount: z
      .int()
      .min(0)
      .max(LIMITS.basketLines * LIMITS.qtyPerItem),
  }),
  z.object({ ...common, kind: z.literal('fail_id'), restock: z.boolean() }),
  z.object({
    ...common,
    kind: z.literal('undo'),
    from: z.enum(['ready', 'collected']),
    /** The action being taken back, if it was itself still waiting to be sent. */
    actionId: uuid.optional(),
  }),
]);
export type LaneAction = z.output<typeof laneActionSchema>;

export const actionResultSchema = z.object({
  /** A refusal changed nothing. A conflict is on the record, for the lane and the manager. */
  outcome: z.enum(['done', 'refused', 'conflict']),
  /** Why it was refused, or empty. */
  message: z.string(),
  order: laneOrderSchema,
});
export type ActionResult = z.output<typeof actionResultSchema>;

export const sendLaneAction = endpoint({
  method: 'POST',
  path: `${LANE_PATH}/actions`,
  summary: 'Start an order, mark it ready or collected, undo either, or refund it after a failed ID check',
  access: 'lane',
  urgent: true,
  params: byLane,
  body: laneActionSchema,
  response: actionResultSchema,
});
