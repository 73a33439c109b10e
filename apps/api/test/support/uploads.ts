import { UPLOAD_PATH } from '@arena/shared';
import sharp from 'sharp';
import { GOAL_REPLAY_MP4 } from '../../src/demo/clips/goal-replay';
import type { Person } from './harness';

/** Its encoder's tag is already blank, so it is stored byte for byte. */
export const CLIP = Buffer.from(GOAL_REPLAY_MP4, 'base64');
const tagAt = CLIP.indexOf('udta') - 4;
CLIP.fill(0, tagAt + 8, tagAt + CLIP.readUInt32BE(tagAt)).write('free', tagAt + 4);

export const plainPicture = (width = 800, height = 400) =>
  sharp({ create: { width, height, channels: 3, background: '#c33' } });

/** Returns the file's address. */
export async function upload(editor: Person, file?: Buffer, type = 'application/octet-stream') {
  const data = file ?? (await plainPicture().png().toBuffer());
  const stored = await editor.send<{ url: string }>({
    method: 'POST',
    url: UPLOAD_PATH,
    data,
    headers: { 'content-type': type },
  });
  return stored.url;
}
