import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../services/toastService';
import type { QueryState } from './queryState';

/** Tracks user-initiated refetches only, so that a background refetch shows no spinner. */
export function usePullToRefresh(query: QueryState) {
  const { t } = useTranslation();
  const [isAwaitingRefetch, setIsAwaitingRefetch] = useState(false);

  function refreshList() {
    setIsAwaitingRefetch(true);
    void query.refetch().then(({ isError }) => {
      setIsAwaitingRefetch(false);
      if (isError) showErrorToast(t('common.loadError.refresh'), refreshList);
    });
  }

  // A paused refetch stays pending until the connection returns.
  return { isRefreshing: isAwaitingRefetch && !query.isPaused, refreshList };
}
