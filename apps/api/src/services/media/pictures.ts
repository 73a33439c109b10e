import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MEDIA_LIMITS, snapWidth } from '@arena/shared';
import sharp from 'sharp';
import { oncePerArena, type Arena } from '../arena';
import { Refusal } from '../refusal';
import { fileNameOf, keepFile, mediaFolder, withScratchFile } from './files';

// Each result is kept on disk, so libvips' own cache would only hold memory and open files.
sharp.cache(false);

const ENCODING = { quality: 80, effort: 2 };

const unreadable = (): never => {
  throw new Refusal(400, 'damaged', 'That picture could not be read. Save it again and retry.');
};

const writeWhole = (arena: Arena, name: string, bytes: Buffer): Promise<void> =>
  withScratchFile(arena, async (file) => {
    await writeFile(file, bytes, { flush: true });
    await keepFile(arena, file, name);
  });

/** Draws the picture afresh: upright, no larger than needed, and with no metadata. Returns its width. */
export async function keepPicture(arena: Arena, upload: string, id: string): Promise<number> {
  const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata().catch(unreadable);
  if (width * height > MEDIA_LIMITS.pixels) {
    const limit = `${MEDIA_LIMITS.pixels / 1e6} megapixels`;
    throw new Refusal(413, 'too_large', `That picture is ${width} by ${height}. The limit is ${limit}.`);
  }
  const { data, info } = await sharp(upload)
    .autoOrient()
    .resize(MEDIA_LIMITS.sidePixels, MEDIA_LIMITS.sidePixels, { fit: 'inside', withoutEnlargement: true })
    .webp(ENCODING)
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  await writeWhole(arena, fileNameOf(id, 'image'), data);
  return info.width;
}

const resizesUnderWay = oncePerArena(() => new Map<string, Promise<void>>());

/** The name of the file nearest to `wanted` pixels wide. It is made once, however many ask together. */
export async function pictureAtWidth(
  arena: Arena,
  picture: { id: string; width: number },
  wanted: number,
): Promise<string> {
  const stored = fileNameOf(picture.id, 'image');
  const width = snapWidth(wanted);
  if (!width || width >= picture.width) return stored;
  const name = fileNameOf(picture.id, 'image', width);
  if (existsSync(path.join(mediaFolder(arena), name))) return name;

  const underWay = resizesUnderWay(arena);
  if (!underWay.has(name)) {
    const resizing = sharp(path.join(mediaFolder(arena), stored))
      .resize(width)
      .webp(ENCODING)
      .toBuffer()
      .then((bytes) => writeWhole(arena, name, bytes))
      .finally(() => underWay.delete(name));
    underWay.set(name, resizing);
  }
  await underWay.get(name);
  return name;
}
