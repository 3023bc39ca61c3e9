import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';

import type { IdPhotoKind } from './useIdCheckForm';

/** Asks for the permission on each use, so a change in the system settings takes effect. */
export function useIdCamera() {
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [kind, setKind] = useState<IdPhotoKind>('document');
  const [status, setStatus] = useState<'closed' | 'open' | 'denied'>('closed');

  async function openCamera(photoKind: IdPhotoKind): Promise<void> {
    const { granted } = await requestPermission();
    setKind(photoKind);
    setStatus(granted ? 'open' : 'denied');
  }

  return { kind, status, openCamera, closeCamera: () => setStatus('closed') };
}
