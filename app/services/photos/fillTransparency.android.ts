import UPNG from '@pdf-lib/upng';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { renderImage } from './renderImage';

const SAMPLE_SIZE = { width: 128, height: 128 };
const BYTES_PER_PIXEL = 4;
const ALPHA_OFFSET = 3;
const MAX_CHANNEL_VALUE = 255;
const LOSSLESS_COLOR_COUNT = 0;

/** Android encodes transparent pixels as black, and the library has no native fill there. */
export async function fillTransparency(image: ImageRef): Promise<ImageRef> {
  if (!(await hasTransparency(image))) return image;

  const pixels = await readPixels(image);
  blendOntoWhite(pixels);
  const png = UPNG.encode([pixels.buffer], image.width, image.height, LOSSLESS_COLOR_COUNT);
  const file = new File(Paths.cache, `${randomUUID()}.png`);
  file.write(new Uint8Array(png));
  return renderImage(file.uri).finally(() => file.delete());
}

/** Checks a small sample, because decoding a whole photo in JavaScript takes seconds. */
async function hasTransparency(image: ImageRef): Promise<boolean> {
  const sample = await renderImage(image, (context) => context.resize(SAMPLE_SIZE));
  const pixels = await readPixels(sample).finally(() => sample.release());
  return pixels.some(
    (value, index) => index % BYTES_PER_PIXEL === ALPHA_OFFSET && value < MAX_CHANNEL_VALUE,
  );
}

/** Returns the image's RGBA bytes. */
async function readPixels(image: ImageRef) {
  const file = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
  const png = await file.arrayBuffer().finally(() => file.delete());
  const [frame = []] = UPNG.toRGBA8(UPNG.decode(png));
  return new Uint8Array(frame);
}

function blendOntoWhite(pixels: Uint8Array): void {
  for (let start = 0; start < pixels.length; start += BYTES_PER_PIXEL) {
    const alphaIndex = start + ALPHA_OFFSET;
    const opacity = (pixels[alphaIndex] ?? 0) / MAX_CHANNEL_VALUE;
    for (let index = start; index < alphaIndex; index++) {
      pixels[index] = Math.round(
        (pixels[index] ?? 0) * opacity + MAX_CHANNEL_VALUE * (1 - opacity),
      );
    }
    pixels[alphaIndex] = MAX_CHANNEL_VALUE;
  }
}
