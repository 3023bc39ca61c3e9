import sharp from 'sharp';

import { fillTransparency } from '../../../app/services/photos/fillTransparency.android';
import { renderImage } from '../../../app/services/photos/renderImage';
import { files } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('../../../app/services/photos/renderImage');

const BLUE = [0, 0, 255];
const OPAQUE_BLUE = [...BLUE, 255];

/** Stands in for a native bitmap. */
function createImage(png, width) {
  async function saveAsync() {
    files.set('file:///cache/saved.png', png);
    return { uri: 'file:///cache/saved.png' };
  }
  return { png, width, height: 1, saveAsync, release() {} };
}

async function createImageOfPixels(...pixels) {
  const raw = { width: pixels.length, height: 1, channels: 4 };
  return createImage(await sharp(Buffer.from(pixels.flat()), { raw }).png().toBuffer(), raw.width);
}

beforeEach(() => {
  renderImage.mockImplementation(async (source) =>
    typeof source === 'string' ? createImage(files.get(source)) : source,
  );
});

test.each([
  { pixel: [0, 0, 0, 0], expected: [255, 255, 255] },
  { pixel: [255, 0, 0, 128], expected: [255, 127, 127] },
])('on Android, the pixel $pixel becomes $expected', async ({ pixel, expected }) => {
  const { png } = await fillTransparency(await createImageOfPixels(OPAQUE_BLUE, pixel));

  expect([...(await sharp(png).raw().toBuffer())]).toEqual([...BLUE, ...expected]);
});

test('an opaque image is returned unchanged', async () => {
  const image = await createImageOfPixels(OPAQUE_BLUE);

  expect(await fillTransparency(image)).toBe(image);
});

test('no temporary file is left', async () => {
  await fillTransparency(await createImageOfPixels([0, 0, 0, 0]));

  expect([...files.keys()]).toEqual([]);
});
