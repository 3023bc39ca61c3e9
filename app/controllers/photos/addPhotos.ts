import type { MediaKind } from '../../../domain/media';
import { i18n } from '../../locales/i18n';
import { pickPhotos } from '../../services/photos/pickPhotos';
import { showErrorToast, showToast } from '../../services/toastService';
import { stagePhoto, startUpload } from './uploadController';

/** Lets the member pick up to `maxCount` photos, starts their uploads and returns their keys. */
export async function addPhotos(kind: MediaKind, maxCount: number): Promise<string[]> {
  const uris = await pickPhotos(maxCount).catch(() => {
    showErrorToast(i18n.t('photos.unreadable'));
    return [];
  });
  // Some Android pickers ignore the selection limit.
  if (uris.length > maxCount) showToast(i18n.t('photos.tooMany', { count: maxCount }));

  const keys: string[] = [];
  // One at a time, because each decoded photo can take tens of megabytes.
  for (const uri of uris.slice(0, maxCount)) {
    try {
      keys.push(await stagePhoto(kind, uri));
    } catch {
      showErrorToast(i18n.t('photos.unreadable'));
    }
  }
  keys.forEach(startUpload);
  return keys;
}
