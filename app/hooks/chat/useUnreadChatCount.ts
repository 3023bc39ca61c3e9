import { selectListedConversations, selectUnreadCount, useChatStore } from '../../stores/chatStore';

/** The number of conversations that have unread messages. */
export function useUnreadChatCount(): number {
  return useChatStore(
    (state) =>
      selectListedConversations(state).filter(
        ({ partnerId }) => selectUnreadCount(state, partnerId) > 0,
      ).length,
  );
}
