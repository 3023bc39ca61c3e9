import { AppState, Platform } from 'react-native';

import type { Device, PushMessage } from '../../../domain/push';
import { callOperation } from '../../services/apiService';
import { getServices } from '../../services/appServices';
import { useAccountStore } from '../../stores/accountStore';
import { usePushStore } from '../../stores/pushStore';
import { onReconnect } from '../session/networkController';

const RELEASE_TIMEOUT_MS = 5000;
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

/** Awaited before sign-out, so it never rejects and waits at most `RELEASE_TIMEOUT_MS`. */
export function releaseDeviceToken(): Promise<void> {
  isSessionActive = false;
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, RELEASE_TIMEOUT_MS);
    void enqueueTokenTask(unregisterDevice).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

function showPush(message: PushMessage): void {
  if (message.path === suppressedPath && AppState.currentState === 'active') return;
  getServices().notifier.show(message).catch(console.warn);
}

/** A failure is only logged, because the next reconnect or foreground tries again. */
function syncDeviceToken(): void {
  void enqueueTokenTask(registerDevice);
}

/** Runs tasks one at a time, so that a slow registration cannot undo a sign-out's release. */
function enqueueTokenTask(task: () => Promise<void>): Promise<void> {
  lastTokenTask = lastTokenTask.then(task).catch(console.warn);
  return lastTokenTask;
}

async function registerDevice(): Promise<void> {
  const { push, notifier } = getServices();
  if (!push || (await notifier.getPermission()) !== 'granted') return;
  const token = await push.register();
  if (!isSessionActive) return;

  // Stored before the call, which can succeed on the server although its response is lost.
  usePushStore.setState({ deviceToken: token });
  await callOperation('registerDevice', { token, platform: PLATFORM });
}

async function unregisterDevice(): Promise<void> {
  const { deviceToken } = usePushStore.getState();
  if (deviceToken) await callOperation('unregisterDevice', { token: deviceToken });
}
