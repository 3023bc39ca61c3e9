import { File, Paths } from 'expo-file-system';

import { parseMediaKey } from '../../../domain/media';

export async function savePhotoFile(key: string, sourceUri: string): Promise<void> {
  const file = getPhotoFile(key);
  file.parentDirectory.create({ idempotent: true });
  await new File(sourceUri).move(file);
}

export function getPhotoFileUri(key: string): Promise<string> {
  return Promise.resolve(getPhotoFile(key).uri);
}

export function deletePhotoFile(key: string): Promise<void> {
  deleteIfPresent(getPhotoFile(key));
  return Promise.resolve();
}

/** Deletes the copy that the picker or the camera left in the cache, which has all its EXIF data. */
export function deleteSourceCopy(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
}

/** The system may clear the cache directory, but only that one keeps an ID out of iOS backups. */
function getPhotoFile(key: string): File {
  const root = parseMediaKey(key)?.kind === 'id' ? Paths.cache : Paths.document;
  return new File(root, 'staged-photos', `${key.replaceAll('/', '_')}.jpg`);
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}
