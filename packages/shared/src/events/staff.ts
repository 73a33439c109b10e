import { z } from 'zod';
import { hexColour, instant, mediaAddress, requiredText, text, uuid, webAddress } from '../core/fields';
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
