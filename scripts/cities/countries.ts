import { getCountryDataList, type ICountryData } from 'countries-list';
import { curation } from './curation';

const countries = new Map<string, ICountryData>(
  getCountryDataList().map((country) => [country.iso2, country]),
);

export function getCountry(countryCode: string): ICountryData {
  const country = countries.get(countryCode);
  if (!country) throw new Error(`countryCode "${countryCode}" is not in countries-list`);
  return country;
}

export function listCountryNames(countryCode: string): string[] {
  const { name, native } = getCountry(countryCode);
  return [name, native, ...(curation.countryAliases[countryCode] ?? [])];
}
