import type { CityColumns } from '../../domain/cities/dataFormat';
import { getCountry } from './countries';
import { getDisplayName } from './curation';
import type { Place } from './places';
import type { RegionTable } from './regions';

/** About 100 m. */
const COORDINATE_DECIMALS = 3;

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

export function buildColumns(
  cities: Place[],
  { regions, regionIndexes }: RegionTable,
): CityColumns {
  return {
    ids: cities.map((city) => city.id),
    names: cities.map(getDisplayName).join('\n'),
    latitudes: cities.map((city) => roundCoordinate(city.lat)),
    longitudes: cities.map((city) => roundCoordinate(city.lon)),
    populations: cities.map((city) => city.population),
    regionIndexes,
    regionNames: regions.map((region) => region.name),
    regionCountryCodes: regions.map((region) => region.countryCode),
    countryNames: Object.fromEntries(
      regions.map(({ countryCode }) => [countryCode, getCountry(countryCode).name]),
    ),
  };
}
