import { stagePhoto } from '../../../app/controllers/photos/uploadController';
import { stageIdPhoto } from '../../../app/controllers/verification/stageIdPhoto';

const CAPTURE_URI = 'file:///cache/capture.jpg';
const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  File: function (uri) {
    return { delete: () => mockDeleteFile(uri) };
  },
}));
jest.mock('../../../app/controllers/photos/uploadController', () => ({ stagePhoto: jest.fn() }));

beforeEach(() => mockDeleteFile.mockClear());

test("deletes the camera's original after staging it", async () => {
  stagePhoto.mockResolvedValue('id/mia/key');

  expect(await stageIdPhoto(CAPTURE_URI)).toBe('id/mia/key');
  expect(mockDeleteFile).toHaveBeenCalledWith(CAPTURE_URI);
});

test("deletes the camera's original if staging fails", async () => {
  stagePhoto.mockRejectedValue(new Error('Out of memory'));

  await expect(stageIdPhoto(CAPTURE_URI)).rejects.toThrow('Out of memory');
  expect(mockDeleteFile).toHaveBeenCalledWith(CAPTURE_URI);
});
