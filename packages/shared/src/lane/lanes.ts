import { z } from 'zod';
import { done, endpoint, held, heldQuery } from '../core/endpoint';
import { uuid, venueTime } from '../core/fields';

/** A lane is one outlet at one event. */
export const byLane = z.object({ eventId: uuid, outletId: uuid });
export type LaneRef = z.output<typeof byLane>;
export const LANE_PATH = '/api/lanes/:eventId/:outletId';

export const laneEventSchema = z.object({
  id: uuid,
  title: z.string(),
  venueName: z.string(),
  doorsAt: venueTime,
  endsAt: venueTime,
  outlets: z.array(z.object({ id: uuid, name: z.string(), laneCode: z.string() })),
});
export type LaneEvent = z.output<typeof laneEventSchema>;

export const listMyLanes = endpoint({
  method: 'GET',
  path: '/api/lanes',
  summary: 'The next events, and any that has just ended, each with the outlets that you may work',
  access: 'lane',
  urgent: true,
  response: z.array(laneEventSchema),
});

export const laneItemSchema = z.object({
  id: uuid,
  name: z.string(),
  section: z.string(),
  soldOut: z.boolean(),
  stockLeft: z.int().nullable(),
});
export type LaneItem = z.output<typeof laneItemSchema>;

export const listLaneItems = endpoint({
  method: 'GET',
  path: `${LANE_PATH}/items`,
  summary: 'What this outlet sells at this event, and what is marked sold out',
  access: 'lane',
  urgent: true,
  params: byLane,
  response: z.array(laneItemSchema),
});

export const markSoldOut = endpoint({
  method: 'PUT',
  path: `${LANE_PATH}/items/:id`,
  summary: 'Mark an item sold out for this event, or on sale again',
  access: 'lane',
  urgent: true,
  params: byLane.extend({ id: uuid }),
  body: z.object({ soldOut: z.boolean() }),
  response: done,
});

export const pauseLane = endpoint({
  method: 'PUT',
  path: `${LANE_PATH}/paused`,
  summary: 'Stop or resume taking orders at this outlet, for this event',
  access: 'lane',
  urgent: true,
  params: byLane,
  body: z.object({ paused: z.boolean() }),
  response: done,
});

export const boardPath = ({ eventId, outletId }: LaneRef): string => `/board/${eventId}/${outletId}`;

export const boardSchema = z.object({ preparing: z.array(z.string()), ready: z.array(z.string()) });
export type Board = z.output<typeof boardSchema>;

export const watchBoard = endpoint({
  method: 'GET',
  path: '/api/boards/:eventId/:outletId',
  summary: 'The order codes that a lane is preparing and has ready, newest first, held until they change',
  access: 'public',
  params: byLane,
  query: heldQuery,
  response: held(boardSchema),
});
