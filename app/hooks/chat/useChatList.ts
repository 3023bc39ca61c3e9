import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';

import type { MemberSummary } from '../../../domain/contract/views';
import { partnersQueryOptions } from '../../controllers/chat/partnerQuery';
import { selectListedConversations, useChatStore } from '../../stores/chatStore';
import type { Conversation } from '../../utils/chat/types';
import type { QueryState } from '../common/queryState';
import { useIsOnline } from '../common/useIsOnline';

export interface ChatListItem {
  conversation: Conversation;
  /** Null for a deleted account. */
  member: MemberSummary | null;
}

/** Joins the live conversations with their partners' cards, in the form that `QueryList` takes. */
export function useChatList(): { query: QueryState; items: ChatListItem[] } {
  const isOnline = useIsOnline();
  const hasSnapshot = useChatStore((state) => state.conversations !== null);
  const conversations = useChatStore(useShallow(selectListedConversations));
  const {
    data: partners,
    error,
    isFetching,
    refetch,
  } = useQuery({ ...partnersQueryOptions, enabled: hasSnapshot });

  const membersById = new Map(partners?.map(({ memberId, member }) => [memberId, member]));
  const items = conversations.flatMap((conversation) => {
    const member = membersById.get(conversation.partnerId);
    return member === undefined ? [] : [{ conversation, member }];
  });

  // A conversation whose card has not arrived must not look like having no conversations.
  const isLoaded = hasSnapshot && (items.length > 0 || conversations.length === 0);
  const data = isLoaded ? items : undefined;
  return { items, query: { data, error, isFetching, isPaused: !isLoaded && !isOnline, refetch } };
}
