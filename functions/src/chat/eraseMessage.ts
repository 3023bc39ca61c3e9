import type { Transaction } from 'firebase-admin/firestore';

import { EMPTY_MESSAGE_CONTENT } from '../../../domain/chat';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { queueMediaRemoval } from '../core/media';
import { getConversations, getMessages } from './collections';
import { toErasedPreview } from './previews';

/**
 * Empties a message, and the conversation's preview if it shows that message. It reads and then
 * writes: call it after the transaction's other reads and before its other writes.
 */
export async function eraseMessage(
  server: ServerContext,
  transaction: Transaction,
  conversationId: string,
  messageId: string,
): Promise<void> {
  const conversationReference = getConversations(server.db).doc(conversationId);
  const messageReference = getMessages(server.db, conversationId).doc(messageId);
  const preview = (await readDocument(conversationReference, transaction))?.lastMessage;
  const message = await readDocument(messageReference, transaction);
  if (!message) return;

  transaction.update(messageReference, { ...EMPTY_MESSAGE_CONTENT });
  if (preview?.id === messageId) {
    transaction.update(conversationReference, { lastMessage: toErasedPreview(preview) });
  }
  if (message.imageKey)
    queueMediaRemoval(server, transaction, message.senderId, [message.imageKey]);
}
