import type { DiscoverFilters } from '../../../domain/contract/discover';
import { toTraits } from '../../../domain/matching/traits';
import type { Search, Stay } from '../../../domain/matching/types';
import type { MemberContext } from '../core/context';
import { getCallerToday } from '../core/time';

export function buildSearch(
  context: MemberContext,
  stays: Stay[],
  filters: DiscoverFilters,
): Search {
  const { caller, blockedIds } = context;
  return {
    viewer: toTraits(caller),
    excludedIds: new Set([caller.id, ...blockedIds]),
    today: getCallerToday(context),
    stays,
    filters,
  };
}
