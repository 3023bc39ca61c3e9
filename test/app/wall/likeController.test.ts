import { waitFor } from '@testing-library/react-native';

import { setPostLiked } from '../../../app/controllers/wall/likeController';
import { queryClient } from '../../../app/services/query/queryClient';
import { showErrorToast } from '../../../app/services/toastService';
import { unloadMemberStores } from '../../../app/stores/createMemberStore';
import { getOptimisticLike } from '../../../app/stores/wallStore';
import { buildFeed, buildPost, deferCalls, FEED_KEY, getCachedPosts } from './support';

jest.mock('../../../app/services/apiService');
jest.mock('../../../app/services/toastService');

let calls;

beforeEach(() => {
  jest.clearAllMocks();
  unloadMemberStores();
  queryClient.clear();
  queryClient.setQueryData(FEED_KEY, buildFeed([buildPost('a', { likeCount: 4 })]));
  calls = deferCalls();
});

test('taps that end in the state already sent make one call', async () => {
  const sending = setPostLiked('a', true);
  await setPostLiked('a', false);
  await setPostLiked('a', true);

  calls[0].resolve();
  await sending;

  expect(calls).toHaveLength(1);
  expect(getCachedPosts()).toMatchObject([{ isLiked: true, likeCount: 5 }]);
});

test('a tap during a call is sent after that call', async () => {
  const sending = setPostLiked('a', true);
  await setPostLiked('a', false);

  calls[0].resolve();
  await waitFor(() => expect(calls).toHaveLength(2));
  calls[1].resolve();
  await sending;

  expect(calls.map(({ input }) => input.liked)).toEqual([true, false]);
  expect(getCachedPosts()).toMatchObject([{ isLiked: false, likeCount: 4 }]);
});

test.each([
  ['predates', { isLiked: false, likeCount: 4 }],
  ['includes', { isLiked: true, likeCount: 5 }],
])('a like is counted once after a refetch that %s it', async (_relation, fetchedState) => {
  let resolveRefetch;
  const refetch = queryClient.fetchQuery({
    queryKey: FEED_KEY,
    queryFn: () => new Promise((resolve) => (resolveRefetch = resolve)),
    staleTime: 0,
  });
  const sending = setPostLiked('a', true);

  calls[0].resolve();
  await new Promise(setImmediate);
  resolveRefetch(buildFeed([buildPost('a', fetchedState)]));
  await Promise.all([refetch, sending]);

  expect(getCachedPosts()).toMatchObject([{ isLiked: true, likeCount: 5 }]);
});

test('a failed like is rolled back with a Retry toast', async () => {
  const sending = setPostLiked('a', true);

  calls[0].reject(new Error('Network request failed'));
  await sending;

  expect(getOptimisticLike('a')).toBeUndefined();
  expect(getCachedPosts()).toMatchObject([{ isLiked: false, likeCount: 4 }]);
  expect(showErrorToast).toHaveBeenCalledWith(expect.any(String), expect.any(Function));
});

test('a response that arrives after sign-out changes no cache', async () => {
  const sending = setPostLiked('a', true);

  unloadMemberStores();
  calls[0].resolve();
  await sending;

  expect(getCachedPosts()).toMatchObject([{ isLiked: false }]);
});
