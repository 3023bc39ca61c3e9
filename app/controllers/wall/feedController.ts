import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from '../../../domain/contract/views';
import type { FeedFilter, PostView } from '../../../domain/contract/wall';
import { callOperation } from '../../services/apiService';
import { queryClient } from '../../services/query/queryClient';
import { toFeedFilter, useFeedStore } from '../../stores/feedStore';
import { removeListedPost, updateCachedPost } from './postCache';

type CachedFeed = InfiniteData<Page<PostView>>;

/**
 * Fetches the newest page. It replaces the cached feed if `canReplace` returns true on arrival.
 * Otherwise only the counts are updated, which changes no card's height.
 */
export async function revalidateFeed(filter: FeedFilter, canReplace: () => boolean): Promise<void> {
  const newestPage = await callOperation('listPosts', filter);

  if (canReplace()) {
    // A next-page fetch in flight would restore the pages that it started from.
    await queryClient.cancelQueries({ queryKey: ['listPosts', filter] });
    updateCachedFeed(filter, () => ({ pages: [newestPage], pageParams: [null] }));
  } else {
    for (const { id, likeCount, commentCount, isLiked } of newestPage.items) {
      updateCachedPost(id, () => ({ likeCount, commentCount, isLiked }));
    }
  }
}

/** A refetch requests every cached page in sequence, so a refresh first drops the later ones. */
export function truncateFeed(filter: FeedFilter): void {
  updateCachedFeed(filter, ({ pages }) => ({ pages: pages.slice(0, 1), pageParams: [null] }));
}

/** Puts the member's new post at the top of the feed, and clears a filter that could exclude it. */
export function showPublishedPost(post: PostView): void {
  const { category, city } = useFeedStore.getState().selection;
  const selection = {
    category: category === post.category ? category : null,
    city: city !== 'mine' && city?.id === post.city?.id ? city : null,
  };

  removeListedPost(post.id);
  updateCachedFeed(toFeedFilter(selection), (feed) => ({
    ...feed,
    pages: feed.pages.map((page, index) =>
      index === 0 ? { ...page, items: [post, ...page.items] } : page,
    ),
  }));
  useFeedStore.setState({ selection, lastPublishedPostId: post.id });
}

function updateCachedFeed(filter: FeedFilter, updateFeed: (feed: CachedFeed) => CachedFeed): void {
  queryClient.setQueryData<CachedFeed>(['listPosts', filter], (feed) => feed && updateFeed(feed));
}
