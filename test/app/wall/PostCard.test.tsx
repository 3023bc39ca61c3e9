import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { PhotoMosaic } from '../../../app/components/Wall/PhotoMosaic';
import { PostCard } from '../../../app/components/Wall/PostCard';
import { PostList } from '../../../app/components/Wall/PostList';
import { PostSheetProvider } from '../../../app/components/Wall/PostSheetProvider';
import { usePagedQuery } from '../../../app/hooks/api/usePagedQuery';
import { useLikeState } from '../../../app/hooks/wall/useLikeState';
import '../../../app/locales/i18n';
import { registerServices } from '../../../app/services/appServices';
import { queryClient } from '../../../app/services/query/queryClient';
import { unloadMemberStores } from '../../../app/stores/createMemberStore';
import { getOptimisticLike } from '../../../app/stores/wallStore';
import { buildFeed, buildPost, deferCalls, FEED_FILTER, FEED_KEY } from './support';

jest.mock('../../../app/services/apiService');
// These two mocks record the renders of a card and of its like button.
jest.mock('../../../app/components/Wall/PhotoMosaic', () => ({ PhotoMosaic: jest.fn(() => null) }));
jest.mock('../../../app/hooks/wall/useLikeState', () => ({
  useLikeState: jest.fn(jest.requireActual('../../../app/hooks/wall/useLikeState').useLikeState),
}));

function Providers({ children }) {
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <PostSheetProvider>{children}</PostSheetProvider>
      </NavigationContainer>
    </QueryClientProvider>
  );
}

function Feed() {
  return <PostList {...usePagedQuery('listPosts', FEED_FILTER)} empty={null} />;
}

function getRenderedPostIds() {
  return new Set([
    ...jest.mocked(PhotoMosaic).mock.calls.map(([{ post }]) => post.id),
    ...jest.mocked(useLikeState).mock.calls.map(([post]) => post.id),
  ]);
}

beforeEach(() => {
  registerServices({});
  unloadMemberStores();
  queryClient.clear();
});

test('a like redraws one card, from the tap to the response', async () => {
  const calls = deferCalls();
  queryClient.setQueryData(FEED_KEY, buildFeed(['a', 'b', 'c'].map((id) => buildPost(id))));
  render(<Feed />, { wrapper: Providers });
  await screen.findByText('Text of c');
  const secondLikeButton = screen.getAllByRole('button', { name: 'Like' })[1];
  jest.clearAllMocks();

  fireEvent.press(secondLikeButton);
  await act(async () => calls[0].resolve());
  await waitFor(() => expect(getOptimisticLike('b')).toBeUndefined());

  expect(screen.getByRole('button', { name: '1 like' })).toBeOnTheScreen();
  expect(getRenderedPostIds()).toEqual(new Set(['b']));
});

test('a recycled card does not keep the expanded text of its previous post', async () => {
  const text = 'line\n'.repeat(10);
  render(<PostCard post={buildPost('a', { text })} />, { wrapper: Providers });
  fireEvent.press(await screen.findByText('Show more'));
  expect(screen.queryByText('Show more')).toBeNull();

  screen.rerender(<PostCard post={buildPost('b', { text })} />);

  expect(screen.getByText('Show more')).toBeOnTheScreen();
});
