import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useWallStore } from '../../stores/wallStore';
import { useOperationMutation } from '../api/useOperationMutation';
import { usePagedQuery } from '../api/usePagedQuery';

/** The activity list. New activity is fetched first and marked read after, so its rows stay marked. */
export function useActivity() {
  const unreadActivityAt = useWallStore((state) => state.unreadActivityAt);
  const activity = usePagedQuery(
    'listActivity',
    {},
    { refetchOnMount: unreadActivityAt === null ? 'always' : false },
  );
  // After a failure the dot stays on, and the next visit tries again.
  const { mutate: markRead } = useOperationMutation('markActivityRead', { isErrorInline: true });
  const { refetch } = activity.query;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || unreadActivityAt === null) return;
    let isCanceled = false;
    void refetch().then(({ isSuccess }) => {
      if (isSuccess && !isCanceled) markRead({});
    });
    return () => {
      isCanceled = true;
    };
  }, [isFocused, unreadActivityAt, refetch, markRead]);

  return activity;
}
