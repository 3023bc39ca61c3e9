import { randomUUID } from 'expo-crypto';

import { EMPTY_MESSAGE_CONTENT } from '../../../domain/chat';
import type { MessageContent } from '../../../domain/model/chat';
import { getServices } from '../../services/appServices';
import {
  appendOutboxMessage,
  findOutboxMessage,
  removeOutboxMessage,
} from '../../stores/outboxStore';
import { getUploadStatus } from '../../stores/uploadStore';
import type { OutboxMessage } from '../../utils/chat/types';
import { discardPhoto } from '../photos/uploadController';
import { requestPushPermissionOnce } from '../push/pushController';

/** Adds a message to the outbox, from which `outboxSync` sends it, and returns its id. */
export function queueMessage(partnerId: string, content: Partial<MessageContent>): string {
  const id = randomUUID();
  appendOutboxMessage({
    ...EMPTY_MESSAGE_CONTENT,
    ...content,
    id,
    partnerId,
    queuedAt: Date.now(),
    isRefused: false,
  });
  requestPushPermissionOnce();
  return id;
}

export function requeueRefusedMessage(messageId: string): void {
  const message = findOutboxMessage(({ id, isRefused }) => id === messageId && isRefused);
  if (message) appendOutboxMessage({ ...message, queuedAt: Date.now(), isRefused: false });
}

export function canDiscardMessage(messageId: string): boolean {
  return findDiscardableMessage(messageId) !== undefined;
}

export async function discardMessage(messageId: string): Promise<void> {
  const message = findDiscardableMessage(messageId);
  if (!message) return;
  removeOutboxMessage(messageId);

  const { imageKey } = message;
  if (!imageKey) return;
  // If this fails, the object stays unreferenced until the account is erased.
  await Promise.allSettled([
    isAwaitingUpload(message) ? discardPhoto(imageKey) : getServices().media?.remove(imageKey),
  ]);
}

/** Any other unsent message may be on its way to the server, where it cannot be recalled. */
function findDiscardableMessage(messageId: string): OutboxMessage | undefined {
  return findOutboxMessage(
    (message) => message.id === messageId && (message.isRefused || isAwaitingUpload(message)),
  );
}

function isAwaitingUpload({ imageKey }: OutboxMessage): boolean {
  return imageKey !== null && getUploadStatus(imageKey) !== undefined;
}
