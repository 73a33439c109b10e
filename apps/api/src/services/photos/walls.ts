import type { Bookmark, PhotoPage } from '@arena/shared';
import { sql } from 'kysely';
import type { Arena } from '../arena';
import { readEvent } from '../events/listing';
import { briefCache } from '../watching';
import { asPhoto, pageAfter, photoRows } from './photo-rows';

const GUEST_CACHE_MS = 3000;

const notHiddenFrom = (viewerId: string) => sql<boolean>`
  photos.id not in (select photo_id from photo_reports where user_id = ${viewerId})
  and photos.user_id not in (select blocked_id from photo_blocks where user_id = ${viewerId})`;

/** In order of approval, so that a photo which waited a long time still has its turn at the top. */
export async function readWall(
  arena: Arena,
  eventId: string,
  viewerId: string | null,
  after: Partial<Bookmark>,
): Promise<PhotoPage> {
  await readEvent(arena, eventId);
  const approved = photoRows(arena).where('photos.eventId', '=', eventId).where('state', '=', 'approved');
  const shown = viewerId ? approved.where(notHiddenFrom(viewerId)) : approved;
  const { rows, next } = await pageAfter(shown, after, 'stateAt', 'desc');
  return { photos: rows.map((row) => asPhoto(row, viewerId)), next };
}

export const guestWall = briefCache(GUEST_CACHE_MS, (arena, eventId) => readWall(arena, eventId, null, {}));

/** Guests share the first page. */
export const readGuestWall = (arena: Arena, eventId: string, after: Partial<Bookmark>): Promise<PhotoPage> =>
  after.at ? readWall(arena, eventId, null, after) : guestWall(arena, eventId);

export async function readOwnPhotos(
  arena: Arena,
  userId: string,
  after: Partial<Bookmark>,
): Promise<PhotoPage> {
  const own = photoRows(arena).where('photos.userId', '=', userId);
  const { rows, next } = await pageAfter(own, after, 'createdAt', 'desc');
  return { photos: rows.map((row) => asPhoto(row, userId)), next };
}
