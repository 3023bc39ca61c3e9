import { selectRecentPages } from '../utils/chat/messageRanges';
import type { MessageRange } from '../utils/chat/types';
import { createMemberStore } from './createMemberStore';

/** At up to 3 bytes a character, this is a tenth of the 6 MB that Android gives AsyncStorage. */
const MAX_PERSISTED_CHARACTERS = 200_000;

interface MessageState {
  /** By partner id, the loaded messages. A conversation that was never loaded has no entry. */
  ranges: Record<string, MessageRange>;
}

export const useMessageStore = createMemberStore<MessageState>(
  'messages',
  { ranges: {} },
  { partialize: ({ ranges }) => ({ ranges: selectRecentPages(ranges, MAX_PERSISTED_CHARACTERS) }) },
);

export function getMessageRange(partnerId: string): MessageRange | undefined {
  return useMessageStore.getState().ranges[partnerId];
}

export function setMessageRange(partnerId: string, range: MessageRange): void {
  useMessageStore.setState(({ ranges }) => ({ ranges: { ...ranges, [partnerId]: range } }));
}
