import {
  DEFAULT_DISCOVER_FILTERS,
  NEARBY_DATES_MARGIN_DAYS,
  type DiscoverScope,
  type SearchSuggestions,
} from '../contract/discover';
import { fromDayNumber, toDayNumber, type Day, type DayRange } from '../days';
import { MAX_RANGE_DAYS } from '../limits';
import type { RankedMatch, Search } from './types';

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

/** Runs each suggested variant of an empty `search`, so a count equals what that variant shows. */
export function countSuggestions(
  scope: DiscoverScope,
  search: Search,
  findMatches: (variant: Search) => RankedMatch[],
): SearchSuggestions {
  const countMatches = (changes: Partial<Search>) => findMatches({ ...search, ...changes }).length;

  const widenedStays = search.stays.map((stay) => ({ ...stay, ...widenRange(stay, search.today) }));
  const filtersWithLocals = { ...search.filters, includeLocals: true };
  return {
    nearbyDatesCount: scope.kind === 'city' ? countMatches({ stays: widenedStays }) : 0,
    unfilteredCount: countMatches({ filters: DEFAULT_DISCOVER_FILTERS }),
    localCount: scope.kind === 'visitors' ? 0 : countMatches({ filters: filtersWithLocals }),
  };
}
