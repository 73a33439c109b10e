import type { MediaKind } from '@arena/shared';
import { sql } from 'kysely';
import { findSession } from '../accounts/sessions';
import type { Arena } from '../arena';
import { found } from '../refusal';
import { briefCache } from '../watching';
import { fileNameOf, mediaFolder } from './files';
import { pictureAtWidth } from './pictures';
import { mediaUses } from './uses';

interface Stored {
  id: string;
  kind: MediaKind;
  width: number | null;
}

// One query serves every fan's requests. It keeps each moment, and not a verdict, so a release is exact.
const readReleases = briefCache(10_000, async (arena) => {
  const { rows } = await sql<Stored & { publicFrom: string }>`
    select m.id, m.kind, m.width, u.public_from from media m join (${mediaUses}) u on u.id = m.id::text
    where u.public_from is not null
  `.execute(arena.db);
  return new Map(rows.map((row) => [row.id, row]));
});

async function findPublic(arena: Arena, id: string): Promise<Stored | undefined> {
  const file = (await readReleases(arena, 'all')).get(id);
  return file && Date.parse(file.publicFrom) <= arena.clock.now() ? file : undefined;
}

async function findForEditor(
  arena: Arena,
  id: string,
  token: string | undefined,
): Promise<Stored | undefined> {
  if (!token || (await findSession(arena, token))?.role !== 'editor') return undefined;
  return arena.db.selectFrom('media').selectAll().where('id', '=', id).executeTakeFirst();
}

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
  const publicFile = await findPublic(arena, id);
  const { kind, width } = found(publicFile ?? (await findForEditor(arena, id, token)), 'file');
  const name =
    width && wantedWidth ? await pictureAtWidth(arena, { id, width }, wantedWidth) : fileNameOf(id, kind);
  return { folder: mediaFolder(arena), name, isPublic: publicFile !== undefined };
}
