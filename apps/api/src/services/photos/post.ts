import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { PHOTO_LIMITS, showMegabytes, type FrameId, type Photo } from '@arena/shared';
import { atomically, nowInstant, type Arena } from '../arena';
import { findPublicEvent } from '../events/listing';
import { withScratchFile } from '../media/files';
import { receiveUpload, type UploadTerms } from '../media/receive';
import { conflict, found } from '../refusal';
import { keepPhotoFiles, removePhotoFiles } from './files';
import { asPhoto, photoRows } from './photo-rows';

const JPEG_ONLY: UploadTerms = {
  accepts: [{ kind: 'image', types: ['image/jpeg'], bytes: PHOTO_LIMITS.bytes }],
  advice: `a JPEG of up to ${showMegabytes(PHOTO_LIMITS.bytes)}`,
};

interface Posting {
  userId: string;
  eventId: string;
  key: string;
  frameId: FrameId;
}

/** Returns the id of the photo that the key stands for: the new one, unless this is a repeat. */
async function recordOnce(
  tx: Arena,
  { userId, eventId, key: uploadKey, frameId }: Posting,
  file: { id: string; width: number; height: number },
): Promise<string> {
  const { db } = tx;
  // One person's uploads take turns, so that neither the key nor the count is checked against a stale answer.
  await db.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  // A repeat may change the frame but never the picture, which an editor may already have approved.
  const earlier = await db
    .updateTable('photos')
    .set({ frameId })
    .where((eb) => eb.and({ userId, uploadKey }))
    .returning('id')
    .executeTakeFirst();
  if (earlier) return earlier.id;

  const posted = await db
    .selectFrom('photos')
    .select('id')
    .where((eb) => eb.and({ userId, eventId }))
    .execute();
  if (posted.length >= PHOTO_LIMITS.perEvent) {
    const limit = `You can post ${PHOTO_LIMITS.perEvent} photos for each event.`;
    throw conflict('too_many_photos', `${limit} Delete one of yours to post another.`);
  }
  const now = nowInstant(tx);
  await db
    .insertInto('photos')
    .values({ ...file, userId, eventId, uploadKey, frameId, createdAt: now, stateAt: now })
    .execute();
  return file.id;
}

export async function addPhoto(
  arena: Arena,
  posting: Posting,
  source: Readable,
  declaredBytes?: number,
): Promise<Photo> {
  if ((await findPublicEvent(arena, posting.eventId)).status === 'cancelled')
    throw conflict('event_cancelled', 'This event has been cancelled, so its wall is closed.');

  const id = randomUUID();
  let keptId: string | undefined;
  try {
    const size = await withScratchFile(arena, async (upload) => {
      await receiveUpload(source, upload, JPEG_ONLY, declaredBytes);
      return keepPhotoFiles(arena, upload, id);
    });
    keptId = await atomically(arena, (tx) => recordOnce(tx, posting, { id, ...size }));
  } finally {
    if (keptId !== id) await removePhotoFiles(arena, id);
  }
  const row = await photoRows(arena).where('photos.id', '=', keptId).executeTakeFirst();
  return asPhoto(found(row, 'photo'), posting.userId);
}
