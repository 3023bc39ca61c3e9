import { getMessageKind } from '../../../domain/chat';
import type { ServerContext } from '../core/context';
import { readQuery } from '../core/firestore';
import { getMessages, queryConversationsOfMember } from './collections';

/** Returns the member's own messages by conversation, with nothing that identifies a partner. */
export async function exportChatData(server: ServerContext, userId: string) {
  const documents = await readQuery(queryConversationsOfMember(server.db, userId));
  const conversations = await Promise.all(
    documents.map(async ({ id }) => ({ messages: await exportMessages(server, id, userId) })),
  );
  return { conversations: conversations.filter(({ messages }) => messages.length > 0) };
}

async function exportMessages({ db }: ServerContext, conversationId: string, senderId: string) {
  const messages = await readQuery(
    getMessages(db, conversationId).where('senderId', '==', senderId).orderBy('sentAt'),
  );
  return messages
    .filter((message) => getMessageKind(message) !== 'erased')
    .map(({ body, imageKey, postId, sentAt }) => ({ body, imageKey, postId, sentAt }));
}
