import { useIsFocused } from '@react-navigation/native';

import type { FeedFilter } from '../../../domain/contract/wall';
import { useAccount } from '../account/useAccount';
import { useOperationQuery } from '../api/useOperationQuery';
import { useIsOnline } from '../common/useIsOnline';
import type { useFeed } from './useFeed';

const POLL_INTERVAL_MS = 45_000;

/** Polls on focus and at an interval, only while the screen is visible and the app is active. */
export function useHasNewPosts(filter: FeedFilter, feed: ReturnType<typeof useFeed>): boolean {
  const { id: viewerId } = useAccount();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { posts, query, isSettled } = feed;

  // The member's own post is inserted locally, so it does not prove that earlier ones are loaded.
  const newestByOthers = posts.find((post) => post.author.id !== viewerId);
  const oldestCoveredTime = query.hasNextPage ? posts.at(-1)?.createdAt : 0;
  const after = newestByOthers?.createdAt ?? oldestCoveredTime;

  const { data } = useOperationQuery(
    'countNewPosts',
    { ...filter, after: after ?? 0 },
    {
      enabled: isFocused && isSettled && after !== undefined,
      refetchInterval: POLL_INTERVAL_MS,
      staleTime: 0,
      gcTime: 0,
      meta: { isMemoryOnly: true },
    },
  );

  return isOnline && isSettled && data !== undefined && data.count > 0;
}
