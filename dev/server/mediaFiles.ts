import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { MediaRemover } from '../../functions/src/core/services';

export interface MediaFiles extends MediaRemover {
  write: (key: string, jpeg: Buffer) => Promise<void>;
}

/** Stores each media key as the file `mediaDirectory/kind/uid/name`. It checks no permissions. */
export function createMediaFiles(mediaDirectory: string): MediaFiles {
  function resolveKey(key: string): string {
    const filePath = path.resolve(mediaDirectory, key);
    if (!filePath.startsWith(mediaDirectory + path.sep)) {
      throw new Error(`Media key "${key}" resolves outside mediaDirectory.`);
    }
    return filePath;
  }

  return {
    async write(key, jpeg) {
      const filePath = resolveKey(key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, jpeg);
    },
    async remove(key) {
      await rm(resolveKey(key), { force: true });
    },
    async removeByPrefix(prefix) {
      await rm(resolveKey(prefix), { force: true, recursive: true });
    },
  };
}
