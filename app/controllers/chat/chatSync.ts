import { getServices } from '../../services/appServices';
import { listenToConversations } from '../../services/chat/conversationService';
import { keepListening } from '../../services/firebase/keepListening';
import { useChatStore } from '../../stores/chatStore';
import type { Conversation } from '../../utils/chat/types';
import { startOutboxSync } from './outboxSync';
import { refetchPartners } from './partnerQuery';
import { startSeenSync } from './seenSync';
import { startUnreadSync } from './unreadSync';

/** Runs while an approved member is signed in. Returns a function that stops it. */
export function startChatSync(userId: string): () => void {
  const { firestore } = getServices().firebase;
  const stopFunctions = [
    keepListening((onError) =>
      listenToConversations({ firestore, userId }, storeConversations, onError),
    ),
    startOutboxSync(userId),
    startUnreadSync(userId),
    startSeenSync(userId),
  ];
  return () => {
    for (const stop of stopFunctions) stop();
  };
}

function storeConversations(conversations: Conversation[]): void {
  const previousConversations = useChatStore.getState().conversations;
  useChatStore.setState({
    conversations: Object.fromEntries(
      conversations.map((conversation) => [conversation.partnerId, conversation]),
    ),
  });

  // A connection, a block, a suspension and a deletion all show as a change of state.
  const hasStateChanged = conversations.some(
    ({ partnerId, state }) => previousConversations?.[partnerId]?.state !== state,
  );
  if (hasStateChanged) void refetchPartners();
}
