import '../../../app/locales/i18n';

import {
  onlineManager,
  QueryClient,
  QueryClientProvider,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { QueryList } from '../../../app/components/Common/QueryList';

function CityList({ fetchPage }) {
  const query = useInfiniteQuery({
    queryKey: ['cities'],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });

  return (
    <QueryList
      testID="list"
      query={query}
      items={query.data?.pages.flatMap((page) => page.items) ?? []}
      keyExtractor={(city) => city}
      renderItem={({ item }) => <Text>{item}</Text>}
      skeleton={<Text>Skeleton</Text>}
      empty={<Text>No cities</Text>}
    />
  );
}

function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}

function renderList(fetchPage, { cachedPage } = {}) {
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  if (cachedPage) client.setQueryData(['cities'], { pages: [cachedPage], pageParams: [null] });
  render(
    <QueryClientProvider client={client}>
      <CityList fetchPage={fetchPage} />
    </QueryClientProvider>,
  );
}

function scrollToEnd() {
  fireEvent(screen.getByTestId('list'), 'endReached');
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

test('shows the skeleton during the first load', async () => {
  renderList(() => new Promise(() => {}));

  expect(await screen.findByText('Skeleton')).toBeOnTheScreen();
});

test('shows the empty state when the only page has no items', async () => {
  renderList(async () => createPage([]));

  expect(await screen.findByText('No cities')).toBeOnTheScreen();
});

test('retries a failed first load', async () => {
  renderList(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('unavailable'))
      .mockResolvedValueOnce(createPage(['Lisbon'])),
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Lisbon')).toBeOnTheScreen();
});

test('shows the offline state when the query is paused and nothing is cached', async () => {
  onlineManager.setOnline(false);
  renderList(jest.fn());

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('shows the offline state instead of a cached empty result', async () => {
  onlineManager.setOnline(false);
  renderList(jest.fn(), { cachedPage: createPage([]) });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('shows cached items while offline', async () => {
  onlineManager.setOnline(false);
  renderList(jest.fn(), { cachedPage: createPage(['Lisbon']) });

  expect(await screen.findByText('Lisbon')).toBeOnTheScreen();
});

test('continues past empty first pages that have a next cursor', async () => {
  renderList(
    jest
      .fn()
      .mockResolvedValueOnce(createPage([], 'second'))
      .mockResolvedValueOnce(createPage([], 'third'))
      .mockResolvedValueOnce(createPage(['Lisbon'])),
  );

  expect(await screen.findByText('Lisbon')).toBeOnTheScreen();
});

test('continues past an empty page at the end of the list', async () => {
  renderList(
    jest
      .fn()
      .mockResolvedValueOnce(createPage(['Lisbon'], 'second'))
      .mockResolvedValueOnce(createPage([], 'third'))
      .mockResolvedValueOnce(createPage(['Porto'])),
  );
  await screen.findByText('Lisbon');

  scrollToEnd();

  expect(await screen.findByText('Porto')).toBeOnTheScreen();
});

describe('when the next page fails', () => {
  async function renderFailedNextPage() {
    const fetchPage = jest
      .fn()
      .mockResolvedValueOnce(createPage(['Lisbon'], 'second'))
      .mockRejectedValueOnce(new Error('unavailable'))
      .mockResolvedValueOnce(createPage(['Porto']));
    renderList(fetchPage);
    await screen.findByText('Lisbon');
    scrollToEnd();
    await screen.findByText("We couldn't load more.");
    return fetchPage;
  }

  test('does not request it again automatically', async () => {
    const fetchPage = await renderFailedNextPage();

    await act(() => jest.runOnlyPendingTimersAsync());

    expect(fetchPage).toHaveBeenCalledTimes(2);
  });

  test('loads it on Retry', async () => {
    await renderFailedNextPage();

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Porto')).toBeOnTheScreen();
  });
});
