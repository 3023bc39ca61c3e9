import { buildKeys, foldWords } from '../../domain/cities/folding';
import { curatedCities } from './curation';
import { hasAirportCode, isCapital, type Place } from './places';

const LARGE_CITY_POPULATION = 100_000;
const LARGE_AIRPORT_TOWN_POPULATION = 20_000;
/** GeoNames writes these in lowercase. They collide with real names: "ba li" stands for Paris. */
const MACHINE_TRANSLITERATION = /^[a-z][^A-Z]*$/;

export function buildNameKeys(names: string[]): string[] {
  return [...new Set(names.flatMap((name) => buildKeys(foldWords(name))))];
}

/** The keys that start at the second and later words, so that "vegas" finds Las Vegas. */
export function buildSuffixKeys(name: string): string[] {
  const words = foldWords(name);
  return words.flatMap((_, wordIndex) => buildKeys(words.slice(wordIndex + 1)));
}

/** Alternate names are most of the index, so only well-known cities keep theirs. */
export function listAlternateNames(city: Place): string[] {
  const isWellKnown =
    isCapital(city) ||
    curatedCities.has(city.id) ||
    city.population >= LARGE_CITY_POPULATION ||
    (city.population >= LARGE_AIRPORT_TOWN_POPULATION && hasAirportCode(city));
  const alternateNames = isWellKnown ? city.alternateNames : [];
  return [city.asciiName, ...alternateNames.filter((name) => !MACHINE_TRANSLITERATION.test(name))];
}

/** The keys of `otherNames`, apart from those that the city's own name already has. */
export function buildOtherNameKeys(city: Place, otherNames: string[]): string[] {
  const nameKeys = buildNameKeys([city.name]);
  return buildNameKeys(otherNames).filter((key) => !nameKeys.includes(key));
}

export function buildAliasKeys(city: Place): string[] {
  const curatedCity = curatedCities.get(city.id);
  return curatedCity ? buildNameKeys([curatedCity.name, ...(curatedCity.aliases ?? [])]) : [];
}
