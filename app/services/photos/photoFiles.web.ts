import { del, get, set } from 'idb-keyval';

export async function savePhotoFile(key: string, sourceUri: string): Promise<void> {
  const response = await fetch(sourceUri);
  await set(key, await response.blob());
}

export async function getPhotoFileUri(key: string): Promise<string> {
  const blob = await get<Blob>(key);
  if (!blob) throw new Error(`IndexedDB has no photo for key "${key}"`);
  return URL.createObjectURL(blob);
}

export function deletePhotoFile(key: string): Promise<void> {
  return del(key);
}

export function deleteSourceCopy(uri: string): void {
  URL.revokeObjectURL(uri);
}
