import { z } from 'zod';
import { done, endpoint } from '../core/endpoint';
import { byEvent, byId, uuid } from '../core/fields';
import { bookmarkQuery, frameIdSchema, photoPageSchema, photoSchema } from './photo';

const wallPage = { method: 'GET', params: byEvent, query: bookmarkQuery, response: photoPageSchema } as const;

export const getWall = endpoint({
  ...wallPage,
  path: '/api/events/:eventId/photos',
  summary: "List an event's approved photos, newest first",
  access: 'public',
});

export const getWallForMe = endpoint({
  ...wallPage,
  path: '/api/me/walls/:eventId',
  summary: "List an event's approved photos, less those that the caller has reported or blocked",
  access: 'signed_in',
});

export const listOwnPhotos = endpoint({
  method: 'GET',
  path: '/api/me/photos',
  summary: "List the caller's photos from every event, whatever their state",
  access: 'signed_in',
  query: bookmarkQuery,
  response: photoPageSchema,
});

export const postPhoto = endpoint({
  method: 'POST',
  path: '/api/me/photos',
  summary: 'Post a JPEG, sent as the body, for approval. A repeat with the same key makes no second photo',
  access: 'signed_in',
  query: z.object({
    eventId: uuid,
    key: uuid,
    frameId: frameIdSchema,
    terms: z.literal('accepted', 'Agree to the Photo Wall terms before posting.'),
  }),
  response: photoSchema,
});

export const deletePhoto = endpoint({
  method: 'DELETE',
  path: '/api/me/photos/:id',
  summary: "Delete one of the caller's photos, and its files",
  access: 'signed_in',
  params: byId,
  response: done,
});
