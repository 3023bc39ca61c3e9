import haversineDistance from 'haversine-distance';
import type { Coordinates } from './types';

/** Beyond this distance, a position is not part of a city of any size. */
export const MAX_CITY_RADIUS_KM = 30;
const UNWEIGHTED_POPULATION = 10_000;

export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  return haversineDistance(from, to) / 1000;
}

/** Scales `distanceKm` by a city's radius, which grows with the square root of `population`. */
export function computeWeightedDistance(distanceKm: number, population: number): number {
  return distanceKm / Math.max(1, Math.sqrt(population / UNWEIGHTED_POPULATION));
}
