import { AppState } from 'react-native';

import type { EpochMicros } from '../../../domain/model/timestamp';
import type { ChatContext } from '../../services/chat/conversationService';
import { countUnreadMessages } from '../../services/chat/messageService';
import { fetchOwnReceipt, writeDeliveredMark } from '../../services/chat/receiptService';
import {
  getReadState,
  selectListedConversations,
  updateReadState,
  useChatStore,
} from '../../stores/chatStore';
import { getMessageRange } from '../../stores/messageStore';
import { getNewestSentAt } from '../../utils/chat/messageRanges';
import type { Conversation } from '../../utils/chat/types';
import { createChatContext, isSessionCurrent } from './chatContext';
import { loadNewMessages } from './messageController';
import { startTaskRunner } from './startTaskRunner';

/** Receives and counts the new messages of every conversation. Returns a function that stops. */
export function startUnreadSync(userId: string): () => void {
  invalidateUnreadCounts();
  const stopTaskRunner = startTaskRunner({
    store: useChatStore,
    listTasks: () =>
      selectListedConversations(useChatStore.getState()).filter(hasUncountedMessages),
    runTask: ({ partnerId, lastMessageAt }) =>
      updateUnreadCount(createChatContext(userId, partnerId), lastMessageAt),
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') invalidateUnreadCounts();
  });

  return () => {
    stopTaskRunner();
    appStateSubscription.remove();
  };
}

function hasUncountedMessages({ partnerId, lastMessage, lastMessageAt }: Conversation): boolean {
  return lastMessage !== null && lastMessageAt > getReadState(partnerId).countedUpTo;
}

/** The member may have read those messages on another device. */
function invalidateUnreadCounts(): void {
  for (const [partnerId, { unreadCount }] of Object.entries(useChatStore.getState().readStates)) {
    if (unreadCount > 0) updateReadState(partnerId, { countedUpTo: 0 });
  }
}

async function updateUnreadCount(context: ChatContext, lastMessageAt: EpochMicros): Promise<void> {
  const { partnerId } = context;
  const readState = getReadState(partnerId);
  const receipt = await fetchOwnReceipt(context);
  const seenUpTo = Math.max(readState.seenUpTo, receipt.seenUpTo);
  const unreadCount = lastMessageAt > seenUpTo ? await countUnreadMessages(context, seenUpTo) : 0;
  if (unreadCount > 0) await receiveMessages(context, receipt.deliveredUpTo);

  // If the member opened the conversation meanwhile, the count is stale and the task runs again.
  if (!isSessionCurrent(context) || getReadState(partnerId) !== readState) return;
  updateReadState(partnerId, { unreadCount, countedUpTo: lastMessageAt });
}

/** Marks messages as delivered only once they are on this device, where they can be read offline. */
async function receiveMessages(context: ChatContext, deliveredUpTo: EpochMicros): Promise<void> {
  await loadNewMessages(context);
  const range = getMessageRange(context.partnerId);
  const receivedUpTo = range ? getNewestSentAt(range, context.partnerId) : 0;
  if (receivedUpTo > deliveredUpTo) await writeDeliveredMark(context, receivedUpTo);
}
