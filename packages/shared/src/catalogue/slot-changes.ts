import { z } from 'zod';
import { done, endpoint } from '../core/endpoint';
import { byEvent, uuid } from '../core/fields';
import { LIMITS } from '../core/limits';
import { slotRecords } from './records';

const { name, startsAt, capacity } = slotRecords.input.shape;
const several = <T extends z.ZodType>(one: T): z.ZodArray<T> =>
  z.array(one).min(1, 'Choose at least one.').max(LIMITS.pageSize);

export const addSlots = endpoint({
  method: 'POST',
  path: '/api/staff/events/:eventId/slots',
  summary: 'Add the same slot at several outlets',
  access: 'editor',
  params: byEvent,
  body: z.object({ outletIds: several(uuid), name, startsAt, capacity }),
  response: done,
});
export type NewSlots = z.output<typeof addSlots.body>;

const MOVE_LIMIT = 'Move by at most 6 hours.';

export const changeSlots = endpoint({
  method: 'PUT',
  path: '/api/staff/events/:eventId/slots',
  summary: 'Move, rename or resize several slots, all or none. Fans with orders in them are told of a move',
  access: 'editor',
  params: byEvent,
  body: z.object({
    /** With their versions, so that a move sent twice happens once. */
    slots: several(z.object({ id: uuid, version: z.int32() })),
    moveMinutes: z.int().min(-360, MOVE_LIMIT).max(360, MOVE_LIMIT).default(0),
    name: name.unwrap().optional(),
    capacity: capacity.optional(),
  }),
  response: done,
});
export type SlotsChange = z.output<typeof changeSlots.body>;

export const removeSlots = endpoint({
  method: 'POST',
  path: '/api/staff/events/:eventId/slots/remove',
  summary: 'Delete several slots, or none if one has orders still to be collected',
  access: 'editor',
  params: byEvent,
  body: z.object({ slotIds: several(uuid) }),
  response: done,
});
