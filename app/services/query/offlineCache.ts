import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { adminContract } from '../../../domain/contract';
import { getStorageOwner, memberStorage } from '../memberStorage';
import { queryClient } from './queryClient';

type DehydratedQuery = DehydratedState['queries'][number];

/** Increment when the shape of a cached result changes. The cache is then fetched again. */
const CACHE_VERSION = '1';
/** Android reads at most 2 MB per AsyncStorage entry, and a character takes up to 3 bytes. */
const MAX_CACHE_CHARACTERS = 600_000;

/** Restores the user's cached queries and persists later ones. Returns a function that stops. */
export async function startOfflineCache(userId: string): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    key: 'queries',
    serialize: serializeCache,
    storage: {
      ...memberStorage,
      // Writes are throttled, so one can still be pending when another user signs in.
      setItem: async (name, value) => {
        if (getStorageOwner() === userId) await memberStorage.setItem(name, value);
      },
    },
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };

  // An unreadable cache is discarded by the library and must not prevent the session.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(console.warn);
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });
}

/** Unlike the default, this keeps the data of a query whose last refetch failed. */
function shouldPersistQuery({ queryKey, state, meta }: Query): boolean {
  const isAdminQuery = String(queryKey[0]) in adminContract;
  return state.data !== undefined && !isAdminQuery && meta?.isMemoryOnly !== true;
}

/** Keeps the first pages of the most recently updated queries that fit the size limit. */
function serializeCache(cache: PersistedClient): string {
  const newestFirst = cache.clientState.queries
    .map(toPersistedQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  let characterCount = 0;
  const queries = newestFirst.filter((query) => {
    const { length } = JSON.stringify(query);
    if (characterCount + length > MAX_CACHE_CHARACTERS) return false;
    characterCount += length;
    return true;
  });
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

function toPersistedQuery(query: DehydratedQuery): DehydratedQuery {
  const { data } = query.state;
  const firstPageData = isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
  return {
    ...query,
    // `isInvalidated` refetches the query on its first use after a restart.
    state: {
      ...query.state,
      data: firstPageData,
      status: 'success',
      error: null,
      isInvalidated: true,
    },
  };
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}
