import { cityIds, getCity, getCoordinates, getPopulation } from './cityList';
import { computeDistanceKm, computeWeightedDistance, MAX_CITY_RADIUS_KM } from './distance';
import type { City, Coordinates } from './types';

/**
 * Within `MAX_CITY_RADIUS_KM`, a large city outranks a closer suburb; otherwise the nearest city
 * wins. Weighting only shortens a distance, so one comparison covers both cases.
 */
export function findNearestCity(position: Coordinates): City {
  let nearestIndex = -1;
  let nearestDistance = Infinity;
  for (let cityIndex = 0; cityIndex < cityIds.length; cityIndex++) {
    const distanceKm = computeDistanceKm(position, getCoordinates(cityIndex));
    const distance =
      distanceKm <= MAX_CITY_RADIUS_KM
        ? computeWeightedDistance(distanceKm, getPopulation(cityIndex))
        : distanceKm;
    if (distance < nearestDistance) {
      nearestIndex = cityIndex;
      nearestDistance = distance;
    }
  }
  if (nearestIndex === -1) throw new RangeError('position must have a finite lat and lon');
  return getCity(nearestIndex);
}
