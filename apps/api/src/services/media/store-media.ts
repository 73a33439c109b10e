import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import type { MediaKind, StoredMedia } from '@arena/shared';
import { nowInstant, type Arena } from '../arena';
import { badField } from '../refusal';
import { removeFiles, withScratchFile } from './files';
import { keepPicture } from './pictures';
import { EDITOR_UPLOADS, receiveUpload, type UploadTerms } from './receive';
import { keepVideo } from './videos';

/** Checks and stores a file. Fans can fetch it once something public uses it: see `uses.ts`. */
export function storeMedia(
  arena: Arena,
  source: Readable,
  { terms = EDITOR_UPLOADS, declaredBytes }: { terms?: UploadTerms; declaredBytes?: number } = {},
): Promise<StoredMedia> {
  return withScratchFile(arena, async (upload) => {
    const kind = await receiveUpload(source, upload, terms, declaredBytes);
    const id = randomUUID();
    const width = await (kind === 'image' ? keepPicture : keepVideo)(arena, upload, id);
    try {
      await arena.db
        .insertInto('media')
        .values({ id, kind, width, wantedAt: nowInstant(arena) })
        .execute();
    } catch (error) {
      await removeFiles(arena, id, kind);
      throw error;
    }
    return { url: `/media/${id}`, kind };
  });
}

/** Refuses a form field that names an upload which is gone, or is of the wrong kind. Other addresses pass unvisited. */
export async function checkUpload(
  arena: Arena,
  field: string,
  address: string | null,
  kind: MediaKind,
): Promise<void> {
  if (!address?.startsWith('/media/')) return;
  const id = /^\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/.exec(address)?.[1];
  const row =
    id && (await arena.db.selectFrom('media').select('kind').where('id', '=', id).executeTakeFirst());
  if (!row) throw badField(field, 'That file is no longer here. Upload it again.');
  if (row.kind !== kind)
    throw badField(field, kind === 'video' ? 'Use a video here.' : 'Use a picture here.');
}
