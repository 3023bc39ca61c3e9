import type { CityLabel } from '../cities/types';
import type { MatchReason } from '../contract/discover';
import type { RankedMatch } from './types';

const MAX_REASON_INTERESTS = 2;

/**
 * Returns the most specific thing that the viewer and `match` have in common. `routeCity` is
 * another city in which their trips overlap.
 */
export function selectMatchReason(match: RankedMatch, routeCity: CityLabel | null): MatchReason {
  const { interests, languages, travelStyle: travelStyles } = match.sharedTraits;
  if (routeCity) return { kind: 'alsoOnRoute', city: routeCity };
  if (interests.length > 0) {
    return { kind: 'interests', interests: interests.slice(0, MAX_REASON_INTERESTS) };
  }
  if (match.seekingCompanions) return { kind: 'seekingCompanions' };

  // Most members list English, so any other shared language is more informative.
  const language = languages.find((code) => code !== 'en') ?? languages[0];
  if (language) return { kind: 'language', language };

  const [travelStyle] = travelStyles;
  if (travelStyle) return { kind: 'travelStyle', travelStyle };
  return match.localCityId ? { kind: 'local' } : { kind: 'sameDays' };
}
