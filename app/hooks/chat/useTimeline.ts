import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { createChatContext } from '../../controllers/chat/chatContext';
import { startConversationSync } from '../../controllers/chat/conversationSync';
import {
  loadNewMessages,
  loadOlderMessages,
  unloadOlderMessages,
} from '../../controllers/chat/messageController';
import { useChatStore } from '../../stores/chatStore';
import { useMessageStore } from '../../stores/messageStore';
import { useOutboxStore } from '../../stores/outboxStore';
import { buildTimeline, type TimelineItem } from '../../utils/chat/timeline';
import type { MessageRange } from '../../utils/chat/types';
import { useAccount } from '../account/useAccount';
import type { ListQueryState } from '../common/queryState';
import { useIsOnline } from '../common/useIsOnline';

const EMPTY_RANGE: MessageRange = { messages: [], hasOlder: false };

/** A conversation's rows, live while its screen is focused. The query's next page is the older one. */
export function useTimeline(partnerId: string): { query: ListQueryState; items: TimelineItem[] } {
  const { id: userId } = useAccount();
  const isOnline = useIsOnline();
  const context = useMemo(() => createChatContext(userId, partnerId), [userId, partnerId]);
  const [listenerError, setListenerError] = useState<Error | null>(null);
  useFocusEffect(useCallback(() => startConversationSync(context, setListenerError), [context]));
  useEffect(() => () => unloadOlderMessages(partnerId), [partnerId]);

  const newestPage = useMutation({ mutationFn: () => loadNewMessages(context) });
  // Offline, this waits for the connection instead of failing.
  const olderPage = useMutation({
    mutationFn: () => loadOlderMessages(context),
    networkMode: 'online',
  });
  const range = useMessageRange(partnerId);

  return {
    items: useTimelineItems(userId, partnerId, range ?? EMPTY_RANGE),
    query: {
      data: range,
      error: range ? null : listenerError,
      isFetching: newestPage.isPending || olderPage.isPending,
      isPaused: !isOnline && (range?.hasOlder ?? true),
      refetch: () =>
        newestPage.mutateAsync().then(
          () => ({ isError: false }),
          () => ({ isError: true }),
        ),
      hasNextPage: range?.hasOlder,
      isFetchNextPageError: olderPage.isError,
      fetchNextPage: () => Promise.allSettled([olderPage.mutateAsync()]),
    },
  };
}

/** A conversation without a preview is known to be empty before its first snapshot, also offline. */
function useMessageRange(partnerId: string): MessageRange | undefined {
  const range = useMessageStore(({ ranges }) => ranges[partnerId]);
  const isNew = useChatStore(
    ({ conversations }) => conversations?.[partnerId]?.lastMessage === null,
  );
  if (isNew) return range ?? EMPTY_RANGE;
  return range?.messages.length ? range : undefined;
}

function useTimelineItems(userId: string, partnerId: string, range: MessageRange): TimelineItem[] {
  const partnerReceipt = useChatStore(({ partnerReceipts }) => partnerReceipts[partnerId]);
  const outboxMessages = useOutboxStore(
    useShallow(({ messages }) => messages.filter((message) => message.partnerId === partnerId)),
  );
  return useMemo(
    () => buildTimeline({ userId, range, outboxMessages, partnerReceipt }),
    [userId, range, outboxMessages, partnerReceipt],
  );
}
