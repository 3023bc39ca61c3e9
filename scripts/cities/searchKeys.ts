import { getElement } from '../../domain/cities/arrays';
import type { PackedKeyTable, SearchKeys } from '../../domain/cities/dataFormat';
import { groupBy } from './collections';
import { getCountry, listCountryNames } from './countries';
import { getDisplayName } from './curation';
import {
  buildAliasKeys,
  buildNameKeys,
  buildOtherNameKeys,
  buildSuffixKeys,
  listAlternateNames,
} from './nameKeys';
import { comparePopulation, isCapital, type Place } from './places';
import type { RegionTable } from './regions';
import type { SelectedCity } from './selection';

const CITIES_PER_COUNTRY_NAME = 10;
const CITIES_PER_REGION_NAME = 3;

function packKeyTable(keysByCity: string[][]): PackedKeyTable {
  const entries = keysByCity.flatMap((keys, cityIndex) => keys.map((key) => ({ key, cityIndex })));
  // Code unit order, not locale order, because the binary search compares with `<`.
  entries.sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key));
  return {
    keys: entries.map((entry) => entry.key).join('\n'),
    cityIndexes: entries.map((entry) => entry.cityIndex),
  };
}

function selectLargestCities(groups: Map<unknown, Place[]>, countPerGroup: number): Set<Place> {
  return new Set(
    [...groups.values()].flatMap((group) => group.sort(comparePopulation).slice(0, countPerGroup)),
  );
}

export function buildSearchKeys(
  selectedCities: SelectedCity[],
  { regions, regionIndexes }: RegionTable,
): SearchKeys {
  const cities = selectedCities.map((city, cityIndex) => ({
    ...city,
    region: getElement(regions, getElement(regionIndexes, cityIndex)),
  }));
  const citiesByCountry = groupBy(cities, (city) => city.countryCode);
  const citiesByRegion = groupBy(cities, (city) => city.region);
  const largestInCountry = selectLargestCities(citiesByCountry, CITIES_PER_COUNTRY_NAME);
  const largestInRegion = selectLargestCities(citiesByRegion, CITIES_PER_REGION_NAME);
  const buildTable = (getKeys: (city: (typeof cities)[number]) => string[]) =>
    packKeyTable(cities.map(getKeys));

  return {
    tables: {
      name: buildTable((city) => buildNameKeys([getDisplayName(city), city.name])),
      alias: buildTable(buildAliasKeys),
      alternateName: buildTable((city) => buildOtherNameKeys(city, listAlternateNames(city))),
      nameSuffix: buildTable((city) => buildSuffixKeys(getDisplayName(city))),
      district: buildTable((city) => buildOtherNameKeys(city, city.districtNames)),
      region: buildTable((city) =>
        largestInRegion.has(city) ? buildNameKeys([city.region.name]) : [],
      ),
      country: buildTable((city) =>
        largestInCountry.has(city) || isCapital(city)
          ? buildNameKeys(listCountryNames(city.countryCode))
          : [],
      ),
    },
    regionKeys: regions.map((region) =>
      buildNameKeys([region.name, region.abbreviation]).join(' '),
    ),
    countryKeys: Object.fromEntries(
      [...citiesByCountry.keys()].map((code) => [
        code,
        buildNameKeys([...listCountryNames(code), code, getCountry(code).iso3]).join(' '),
      ]),
    ),
  };
}
