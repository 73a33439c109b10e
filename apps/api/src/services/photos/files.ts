import { rm } from 'node:fs/promises';
import path from 'node:path';
import { PHOTO_FILES_PATH, PHOTO_LIMITS } from '@arena/shared';
import sharp from 'sharp';
import type { Arena } from '../arena';
import { mediaFolder } from '../media/files';
import { ENCODING, redraw, writeWhole } from '../media/pictures';

export type PhotoSize = 'full' | 'small';

export const photoAddress = (id: string): string => `${PHOTO_FILES_PATH}/${id}`;

/** Within the media folder, so that a backup holds it. */
export const photoFileName = (id: string, size: PhotoSize): string =>
  `photos/${id}${size === 'small' ? '-small.webp' : '.jpg'}`;

/** Both sizes are made now, so that no later request can write a copy of a photo that has just been deleted. */
export async function keepPhotoFiles(
  arena: Arena,
  upload: string,
  id: string,
): Promise<{ width: number; height: number }> {
  const { sidePixels, smallSidePixels } = PHOTO_LIMITS;
  const { data, info } = await redraw(upload, sidePixels, (picture) => picture.jpeg());
  const small = await sharp(data)
    .resize(smallSidePixels, smallSidePixels, { fit: 'inside', withoutEnlargement: true })
    .webp(ENCODING)
    .toBuffer();
  await writeWhole(arena, photoFileName(id, 'full'), data);
  await writeWhole(arena, photoFileName(id, 'small'), small);
  return { width: info.width, height: info.height };
}

export async function removePhotoFiles(arena: Arena, id: string): Promise<void> {
  for (const size of ['full', 'small'] as const)
    await rm(path.join(mediaFolder(arena), photoFileName(id, size)), { force: true });
}
