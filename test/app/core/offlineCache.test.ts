import AsyncStorage from '@react-native-async-storage/async-storage';

import { memberStorage, setStorageOwner } from '../../../app/services/memberStorage';
import { startOfflineCache } from '../../../app/services/query/offlineCache';
import { queryClient } from '../../../app/services/query/queryClient';
import { adminContract } from '../../../domain/contract';

const ANDROID_MAX_ENTRY_BYTES = 2_000_000;

let stopCache;

async function restartCache() {
  await jest.runAllTimersAsync();
  stopCache();
  queryClient.clear();
  stopCache = await startOfflineCache('ana');
}

function listCachedKeys() {
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey);
}

beforeEach(async () => {
  jest.useFakeTimers();
  setStorageOwner('ana');
  stopCache = await startOfflineCache('ana');
});

afterEach(async () => {
  stopCache();
  queryClient.clear();
  await AsyncStorage.clear();
});

test('restores only the first page of a list', async () => {
  const firstPage = { items: ['newest'], nextCursor: 'second' };
  const pages = [firstPage, { items: ['oldest'], nextCursor: null }];
  queryClient.setQueryData(['listPosts'], { pages, pageParams: [null, 'second'] });

  await restartCache();

  expect(queryClient.getQueryData(['listPosts'])).toEqual({
    pages: [firstPage],
    pageParams: [null],
  });
});

test('restores a result after 30 days, marked for a refetch', async () => {
  queryClient.setQueryData(['getPointTotals'], { total: 10 });
  await jest.advanceTimersByTimeAsync(30 * 24 * 3_600_000);

  await restartCache();

  expect(queryClient.getQueryState(['getPointTotals'])).toMatchObject({
    data: { total: 10 },
    isInvalidated: true,
  });
});

test('restores a result whose last refetch failed', async () => {
  const queryKey = ['getPointTotals'];
  const queryFn = () => Promise.reject(new Error('Network request failed'));
  queryClient.setQueryData(queryKey, { total: 10 });
  await queryClient.prefetchQuery({ queryKey, queryFn, staleTime: 0, retry: false });

  await restartCache();

  expect(queryClient.getQueryState(queryKey)).toMatchObject({ data: { total: 10 }, error: null });
});

test('persists no result of an admin operation', async () => {
  for (const name of Object.keys(adminContract)) queryClient.setQueryData([name, {}], 'Evidence');

  await restartCache();

  expect(listCachedKeys()).toEqual([]);
});

test('persists no query that sets isMemoryOnly', async () => {
  const meta = { isMemoryOnly: true };
  await queryClient.prefetchQuery({ queryKey: ['mediaUri'], queryFn: () => 'file:///id', meta });

  await restartCache();

  expect(listCachedKeys()).toEqual([]);
});

describe('with 3 MB of results', () => {
  beforeEach(async () => {
    for (let index = 0; index < 4; index += 1) {
      // Each of these characters takes three bytes in UTF-8.
      queryClient.setQueryData(['getPost', index], '旅'.repeat(250_000), { updatedAt: index + 1 });
    }
    await restartCache();
  });

  test("the entry stays within Android's size limit", async () => {
    const entry = await memberStorage.getItem('queries');

    expect(Buffer.byteLength(entry)).toBeLessThan(ANDROID_MAX_ENTRY_BYTES);
  });

  test('the most recently updated results are restored', () => {
    expect(listCachedKeys()).toEqual([
      ['getPost', 3],
      ['getPost', 2],
    ]);
  });
});

test('one oversized result does not evict the older ones', async () => {
  queryClient.setQueryData(['getPointTotals'], { total: 10 }, { updatedAt: 1 });
  queryClient.setQueryData(['listChatPartners'], 'x'.repeat(ANDROID_MAX_ENTRY_BYTES));

  await restartCache();

  expect(listCachedKeys()).toEqual([['getPointTotals']]);
});
