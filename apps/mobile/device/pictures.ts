import { PHOTO_LIMITS } from '@arena/shared';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The phone's own picker needs no permission, since it hands over only the photo that is chosen. */
export async function pickFromGallery(): Promise<string | undefined> {
  return (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0]?.uri;
}

/** Any picture that the phone can read, as an upright JPEG that is small enough to post. */
export async function shrinkToJpeg(uri: string): Promise<ImageResult> {
  const editor = ImageManipulator.manipulate(uri);
  // Measured once it is upright: a picker can report the size as it was stored.
  const whole = await editor.renderAsync();
  const scale = Math.min(1, PHOTO_LIMITS.sidePixels / Math.max(whole.width, whole.height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  const shrunk = await editor
    .resize({ width: scaled(whole.width), height: scaled(whole.height) })
    .renderAsync();
  const jpeg = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  // A decoded photo is tens of megabytes, which the garbage collector would be slow to free.
  for (const held of [editor, whole, shrunk]) held.release();
  return jpeg;
}
