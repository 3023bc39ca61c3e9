import type { MediaStore } from '../../app/services/MediaStore';
import { parseMediaKey } from '../../domain/media';
import { fetchJson, fetchOk } from '../fetchOk';

export interface FileUpload {
  fileUri: string;
  url: string;
  headers: Record<string, string>;
  onProgress?: (fraction: number) => void;
}

interface SharedMediaStoreOptions {
  devServerUrl: string;
  getIdToken: () => Promise<string | undefined>;
  uploadFile: (upload: FileUpload) => Promise<void>;
}

/** Keeps media on the dev machine's disk, where every browser, phone and function finds it. */
export function createSharedMediaStore(options: SharedMediaStoreOptions): MediaStore {
  const getUrl = (key: string) => `${options.devServerUrl}/media/${key}`;
  const getHeaders = async () => ({
    Authorization: `Bearer ${(await options.getIdToken()) ?? ''}`,
  });

  return {
    async put(file, key, onProgress) {
      const url = getUrl(key);
      await options.uploadFile({ fileUri: file.uri, url, headers: await getHeaders(), onProgress });
      return url;
    },
    async get(key) {
      if (parseMediaKey(key)?.kind !== 'id') return getUrl(key);
      const { grant } = await fetchJson<{ grant: string }>(`${getUrl(key)}/grants`, {
        method: 'POST',
        headers: await getHeaders(),
      });
      return `${getUrl(key)}?grant=${grant}`;
    },
    async remove(key) {
      await fetchOk(getUrl(key), { method: 'DELETE', headers: await getHeaders() });
    },
  };
}
