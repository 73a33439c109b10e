import { z } from 'zod';
import { done, endpoint } from '../core/endpoint';
import { byId, text, uuid, venueTime } from '../core/fields';
import { LIMITS } from '../core/limits';
import { listQuery, pageOf } from '../core/records';
import { byLane, LANE_PATH } from './lanes';

export const conflictKindSchema = z.enum(['refunded', 'part_refunded', 'collected_twice']);
export type ConflictKind = z.output<typeof conflictKindSchema>;

export const CONFLICT_TEXT: Record<ConflictKind, string> = {
  refunded: 'Handed over offline, but it had been refunded.',
  part_refunded: 'Handed over offline in full, but part of it had been refunded.',
  collected_twice: 'Handed over twice: once offline, and once on another device.',
};

/** Goods that a lane handed over while offline, and that the server would have refused. */
export const laneConflictSchema = z.object({
  id: uuid,
  kind: conflictKindSchema,
  /** `CONFLICT_TEXT` for its kind. */
  message: z.string(),
  orderId: uuid,
  orderCode: z.string(),
  eventId: uuid,
  eventTitle: z.string(),
  outletName: z.string(),
  laneCode: z.string(),
  staffName: z.string().nullable(),
  handedOverAt: venueTime,
  resolvedAt: venueTime.nullable(),
  resolvedBy: z.string().nullable(),
  resolution: z.string(),
});
export type LaneConflict = z.output<typeof laneConflictSchema>;

export const listLaneConflicts = endpoint({
  method: 'GET',
  path: '/api/staff/lane-conflicts',
  summary: 'List the conflicts from offline hand-overs: open ones first, then newest first',
  access: 'editor',
  query: listQuery
    .pick({ page: true, perPage: true })
    .extend({ eventId: uuid.optional(), status: z.enum(['open', 'resolved']).optional() }),
  response: pageOf(laneConflictSchema),
});

export const resolveLaneConflict = endpoint({
  method: 'POST',
  path: '/api/staff/lane-conflicts/:id/resolve',
  summary: 'Close a conflict, with a note of what was done. It moves no money',
  access: 'editor',
  params: byId,
  body: z.object({ note: text(LIMITS.noteLength).default('') }),
  response: laneConflictSchema,
});

export const acknowledgeLaneConflict = endpoint({
  method: 'POST',
  path: `${LANE_PATH}/conflicts/:id/seen`,
  summary: "Take a conflict off the lane's screens. It stays open for the manager",
  access: 'lane',
  urgent: true,
  params: byLane.extend({ id: uuid }),
  response: done,
});
