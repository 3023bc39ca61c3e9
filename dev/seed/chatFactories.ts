import { randomUUID } from 'node:crypto';

import { EMPTY_MESSAGE_CONTENT } from '../../domain/chat';
import type { MessageContent, MessageDocument } from '../../domain/model/chat';
import {
  getConversations,
  getMessages,
  getProcessedMessages,
} from '../../functions/src/chat/collections';
import { buildPreview } from '../../functions/src/chat/previews';
import type { ServerContext } from '../../functions/src/core/context';

type MessageInput = Pick<MessageDocument, 'senderId' | 'sentAt'> & Partial<MessageContent>;

/**
 * Appends `inputs`, oldest first, in one commit. They are stored as already processed, so a running
 * trigger sends no push for them.
 */
export async function insertMessages(
  { db, now }: ServerContext,
  conversationId: string,
  inputs: MessageInput[],
): Promise<void> {
  const batch = db.batch();
  for (const input of inputs) {
    const id = randomUUID();
    const message = { ...EMPTY_MESSAGE_CONTENT, ...input };
    batch.create(getMessages(db, conversationId).doc(id), message);
    batch.create(getProcessedMessages(db, conversationId).doc(id), { expiresAt: now });
    if (input === inputs.at(-1)) {
      batch.update(getConversations(db).doc(conversationId), {
        lastMessage: buildPreview(id, message),
        lastMessageAt: message.sentAt,
      });
    }
  }
  await batch.commit();
}
