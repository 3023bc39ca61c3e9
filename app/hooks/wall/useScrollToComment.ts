import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

import type { CommentView } from '../../../domain/contract/wall';
import type { ListQueryState } from '../common/queryState';

/** `scrollToComment` loads further pages until the comment is in the list, then scrolls to it. */
export function useScrollToComment(query: ListQueryState, comments: CommentView[]) {
  const listRef = useRef<FlashListRef<CommentView>>(null);
  const [targetId, setTargetId] = useState<string | null>(null);

  const { hasNextPage, isFetching, isPaused, isFetchNextPageError, fetchNextPage } = query;
  const canFetch = hasNextPage && !isFetching && !isPaused && !isFetchNextPageError;

  useEffect(() => {
    if (targetId === null) return;
    const index = comments.findIndex(({ id }) => id === targetId);
    if (index >= 0) {
      void listRef.current
        ?.scrollToIndex({ index, viewPosition: 0.5, animated: true })
        .then(() => setTargetId(null));
    } else if (canFetch) {
      void fetchNextPage?.();
    }
  }, [targetId, comments, canFetch, fetchNextPage]);

  return { listRef, scrollToComment: setTargetId };
}
