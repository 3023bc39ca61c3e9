import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListQueryState } from '../../hooks/common/queryState';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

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
  const { t } = useTranslation();
  const retryQuery = () => void query.refetch();

  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (query.error) {
    if (query.isFetching) return skeleton;
    return renderError?.(query.error, retryQuery) ?? <ErrorState onRetry={retryQuery} />;
  }
  return query.data === undefined || query.hasNextPage ? skeleton : empty;
}
