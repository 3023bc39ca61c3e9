import {
  collection,
  documentId,
  endAt,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type QuerySnapshot,
  type Unsubscribe,
} from 'firebase/firestore';

import type { MessageDocument } from '../../../domain/model/chat';
import { toEpochMicros, type EpochMicros } from '../../../domain/model/timestamp';
import { MESSAGE_PAGE_SIZE } from '../../utils/chat/messageRanges';
import type { Message, MessageRange } from '../../utils/chat/types';
import { getConversationReference, toTimestamp, type ChatContext } from './conversationService';

export function getMessagesReference(context: ChatContext) {
  return collection(getConversationReference(context), 'messages');
}

/** Reports only pages that the server has confirmed, never Firestore's incomplete cache. */
export function listenToNewestPage(
  context: ChatContext,
  onPage: (page: MessageRange) => void,
  onError: (error: Error) => void,
): Unsubscribe {
  return onSnapshot(
    buildPageQuery(context),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onPage(toMessageRange(snapshot));
    },
    onError,
  );
}

/** The page ends at `newestKnown`, which it includes to prove that there is no gap. */
export async function fetchNewestPage(
  context: ChatContext,
  newestKnown: Message | undefined,
): Promise<MessageRange> {
  // A query without a bound would equal the listener's and get its last snapshot, which can lag.
  const bound = newestKnown ? endAt(...toCursor(newestKnown)) : endAt(toTimestamp(0));
  return toMessageRange(await getDocsFromServer(query(buildPageQuery(context), bound)));
}

export async function fetchOlderPage(
  context: ChatContext,
  oldestKnown: Message,
): Promise<MessageRange> {
  const pageQuery = query(buildPageQuery(context), startAfter(...toCursor(oldestKnown)));
  return toMessageRange(await getDocsFromServer(pageQuery));
}

export async function countUnreadMessages(
  context: ChatContext,
  seenUpTo: EpochMicros,
): Promise<number> {
  const snapshot = await getCountFromServer(
    query(
      getMessagesReference(context),
      where('senderId', '==', context.partnerId),
      where('sentAt', '>', toTimestamp(seenUpTo)),
    ),
  );
  return snapshot.data().count;
}

function buildPageQuery(context: ChatContext) {
  return query(
    getMessagesReference(context),
    orderBy('sentAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(MESSAGE_PAGE_SIZE),
  );
}

function toCursor({ sentAt, id }: Message) {
  return [toTimestamp(sentAt), id];
}

/** Omits pending writes, which have no `sentAt` yet. The outbox shows those messages. */
function toMessageRange({ docs }: QuerySnapshot): MessageRange {
  const messages = docs
    .filter(({ metadata }) => !metadata.hasPendingWrites)
    .map((document) => {
      const message = document.data() as MessageDocument;
      return { ...message, id: document.id, sentAt: toEpochMicros(message.sentAt) };
    });
  return { messages: messages.reverse(), hasOlder: docs.length === MESSAGE_PAGE_SIZE };
}
