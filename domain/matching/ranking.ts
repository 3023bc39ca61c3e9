import type { RankPosition, SharedTraits } from './types';

/** Age and gender are left out on purpose: they filter and never rank. */
interface RankingSignals {
  daysTogether: number;
  seekingCompanions: boolean;
  sharedTraits: SharedTraits;
  isVerified: boolean;
}

const WEIGHTS = {
  daysTogether: 100,
  seekingCompanions: 80,
  sharedInterests: 70,
  sharedLanguages: 60,
  sharedTravelStyles: 30,
  verified: 40,
};

/**
 * Returns an integer score; a higher score ranks first.
 *
 * Each signal adds `weight * log2(1 + count)`, where a boolean counts as 0 or 1. A count of 1 earns
 * the weight once, 3 twice and 7 three times, so a long stay alone does not outrank a few days with
 * much in common: 30 days score 495, while 7 days with three shared interests and a shared
 * language score 500.
 *
 * A local is scored by the same function, with no days together.
 */
export function computeMatchScore(signals: RankingSignals): number {
  const { interests, languages, travelStyle } = signals.sharedTraits;
  return Math.round(
    WEIGHTS.daysTogether * Math.log2(1 + signals.daysTogether) +
      WEIGHTS.sharedInterests * Math.log2(1 + interests.length) +
      WEIGHTS.sharedLanguages * Math.log2(1 + languages.length) +
      WEIGHTS.sharedTravelStyles * Math.log2(1 + travelStyle.length) +
      (signals.seekingCompanions ? WEIGHTS.seekingCompanions : 0) +
      (signals.isVerified ? WEIGHTS.verified : 0),
  );
}

/** A total order, as keyset paging requires: descending score, then ascending member id. */
export function compareRankPositions(first: RankPosition, second: RankPosition): number {
  if (first.score !== second.score) return second.score - first.score;
  if (first.memberId === second.memberId) return 0;
  return first.memberId < second.memberId ? -1 : 1;
}
