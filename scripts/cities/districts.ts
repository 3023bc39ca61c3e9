import { computeDistanceKm } from '../../domain/cities/distance';
import { foldWords } from '../../domain/cities/folding';
import { groupBy } from './collections';
import { METROPOLISES, MUNICIPALITY_LEVELS } from './divisions';
import {
  comparePopulation,
  getAdminPath,
  isCapitalOrRegionSeat,
  type Location,
  type Place,
} from './places';

const MIN_URBAN_SEAT_POPULATION = 50_000;
const MIN_URBAN_POPULATION = 150_000;
const DISTRICT_RADIUS_KM = 20;
const DUPLICATE_RADIUS_KM = 10;

/** Captures the city in "Paris 15 Vaugirard", "Budapest XI. kerület" and "Zürich (Kreis 3)". */
const NUMBERED_DISTRICT = /^(.+?) (?:\(Kreis )?(?:\d+|[IVX]+\b)/;

function getNameKey(countryCode: string, name: string): string {
  return `${countryCode}.${foldWords(name).join('')}`;
}

function getMunicipalityPath(location: Location): string | undefined {
  const level = MUNICIPALITY_LEVELS.find(({ countryCodes }) =>
    countryCodes.includes(location.countryCode),
  )?.level;
  return level && location.adminCodes[level - 1] ? getAdminPath(location, level) : undefined;
}

/** Around a smaller center, the places of a municipality are separate towns, as in Sintra. */
function isUrbanCenter(town: Place): boolean {
  return (
    town.population >=
    (isCapitalOrRegionSeat(town) ? MIN_URBAN_SEAT_POPULATION : MIN_URBAN_POPULATION)
  );
}

/** A seat precedes a larger place: Mestre belongs to Venice although it has more residents. */
function comparePrecedence(first: Place, second: Place): number {
  const seatOrder = Number(isCapitalOrRegionSeat(second)) - Number(isCapitalOrRegionSeat(first));
  return seatOrder || comparePopulation(first, second);
}

/** Creates a function that finds which of `towns` a location is a district or a duplicate of. */
export function createParentFinder(towns: Place[]): (location: Location) => Place | undefined {
  const rankedTowns = [...towns].sort(comparePrecedence);
  const townsByName = groupBy(rankedTowns, (town) => getNameKey(town.countryCode, town.name));
  const townsByMunicipality = groupBy(rankedTowns, getMunicipalityPath);

  function findNearbyTown(location: Location, name: string, radiusKm: number): Place | undefined {
    return townsByName
      .get(getNameKey(location.countryCode, name))
      ?.find((town) => computeDistanceKm(location, town) <= radiusKm);
  }

  function findMetropolis(location: Location): Place | undefined {
    const locationPaths = [0, 1, 2].map((level) => getAdminPath(location, level));
    const metropolis = METROPOLISES.find(({ adminPaths }) =>
      adminPaths.some((path) => locationPaths.includes(path)),
    );
    return metropolis && findNearbyTown(location, metropolis.name, metropolis.radiusKm);
  }

  function findNumberedDistrictCity(location: Location): Place | undefined {
    const cityName = NUMBERED_DISTRICT.exec(location.name)?.[1];
    return cityName ? findNearbyTown(location, cityName, DISTRICT_RADIUS_KM) : undefined;
  }

  function findMunicipalitySeat(location: Location): Place | undefined {
    const path = getMunicipalityPath(location);
    const seat = path ? townsByMunicipality.get(path)?.[0] : undefined;
    if (!seat || !isUrbanCenter(seat)) return undefined;
    return computeDistanceKm(location, seat) <= DISTRICT_RADIUS_KM ? seat : undefined;
  }

  function findOriginalRecord(location: Location): Place | undefined {
    const town = findNearbyTown(location, location.name, DUPLICATE_RADIUS_KM);
    // Twin cities across a border, such as the two named Kansas City, are not duplicates.
    return town?.adminCodes[0] === location.adminCodes[0] ? town : undefined;
  }

  const rules = [
    findMetropolis,
    findNumberedDistrictCity,
    findMunicipalitySeat,
    findOriginalRecord,
  ];
  return (location) =>
    rules.map((rule) => rule(location)).find((parent) => parent && parent !== location);
}
