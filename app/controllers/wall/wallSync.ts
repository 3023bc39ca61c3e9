import { doc, onSnapshot } from 'firebase/firestore';

import type { ActivitySignalDocument } from '../../../domain/model/wall';
import { getServices } from '../../services/appServices';
import { keepListening } from '../../services/firebase/keepListening';
import { useWallStore } from '../../stores/wallStore';
import { getSavedPostsCollection } from './savedPostsController';

// Snapshots from Firestore's cache are skipped: after a cold start it is empty, and must not
// replace the persisted store.
const LISTENER_OPTIONS = { includeMetadataChanges: true };

/** Runs while an approved member is signed in. Returns a function that stops it. */
export function startWallSync(userId: string): () => void {
  const stopFunctions = [listenToSavedPosts(userId), listenToActivitySignal(userId)];
  return () => stopFunctions.forEach((stop) => stop());
}

function listenToSavedPosts(userId: string): () => void {
  return keepListening((onError) =>
    onSnapshot(
      getSavedPostsCollection(userId),
      LISTENER_OPTIONS,
      ({ docs, metadata }) => {
        if (!metadata.fromCache) useWallStore.setState({ savedPostIds: docs.map(({ id }) => id) });
      },
      onError,
    ),
  );
}

function listenToActivitySignal(userId: string): () => void {
  return keepListening((onError) =>
    onSnapshot(
      doc(getServices().firebase.firestore, 'activitySignals', userId),
      LISTENER_OPTIONS,
      (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        const signal: ActivitySignalDocument = snapshot.data() ?? {};
        const latestAt = signal.latestAt?.toMillis() ?? 0;
        const readAt = signal.readAt?.toMillis() ?? 0;
        useWallStore.setState({ unreadActivityAt: latestAt > readAt ? latestAt : null });
      },
      onError,
    ),
  );
}
