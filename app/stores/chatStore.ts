import type { EpochMicros } from '../../domain/model/timestamp';
import type { Conversation, Receipt } from '../utils/chat/types';
import { createMemberStore } from './createMemberStore';

/** How far the member has read one conversation, as this device knows it. */
interface ReadState {
  seenUpTo: EpochMicros;
  /** The server's value of `seenUpTo`, which is behind after reading offline. */
  confirmedSeenUpTo: EpochMicros;
  unreadCount: number;
  /** `unreadCount` covers the messages up to this time. */
  countedUpTo: EpochMicros;
}

/** Every record is keyed by the partner's id. */
interface ChatState {
  /** Null until the first snapshot on this device. */
  conversations: Record<string, Conversation> | null;
  readStates: Record<string, ReadState>;
  partnerReceipts: Record<string, Receipt>;
}

const INITIAL_READ_STATE: ReadState = {
  seenUpTo: 0,
  confirmedSeenUpTo: 0,
  unreadCount: 0,
  countedUpTo: 0,
};

export const useChatStore = createMemberStore<ChatState>('chats', {
  conversations: null,
  readStates: {},
  partnerReceipts: {},
});

export function getReadState(partnerId: string): ReadState {
  return useChatStore.getState().readStates[partnerId] ?? INITIAL_READ_STATE;
}

export function updateReadState(partnerId: string, changes: Partial<ReadState>): void {
  useChatStore.setState(({ readStates }) => ({
    readStates: { ...readStates, [partnerId]: { ...getReadState(partnerId), ...changes } },
  }));
}

export function storePartnerReceipt(partnerId: string, receipt: Receipt): void {
  useChatStore.setState(({ partnerReceipts }) => ({
    partnerReceipts: { ...partnerReceipts, [partnerId]: receipt },
  }));
}

/** Returns, newest first, the open conversations and the ended ones that have a history. */
export function selectListedConversations({ conversations }: ChatState): Conversation[] {
  return Object.values(conversations ?? {})
    .filter(({ state, lastMessage }) => state === 'open' || (state === 'ended' && lastMessage))
    .sort((first, second) => second.lastMessageAt - first.lastMessageAt);
}

export function selectUnreadCount({ readStates }: ChatState, partnerId: string): number {
  return readStates[partnerId]?.unreadCount ?? 0;
}
