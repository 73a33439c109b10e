import { z } from 'zod';
import { done, endpoint } from '../core/endpoint';

export type MediaKind = 'image' | 'video';

const MB = 1024 * 1024;

export const MEDIA_LIMITS = {
  bytes: { image: 15 * MB, video: 200 * MB },
  pixels: 50_000_000,
  /** A stored picture's longer side. */
  sidePixels: 2400,
} as const;

export const MEDIA_TYPES: Record<MediaKind, string[]> = {
  image: ['image/jpeg', 'image/png', 'image/webp'],
  video: ['video/mp4', 'video/x-m4v'],
};

export const showMegabytes = (bytes: number): string => `${Math.round(bytes / MB)} MB`;

export const MEDIA_RULES: Record<MediaKind, string> = {
  image: `JPEG, PNG or WebP, up to ${showMegabytes(MEDIA_LIMITS.bytes.image)} and ${MEDIA_LIMITS.pixels / 1e6} megapixels`,
  video: `MP4 (H.264), up to ${showMegabytes(MEDIA_LIMITS.bytes.video)}`,
};

/** The only widths that are made, so that a crowd's many screen sizes share a few files. */
export const PICTURE_WIDTHS = [160, 320, 640, 960, 1280, 1920] as const;

/** The narrowest that is wide enough, or undefined for the stored size. */
export const snapWidth = (wanted: number): number | undefined =>
  PICTURE_WIDTHS.find((width) => width >= wanted);

/** POST the file's bytes as the body. */
export const UPLOAD_PATH = '/api/staff/media';

export const storedMediaSchema = z.object({ url: z.string(), kind: z.enum(['image', 'video']) });
export type StoredMedia = z.output<typeof storedMediaSchema>;

export const allowMediaPreviews = endpoint({
  method: 'POST',
  path: '/api/staff/media/previews',
  summary: "Set a cookie that lets this browser show files that fans cannot fetch yet, while it's signed in",
  access: 'editor',
  response: done,
});
