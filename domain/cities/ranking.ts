import { getPopulation } from './cityList';
import type { MatchGroup } from './matching';

/** GeoNames records no population for many small seats and resorts. */
const MIN_RANKED_POPULATION = 5_000;

/** Returns the indexes of the best `limit` cities. A city in several groups takes its best score. */
export function rankMatches(groups: MatchGroup[], limit: number): number[] {
  const scores = new Map<number, number>();
  for (const { cityIndexes, relevance } of groups) {
    for (const cityIndex of cityIndexes) {
      const population = Math.max(getPopulation(cityIndex), MIN_RANKED_POPULATION);
      const score = relevance + Math.log10(population);
      scores.set(cityIndex, Math.max(score, scores.get(cityIndex) ?? -Infinity));
    }
  }
  // One letter matches thousands of cities. A typed array sorts natively, without a comparator call
  // per pair, so it finds the cutoff and only the cities above it are sorted in JavaScript.
  const cutoffScore = Float64Array.from(scores.values()).sort()[scores.size - limit] ?? -Infinity;
  return [...scores]
    .filter(([, score]) => score >= cutoffScore)
    .sort(([, firstScore], [, secondScore]) => secondScore - firstScore)
    .slice(0, limit)
    .map(([cityIndex]) => cityIndex);
}
