import {
  DEFAULT_DISCOVER_FILTERS,
  NEARBY_DATES_MARGIN_DAYS,
  type DiscoverScope,
  type SearchSuggestions,
} from '../contract/discover';
import { fromDayNumber, toDayNumber, type Day, type DayRange } from '../days';
import { MAX_RANGE_DAYS } from '../limits';
import { rankMatches } from './rankMatches';
import type { Candidate, Search, Stay } from './types';

/** Returns the range that `nearbyDatesCount` counts, within `today` and `MAX_RANGE_DAYS`. */
export function widenRange({ startDate, endDate }: DayRange, today: Day): DayRange {
  const firstDay = Math.max(
    toDayNumber(startDate) - NEARBY_DATES_MARGIN_DAYS,
    toDayNumber(endDate) - MAX_RANGE_DAYS + 1,
    toDayNumber(today),
  );
  const lastDay = Math.min(
    toDayNumber(endDate) + NEARBY_DATES_MARGIN_DAYS,
    firstDay + MAX_RANGE_DAYS - 1,
  );
  return { startDate: fromDayNumber(firstDay), endDate: fromDayNumber(lastDay) };
}

export function widenStays({ stays, today }: Search): Stay[] {
  return stays.map((stay) => ({ cityId: stay.cityId, ...widenRange(stay, today) }));
}

/** Runs each suggested variant of an empty `search`, so a count equals what that variant shows. */
export function countSuggestions(
  scope: DiscoverScope,
  search: Search,
  candidates: Candidate[],
): SearchSuggestions {
  const countMatches = (changes: Partial<Search>) =>
    rankMatches({ ...search, ...changes }, candidates).length;

  const filtersWithLocals = { ...search.filters, includeLocals: true };
  return {
    nearbyDatesCount: scope.kind === 'city' ? countMatches({ stays: widenStays(search) }) : 0,
    unfilteredCount: countMatches({ filters: DEFAULT_DISCOVER_FILTERS }),
    localCount: scope.kind === 'visitors' ? 0 : countMatches({ filters: filtersWithLocals }),
  };
}
