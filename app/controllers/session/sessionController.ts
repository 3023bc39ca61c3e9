import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { onAuthStateChanged, signInWithCustomToken } from 'firebase/auth';

import { getServices } from '../../services/appServices';
import { deleteExportedFiles } from '../../services/jsonExportService';
import { wipeMemberStorage } from '../../services/memberStorage';
import { deletePhotoFile } from '../../services/photos/photoFiles';
import { startOfflineCache } from '../../services/query/offlineCache';
import { queryClient } from '../../services/query/queryClient';
import { loadMemberStores, unloadMemberStores } from '../../stores/createMemberStore';
import { useSessionStore } from '../../stores/sessionStore';
import { listStagedKeys } from '../../stores/uploadStore';
import { resumeUploads } from '../photos/uploadController';
import { releaseDeviceToken, startPushSync } from '../push/pushController';
import { startAccountSync } from './accountSync';
import { onReconnect } from './networkController';

const LAST_USER_KEY = 'lastUserId';

let stopFunctions: (() => void)[] = [];
let lastTransition = Promise.resolve();

/**
 * Opens the last user's cached data at once, then follows Firebase Auth. Auth reports its first
 * state only after a network request, which can take a minute on a bad connection.
 */
export function startSessionTracking(): void {
  void enqueueTransition(async () => switchUser(await AsyncStorage.getItem(LAST_USER_KEY)));

  onAuthStateChanged(getServices().firebase.auth, (user) => {
    void enqueueTransition(async () => {
      const userId = user?.uid ?? null;
      if (userId === useSessionStore.getState().userId) return;
      // `signOut` has already switched the user, so a null here is an expired sign-in.
      useSessionStore.setState({ hasExpired: userId === null });
      await switchUser(userId);
    });
  });
}

export async function signInWithToken(customToken: string): Promise<void> {
  await signInWithCustomToken(getServices().firebase.auth, customToken);
}

/** Unlike an expired sign-in, this deletes the user's caches, drafts and outbox. */
export function signOut(): Promise<void> {
  return enqueueTransition(async () => {
    const { userId } = useSessionStore.getState();
    if (!userId) return;
    await releaseDeviceToken();
    const stagedKeys = listStagedKeys();
    closeSession();
    await getServices().firebase.auth.signOut();
    await Promise.allSettled([
      wipeMemberStorage(userId),
      Image.clearDiskCache(),
      ...stagedKeys.map(deletePhotoFile),
    ]);
    await switchUser(null);
    deleteExportedFiles();
  });
}

/** Runs transitions one at a time, so that two users' data is never in memory together. */
function enqueueTransition(transition: () => Promise<void>): Promise<void> {
  lastTransition = lastTransition.then(transition, transition);
  return lastTransition;
}

async function switchUser(userId: string | null): Promise<void> {
  closeSession();
  if (userId) {
    // The write fails on a full disk, which must not prevent the session.
    await AsyncStorage.setItem(LAST_USER_KEY, userId).catch(console.warn);
    await openSession(userId);
  } else {
    await AsyncStorage.removeItem(LAST_USER_KEY);
  }
  useSessionStore.setState({ isLoading: false, userId });
}

async function openSession(userId: string): Promise<void> {
  await loadMemberStores(userId);
  stopFunctions = [
    await startOfflineCache(userId),
    onReconnect(resumeUploads),
    startPushSync(),
    startAccountSync(userId, () => void signOut()),
  ];
  resumeUploads();
}

function closeSession(): void {
  useSessionStore.setState({ isLoading: true });
  for (const stop of stopFunctions.splice(0)) stop();
  unloadMemberStores();
  queryClient.clear();
}
