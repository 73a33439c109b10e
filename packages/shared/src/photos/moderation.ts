import { z } from 'zod';
import { endpoint } from '../core/endpoint';
import { byEvent, uuid } from '../core/fields';
import { bookmarkQuery, PHOTO_LIMITS, photoPageSchema, photoSchema, photoStateSchema } from './photo';
import { reportReasonSchema } from './safety';

/** `reported` is the approved photos that have a report which no editor has answered. */
export const photoPileSchema = z.enum(['pending', 'reported', 'approved', 'rejected']);
export type PhotoPile = z.output<typeof photoPileSchema>;

const queuedPhotoSchema = photoSchema.extend({
  posterId: uuid,
  posterName: z.string(),
  reports: z.array(z.object({ reason: reportReasonSchema, count: z.int() })),
});
export type QueuedPhoto = z.output<typeof queuedPhotoSchema>;

export const listPhotoPile = endpoint({
  method: 'GET',
  path: '/api/staff/events/:eventId/photos/:pile',
  summary: "List an event's photos: those that need a decision oldest first, and the rest newest first",
  access: 'editor',
  params: byEvent.extend({ pile: photoPileSchema }),
  query: bookmarkQuery,
  response: photoPageSchema.extend({ photos: z.array(queuedPhotoSchema) }),
});

export const countPhotoPiles = endpoint({
  method: 'GET',
  path: '/api/staff/events/:eventId/photo-counts',
  summary: "Count an event's photos, and name the other events that have some to check",
  access: 'editor',
  params: byEvent,
  response: z.object({
    piles: z.record(photoPileSchema, z.int()),
    elsewhere: z.array(z.object({ eventId: uuid, title: z.string(), toCheck: z.int() })),
  }),
});

const verdictSchema = photoStateSchema.exclude(['pending']);
export type PhotoVerdict = z.output<typeof verdictSchema>;

export const moderatePhotos = endpoint({
  method: 'POST',
  path: '/api/staff/photo-decisions',
  summary: 'Approve or reject photos, which also answers their reports',
  access: 'editor',
  body: z.object({
    ids: z.array(uuid).min(1).max(PHOTO_LIMITS.perPage),
    /** The state that the editor saw. A photo that a colleague has since rejected is not approved. */
    from: photoStateSchema,
    to: verdictSchema,
  }),
  /** The state that each is now in. One that its owner has deleted is left out. */
  response: z.array(z.object({ id: uuid, state: photoStateSchema })),
});
