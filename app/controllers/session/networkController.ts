import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

import { getServices } from '../../services/appServices';
import { useNetworkStore } from '../../stores/networkStore';

let isDeviceConnected = true;
let isServerReachable = true;

export function startNetworkMonitor(): void {
  // NetInfo's probe calls a third-party host on iOS. `reportServerReachable` replaces it.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  NetInfo.addEventListener(({ isConnected }) => {
    const hasReconnected = !isDeviceConnected && isConnected === true;
    isDeviceConnected = isConnected !== false;
    if (hasReconnected) void restartFirestoreConnection();
    publishOnlineState();
  });

  AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active' && !isServerReachable) void restartFirestoreConnection();
  });
}

/** Detects wifi that is connected but passes no traffic. */
export function reportServerReachable(isReachable: boolean): void {
  isServerReachable = isReachable;
  publishOnlineState();
}

/** Calls `listener` each time the app goes from offline to online. Returns an unsubscriber. */
export function onReconnect(listener: () => void): () => void {
  return useNetworkStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) listener();
  });
}

function publishOnlineState(): void {
  const isOnline = isDeviceConnected && isServerReachable;
  onlineManager.setOnline(isOnline);
  useNetworkStore.setState({ isOnline });
}

/** On phones, Firestore does not notice a reconnect and would back off for up to a minute. */
async function restartFirestoreConnection(): Promise<void> {
  const { firestore } = getServices().firebase;
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
