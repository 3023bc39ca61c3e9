import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { Notifier } from '../../app/services/Notifier';
import type { PushMessage } from '../../domain/push';

const openListeners = new Set<(path: string) => void>();

export const useBannerStore = create<{ message: PushMessage | null }>(() => ({ message: null }));

export function dismissBanner(): void {
  useBannerStore.setState({ message: null });
}

export function openBanner(message: PushMessage): void {
  dismissBanner();
  openListeners.forEach((listener) => listener(message.path));
}

/** Shows notifications inside the app, because notifee runs in neither a browser nor Expo Go. */
export const bannerNotifier: Notifier = {
  getPermission: () => Promise.resolve('granted'),
  requestPermission: () => Promise.resolve(true),
  show(message) {
    useBannerStore.setState({ message });
    AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
    return Promise.resolve();
  },
  onOpen(listener) {
    openListeners.add(listener);
    return () => void openListeners.delete(listener);
  },
};
