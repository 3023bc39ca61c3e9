import { EMPTY_MESSAGE_CONTENT } from '../../../domain/chat';
import type { ConversationDocument } from '../../../domain/model/chat';
import { getPartnerId } from '../../../domain/pairs';
import type { ServerContext } from '../core/context';
import { readDocument, readQuery } from '../core/firestore';
import { updateDocuments } from '../core/queryBatches';
import { getUsers } from '../members/collections';
import {
  getConversations,
  getMessages,
  getReceipts,
  queryConversationsOfMember,
} from './collections';
import { toErasedPreview } from './previews';

/**
 * Empties a deleted member's messages and previews, and deletes their receipts. A rerun resumes
 * the work. Their images are removed with the rest of their media.
 */
export async function eraseChatData(server: ServerContext, userId: string): Promise<void> {
  const { db } = server;
  for (const conversation of await readQuery(queryConversationsOfMember(db, userId))) {
    const partnerId = getPartnerId(conversation.memberIds, userId);
    const partner = await readDocument(getUsers(db).doc(partnerId));
    if (partner) await eraseMemberContent(server, conversation, userId);
    else await deleteConversation(server, conversation);
  }
}

async function eraseMemberContent(
  { db }: ServerContext,
  { id }: ConversationDocument,
  userId: string,
): Promise<void> {
  const ownMessages = getMessages(db, id).where('senderId', '==', userId);
  await updateDocuments(ownMessages, { ...EMPTY_MESSAGE_CONTENT });
  await getReceipts(db, id).doc(userId).delete();

  // After the messages, or a late trigger could write a preview from one that still has its text.
  await db.runTransaction(async (transaction) => {
    const reference = getConversations(db).doc(id);
    const preview = (await readDocument(reference, transaction))?.lastMessage;
    if (preview?.senderId !== userId) return;
    transaction.update(reference, { lastMessage: toErasedPreview(preview) });
  });
}

/** The conversation document is deleted last, so that a rerun can still find the rest. */
async function deleteConversation(
  { db }: ServerContext,
  { id }: ConversationDocument,
): Promise<void> {
  const reference = getConversations(db).doc(id);
  for (const collection of await reference.listCollections()) await db.recursiveDelete(collection);
  await reference.delete();
}
