import { QueryCache, QueryClient } from '@tanstack/react-query';

import { hasErrorReason, OperationError } from '../../../domain/errors';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      // A failed refetch keeps its data, but a person or post that is now hidden must not stay.
      if (hasErrorReason(error, 'notAvailable')) query.setState({ data: undefined });
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      // A collected query would also leave the offline cache, which has its own size limit.
      gcTime: Infinity,
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && !(error instanceof OperationError),
    },
    // Only the chat outbox queues writes. Any other write fails at once while offline.
    mutations: { networkMode: 'always' },
  },
});
