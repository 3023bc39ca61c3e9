import { revalidateFeed, showPublishedPost } from '../../../app/controllers/wall/feedController';
import { callOperation } from '../../../app/services/apiService';
import { queryClient } from '../../../app/services/query/queryClient';
import { unloadMemberStores } from '../../../app/stores/createMemberStore';
import { updateFeedSelection, useFeedStore } from '../../../app/stores/feedStore';
import { buildFeed, buildPost, FEED_FILTER, FEED_KEY, getCachedPosts } from './support';

jest.mock('../../../app/services/apiService');

beforeEach(() => {
  unloadMemberStores();
  queryClient.clear();
  queryClient.setQueryData(FEED_KEY, buildFeed([buildPost('cached')]));
  jest.mocked(callOperation).mockResolvedValue({
    items: [buildPost('new'), buildPost('cached', { likeCount: 3 })],
    nextCursor: null,
  });
});

test('revalidation replaces the feed of a reader who is at the top', async () => {
  await revalidateFeed(FEED_FILTER, () => true);

  expect(getCachedPosts()).toMatchObject([{ id: 'new' }, { id: 'cached' }]);
});

test('revalidation updates only the counts for a reader who has scrolled', async () => {
  await revalidateFeed(FEED_FILTER, () => false);

  expect(getCachedPosts()).toMatchObject([{ id: 'cached', likeCount: 3 }]);
});

test('a post that is published twice is listed once, at the top', () => {
  showPublishedPost(buildPost('own'));
  showPublishedPost(buildPost('own'));

  expect(getCachedPosts()).toMatchObject([{ id: 'own' }, { id: 'cached' }]);
});

test('publishing clears only the filter that excludes the post', () => {
  const city = { id: '1', name: 'Lisbon', country: 'Portugal' };
  updateFeedSelection({ category: 'question', city });

  showPublishedPost(buildPost('own', { category: 'tip', city }));

  expect(useFeedStore.getState().selection).toEqual({ category: null, city });
});
