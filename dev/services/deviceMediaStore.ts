import { File, Paths } from 'expo-file-system';

import type { MediaStore } from '../../app/services/MediaStore';

function getFile(key: string): File {
  return new File(Paths.document, 'media', key);
}

/** Keeps media on the phone's own file system. Other devices and the server cannot reach it. */
export const deviceMediaStore: MediaStore = {
  async put(file, key, onProgress) {
    const destination = getFile(key);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(file.uri).copy(destination, { overwrite: true });
    onProgress?.(1);
    return destination.uri;
  },
  get(key) {
    return Promise.resolve(getFile(key).uri);
  },
  remove(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};
