import type { PushMessage } from '../../domain/push';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

/** Displays notifications on this device. */
export interface Notifier {
  getPermission(): Promise<PermissionState>;
  /** Resolves to true if the permission is granted. */
  requestPermission(): Promise<boolean>;
  show(message: PushMessage): Promise<void>;
  /** Reports the `path` of each tapped notification, including the one that launched the app. */
  onOpen(listener: (path: string) => void): () => void;
}
