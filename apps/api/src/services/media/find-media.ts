import { sql } from 'kysely';
import { findSession } from '../accounts/sessions';
import type { Arena } from '../arena';
import { found, notFound } from '../refusal';
import { briefCache } from '../watching';
import { fileNameOf, mediaAddressOf, mediaFolder } from './files';
import { pictureAtWidth } from './pictures';
import { mediaUses } from './uses';

// The moment is cached, and not the verdict, so a release is exact.
const readMedia = briefCache(5000, async (arena, id) => {
  const publicFrom = sql<string | null>`(
    select min(public_from) from ${mediaUses} where strpos(mentions, ${mediaAddressOf(id)}) > 0
  )`;
  const row = await arena.db
    .selectFrom('media')
    .select(['id', 'kind', 'width', publicFrom.as('publicFrom')])
    .where('id', '=', id)
    .executeTakeFirst();
  return found(row, 'file');
});

export interface MediaFile {
  folder: string;
  name: string;
  isPublic: boolean;
}

/** To anyone but an editor, a file that is not public yet does not exist. */
export async function findMedia(
  arena: Arena,
  { id, wantedWidth, token }: { id: string; wantedWidth?: number; token?: string },
): Promise<MediaFile> {
  const { kind, width, publicFrom } = await readMedia(arena, id);
  const isPublic = publicFrom !== null && Date.parse(publicFrom) <= arena.clock.now();
  if (!isPublic && (!token || (await findSession(arena, token))?.role !== 'editor')) throw notFound('file');
  const name =
    width && wantedWidth ? await pictureAtWidth(arena, { id, width }, wantedWidth) : fileNameOf(id, kind);
  return { folder: mediaFolder(arena), name, isPublic };
}
