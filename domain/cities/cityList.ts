import { getElement } from './arrays';
import citiesJson from './data/cities.json';
import type { CityColumns } from './dataFormat';
import type { City, Coordinates } from './types';

const columns: CityColumns = citiesJson;
const names = columns.names.split('\n');

/** Ascending. A city's position in this array is its `cityIndex`. */
export const cityIds: readonly number[] = columns.ids;

export function getCoordinates(cityIndex: number): Coordinates {
  return {
    lat: getElement(columns.latitudes, cityIndex),
    lon: getElement(columns.longitudes, cityIndex),
  };
}

export function getPopulation(cityIndex: number): number {
  return getElement(columns.populations, cityIndex);
}

export function getRegionIndex(cityIndex: number): number {
  return getElement(columns.regionIndexes, cityIndex);
}

export function getCountryCode(regionIndex: number): string {
  return getElement(columns.regionCountryCodes, regionIndex);
}

export function getCity(cityIndex: number): City {
  const regionIndex = getRegionIndex(cityIndex);
  const countryCode = getCountryCode(regionIndex);
  return {
    id: String(getElement(cityIds, cityIndex)),
    name: getElement(names, cityIndex),
    region: getElement(columns.regionNames, regionIndex),
    country: columns.countryNames[countryCode] ?? countryCode,
    countryCode,
    ...getCoordinates(cityIndex),
  };
}
