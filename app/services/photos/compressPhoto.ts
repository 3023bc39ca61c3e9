import { SaveFormat } from 'expo-image-manipulator';

import { PHOTO_MAX_PIXELS } from '../../../domain/limits';
import { fillTransparency } from './fillTransparency';
import { renderImage } from './renderImage';

/** At this quality even 1,600 × 1,600 pixels of noise stay under the 5 MB upload limit. */
const JPEG_QUALITY = 0.8;

/** Returns the URI of an upright JPEG. Re-encoding drops EXIF data, the location included. */
export async function compressPhoto(uri: string): Promise<string> {
  const original = await renderImage(uri);
  const scale = Math.min(1, PHOTO_MAX_PIXELS / Math.max(original.width, original.height));
  const size = {
    width: Math.max(1, Math.round(original.width * scale)),
    height: Math.max(1, Math.round(original.height * scale)),
  };

  const resized = await renderImage(original, (context) => context.resize(size));
  const opaque = await fillTransparency(resized);
  const jpeg = await opaque.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const image of new Set([original, resized, opaque])) image.release();
  return jpeg.uri;
}
