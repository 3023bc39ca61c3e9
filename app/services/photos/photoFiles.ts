import { Directory, File, Paths } from 'expo-file-system';

// The document directory is used because the system may clear the cache directory at any time.
const getPhotoDirectory = () => new Directory(Paths.document, 'staged-photos');
const getPhotoFile = (key: string) =>
  new File(getPhotoDirectory(), `${key.replaceAll('/', '_')}.jpg`);

export async function savePhotoFile(key: string, sourceUri: string): Promise<void> {
  getPhotoDirectory().create({ idempotent: true });
  await new File(sourceUri).move(getPhotoFile(key));
}

export function getPhotoFileUri(key: string): Promise<string> {
  return Promise.resolve(getPhotoFile(key).uri);
}

export function deletePhotoFile(key: string): Promise<void> {
  const file = getPhotoFile(key);
  if (file.exists) file.delete();
  return Promise.resolve();
}
