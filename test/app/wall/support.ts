import { callOperation } from '../../../app/services/apiService';
import { queryClient } from '../../../app/services/query/queryClient';

export const FEED_FILTER = { category: null, city: null };
export const FEED_KEY = ['listPosts', FEED_FILTER];

export function buildPost(id, overrides = {}) {
  return {
    id,
    author: { id: `author-${id}`, displayName: `Author ${id}`, photoKey: null, isVerified: false },
    category: 'tip',
    text: `Text of ${id}`,
    imageKeys: [],
    city: null,
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    isEdited: false,
    createdAt: 1,
    ...overrides,
  };
}

export function buildFeed(posts) {
  return { pages: [{ items: posts, nextCursor: null }], pageParams: [null] };
}

export function getCachedPosts() {
  return queryClient.getQueryData(FEED_KEY).pages.flatMap((page) => page.items);
}

/** Makes the mocked `callOperation` wait. The test settles each entry of the returned array. */
export function deferCalls() {
  const calls = [];
  jest
    .mocked(callOperation)
    .mockImplementation(
      (name, input) =>
        new Promise((resolve, reject) => calls.push({ name, input, resolve, reject })),
    );
  return calls;
}
