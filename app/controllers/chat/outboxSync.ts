import { OperationError } from '../../../domain/errors';
import type { ChatContext } from '../../services/chat/conversationService';
import { writeMessage } from '../../services/chat/writeMessage';
import { getMessageRange } from '../../stores/messageStore';
import {
  findOutboxMessage,
  markOutboxMessageRefused,
  removeOutboxMessage,
  useOutboxStore,
} from '../../stores/outboxStore';
import type { OutboxMessage } from '../../utils/chat/types';
import { finishUploads } from '../photos/uploadController';
import { createChatContext } from './chatContext';
import { loadNewMessages } from './messageController';
import { startTaskRunner } from './startTaskRunner';

/** Sends the outbox in order, one message at a time per conversation. Returns a function that stops. */
export function startOutboxSync(userId: string): () => void {
  return startTaskRunner({
    store: useOutboxStore,
    listTasks: () => useOutboxStore.getState().messages.filter(({ isRefused }) => !isRefused),
    runTask: (message) => sendMessage(createChatContext(userId, message.partnerId), message),
  });
}

/** Rejects, and leaves the message queued, if another attempt can succeed. */
async function sendMessage(context: ChatContext, message: OutboxMessage): Promise<void> {
  try {
    if (message.imageKey) await finishUploads([message.imageKey]);
  } catch (error) {
    if (!(error instanceof OperationError)) throw error;
    markOutboxMessageRefused(message.id);
    return;
  }
  // During an upload, the member can discard the message or sign out.
  if (!findOutboxMessage(({ id }) => id === message.id)) return;

  if ((await writeMessage(context, message)) === 'refused') {
    markOutboxMessageRefused(message.id);
    return;
  }
  // The stored message is loaded before the entry is removed, so its bubble never disappears.
  const isLoaded = getMessageRange(context.partnerId)?.messages.some(({ id }) => id === message.id);
  if (!isLoaded) await loadNewMessages(context);
  removeOutboxMessage(message.id);
}
