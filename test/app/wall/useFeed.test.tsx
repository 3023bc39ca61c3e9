import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { useFeed } from '../../../app/hooks/wall/useFeed';
import { useHasNewPosts } from '../../../app/hooks/wall/useHasNewPosts';
import { callOperation } from '../../../app/services/apiService';
import { queryClient } from '../../../app/services/query/queryClient';
import { useAccountStore } from '../../../app/stores/accountStore';
import { buildPost, FEED_FILTER } from './support';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

let mockIsFocused;
let serverPosts;

jest.mock('../../../app/services/apiService');
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockIsFocused }));
jest.useFakeTimers();

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders a feed of one post, then adds a newer post on the server. */
async function renderOutdatedFeed() {
  serverPosts = [buildPost('old')];
  const hook = renderHook(
    () => {
      const feed = useFeed(FEED_FILTER);
      return { ...feed, hasNewPosts: useHasNewPosts(FEED_FILTER, feed) };
    },
    { wrapper: (props) => <QueryClientProvider client={queryClient} {...props} /> },
  );
  await advanceTime(1000);
  serverPosts = [buildPost('new', { createdAt: 2 }), ...serverPosts];
  return hook;
}

async function backgroundAppFor(durationMs) {
  focusManager.setFocused(false);
  jest.setSystemTime(Date.now() + durationMs);
  focusManager.setFocused(true);
  await advanceTime(1000);
}

beforeEach(() => {
  mockIsFocused = true;
  queryClient.clear();
  useAccountStore.setState({ account: { id: 'viewer' } });
  jest
    .mocked(callOperation)
    .mockImplementation(async (name, { after }) =>
      name === 'listPosts'
        ? { items: serverPosts, nextCursor: null }
        : { count: serverPosts.filter((post) => post.createdAt > after).length },
    );
});

test('polling announces a new post and does not insert it', async () => {
  const { result } = await renderOutdatedFeed();

  await advanceTime(MINUTE_MS);

  expect(result.current).toMatchObject({ hasNewPosts: true, posts: [{ id: 'old' }] });
});

test('a feed that is not visible makes no calls', async () => {
  const { rerender } = await renderOutdatedFeed();
  mockIsFocused = false;
  rerender({});
  jest.mocked(callOperation).mockClear();

  await advanceTime(5 * MINUTE_MS);

  expect(callOperation).not.toHaveBeenCalled();
});

test('after days in the background, a reader at the top gets the newest page', async () => {
  const { result } = await renderOutdatedFeed();

  await backgroundAppFor(3 * DAY_MS);

  expect(result.current).toMatchObject({
    hasNewPosts: false,
    posts: [{ id: 'new' }, { id: 'old' }],
  });
});

test('after days in the background, a reader who has scrolled gets the pill', async () => {
  const { result } = await renderOutdatedFeed();
  result.current.trackScrollOffset({ nativeEvent: { contentOffset: { y: 600 } } });

  await backgroundAppFor(3 * DAY_MS);

  expect(result.current).toMatchObject({ hasNewPosts: true, posts: [{ id: 'old' }] });
});
