import { omitKey } from '../utils/omitKey';
import { createMemberStore } from './createMemberStore';

export type UploadStatus = 'queued' | 'uploading' | 'failed' | 'uploaded';

interface UploadState {
  /** By media key, every photo that has a local file and is not yet attached to a document. */
  statuses: Record<string, UploadStatus>;
  /** By media key, the fraction that has been sent. */
  progress: Record<string, number>;
}

export const useUploadStore = createMemberStore<UploadState>(
  'uploads',
  { statuses: {}, progress: {} },
  { partialize: ({ statuses }) => ({ statuses }) },
);

export function getUploadStatus(key: string): UploadStatus | undefined {
  return useUploadStore.getState().statuses[key];
}

export function listStagedKeys(): string[] {
  return Object.keys(useUploadStore.getState().statuses);
}

export function setUploadStatus(key: string, status: UploadStatus): void {
  useUploadStore.setState(({ statuses, progress }) => ({
    statuses: { ...statuses, [key]: status },
    progress: omitKey(progress, key),
  }));
}

export function setUploadProgress(key: string, fraction: number): void {
  useUploadStore.setState(({ progress }) => ({ progress: { ...progress, [key]: fraction } }));
}

export function deleteUpload(key: string): void {
  useUploadStore.setState(({ statuses }) => ({ statuses: omitKey(statuses, key) }));
}
