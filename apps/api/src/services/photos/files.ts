import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Arena } from '../arena';
import { mediaFolder } from '../media/files';

export type PhotoSize = 'full' | 'small';

/** Within the media folder, so that a backup holds it. */
export const photoFileName = (id: string, size: PhotoSize): string =>
  `photos/${id}${size === 'small' ? '-small.webp' : '.jpg'}`;

export async function removePhotoFiles(arena: Arena, id: string): Promise<void> {
  for (const size of ['full', 'small'] as const)
    await rm(path.join(mediaFolder(arena), photoFileName(id, size)), { force: true });
}
