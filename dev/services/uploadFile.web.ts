import { fetchOk } from '../fetchOk';
import type { FileUpload } from './sharedMediaStore';

export async function uploadFile({ fileUri, url, headers, onProgress }: FileUpload): Promise<void> {
  const file = await fetchOk(fileUri);
  await fetchOk(url, { method: 'PUT', headers, body: await file.blob() });
  onProgress?.(1);
}
