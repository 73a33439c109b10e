import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MEDIA_LIMITS, snapWidth } from '@arena/shared';
import pLimit from 'p-limit';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { oncePerArena, type Arena } from '../arena';
import { Refusal } from '../refusal';
import { fileNameOf, keepFile, mediaFolder, withScratchFile } from './files';

// Each result is kept on disk, so libvips' own cache would only hold memory and open files.
sharp.cache(false);

export const ENCODING = { quality: 80, effort: 2 };

const unreadable = (): never => {
  throw new Refusal(400, 'damaged', 'That picture could not be read. Save it again and retry.');
};

/** The file appears only once all of it is on the disk. */
export const writeWhole = (arena: Arena, name: string, bytes: Buffer): Promise<void> =>
  withScratchFile(arena, async (file) => {
    await writeFile(file, bytes, { flush: true });
    await keepFile(arena, file, name);
  });

// Decoding a large picture can take 200 MB. What the app sends is well under this, and does not wait.
const LARGE_PIXELS = 4_000_000;
const oneAtATime = pLimit(1);

/** The picture drawn afresh: upright, no longer than `side`, and with no metadata. */
export async function redraw(
  upload: string,
  side: number,
  encode: (picture: Sharp) => Sharp,
): Promise<{ data: Buffer; info: OutputInfo }> {
  const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata().catch(unreadable);
  if (width * height > MEDIA_LIMITS.pixels) {
    const limit = `${MEDIA_LIMITS.pixels / 1e6} megapixels`;
    throw new Refusal(413, 'too_large', `That picture is ${width} by ${height}. The limit is ${limit}.`);
  }
  const picture = sharp(upload).autoOrient().resize(side, side, { fit: 'inside', withoutEnlargement: true });
  const draw = () => encode(picture).toBuffer({ resolveWithObject: true }).catch(unreadable);
  return width * height > LARGE_PIXELS ? oneAtATime(draw) : draw();
}

/** Returns the stored picture's width. */
export async function keepPicture(arena: Arena, upload: string, id: string): Promise<number> {
  const { data, info } = await redraw(upload, MEDIA_LIMITS.sidePixels, (picture) => picture.webp(ENCODING));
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
