import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Input, Output } from '../../../domain/contract';
import type { Page } from '../../../domain/contract/views';
import { callOperation } from '../../services/apiService';
import type { PagedOperationName, PageItem } from '../../services/query/operationCache';

interface PagedQueryOptions {
  enabled?: boolean;
  staleTime?: number;
  refetchOnMount?: boolean | 'always';
  refetchOnReconnect?: boolean | 'always';
  refetchOnWindowFocus?: boolean | 'always';
}

/** Returns what `QueryList` takes: the infinite query and the items of its pages. */
export function usePagedQuery<Name extends PagedOperationName>(
  name: Name,
  input: Omit<Input<Name>, 'cursor'>,
  options?: PagedQueryOptions,
) {
  const query = useInfiniteQuery({
    ...options,
    queryKey: [name, input],
    queryFn: async ({ pageParam }) => {
      // TypeScript cannot resolve the contract's types for a generic `Name`.
      const page = await callOperation(name, { ...input, cursor: pageParam } as Input<Name>);
      return page as Page<PageItem<Name>> & Omit<Output<Name>, keyof Page<unknown>>;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return { query, items };
}
