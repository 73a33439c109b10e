import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { PICTURE_WIDTHS, type MediaKind } from '@arena/shared';
import type { Arena } from '../arena';

export const mediaFolder = (arena: Arena): string => path.join(arena.settings.ARENA_DATA_DIR, 'media');
export const scratchFolder = (arena: Arena): string => path.join(mediaFolder(arena), 'incoming');

export const fileNameOf = (id: string, kind: MediaKind, width?: number): string =>
  kind === 'video' ? `${id}.mp4` : `${id}${width ? `-${width}` : ''}.webp`;

/** Lends a path that is cleared afterwards. It is on the media folder's disk, so a rename from it is atomic. */
export async function withScratchFile<T>(arena: Arena, work: (file: string) => Promise<T>): Promise<T> {
  await mkdir(scratchFolder(arena), { recursive: true });
  const file = path.join(scratchFolder(arena), randomUUID());
  try {
    return await work(file);
  } finally {
    await rm(file, { force: true });
  }
}

export async function keepFile(arena: Arena, scratchFile: string, name: string): Promise<void> {
  const file = path.join(mediaFolder(arena), name);
  await mkdir(path.dirname(file), { recursive: true });
  await rename(scratchFile, file);
}

export async function removeFiles(arena: Arena, id: string, kind: MediaKind): Promise<void> {
  for (const width of [...PICTURE_WIDTHS, undefined])
    await rm(path.join(mediaFolder(arena), fileNameOf(id, kind, width)), { force: true });
}
