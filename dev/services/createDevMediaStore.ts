import Constants from 'expo-constants';
import type { Auth } from 'firebase/auth';
import { Platform } from 'react-native';

import type { MediaStore } from '../../app/services/MediaStore';
import { deviceMediaStore } from './deviceMediaStore';
import { createSharedMediaStore } from './sharedMediaStore';
import { getStackUrl } from './stack';
import { uploadFile } from './uploadFile';

/** Returns the shared store, or the phone's own after `npm run dev -- --device-media`. */
export function createDevMediaStore(auth: Auth): MediaStore {
  if (Platform.OS !== 'web' && Constants.expoConfig?.extra?.usesDeviceMedia) {
    return deviceMediaStore;
  }
  return createSharedMediaStore({
    devServerUrl: getStackUrl('devServer'),
    getIdToken: async () => auth.currentUser?.getIdToken(),
    uploadFile,
  });
}
