import type { ChatContext } from '../../services/chat/conversationService';
import { writeSeenMark } from '../../services/chat/receiptService';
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
import { startTaskRunner } from './startTaskRunner';

/** Records on this device that the loaded messages were shown, so it also works offline. */
export function markMessagesSeen(partnerId: string): void {
  const range = getMessageRange(partnerId);
  if (!range) return;
  const { seenUpTo } = getReadState(partnerId);
  updateReadState(partnerId, {
    seenUpTo: Math.max(seenUpTo, getNewestSentAt(range, partnerId)),
    unreadCount: 0,
    countedUpTo: getNewestSentAt(range),
  });
}

/** Writes what `markMessagesSeen` recorded to the member's receipts. Returns a function that stops. */
export function startSeenSync(userId: string): () => void {
  return startTaskRunner({
    store: useChatStore,
    listTasks: () => selectListedConversations(useChatStore.getState()).filter(hasUnconfirmedMark),
    runTask: ({ partnerId }) => confirmSeenMark(createChatContext(userId, partnerId)),
  });
}

function hasUnconfirmedMark({ partnerId }: Conversation): boolean {
  const { seenUpTo, confirmedSeenUpTo } = getReadState(partnerId);
  return seenUpTo > confirmedSeenUpTo;
}

async function confirmSeenMark(context: ChatContext): Promise<void> {
  const { seenUpTo } = getReadState(context.partnerId);
  await writeSeenMark(context, seenUpTo);
  if (isSessionCurrent(context))
    updateReadState(context.partnerId, { confirmedSeenUpTo: seenUpTo });
}
