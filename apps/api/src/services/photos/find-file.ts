import type { PhotoState } from '@arena/shared';
import { statement } from '../../data/statement';
import { findSession } from '../accounts/sessions';
import type { Arena } from '../arena';
import { batched } from '../batched';
import type { MediaFile } from '../media/find-media';
import { mediaFolder } from '../media/files';
import { found, notFound } from '../refusal';
import { photoFileName, type PhotoSize } from './files';

const selectPhotos = statement<{ id: string; userId: string; state: PhotoState; announced: boolean }>(`
  select p.id, p.user_id, p.state, e.status <> 'draft' and not e.retired as announced
  from photos p join events e on e.id = p.event_id
  where p.id = any($1::uuid[]) and p.user_id is not null`);

// Read for every request, so that a photo stops being served the moment that it is deleted or rejected.
const findPhoto = batched(async ({ db }, ids: readonly string[]) => {
  const rows = new Map((await selectPhotos(db, ids)).map((row) => [row.id, row]));
  return ids.map((id) => rows.get(id));
});

/** Anyone may fetch an approved photo, its owner one that is waiting, and only editors one that was rejected. */
export async function findPhotoFile(
  arena: Arena,
  { id, size, token }: { id: string; size: PhotoSize; token?: string },
): Promise<MediaFile> {
  const { userId, state, announced } = found(await findPhoto(arena, id), 'photo');
  const isPublic = state === 'approved' && announced;
  if (!isPublic) {
    const viewer = token ? await findSession(arena, token) : null;
    const isAllowed = viewer?.role === 'editor' || (viewer?.id === userId && state !== 'rejected');
    if (!isAllowed) throw notFound('photo');
  }
  return { folder: mediaFolder(arena), name: photoFileName(id, size), isPublic };
}
