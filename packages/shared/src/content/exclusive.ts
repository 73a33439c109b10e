import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { byId, instant, mediaAddress, requiredText, text, uuid, venueTime } from '../core/fields';
import { LIMITS } from '../core/limits';
import { staffRecords } from '../core/records';

/** They all travel in Home's one small reply. */
export const EXCLUSIVES_PER_EVENT = 12;
export const TEASER_LENGTH = 140;

export const exclusiveKindSchema = z.enum(['video', 'article', 'image']);
export type ExclusiveKind = z.output<typeof exclusiveKindSchema>;
export const EXCLUSIVE_KIND_NAMES: Record<ExclusiveKind, string> = {
  video: 'Video',
  article: 'Article',
  image: 'Image',
};

export const unlocksSchema = z.enum(['at_once', 'doors', 'start', 'end', 'time']);
export type Unlocks = z.output<typeof unlocksSchema>;
export const UNLOCKS_NAMES: Record<Unlocks, string> = {
  at_once: 'Straight away',
  doors: 'When doors open',
  start: 'When the event starts',
  end: 'When the event ends',
  time: 'At a set time',
};

/** All that a fan may know before the release. */
export const exclusiveCardSchema = z.object({
  id: uuid,
  kind: exclusiveKindSchema,
  title: z.string(),
  teaser: z.string(),
  coverUrl: z.string().nullable(),
  unlocks: unlocksSchema,
  /** Null when it was never locked. */
  releaseAt: venueTime.nullable(),
});
export type ExclusiveCard = z.output<typeof exclusiveCardSchema>;

export const exclusiveSchema = exclusiveCardSchema.extend({
  eventId: uuid,
  eventTitle: z.string(),
  /** Null until the release. */
  content: z.object({ mediaUrl: z.string().nullable(), body: z.string() }).nullable(),
});
export type Exclusive = z.output<typeof exclusiveSchema>;

export const isReleased = ({ releaseAt }: { releaseAt: string | null }, nowMs: number): boolean =>
  releaseAt === null || Date.parse(releaseAt) <= nowMs;

export const getExclusive = endpoint({
  method: 'GET',
  path: '/api/exclusives/:id',
  summary: 'Read an item of exclusive content, or its teaser until it is released',
  access: 'public',
  params: byId,
  response: exclusiveSchema,
});

export const exclusiveRecords = staffRecords('exclusives', {
  fields: {
    eventId: uuid,
    kind: exclusiveKindSchema,
    title: requiredText(),
    teaser: text(TEASER_LENGTH).default(''),
    coverUrl: mediaAddress.nullable().default(null),
    mediaUrl: mediaAddress.nullable().default(null),
    /** An article's text, or the words under a video or an image. */
    body: text(LIMITS.proseLength).default(''),
    unlocks: unlocksSchema.default('at_once'),
    unlocksAt: instant.nullable().default(null),
  },
  shown: {
    eventTitle: z.string(),
    timeZone: z.string(),
    releaseAt: z.string().nullable(),
    position: z.int(),
  },
  filters: { eventId: uuid, kind: exclusiveKindSchema },
});
export type ExclusiveInput = z.output<typeof exclusiveRecords.input>;
export type ExclusiveRecord = z.output<typeof exclusiveRecords.record>;
