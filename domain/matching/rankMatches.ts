import { isInAudience } from './audience';
import { passesLocalFilters, passesMemberFilters, passesTripFilters } from './filters';
import { countDaysTogether, findOverlaps } from './overlaps';
import { compareRankPositions, computeMatchScore } from './ranking';
import { findSharedTraits } from './traits';
import type { Candidate, RankedMatch, Search } from './types';

/** Returns every candidate that `search` finds, best first. */
export function rankMatches(search: Search, candidates: Candidate[]): RankedMatch[] {
  return candidates
    .map((candidate) => matchCandidate(search, candidate))
    .filter((match) => match !== null)
    .sort(compareRankPositions);
}

function matchCandidate(search: Search, candidate: Candidate): RankedMatch | null {
  const { viewer, excludedIds, today, stays, filters } = search;
  const { id, traits } = candidate;
  if (excludedIds.has(id) || !passesMemberFilters(filters, traits, today)) return null;

  const eligibleTrips = candidate.trips.filter(
    (trip) =>
      isInAudience(viewer, traits, trip.audience) && passesTripFilters(filters, traits, trip),
  );
  const overlaps = findOverlaps(stays, eligibleTrips, today);
  const isTraveler = overlaps.length > 0;
  if (!isTraveler && !matchesAsLocal(search, candidate)) return null;

  const signals = {
    daysTogether: countDaysTogether(overlaps),
    seekingCompanions: overlaps.some(({ trip }) => trip.seekingCompanions),
    sharedTraits: findSharedTraits(viewer, traits),
  };
  return {
    ...signals,
    memberId: id,
    score: computeMatchScore({ ...signals, isVerified: traits.isVerified }),
    overlaps,
    localCityId: isTraveler ? null : candidate.localCityId,
  };
}

function matchesAsLocal({ stays, filters }: Search, { localCityId, traits }: Candidate): boolean {
  return stays.some((stay) => stay.cityId === localCityId) && passesLocalFilters(filters, traits);
}
