import { getPopulation } from './cityList';
import type { MatchGroup } from './matching';

interface ScoredCity {
  cityIndex: number;
  score: number;
}

/** GeoNames records no population for many small seats and resorts. */
const MIN_RANKED_POPULATION = 5_000;

/** Inserts `city` into the descending `ranking`, unless it is already there with a better score. */
function insertCity(ranking: ScoredCity[], city: ScoredCity): void {
  const previousEntry = ranking.find((entry) => entry.cityIndex === city.cityIndex);
  if (previousEntry) {
    if (previousEntry.score >= city.score) return;
    ranking.splice(ranking.indexOf(previousEntry), 1);
  }
  const insertionIndex = ranking.findIndex((entry) => entry.score < city.score);
  ranking.splice(insertionIndex === -1 ? ranking.length : insertionIndex, 0, city);
}

/**
 * Returns the indexes of the best `limit` cities. One letter matches thousands of cities, so this
 * keeps a bounded ranking instead of sorting every match.
 */
export function rankMatches(groups: MatchGroup[], limit: number): number[] {
  const ranking: ScoredCity[] = [];
  let cutoffScore = -Infinity;
  for (const { cityIndexes, relevance } of groups) {
    for (const cityIndex of cityIndexes) {
      const population = Math.max(getPopulation(cityIndex), MIN_RANKED_POPULATION);
      const score = relevance + Math.log10(population);
      if (score <= cutoffScore) continue;
      insertCity(ranking, { cityIndex, score });
      if (ranking.length > limit) ranking.pop();
      cutoffScore = ranking[limit - 1]?.score ?? -Infinity;
    }
  }
  return ranking.map((entry) => entry.cityIndex);
}
