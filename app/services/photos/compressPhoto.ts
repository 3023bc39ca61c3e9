import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { PHOTO_MAX_PIXELS } from '../../../domain/limits';
import { fillTransparency } from './fillTransparency';

/** At this quality even 1,600 × 1,600 pixels of noise stay under the 5 MB upload limit. */
const JPEG_QUALITY = 0.8;

/** Returns the URI of an upright JPEG. Re-encoding drops EXIF data, the location included. */
export async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const scale = Math.min(1, PHOTO_MAX_PIXELS / Math.max(original.width, original.height));
  const size = {
    width: Math.max(1, Math.round(original.width * scale)),
    height: Math.max(1, Math.round(original.height * scale)),
  };

  const resized = await fillTransparency(context.resize(size), size).renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Decoded bitmaps are native memory, which the garbage collector frees too late.
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return jpeg.uri;
}
