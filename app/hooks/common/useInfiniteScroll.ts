import { useEffect, useState } from 'react';

import type { ListQueryState } from './queryState';

/**
 * Returns the list's `onEndReached` handler. The server filters each page, so a page can be empty
 * and still have a next cursor: fetching continues until `itemCount` changes or the pages end.
 */
export function useInfiniteScroll(query: ListQueryState, itemCount: number): () => void {
  const { data, hasNextPage, isFetching, isPaused, isFetchNextPageError, fetchNextPage } = query;
  const [itemCountAtEnd, setItemCountAtEnd] = useState(0);

  const isAtEnd = itemCount === 0 || itemCount === itemCountAtEnd;
  const canFetch = hasNextPage && !isFetching && !isPaused && !isFetchNextPageError;

  // `data` is a dependency because a fast page can arrive without an `isFetching` render.
  useEffect(() => {
    if (isAtEnd && canFetch) void fetchNextPage?.();
  }, [isAtEnd, canFetch, fetchNextPage, data]);

  return () => setItemCountAtEnd(itemCount);
}
