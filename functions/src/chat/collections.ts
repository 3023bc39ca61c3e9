import type { Firestore } from 'firebase-admin/firestore';

import type { ConversationDocument, MessageDocument } from '../../../domain/model/chat';
import { getCollection } from '../core/firestore';

export const getConversations = (db: Firestore) =>
  getCollection<ConversationDocument>(db, 'conversations');

export const getMessages = (db: Firestore, conversationId: string) =>
  getCollection<MessageDocument>(getConversations(db).doc(conversationId), 'messages');
