import { z } from 'zod';
import { instant, uuid, venueTime } from '../core/fields';
import type { EventType } from '../events/listing';

export const PHOTO_LIMITS = {
  bytes: 10 * 1024 * 1024,
  /** The longer side, of the photo and of its small copy. */
  sidePixels: 1600,
  smallSidePixels: 640,
  perEvent: 10,
  perPage: 24,
  blocks: 200,
  /** How long a rejected photo is kept, so that an editor can change their mind. */
  rejectedDays: 7,
} as const;

export const photoStateSchema = z.enum(['pending', 'approved', 'rejected']);
export type PhotoState = z.output<typeof photoStateSchema>;

/** The app draws the frame over the picture, so the file is the same whichever is chosen. */
export const frameIdSchema = z.enum(['spotlight', 'ticket', 'confetti', 'rink']);
export type FrameId = z.output<typeof frameIdSchema>;

export const FRAMES_FOR: Record<EventType, [FrameId, ...FrameId[]]> = {
  concert: ['spotlight', 'ticket', 'confetti'],
  hockey: ['rink', 'ticket', 'confetti'],
};

export const photoSchema = z.object({
  id: uuid,
  eventId: uuid,
  eventTitle: z.string(),
  accent: z.string().nullable(),
  imageUrl: z.string(),
  width: z.int(),
  height: z.int(),
  frameId: frameIdSchema,
  state: photoStateSchema,
  createdAt: venueTime,
  /** Whether the caller posted it. */
  own: z.boolean(),
});
export type Photo = z.output<typeof photoSchema>;

/** Under `/media`, where the console's preview cookie is sent. */
export const PHOTO_FILES_PATH = '/media/photos';

export const smallCopyOf = (imageUrl: string): string => `${imageUrl}?size=small`;

/** Where a page ended. Unlike a page number, it stays right while photos come and go. */
const bookmarkSchema = z.object({ at: instant, id: uuid });
export type Bookmark = z.output<typeof bookmarkSchema>;

/** Empty for the first page, and then the `next` of the page before. */
export const bookmarkQuery = bookmarkSchema
  .partial()
  .refine(({ at, id }) => !at === !id, 'Send both parts of the bookmark, or neither.');

export const photoPageSchema = z.object({ photos: z.array(photoSchema), next: bookmarkSchema.nullable() });
export type PhotoPage = z.output<typeof photoPageSchema>;
