import { z } from 'zod';
import { done, endpoint, held, heldQuery } from '../core/endpoint';
import { byEvent, hexColour, instant, uuid } from '../core/fields';

export const LIGHTSHOW_LIMITS = {
  cues: 120,
  shortestCueMs: 100,
  longestCueMs: 60_000,
  /** Between "Start now" and the first cue, so that a phone on a weak signal hears in time. */
  countdownMs: 5000,
} as const;

export const lightEffectSchema = z.enum(['solid', 'pulse', 'strobe']);
export type LightEffect = z.output<typeof lightEffectSchema>;

const CUE_LENGTH = `Use ${LIGHTSHOW_LIMITS.shortestCueMs / 1000} to ${LIGHTSHOW_LIMITS.longestCueMs / 1000} seconds.`;

const writtenCueSchema = z.object({
  colour: hexColour.toUpperCase(),
  effect: lightEffectSchema,
  durationMs: z
    .int()
    .min(LIGHTSHOW_LIMITS.shortestCueMs, CUE_LENGTH)
    .max(LIGHTSHOW_LIMITS.longestCueMs, CUE_LENGTH),
});
export type WrittenCue = z.output<typeof writtenCueSchema>;

/** What an editor writes. Each cue begins as the one before it ends, so none can overlap. */
const lightScriptSchema = z.object({
  cues: z.array(writtenCueSchema).max(LIGHTSHOW_LIMITS.cues),
  repeats: z.boolean(),
});
export type LightScript = z.output<typeof lightScriptSchema>;

/** All that a start or a stop changes. It is tiny, because every phone in the arena is sent it at once. */
const showSignalSchema = z.object({
  /** Of the cues. It is 0 until some are written. */
  version: z.int(),
  /** Null while the show is stopped. */
  startsAt: z.string().nullable(),
});
export type ShowSignal = z.output<typeof showSignalSchema>;

const lightCueSchema = writtenCueSchema.extend({ id: uuid, seq: z.int(), startAt: z.string().nullable() });

const lightshowSchema = showSignalSchema.extend({ cues: z.array(lightCueSchema), repeats: z.boolean() });
export type Lightshow = z.output<typeof lightshowSchema>;

export const getLightshow = endpoint({
  method: 'GET',
  path: '/api/events/:eventId/lightshow',
  summary: 'Read an event’s light cues, ahead of the show',
  access: 'public',
  params: byEvent,
  response: lightshowSchema,
});

export const watchLightshow = endpoint({
  method: 'GET',
  path: '/api/events/:eventId/lightshow/signal',
  summary: 'Wait for the lightshow to be started, stopped or rewritten',
  access: 'signed_in',
  params: byEvent,
  query: heldQuery,
  response: held(showSignalSchema),
});

export const checkServerTime = endpoint({
  method: 'GET',
  path: '/api/time',
  summary: 'Make the quickest possible round trip, to read `X-Server-Time`',
  access: 'public',
  response: done,
});

const staffLightshowSchema = lightshowSchema.extend({
  phase: z.enum(['stopped', 'upcoming', 'playing', 'finished']),
  timeZone: z.string(),
});
export type StaffLightshow = z.output<typeof staffLightshowSchema>;
export type ShowPhase = StaffLightshow['phase'];

const forEditors = { access: 'editor', params: byEvent, response: staffLightshowSchema } as const;

export const getStaffLightshow = endpoint({
  ...forEditors,
  method: 'GET',
  path: '/api/staff/events/:eventId/lightshow',
  summary: 'Read an event’s light cues, for a draft too',
});

export const saveLightCues = endpoint({
  ...forEditors,
  method: 'PUT',
  path: '/api/staff/events/:eventId/lightshow',
  summary: 'Replace the light cues, unless they flash too quickly or have changed since `version`',
  body: lightScriptSchema.extend({ version: z.int32() }),
});

export const startLightshow = endpoint({
  ...forEditors,
  method: 'POST',
  path: '/api/staff/events/:eventId/lightshow/start',
  summary: 'Start the lightshow at a time, or with null after a short countdown',
  body: z.object({ at: instant.nullable() }),
});

export const stopLightshow = endpoint({
  ...forEditors,
  method: 'POST',
  path: '/api/staff/events/:eventId/lightshow/stop',
  summary: 'Stop the lightshow on every phone',
  urgent: true,
});
