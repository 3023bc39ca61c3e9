import { getCalendars } from 'expo-localization';
import { doc, onSnapshot } from 'firebase/firestore';
import { AppState } from 'react-native';

import type { Role, UserDocument } from '../../../domain/model/user';
import { callOperation } from '../../services/apiService';
import { getServices } from '../../services/appServices';
import { keepListening } from '../../services/firebase/keepListening';
import { useAccountStore } from '../../stores/accountStore';
import { onReconnect, reportServerReachable } from './networkController';

/** Keeps the account store and the server's time zone current. Returns a function that stops. */
export function startAccountSync(userId: string, onDeleted: () => void): () => void {
  const reference = doc(getServices().firebase.firestore, 'users', userId);
  const stopListening = keepListening((onError) =>
    onSnapshot(
      reference,
      { includeMetadataChanges: true },
      (snapshot) => {
        reportServerReachable(!snapshot.metadata.fromCache);
        if (snapshot.metadata.fromCache) return;
        const user = snapshot.data() as UserDocument | undefined;
        if (!user || user.status === 'deleted') onDeleted();
        else storeAccount(user);
      },
      onError,
    ),
  );

  announceSession();
  const stopWatchingNetwork = onReconnect(announceSession);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') announceSession();
  });

  return () => {
    stopListening();
    stopWatchingNetwork();
    appStateSubscription.remove();
    reportServerReachable(true);
  };
}

function storeAccount(user: UserDocument): void {
  const { createdAt, submittedAt, deletedAt, ...account } = user;
  useAccountStore.setState((state) => ({
    account,
    needsApprovalNotice: state.needsApprovalNotice || account.status !== 'approved',
  }));
  // A failure is repaired by the next snapshot or the hourly token refresh.
  refreshRoleClaim(account.role).catch(() => undefined);
}

/** Lets a new admin use the console without waiting for the ID token to expire. */
async function refreshRoleClaim(role: Role): Promise<void> {
  const { currentUser } = getServices().firebase.auth;
  const token = await currentUser?.getIdTokenResult();
  if (role === 'admin' && token?.claims.role !== 'admin') await currentUser?.getIdToken(true);
}

/** A failure is not shown, because the call is repeated on every reconnect and foreground. */
function announceSession(): void {
  callOperation('startSession', { timeZone: getCalendars()[0].timeZone ?? 'UTC' }).then(
    (serverCapabilities) => useAccountStore.setState({ serverCapabilities }),
    () => undefined,
  );
}
