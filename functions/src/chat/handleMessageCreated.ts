import type { Transaction } from 'firebase-admin/firestore';

import { linkPaths } from '../../../domain/links';
import type { ConversationDocument, MessageDocument } from '../../../domain/model/chat';
import { toEpochMicros } from '../../../domain/model/timestamp';
import { getPartnerId } from '../../../domain/pairs';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { addDaysToTimestamp } from '../core/time';
import { sendPush } from '../push/sendPush';
import { getConversations, getMessages, getProcessedMessages } from './collections';
import { buildPreview } from './previews';

/** Longer than the platform retries an event. */
const PROCESSED_MESSAGE_TTL_DAYS = 8;

interface MessagePath {
  conversationId: string;
  messageId: string;
}

/** Updates the preview and sends one push. Events can repeat and arrive in any order. */
export async function handleMessageCreated(
  server: ServerContext,
  path: MessagePath,
): Promise<void> {
  const members = await server.db.runTransaction((transaction) =>
    processMessage(server, transaction, path),
  );
  if (!members) return;
  await sendPush(server, {
    ...members,
    kind: 'message',
    path: linkPaths.conversation(members.senderId),
  });
}

/** Returns the sender and the recipient, or null if an earlier event processed the message. */
async function processMessage(
  { db, now }: ServerContext,
  transaction: Transaction,
  { conversationId, messageId }: MessagePath,
) {
  const conversationReference = getConversations(db).doc(conversationId);
  const processedReference = getProcessedMessages(db, conversationId).doc(messageId);
  // The event's copy of the message is not used, because it may have been erased since.
  const [conversation, message, processed] = await Promise.all([
    readDocument(conversationReference, transaction),
    readDocument(getMessages(db, conversationId).doc(messageId), transaction),
    readDocument(processedReference, transaction),
  ]);
  if (!conversation || !message || processed) return null;

  const { senderId, sentAt } = message;
  const expiresAt = addDaysToTimestamp(now, PROCESSED_MESSAGE_TTL_DAYS);
  transaction.create(processedReference, { expiresAt });
  if (isNewerThanPreview(message, conversation)) {
    transaction.update(conversationReference, {
      lastMessage: buildPreview(messageId, message),
      lastMessageAt: sentAt,
    });
  }
  return { senderId, recipientId: getPartnerId(conversation.memberIds, senderId) };
}

function isNewerThanPreview(message: MessageDocument, conversation: ConversationDocument): boolean {
  const { lastMessage, lastMessageAt } = conversation;
  return !lastMessage || toEpochMicros(message.sentAt) > toEpochMicros(lastMessageAt);
}
