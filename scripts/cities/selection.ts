import {
  computeDistanceKm,
  computeWeightedDistance,
  MAX_CITY_RADIUS_KM,
} from '../../domain/cities/distance';
import { findMinimum, groupBy } from './collections';
import { createParentFinder } from './districts';
import {
  getAdminPath,
  hasAirportCode,
  isCapitalOrRegionSeat,
  type Location,
  type Place,
} from './places';

export interface SelectedCity extends Place {
  districtNames: string[];
}

const SECTION_FEATURE_CODES = ['PPLX', 'PPLA5'];
/** Historical, abandoned and destroyed places, and former capitals. */
const DEFUNCT_FEATURE_CODES = ['PPLH', 'PPLQ', 'PPLW', 'PPLCH'];
const MIN_POPULATION = 15_000;
const SMALL_TOWNS_PER_COUNTRY = 100;

function isSection(place: Place): boolean {
  return SECTION_FEATURE_CODES.includes(place.featureCode);
}

function isMajorTown(town: Place): boolean {
  return town.population >= MIN_POPULATION || isCapitalOrRegionSeat(town) || hasAirportCode(town);
}

/** A town that travelers know has names in many languages, whatever its size. */
function computeProminence(town: Place): number {
  return Math.sqrt(town.population + 1) * (town.alternateNames.length + 1);
}

function selectSmallTowns(towns: Place[]): Place[] {
  const smallTowns = towns
    .filter((town) => !isMajorTown(town))
    .sort((first, second) => computeProminence(second) - computeProminence(first));
  return [...groupBy(smallTowns, (town) => town.countryCode).values()].flatMap((countryTowns) =>
    countryTowns.slice(0, SMALL_TOWNS_PER_COUNTRY),
  );
}

function findSurroundingCity(section: Place, cities: Place[]): Place | undefined {
  return findMinimum(
    cities.filter((city) => computeDistanceKm(section, city) <= MAX_CITY_RADIUS_KM),
    (city) => computeWeightedDistance(computeDistanceKm(section, city), city.population),
  );
}

/**
 * Chooses the cities among `places`, in id order. No rule excludes an id in `requiredIds`.
 * `extraLocations` have no ids, so they only add district names.
 */
export function selectCities(
  places: Place[],
  requiredIds: ReadonlySet<number>,
  extraLocations: Location[] = [],
): SelectedCity[] {
  const existingPlaces = places.filter(
    (place) => !DEFUNCT_FEATURE_CODES.includes(place.featureCode),
  );
  const towns = existingPlaces.filter((place) => !isSection(place));
  const findParent = createParentFinder(towns);
  const independentTowns = towns.filter((town) => !findParent(town));
  const cities = new Set([
    ...places.filter((place) => requiredIds.has(place.id)),
    ...independentTowns.filter(isMajorTown),
    ...selectSmallTowns(independentTowns),
  ]);

  const citiesByRegion = groupBy([...cities], (city) => getAdminPath(city, 1));
  const districtsByCity = groupBy(
    existingPlaces.filter((place) => !cities.has(place)),
    (place) => {
      const parent = findParent(place);
      if (parent || !isSection(place)) return parent;
      return findSurroundingCity(place, citiesByRegion.get(getAdminPath(place, 1)) ?? []);
    },
  );
  const extraDistrictsByCity = groupBy(extraLocations, findParent);

  return [...cities]
    .sort((first, second) => first.id - second.id)
    .map((city) => ({
      ...city,
      districtNames: [districtsByCity, extraDistrictsByCity]
        .flatMap((districts) => districts.get(city) ?? [])
        .map((district) => district.name),
    }));
}
