import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import type { Output } from '../../../domain/contract';
import type { Page } from '../../../domain/contract/views';
import type { PostView } from '../../../domain/contract/wall';
import { hasErrorReason } from '../../../domain/errors';
import { callOperation } from '../../services/apiService';
import { waitForFetches } from '../../services/query/inFlightFetches';
import { updateCachedItems, updateCachedOutput } from '../../services/query/operationCache';
import { queryClient } from '../../services/query/queryClient';

export const POST_LISTS = ['listPosts', 'listMemberPosts', 'listSavedPosts'] as const;

/** The name of the query that runs `revalidateFeed`. */
export const FEED_REVALIDATION = 'feedRevalidation';

export function getPostQueryKey(postId: string): QueryKey {
  return ['getPost', { postId }];
}

export function waitForPostFetches(): Promise<void> {
  return waitForFetches(...[...POST_LISTS, 'getPost', FEED_REVALIDATION].map((name) => [name]));
}

/** Lets the post's own screen open at once, in agreement with the card that was tapped. */
export function cachePostDetail(post: PostView): void {
  queryClient.setQueryData<Output<'getPost'>>(getPostQueryKey(post.id), (cachedPost) => ({
    ...post,
    latestLiker: cachedPost?.latestLiker ?? null,
  }));
}

export function updateCachedPost(
  postId: string,
  getChanges: (post: PostView) => Partial<PostView>,
): void {
  updateListedPost(postId, getChanges);
  updateCachedOutput('getPost', { postId }, (post) => ({ ...post, ...getChanges(post) }));
}

export function findFeedPost(postId: string): PostView | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<PostView>>>({ queryKey: ['listPosts'] })
    .flatMap(([, feed]) => feed?.pages ?? [])
    .flatMap((page) => page.items)
    .find((post) => post.id === postId);
}

export function removeListedPost(postId: string): void {
  for (const name of POST_LISTS) {
    updateCachedItems(name, (posts) => posts.filter((post) => post.id !== postId));
  }
}

/** Fetches one post and applies the result to every cached list. */
export async function fetchPost(postId: string): Promise<Output<'getPost'>> {
  try {
    const { latestLiker, ...post } = await callOperation('getPost', { postId });
    updateListedPost(postId, () => post);
    return { ...post, latestLiker };
  } catch (error) {
    if (hasErrorReason(error, 'notAvailable')) removeListedPost(postId);
    throw error;
  }
}

/** Other posts keep their identity, so their memoized cards do not render again. */
function updateListedPost(postId: string, getChanges: (post: PostView) => Partial<PostView>): void {
  for (const name of POST_LISTS) {
    updateCachedItems(name, (posts) =>
      posts.map((post) => (post.id === postId ? { ...post, ...getChanges(post) } : post)),
    );
  }
}
