import { open, type FileHandle } from 'node:fs/promises';
import type { Arena } from '../arena';
import { Refusal } from '../refusal';
import { fileNameOf, keepFile } from './files';

const MOST_BOXES = 50_000;
const BLANK = Buffer.alloc(64 * 1024);

/** Where cameras and editing programs write a location, a device, an author or a cover picture. */
const TAG_BOXES = ['udta', 'meta', 'uuid'];
/** Tags are found at the top of the file, in its index, and in each track of the index. */
const TAG_HOLDERS = ['moov', 'trak'];

interface Box {
  type: string;
  start: number;
  contentAt: number;
  end: number;
}

const damaged = (): Refusal =>
  new Refusal(400, 'damaged', 'That video is incomplete. Export it again and retry.');

/** An MP4 is a row of boxes, each starting with its length. */
async function readBox(file: FileHandle, start: number, limit: number): Promise<Box> {
  const { buffer } = await file.read(Buffer.alloc(16), 0, 16, start);
  const stated = buffer.readUInt32BE(0);
  // 1 means that a longer figure follows, and 0 means "to the end".
  const end = stated === 0 ? limit : start + (stated === 1 ? Number(buffer.readBigUInt64BE(8)) : stated);
  const contentAt = start + (stated === 1 ? 16 : 8);
  if (end < contentAt || end > limit) throw damaged();
  return { type: buffer.toString('latin1', 4, 8), start, contentAt, end };
}

/** The boxes at the top of the file, and those within any that can hold tags. */
async function listBoxes(file: FileHandle): Promise<Box[]> {
  const boxes: Box[] = [];
  async function readRow(from: number, to: number, depth: number): Promise<void> {
    for (let at = from; at < to;) {
      const box = await readBox(file, at, to);
      if (boxes.push(box) > MOST_BOXES) throw damaged();
      if (box.type === TAG_HOLDERS[depth]) await readRow(box.contentAt, box.end, depth + 1);
      at = box.end;
    }
  }
  await readRow(0, (await file.stat()).size, 0);
  return boxes;
}

/** Turns a box into padding of the same length, so that every offset in the index stays right. */
async function blankOut(file: FileHandle, { start, contentAt, end }: Box): Promise<void> {
  await file.write('free', start + 4, 'latin1');
  for (let at = contentAt; at < end; at += BLANK.length)
    await file.write(BLANK, 0, Math.min(BLANK.length, end - at), at);
}

/** Keeps a whole MP4, less its tags. The pictures and sound are not touched. */
export async function keepVideo(arena: Arena, upload: string, id: string): Promise<null> {
  const file = await open(upload, 'r+');
  try {
    const boxes = await listBoxes(file);
    if (!['moov', 'mdat'].every((needed) => boxes.some(({ type }) => type === needed))) throw damaged();
    for (const box of boxes) if (TAG_BOXES.includes(box.type)) await blankOut(file, box);
    await file.sync();
  } finally {
    await file.close();
  }
  await keepFile(arena, upload, fileNameOf(id, 'video'));
  return null;
}
