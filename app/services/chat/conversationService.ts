import {
  collection,
  doc,
  onSnapshot,
  query,
  Timestamp,
  where,
  type Firestore,
  type Unsubscribe,
} from 'firebase/firestore';

import type { ConversationDocument } from '../../../domain/model/chat';
import {
  MICROS_PER_SECOND,
  toEpochMicros,
  type EpochMicros,
} from '../../../domain/model/timestamp';
import { buildPairId, getPartnerId } from '../../../domain/pairs';
import type { Conversation } from '../../utils/chat/types';

/** One member's access to their conversation with `partnerId`. */
export interface ChatContext {
  firestore: Firestore;
  userId: string;
  partnerId: string;
}

export function getConversationReference({ firestore, userId, partnerId }: ChatContext) {
  return doc(firestore, 'conversations', buildPairId(userId, partnerId));
}

export function toTimestamp(time: EpochMicros): Timestamp {
  return new Timestamp(Math.floor(time / MICROS_PER_SECOND), (time % MICROS_PER_SECOND) * 1000);
}

export function listenToConversations(
  { firestore, userId }: Omit<ChatContext, 'partnerId'>,
  onConversations: (conversations: Conversation[]) => void,
  onError: () => void,
): Unsubscribe {
  return onSnapshot(
    query(collection(firestore, 'conversations'), where('memberIds', 'array-contains', userId)),
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      // Firestore's cache is empty after a cold start and must not replace the persisted list.
      if (metadata.fromCache) return;
      onConversations(
        docs.map((document) => toConversation(document.data() as ConversationDocument, userId)),
      );
    },
    onError,
  );
}

function toConversation(document: ConversationDocument, userId: string): Conversation {
  const { memberIds, state, lastMessage, lastMessageAt } = document;
  return {
    partnerId: getPartnerId(memberIds, userId),
    state,
    lastMessage,
    lastMessageAt: toEpochMicros(lastMessageAt),
  };
}
