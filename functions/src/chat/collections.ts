import type { Firestore, Timestamp } from 'firebase-admin/firestore';

import type {
  ConversationDocument,
  MessageDocument,
  ReceiptDocument,
} from '../../../domain/model/chat';
import { getCollection } from '../core/firestore';

/** Marks a message whose trigger has run. A TTL policy on `expiresAt` deletes it. */
interface ProcessedMessageDocument {
  expiresAt: Timestamp;
}

export const getConversations = (db: Firestore) =>
  getCollection<ConversationDocument>(db, 'conversations');

export const getMessages = (db: Firestore, conversationId: string) =>
  getCollection<MessageDocument>(getConversations(db).doc(conversationId), 'messages');

export const getReceipts = (db: Firestore, conversationId: string) =>
  getCollection<ReceiptDocument>(getConversations(db).doc(conversationId), 'receipts');

export const getProcessedMessages = (db: Firestore, conversationId: string) =>
  getCollection<ProcessedMessageDocument>(
    getConversations(db).doc(conversationId),
    'processedMessages',
  );

export const queryConversationsOfMember = (db: Firestore, userId: string) =>
  getConversations(db).where('memberIds', 'array-contains', userId);
