import type { ImageRef } from 'expo-image-manipulator';

/** JPEG has no alpha channel. iOS already encodes transparent pixels as white. */
export function fillTransparency(image: ImageRef): Promise<ImageRef> {
  return Promise.resolve(image);
}
