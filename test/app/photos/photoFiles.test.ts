import { deleteSourceCopy, savePhotoFile } from '../../../app/services/photos/photoFiles';
import { buildPhotoKey } from '../support/fixtures';
import { files } from './fakeFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));

beforeEach(() => files.clear());

test.each([
  ['post', 'file:///document/'],
  ['id', 'file:///cache/'],
])('a staged %s photo is kept under %s', async (kind, expectedPrefix) => {
  files.set('file:///compressed.jpg', 'jpeg');

  await savePhotoFile(buildPhotoKey(kind, 'ana'), 'file:///compressed.jpg');

  expect([...files.keys()]).toEqual([expect.stringContaining(expectedPrefix)]);
});

test.each([
  ['file:///cache/ImagePicker/beach.jpg', false],
  ['file:///library/beach.jpg', true],
])('after deleteSourceCopy, the existence of %s is %s', (uri, expected) => {
  files.set(uri, 'jpeg');

  deleteSourceCopy(uri);

  expect(files.has(uri)).toBe(expected);
});
