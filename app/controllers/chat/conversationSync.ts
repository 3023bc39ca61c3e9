import { AppState } from 'react-native';

import type { ChatContext } from '../../services/chat/conversationService';
import { listenToNewestPage } from '../../services/chat/messageService';
import { listenToPartnerReceipt } from '../../services/chat/receiptService';
import { keepListening } from '../../services/firebase/keepListening';
import { storePartnerReceipt } from '../../stores/chatStore';
import { useMessageStore } from '../../stores/messageStore';
import { storeNewestPage } from './messageController';
import { markMessagesSeen } from './seenSync';

/** Runs while a conversation is the focused screen. Returns a function that stops it. */
export function startConversationSync(
  context: ChatContext,
  onMessagesError: (error: Error) => void,
): () => void {
  const { partnerId } = context;

  function markSeenIfInFront(): void {
    if (AppState.currentState === 'active') markMessagesSeen(partnerId);
  }

  markSeenIfInFront();
  const stopWatchingMessages = useMessageStore.subscribe(markSeenIfInFront);
  const appStateSubscription = AppState.addEventListener('change', markSeenIfInFront);
  const stopPageListener = keepListening((resubscribe) =>
    listenToNewestPage(
      context,
      (page) => storeNewestPage(context, page),
      (error) => {
        onMessagesError(error);
        resubscribe();
      },
    ),
  );
  const stopReceiptListener = keepListening((resubscribe) =>
    listenToPartnerReceipt(
      context,
      (receipt) => storePartnerReceipt(partnerId, receipt),
      resubscribe,
    ),
  );

  return () => {
    stopWatchingMessages();
    appStateSubscription.remove();
    stopPageListener();
    stopReceiptListener();
  };
}
