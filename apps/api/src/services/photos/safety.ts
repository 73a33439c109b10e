import { PHOTO_LIMITS, type PhotoBlock, type ReportReason } from '@arena/shared';
import { nowInstant, type Arena } from '../arena';
import { conflict, found } from '../refusal';
import { photoAddress } from './files';
import { photoRows } from './photo-rows';

/** Who posted a photo that is on a wall, provided that it is not the caller's own. */
async function posterOf(arena: Arena, photoId: string, callerId: string): Promise<string> {
  const photo = await photoRows(arena)
    .where('photos.id', '=', photoId)
    .where('state', '=', 'approved')
    .executeTakeFirst();
  const posterId = found(photo?.userId, 'photo');
  if (posterId === callerId) throw conflict('own_photo', 'This photo is yours. You can delete it instead.');
  return posterId;
}

/** One report each. Reports never take a photo down by themselves, or a few friends could clear the wall. */
export async function addReport(
  arena: Arena,
  userId: string,
  photoId: string,
  reason: ReportReason,
): Promise<void> {
  await posterOf(arena, photoId, userId);
  await arena.db
    .insertInto('photoReports')
    .values({ photoId, userId, reason })
    .onConflict((repeat) => repeat.doNothing())
    .execute();
}

export async function addBlock(arena: Arena, userId: string, photoId: string): Promise<void> {
  const blockedId = await posterOf(arena, photoId, userId);
  if ((await readBlocks(arena, userId)).length >= PHOTO_LIMITS.blocks)
    throw conflict('too_many_blocks', `You can block ${PHOTO_LIMITS.blocks} people. Unblock someone first.`);
  await arena.db
    .insertInto('photoBlocks')
    .values({ userId, blockedId, photoId, createdAt: nowInstant(arena) })
    .onConflict((repeat) => repeat.doNothing())
    .execute();
}

export async function readBlocks({ db }: Arena, userId: string): Promise<PhotoBlock[]> {
  const rows = await db
    .selectFrom('photoBlocks as b')
    .leftJoin('photos as p', (join) => join.onRef('p.id', '=', 'b.photoId').on('p.state', '=', 'approved'))
    .select(['b.id', 'b.createdAt', 'p.id as photoId'])
    .where('b.userId', '=', userId)
    .orderBy('b.createdAt', 'desc')
    .orderBy('b.id')
    .execute();
  return rows.map(({ photoId, ...block }) => ({ ...block, imageUrl: photoId && photoAddress(photoId) }));
}

export async function removeBlock({ db }: Arena, userId: string, id: string): Promise<void> {
  const block = await db
    .deleteFrom('photoBlocks')
    .where((eb) => eb.and({ id, userId }))
    .returning('id')
    .executeTakeFirst();
  found(block, 'block');
}
