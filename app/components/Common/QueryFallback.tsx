import type { ReactNode } from 'react';

import type { ListQueryState } from '../../hooks/common/queryState';
import { ErrorState } from './ErrorState';
import { OfflineState } from './OfflineState';

/** Return `undefined` to show the general error state. */
export type ErrorRenderer = (error: Error, retry: () => void) => ReactNode;

type QueryFallbackProps = {
  query: ListQueryState;
  skeleton: ReactNode;
  empty?: ReactNode;
  renderError?: ErrorRenderer;
};

/** Renders the reason that `query` has no content: offline, failed, loading or empty. */
export function QueryFallback({ query, skeleton, empty, renderError }: QueryFallbackProps) {
  const retryQuery = () => void query.refetch();

  if (query.isPaused) return <OfflineState />;
  if (query.error) {
    if (query.isFetching) return skeleton;
    return renderError?.(query.error, retryQuery) ?? <ErrorState onRetry={retryQuery} />;
  }
  return query.data === undefined || query.hasNextPage ? skeleton : empty;
}
