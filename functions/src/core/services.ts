import type { Device, PushMessage } from '../../../domain/push';

export interface MailService {
  /** `body` is plain text. */
  send(to: string, subject: string, body: string): Promise<void>;
}

export interface PushSender {
  send(devices: Device[], message: PushMessage): Promise<void>;
}

/** The server's side of the media store. Removing a key that does not exist succeeds. */
export interface MediaRemover {
  remove(key: string): Promise<void>;
  /** Also reaches uploads that no document refers to. */
  removeByPrefix(prefix: string): Promise<void>;
}
