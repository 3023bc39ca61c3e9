import { DEFAULT_DISCOVER_FILTERS } from '../../../domain/contract/discover';
import { rankMatches } from '../../../domain/matching/rankMatches';

const STAY = { cityId: 'lisbon', startDate: '2027-06-10', endDate: '2027-06-20' };
const TRIP = { ...STAY, type: 'solo', seekingCompanions: false, audience: 'everyone' };
const TRAITS = {
  birthDate: '1997-06-01',
  gender: 'female',
  isVerified: false,
  interests: [],
  languages: [],
  travelStyle: [],
};

/** By default a 30-year-old with one trip on exactly the searched days. */
export function buildCandidate({ id = 'other', localCityId = null, trips = [{}], ...traits } = {}) {
  return {
    id,
    localCityId,
    traits: { ...TRAITS, ...traits },
    trips: trips.map((trip) => ({ ...TRIP, ...trip })),
  };
}

export function buildSearch({ viewer = {}, filters = {} } = {}) {
  return {
    viewer: { ...TRAITS, ...viewer },
    excludedIds: new Set(),
    today: '2027-06-01',
    stays: [STAY],
    filters: { ...DEFAULT_DISCOVER_FILTERS, ...filters },
  };
}

/** Returns undefined if the search does not find the candidate. */
export function findMatch(searchOptions, candidateOptions) {
  return rankMatches(buildSearch(searchOptions), [buildCandidate(candidateOptions)])[0];
}
