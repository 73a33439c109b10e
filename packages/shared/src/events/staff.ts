import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { byId, hexColour, instant, mediaAddress, requiredText, text, uuid, webAddress } from '../core/fields';
import { staffRecords } from '../core/records';
import { eventStatusSchema, eventTypeSchema } from './listing';

export const EVENT_LIMITS = { descriptionLength: 4000, longestHours: 24, listed: 200 } as const;

export const eventRecords = staffRecords('events', {
  fields: {
    venueId: uuid,
    title: requiredText(),
    type: eventTypeSchema,
    doorsAt: instant,
    startsAt: instant,
    endsAt: instant,
    description: text(EVENT_LIMITS.descriptionLength).default(''),
    ticketUrl: webAddress.nullable().default(null),
    isHomeGame: z.boolean().default(false),
    externalEventId: text(100).nullable().default(null),
    artworkUrl: mediaAddress.nullable().default(null),
    accent: hexColour.nullable().default(null),
  },
  shown: {
    status: eventStatusSchema,
    movedFrom: z.string().nullable(),
    venueName: z.string(),
    timeZone: z.string(),
    ended: z.boolean(),
  },
  filters: { venueId: uuid, type: eventTypeSchema, status: eventStatusSchema, ended: z.stringbool() },
});
export type EventInput = z.output<typeof eventRecords.input>;
export type EventRecord = z.output<typeof eventRecords.record>;

const onEvent = { access: 'editor', params: byId } as const;

export const checklistItemSchema = z.object({
  /** The part of the event's page where it is put right. */
  part: z.enum(['details', 'outlets', 'stock', 'slots', 'offers', 'content', 'server']),
  /** Whether fans cannot order without it. */
  essential: z.boolean(),
  missing: z.string(),
});
export type ChecklistItem = z.output<typeof checklistItemSchema>;

export const getEventChecklist = endpoint({
  ...onEvent,
  method: 'GET',
  path: '/api/staff/events/:id/checklist',
  summary: 'List what an event is missing before it goes live',
  response: z.array(checklistItemSchema),
});

export const setEventState = endpoint({
  ...onEvent,
  method: 'PUT',
  path: '/api/staff/events/:id/status',
  summary: 'Publish an event, take it back to draft, or cancel it and refund its uncollected orders',
  body: z.object({ status: eventStatusSchema }),
  response: eventRecords.record,
});

export const moveEvent = endpoint({
  ...onEvent,
  method: 'POST',
  path: '/api/staff/events/:id/move',
  summary: 'Move an event, with its slots, orders, offers and content',
  body: z.object({ startsAt: instant, version: z.int32() }),
  response: eventRecords.record,
});

export const copyEvent = endpoint({
  ...onEvent,
  method: 'POST',
  path: '/api/staff/events/:id/copies',
  summary: 'Copy an event to another date as a draft, with its slots, outlets, items, offers and content',
  body: z.object({ title: requiredText(), startsAt: instant }),
  response: eventRecords.record,
});

export const outstandingSchema = z.object({
  uncollectedOrders: z.int(),
  uncollectedPence: z.int(),
  paymentsUnderWay: z.int(),
  refundsPending: z.int(),
  refundsFailed: z.int(),
});
export type Outstanding = z.output<typeof outstandingSchema>;

export const getEventOutstanding = endpoint({
  ...onEvent,
  method: 'GET',
  path: '/api/staff/events/:id/outstanding',
  summary: 'Count the orders, payments and refunds of an event that are not yet settled',
  response: outstandingSchema,
});
