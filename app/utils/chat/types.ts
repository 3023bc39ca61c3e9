import type { EpochMs } from '../../../domain/contract/views';
import type { ConversationDocument, MessageContent } from '../../../domain/model/chat';
import type { EpochMicros } from '../../../domain/model/timestamp';

// The app's forms of the chat documents. They are JSON, so that they can be persisted.

export interface Conversation extends Pick<ConversationDocument, 'state' | 'lastMessage'> {
  partnerId: string;
  lastMessageAt: EpochMicros;
}

export interface Message extends MessageContent {
  id: string;
  senderId: string;
  sentAt: EpochMicros;
}

/** Consecutive messages, oldest first. */
export interface MessageRange {
  messages: Message[];
  hasOlder: boolean;
}

/** Each field is the `sentAt` of a message, or 0. */
export interface Receipt {
  deliveredUpTo: EpochMicros;
  seenUpTo: EpochMicros;
}

export interface OutboxMessage extends MessageContent {
  id: string;
  partnerId: string;
  queuedAt: EpochMs;
  isRefused: boolean;
}
