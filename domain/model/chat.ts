import type { MemberPair } from '../pairs';
import type { Timestamp } from './timestamp';

export type ConversationState = 'open' | 'ended' | 'unavailable';

export type MessageKind = 'text' | 'image' | 'post' | 'erased';

export interface MessagePreview {
  id: string;
  senderId: string;
  kind: MessageKind;
  excerpt: string;
}

/** `conversations/{pairId}` */
export interface ConversationDocument {
  id: string;
  memberIds: MemberPair;
  state: ConversationState;
  lastMessage: MessagePreview | null;
  /** The `sentAt` of `lastMessage`, or the time of connecting while there is none. */
  lastMessageAt: Timestamp;
}

export interface MessageContent {
  body: string;
  imageKey: string | null;
  postId: string | null;
}

/** `conversations/{pairId}/messages/{clientId}`. An erased message has no content in any field. */
export interface MessageDocument extends MessageContent {
  senderId: string;
  sentAt: Timestamp;
}

/** `conversations/{pairId}/receipts/{uid}`. Both `UpTo` fields hold a message's `sentAt`. */
export interface ReceiptDocument {
  deliveredUpTo?: Timestamp;
  seenUpTo?: Timestamp;
  seenAt?: Timestamp;
}
