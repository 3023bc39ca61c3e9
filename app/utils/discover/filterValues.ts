import type { DiscoverFilters } from '../../../domain/contract/discover';
import { MAX_AGE, MIN_AGE } from '../../../domain/limits';

export type AgeRange = Pick<DiscoverFilters, 'minAge' | 'maxAge'>;

/** The sliders' maximum. As `maxAge` it means no upper bound. */
export const MAX_SLIDER_AGE = 80;

/** A filter counts once, however many values it has. */
export function countActiveFilters(filters: DiscoverFilters): number {
  return [
    filters.interests.length > 0,
    filters.travelStyles.length > 0,
    filters.languages.length > 0,
    filters.genders.length > 0,
    filters.minAge > MIN_AGE || filters.maxAge < MAX_AGE,
    filters.verifiedOnly,
    filters.seekingCompanionsOnly,
    filters.includeLocals,
  ].filter(Boolean).length;
}

/** Raises `maxAge` if necessary, so the range is never inverted. */
export function applyMinAge(range: AgeRange, minAge: number): AgeRange {
  return { minAge, maxAge: toMaxAge(Math.max(range.maxAge, minAge)) };
}

/** Lowers `minAge` if necessary, so the range is never inverted. */
export function applyMaxAge(range: AgeRange, sliderAge: number): AgeRange {
  return { minAge: Math.min(range.minAge, sliderAge), maxAge: toMaxAge(sliderAge) };
}

function toMaxAge(sliderAge: number): number {
  return sliderAge >= MAX_SLIDER_AGE ? MAX_AGE : sliderAge;
}
