import {
  applyMaxAge,
  applyMinAge,
  countActiveFilters,
  MAX_SLIDER_AGE,
} from '../../../app/utils/discover/filterValues';
import { DEFAULT_DISCOVER_FILTERS, type DiscoverFilters } from '../../../domain/contract/discover';
import { MAX_AGE } from '../../../domain/limits';

describe('countActiveFilters', () => {
  test('returns 0 for the defaults', () => {
    expect(countActiveFilters(DEFAULT_DISCOVER_FILTERS)).toBe(0);
  });

  test.each<Partial<DiscoverFilters>>([
    { interests: ['hiking', 'coffee'] },
    { travelStyles: ['solo'] },
    { languages: ['de'] },
    { genders: ['female'] },
    { minAge: 25, maxAge: 40 },
    { verifiedOnly: true },
    { seekingCompanionsOnly: true },
    { includeLocals: true },
  ])('counts %j as one filter', (changes) => {
    expect(countActiveFilters({ ...DEFAULT_DISCOVER_FILTERS, ...changes })).toBe(1);
  });
});

describe('the age range', () => {
  const range = { minAge: 25, maxAge: 35 };

  test('a minimum above the maximum raises the maximum', () => {
    expect(applyMinAge(range, 40)).toEqual({ minAge: 40, maxAge: 40 });
  });

  test('a maximum below the minimum lowers the minimum', () => {
    expect(applyMaxAge(range, 20)).toEqual({ minAge: 20, maxAge: 20 });
  });

  test("the slider's maximum removes the upper bound", () => {
    expect(applyMaxAge(range, MAX_SLIDER_AGE).maxAge).toBe(MAX_AGE);
  });
});
