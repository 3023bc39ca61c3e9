import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from './queryClient';

/** Resolves once the fetches now in flight under `queryKeys` have stored their results or failed. */
export async function waitForFetches(...queryKeys: QueryKey[]): Promise<void> {
  const queries = queryKeys.flatMap((queryKey) =>
    queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' }),
  );
  await Promise.allSettled(queries.map(async (query) => query.promise));
}

/**
 * Refetches after the fetch in flight, whose result may predate a change. Calls made meanwhile
 * share one request, so a burst of changes cannot keep canceling the fetch.
 */
export async function enqueueRefetch(queryKey: QueryKey): Promise<void> {
  await waitForFetches(queryKey);
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}
