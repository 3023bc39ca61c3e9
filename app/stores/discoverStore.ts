import { DEFAULT_DISCOVER_FILTERS, type DiscoverFilters } from '../../domain/contract/discover';
import type { CitySearch, SearchSelection } from '../utils/discover/activeSearch';
import { createMemberStore } from './createMemberStore';

interface DiscoverState {
  /** Null selects the next trip. It is not persisted, so each launch starts there. */
  selection: SearchSelection | null;
  savedFilters: DiscoverFilters;
  /** While true, the search ignores `savedFilters`. */
  areFiltersSuspended: boolean;
}

export const useDiscoverStore = createMemberStore<DiscoverState>(
  'discover',
  { selection: null, savedFilters: DEFAULT_DISCOVER_FILTERS, areFiltersSuspended: false },
  { partialize: ({ savedFilters }) => ({ savedFilters }) },
);

export function getActiveFilters(state: DiscoverState): DiscoverFilters {
  return state.areFiltersSuspended ? DEFAULT_DISCOVER_FILTERS : state.savedFilters;
}

export function selectSearch(selection: SearchSelection): void {
  useDiscoverStore.setState({ selection, areFiltersSuspended: false });
}

/** Changes the city or the dates and leaves the active filters unchanged. */
export function editSearch(search: CitySearch): void {
  useDiscoverStore.setState({ selection: { kind: 'custom', ...search } });
}

/** Suspends the filters, so the result count equals the trip's overlap count. */
export function selectUnfilteredTrip(tripId: string): void {
  useDiscoverStore.setState({ selection: { kind: 'trip', tripId }, areFiltersSuspended: true });
}

export function resumeFilters(): void {
  useDiscoverStore.setState({ areFiltersSuspended: false });
}

export function updateFilters(changes: Partial<DiscoverFilters>): void {
  useDiscoverStore.setState((state) => ({
    savedFilters: { ...getActiveFilters(state), ...changes },
    areFiltersSuspended: false,
  }));
}

export function clearFilters(): void {
  updateFilters(DEFAULT_DISCOVER_FILTERS);
}
