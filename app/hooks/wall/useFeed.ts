import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { FeedFilter } from '../../../domain/contract/wall';
import { revalidateFeed, truncateFeed } from '../../controllers/wall/feedController';
import { FEED_REVALIDATION } from '../../controllers/wall/postCache';
import { useNetworkStore } from '../../stores/networkStore';
import { usePagedQuery } from '../api/usePagedQuery';

const REVALIDATION_AGE_MS = 10 * 60_000;
/** The largest scroll offset, in points, at which the reader counts as being at the top. */
const MAX_TOP_OFFSET = 24;

/** The feed for one `filter`. The caller remounts when `filter` changes. */
export function useFeed(filter: FeedFilter) {
  const isFocused = useIsFocused();
  const scrollOffsetRef = useRef(0);

  // An automatic refetch would insert new posts above the one that is being read.
  const { query, items: posts } = usePagedQuery('listPosts', filter, {
    refetchOnMount: false,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });

  // Runs when a cached feed is opened, and when the reader returns after `REVALIDATION_AGE_MS`.
  const revalidation = useQuery({
    queryKey: [FEED_REVALIDATION, filter],
    queryFn: async () => {
      await revalidateFeed(filter, () => scrollOffsetRef.current <= MAX_TOP_OFFSET);
      return null;
    },
    // Without a cache, `query` is already fetching the newest page.
    initialData: query.data ? undefined : null,
    enabled: isFocused,
    staleTime: REVALIDATION_AGE_MS,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });

  function refetchNewestPage() {
    if (useNetworkStore.getState().isOnline) truncateFeed(filter);
    return query.refetch();
  }

  function trackScrollOffset(event: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
  }

  return {
    query: { ...query, refetch: refetchNewestPage },
    posts,
    isSettled: query.data !== undefined && !query.isRefetching && !revalidation.isFetching,
    trackScrollOffset,
  };
}
