import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';

import type { Device, PushMessage } from '../../../domain/push';
import { callOperation } from '../../services/apiService';
import { getServices } from '../../services/appServices';
import { useAccountStore } from '../../stores/accountStore';
import { usePushStore } from '../../stores/pushStore';
import { onReconnect } from '../session/networkController';

const UNRELEASED_TOKEN_KEY = 'unreleasedPushToken';
const PLATFORM = Platform.select<Device['platform']>({
  ios: 'ios',
  android: 'android',
  default: 'web',
});

let isSessionActive = false;
let lastTokenTask = Promise.resolve();
let suppressedPath: string | null = null;

/** Shows pushes and keeps the device token registered. Returns a function that stops it. */
export function startPushSync(): () => void {
  const { push } = getServices();
  if (!push) return () => undefined;

  isSessionActive = true;
  syncDeviceToken();
  const stopReceiving = push.onReceive(showPush);
  const stopWatchingNetwork = onReconnect(syncDeviceToken);
  // The permission can be granted in the system settings while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') syncDeviceToken();
  });

  return () => {
    isSessionActive = false;
    stopReceiving();
    stopWatchingNetwork();
    appStateSubscription.remove();
  };
}

/** Shows the system prompt if it can still be shown, and registers the device if it is granted. */
export async function requestPushPermission(): Promise<void> {
  const { push, notifier } = getServices();
  if (!push || useAccountStore.getState().serverCapabilities?.hasPush === false) return;
  if ((await notifier.getPermission()) !== 'undetermined') return;

  usePushStore.setState({ hasRequestedPermission: true });
  if (await notifier.requestPermission()) syncDeviceToken();
}

/** For a prompt that follows a request or a message. Android would show it again after a denial. */
export function requestPushPermissionOnce(): void {
  if (!usePushStore.getState().hasRequestedPermission) requestPushPermission().catch(console.warn);
}

/** Hides pushes that link to `path` while the app is in front. Returns a function that stops it. */
export function suppressPushes(path: string): () => void {
  suppressedPath = path;
  return () => {
    if (suppressedPath === path) suppressedPath = null;
  };
}

/** Resolves once the token is stored for release. Sign-out does not wait for the server. */
export async function releaseDeviceToken(): Promise<void> {
  isSessionActive = false;
  const { deviceToken } = usePushStore.getState();
  if (!deviceToken) return;
  await AsyncStorage.setItem(UNRELEASED_TOKEN_KEY, deviceToken).catch(console.warn);
  enqueueTokenTask(sendPendingRelease);
}

/** Retries a failed release now and on each reconnect, also while signed out. Call it once. */
export function startTokenReleaseRetries(): void {
  enqueueTokenTask(sendPendingRelease);
  onReconnect(() => enqueueTokenTask(sendPendingRelease));
}

function showPush(message: PushMessage): void {
  if (message.path === suppressedPath && AppState.currentState === 'active') return;
  getServices().notifier.show(message).catch(console.warn);
}

/** A failure is only logged, because the next reconnect or foreground tries again. */
function syncDeviceToken(): void {
  enqueueTokenTask(registerDevice);
}

/** Runs tasks one at a time, so that a slow registration cannot undo a sign-out's release. */
function enqueueTokenTask(task: () => Promise<void>): void {
  lastTokenTask = lastTokenTask.then(task).catch(console.warn);
}

async function registerDevice(): Promise<void> {
  const { push, notifier } = getServices();
  if (!push || (await notifier.getPermission()) !== 'granted') return;
  // A release that was sent later would undo this registration.
  await sendPendingRelease();
  const token = await push.register();
  if (!isSessionActive) return;

  // Stored before the call, which can succeed on the server although its response is lost.
  usePushStore.setState({ deviceToken: token });
  await callOperation('registerDevice', { token, platform: PLATFORM });
}

async function sendPendingRelease(): Promise<void> {
  const token = await AsyncStorage.getItem(UNRELEASED_TOKEN_KEY);
  if (!token) return;
  await callOperation('unregisterDevice', { token });
  await AsyncStorage.removeItem(UNRELEASED_TOKEN_KEY);
}
