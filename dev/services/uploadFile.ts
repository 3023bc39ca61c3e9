import { File } from 'expo-file-system';

import type { FileUpload } from './sharedMediaStore';

export async function uploadFile({ fileUri, url, headers, onProgress }: FileUpload): Promise<void> {
  const { status } = await new File(fileUri).upload(url, {
    httpMethod: 'PUT',
    headers,
    // An iOS background session waits for connectivity instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
  if (status >= 400) throw new Error(`${url} responded with status ${status}.`);
}
