import type { DiscoverFilters } from '../contract/discover';
import { computeAge, type Day } from '../days';
import type { MatchTrip, Traits } from './types';

/** Applies to travelers and locals alike. */
export function passesMemberFilters(filters: DiscoverFilters, traits: Traits, today: Day): boolean {
  const age = computeAge(traits.birthDate, today);
  return (
    age >= filters.minAge &&
    age <= filters.maxAge &&
    (traits.isVerified || !filters.verifiedOnly) &&
    passesListFilter(filters.genders, [traits.gender]) &&
    passesListFilter(filters.interests, traits.interests) &&
    passesListFilter(filters.languages, traits.languages)
  );
}

export function passesTripFilters(
  filters: DiscoverFilters,
  traits: Traits,
  trip: MatchTrip,
): boolean {
  return (
    (trip.seekingCompanions || !filters.seekingCompanionsOnly) &&
    passesListFilter(filters.travelStyles, [...traits.travelStyle, trip.type])
  );
}

/** `seekingCompanionsOnly` keeps locals, because every local has offered to meet visitors. */
export function passesLocalFilters(filters: DiscoverFilters, traits: Traits): boolean {
  return filters.includeLocals && passesListFilter(filters.travelStyles, traits.travelStyle);
}

/** An empty `selection` turns the filter off; several selected values combine with OR. */
function passesListFilter<Value>(selection: Value[], values: Value[]): boolean {
  return selection.length === 0 || values.some((value) => selection.includes(value));
}
