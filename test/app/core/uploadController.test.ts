import {
  discardPhoto,
  finishUploads,
  resumeUploads,
  stagePhoto,
  startUpload,
} from '../../../app/controllers/photos/uploadController';
import { registerServices } from '../../../app/services/appServices';
import { wipeMemberStorage } from '../../../app/services/memberStorage';
import { compressPhoto } from '../../../app/services/photos/compressPhoto';
import { deleteSourceCopy } from '../../../app/services/photos/photoFiles';
import { loadMemberStores, unloadMemberStores } from '../../../app/stores/createMemberStore';
import { useNetworkStore } from '../../../app/stores/networkStore';
import { useSessionStore } from '../../../app/stores/sessionStore';
import { getUploadStatus } from '../../../app/stores/uploadStore';

const mockFileKeys = new Set();

jest.mock('../../../app/services/photos/compressPhoto', () => ({
  compressPhoto: jest.fn(async () => 'file:///compressed.jpg'),
}));
jest.mock('../../../app/services/photos/photoFiles', () => ({
  savePhotoFile: async (key) => mockFileKeys.add(key),
  getPhotoFileUri: async (key) => `file:///${key}`,
  deletePhotoFile: async (key) => mockFileKeys.delete(key),
  deleteSourceCopy: jest.fn(),
}));

let media, storedKeys, key;

/** Holds the next upload in flight. Returns a function that completes it. */
function deferUpload() {
  let completeUpload;
  const upload = new Promise((resolve) => (completeUpload = resolve));
  media.put.mockImplementationOnce(() => upload.then(() => storedKeys.add(key)));
  return completeUpload;
}

beforeEach(async () => {
  jest.useFakeTimers();
  storedKeys = new Set();
  media = {
    put: jest.fn(async (_file, mediaKey) => storedKeys.add(mediaKey)),
    remove: async (mediaKey) => storedKeys.delete(mediaKey),
  };
  registerServices({ media });
  useNetworkStore.setState({ isOnline: true });
  useSessionStore.setState({ userId: 'ana' });
  await loadMemberStores('ana');
  key = await stagePhoto('post', 'file:///original.png');
});

afterEach(async () => {
  unloadMemberStores();
  mockFileKeys.clear();
  await wipeMemberStorage('ana');
});

describe('a failed upload', () => {
  beforeEach(async () => {
    media.put.mockRejectedValueOnce(new Error('Network request failed'));
    startUpload(key);
    await jest.runAllTimersAsync();
  });

  test('keeps the file and reports the failure', () => {
    expect(getUploadStatus(key)).toBe('failed');
    expect(mockFileKeys).toContain(key);
  });

  test.each([
    ['startUpload', () => startUpload(key)],
    ['resumeUploads', () => resumeUploads()],
    ['finishUploads', () => finishUploads([key])],
  ])('is retried under the same key by %s', async (_name, retryUpload) => {
    await retryUpload();
    await jest.runAllTimersAsync();

    expect([...storedKeys]).toEqual([key]);
  });
});

test('startUpload leaves a photo queued while offline', async () => {
  useNetworkStore.setState({ isOnline: false });

  startUpload(key);
  await jest.runAllTimersAsync();

  expect(getUploadStatus(key)).toBe('queued');
});

test('resumeUploads skips ID photos', async () => {
  await stagePhoto('id', 'file:///passport.jpg');

  resumeUploads();
  await jest.runAllTimersAsync();

  expect([...storedKeys]).toEqual([key]);
});

describe('finishUploads', () => {
  test('reuses an upload that is in flight', async () => {
    startUpload(key);

    await finishUploads([key]);

    expect(media.put).toHaveBeenCalledTimes(1);
  });

  test('deletes the file after the upload', async () => {
    await finishUploads([key]);

    expect([...mockFileKeys]).toEqual([]);
  });

  test('rejects and keeps every file if one upload fails', async () => {
    const secondKey = await stagePhoto('post', 'file:///second.png');
    media.put.mockRejectedValueOnce(new Error('Network request failed'));

    await expect(finishUploads([key, secondKey])).rejects.toThrow('Network request failed');

    expect([...mockFileKeys]).toEqual([key, secondKey]);
  });

  test('rejects and keeps the file if the session ends during the upload', async () => {
    const completeUpload = deferUpload();
    const result = finishUploads([key]);

    unloadMemberStores();
    completeUpload();

    await expect(result).rejects.toThrow('unauthenticated');
    expect(mockFileKeys).toContain(key);
  });
});

describe('discardPhoto', () => {
  test('deletes the file and the status of a queued photo', async () => {
    await discardPhoto(key);

    expect([...mockFileKeys]).toEqual([]);
    expect(getUploadStatus(key)).toBeUndefined();
  });

  test('removes the object of an upload that was in flight', async () => {
    const completeUpload = deferUpload();
    startUpload(key);

    const result = discardPhoto(key);
    await jest.runAllTimersAsync();
    completeUpload();
    await result;

    expect([...storedKeys]).toEqual([]);
    expect(getUploadStatus(key)).toBeUndefined();
  });

  test('keeps an object that may be attached to a document', async () => {
    await finishUploads([key]);

    await discardPhoto(key);

    expect([...storedKeys]).toEqual([key]);
  });
});

test('staging deletes the source copy', () => {
  expect(deleteSourceCopy).toHaveBeenLastCalledWith('file:///original.png');
});

test('a failed compression deletes the source copy too', async () => {
  compressPhoto.mockRejectedValueOnce(new Error('Out of memory'));

  await expect(stagePhoto('id', 'file:///capture.jpg')).rejects.toThrow('Out of memory');
  expect(deleteSourceCopy).toHaveBeenLastCalledWith('file:///capture.jpg');
});
