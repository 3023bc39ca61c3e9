import { collection, onSnapshot, query, where } from 'firebase/firestore';

import type { ConnectionDocument } from '../../../domain/model/connection';
import { getServices } from '../../services/appServices';
import { keepListening } from '../../services/firebase/keepListening';
import { storeConnections } from './connectionsController';

/** Runs while an approved member is signed in. Returns a function that stops it. */
export function startConnectionsSync(userId: string): () => void {
  const connectionsQuery = query(
    collection(getServices().firebase.firestore, 'connections'),
    where('memberIds', 'array-contains', userId),
    where('isAvailable', '==', true),
  );
  return keepListening((onError) =>
    onSnapshot(
      connectionsQuery,
      { includeMetadataChanges: true },
      ({ docs, metadata }) => {
        // Firestore's cache is empty after a cold start and must not replace the persisted store.
        if (metadata.fromCache) return;
        const documents = docs.map((document) => document.data() as ConnectionDocument);
        storeConnections(userId, documents);
      },
      onError,
    ),
  );
}
