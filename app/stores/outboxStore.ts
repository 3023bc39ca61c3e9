import type { OutboxMessage } from '../utils/chat/types';
import { createMemberStore } from './createMemberStore';

/** `messages` holds the unsent messages of all conversations, in the order of sending. */
export const useOutboxStore = createMemberStore<{ messages: OutboxMessage[] }>('outbox', {
  messages: [],
});

export function findOutboxMessage(
  isMatch: (message: OutboxMessage) => boolean,
): OutboxMessage | undefined {
  return useOutboxStore.getState().messages.find(isMatch);
}

/** Appends `message`, in place of any earlier entry with its id. */
export function appendOutboxMessage(message: OutboxMessage): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: [...messages.filter(({ id }) => id !== message.id), message],
  }));
}

export function markOutboxMessageRefused(messageId: string): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.id === messageId ? { ...message, isRefused: true } : message,
    ),
  }));
}

export function removeOutboxMessage(messageId: string): void {
  useOutboxStore.setState(({ messages }) => ({
    messages: messages.filter(({ id }) => id !== messageId),
  }));
}
