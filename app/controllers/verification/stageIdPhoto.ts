import { File } from 'expo-file-system';

import { stagePhoto } from '../photos/uploadController';

/** Stages a camera capture, and deletes the full-size original that the camera left in the cache. */
export async function stageIdPhoto(captureUri: string): Promise<string> {
  try {
    return await stagePhoto('id', captureUri);
  } finally {
    // A browser returns a data URI, which has no file.
    if (captureUri.startsWith('file:')) new File(captureUri).delete();
  }
}
