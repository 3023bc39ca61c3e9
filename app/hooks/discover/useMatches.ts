import { useMemo } from 'react';

import type { DiscoverFilters, DiscoverScope, Match } from '../../../domain/contract/discover';
import { usePagedQuery } from '../api/usePagedQuery';
import { useRefetchOnFocus } from '../api/useRefetchOnFocus';

export function useMatches(scope: DiscoverScope, filters: DiscoverFilters) {
  // No listener reports other members' new trips or blocks, so every focus refetches.
  const { query, items } = usePagedQuery('searchMatches', { scope, filters }, { staleTime: 0 });
  useRefetchOnFocus('searchMatches');

  const matches = useMemo(() => deduplicateMatches(items), [items]);
  return { query, matches, firstPage: query.data?.pages[0] };
}

/** A member whose rank changes between two page requests can be in both pages. */
function deduplicateMatches(matches: Match[]): Match[] {
  return [...new Map(matches.map((match) => [match.member.id, match])).values()];
}
