import { open } from 'node:fs/promises';
import type { Arena } from '../arena';
import { Refusal } from '../refusal';
import { fileNameOf, keepFile } from './files';

const MOST_BOXES = 50_000;

/** An MP4 is a row of boxes, each starting with its length. A whole one has an index and data, and no box cut short. */
async function isWholeMp4(file: string): Promise<boolean> {
  const handle = await open(file);
  try {
    const { size } = await handle.stat();
    const boxes: string[] = [];
    let at = 0;
    while (at < size && boxes.length < MOST_BOXES) {
      const { buffer } = await handle.read(Buffer.alloc(16), 0, 16, at);
      const stated = buffer.readUInt32BE(0);
      // 1 means that a longer figure follows, and 0 means "to the end".
      const length = stated === 1 ? Number(buffer.readBigUInt64BE(8)) : stated || size - at;
      if (length < 8) return false;
      boxes.push(buffer.toString('latin1', 4, 8));
      at += length;
    }
    return at === size && boxes.includes('moov') && boxes.includes('mdat');
  } finally {
    await handle.close();
  }
}

export async function keepVideo(arena: Arena, upload: string, id: string): Promise<null> {
  if (!(await isWholeMp4(upload)))
    throw new Refusal(400, 'damaged', 'That video is incomplete. Export it again and retry.');
  await keepFile(arena, upload, fileNameOf(id, 'video'));
  return null;
}
