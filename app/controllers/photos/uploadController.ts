import { randomUUID } from 'expo-crypto';

import { OperationError } from '../../../domain/errors';
import { buildMediaKey, parseMediaKey, type MediaKind } from '../../../domain/media';
import { getServices } from '../../services/appServices';
import { getStorageOwner } from '../../services/memberStorage';
import { compressPhoto } from '../../services/photos/compressPhoto';
import {
  deletePhotoFile,
  deleteSourceCopy,
  getPhotoFileUri,
  savePhotoFile,
} from '../../services/photos/photoFiles';
import { useNetworkStore } from '../../stores/networkStore';
import { requireUserId } from '../../stores/sessionStore';
import {
  deleteUpload,
  getUploadStatus,
  listStagedKeys,
  setUploadProgress,
  setUploadStatus,
} from '../../stores/uploadStore';

const uploadsInFlight = new Map<string, Promise<void>>();

/** Compresses the photo into a local file and returns its media key. It does not upload. */
export async function stagePhoto(kind: MediaKind, sourceUri: string): Promise<string> {
  const key = buildMediaKey(kind, requireUserId(), randomUUID());
  const jpegUri = await compressPhoto(sourceUri).finally(() => deleteSourceCopy(sourceUri));
  await savePhotoFile(key, jpegUri);
  setUploadStatus(key, 'queued');
  return key;
}

/** Starts or retries an upload in the background. Its status reports a failure. */
export function startUpload(key: string): void {
  if (useNetworkStore.getState().isOnline) uploadPhoto(key).catch(() => undefined);
}

/** ID photos are skipped: they leave the device only when the member submits them. */
export function resumeUploads(): void {
  listStagedKeys()
    .filter((key) => parseMediaKey(key)?.kind !== 'id')
    .forEach(startUpload);
}

/**
 * Await this before sending `keys` to the server. It rejects, and keeps the files, if an upload
 * fails. Keys that are not staged are already in the store and are ignored.
 */
export async function finishUploads(keys: string[]): Promise<void> {
  const userId = getStorageOwner();
  await Promise.all(keys.map(uploadPhoto));
  // After an expired sign-in, the persisted statuses still refer to the files.
  if (getStorageOwner() !== userId) throw new OperationError('unauthenticated');
  await Promise.all(keys.map(unstagePhoto));
}

/** Deletes a staged photo. A key that may be attached to a document is left to the server. */
export async function discardPhoto(key: string): Promise<void> {
  const status = getUploadStatus(key);
  if (!status) return;
  // The status is deleted first, so that a restart cannot resume the upload.
  deleteUpload(key);
  await Promise.allSettled([uploadsInFlight.get(key)]);
  await deletePhotoFile(key);
  // If this fails, the object stays unreferenced until the account is erased.
  if (status !== 'queued') await Promise.allSettled([getServices().media?.remove(key)]);
}

async function unstagePhoto(key: string): Promise<void> {
  deleteUpload(key);
  await deletePhotoFile(key);
}

async function uploadPhoto(key: string): Promise<void> {
  const status = getUploadStatus(key);
  if (!status || status === 'uploaded') return;
  const upload =
    uploadsInFlight.get(key) ?? sendPhotoFile(key).finally(() => uploadsInFlight.delete(key));
  uploadsInFlight.set(key, upload);
  await upload;
}

async function sendPhotoFile(key: string): Promise<void> {
  const { media } = getServices();
  if (!media) throw new OperationError('mediaUnsupported');

  setUploadStatus(key, 'uploading');
  let isUploaded = false;
  try {
    const uri = await getPhotoFileUri(key);
    await media.put({ uri }, key, (fraction) => setUploadProgress(key, fraction));
    isUploaded = true;
  } finally {
    // The status is gone if the session ended during the upload.
    if (getUploadStatus(key)) setUploadStatus(key, isUploaded ? 'uploaded' : 'failed');
  }
}
