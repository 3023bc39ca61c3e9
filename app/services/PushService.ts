import type { PushMessage } from '../../domain/push';

export interface PushService {
  /** Returns the token with which the server's `PushSender` reaches this device. */
  register(): Promise<string>;
  /** Returns a function that removes the listener. */
  onReceive(listener: (message: PushMessage) => void): () => void;
}
