import { z } from 'zod';
import { done, endpoint } from '../core/endpoint';
import { byId, uuid } from '../core/fields';

/** Agreed to for each photo, since each has its own people in it. */
export const PHOTO_TERMS = [
  'The photo is yours, and everyone in it is happy to be shown. For a child, their parent or guardian is.',
  'Nothing sexual, violent, hateful, bullying or illegal is allowed. Staff check every photo, and may take any down.',
  'Once it is approved, anyone can see it on this event’s wall. Your name and location are not shown.',
  'It stays yours, and you can delete it at any time.',
] as const;

export const reportReasonSchema = z.enum(['shows_me', 'offensive', 'bullying', 'spam', 'other']);
export type ReportReason = z.output<typeof reportReasonSchema>;

export const REPORT_REASONS: Record<ReportReason, string> = {
  shows_me: 'Shows me or my child without asking',
  offensive: 'Sexual, violent or hateful',
  bullying: 'Bullying or harassment',
  spam: 'Spam or advertising',
  other: 'Something else',
};

export const reportPhoto = endpoint({
  method: 'POST',
  path: '/api/photos/:id/report',
  summary: 'Report a photo to the editors, and stop seeing it',
  access: 'signed_in',
  params: byId,
  body: z.object({ reason: reportReasonSchema }),
  response: done,
});

export const blockPoster = endpoint({
  method: 'POST',
  path: '/api/photos/:id/block',
  summary: 'Stop seeing any photo by the person who posted this one',
  access: 'signed_in',
  params: byId,
  response: done,
});

const photoBlockSchema = z.object({
  id: uuid,
  /** The photo that led to it, while that is still on its wall. */
  imageUrl: z.string().nullable(),
  createdAt: z.string(),
});
export type PhotoBlock = z.output<typeof photoBlockSchema>;

export const listPhotoBlocks = endpoint({
  method: 'GET',
  path: '/api/me/photo-blocks',
  summary: "List the caller's blocks, newest first",
  access: 'signed_in',
  response: z.array(photoBlockSchema),
});

export const liftPhotoBlock = endpoint({
  method: 'DELETE',
  path: '/api/me/photo-blocks/:id',
  summary: "See a blocked person's photos again",
  access: 'signed_in',
  params: byId,
  response: done,
});
