import { getElement } from './arrays';
import { getCountryCode, getRegionIndex } from './cityList';
import searchKeysJson from './data/searchKeys.json';
import type { SearchKeys } from './dataFormat';
import { buildKeys } from './folding';
import type { MatchGroup } from './matching';

/** Keeps San Diego above a "San…" in the Distrito Federal for "san di". */
const QUALIFIER_PENALTY = 2;
/** A shorter name must match exactly, or "la pa" would list every "La…" in Pakistan. */
const MIN_NAME_PREFIX_LENGTH = 4;

const { regionKeys, countryKeys }: SearchKeys = searchKeysJson;
const qualifiersByRegion = new Map<number, string[]>();

/** The keys that may follow a city's name: its region, its country, or both in that order. */
function getQualifiers(regionIndex: number): string[] {
  const cachedQualifiers = qualifiersByRegion.get(regionIndex);
  if (cachedQualifiers) return cachedQualifiers;
  const countries = countryKeys[getCountryCode(regionIndex)]?.split(' ') ?? [];
  const regions = ['', ...getElement(regionKeys, regionIndex).split(' ')];
  const qualifiers = regions.flatMap((region) => countries.map((country) => region + country));
  qualifiersByRegion.set(regionIndex, qualifiers);
  return qualifiers;
}

function matchesQualifier(cityIndex: number, prefixes: string[]): boolean {
  return getQualifiers(getRegionIndex(cityIndex)).some((qualifier) =>
    prefixes.some((prefix) => qualifier.startsWith(prefix)),
  );
}

/** Tries each split of `words` into a name for `matchName` and a trailing region or country. */
export function matchQualified(
  words: string[],
  matchName: (key: string) => MatchGroup[],
): MatchGroup[] {
  return words.flatMap((_, nameWordCount) => {
    const qualifierKeys = buildKeys(words.slice(nameWordCount));
    return buildKeys(words.slice(0, nameWordCount))
      .flatMap((key) =>
        matchName(key).filter((group) => group.isExact || key.length >= MIN_NAME_PREFIX_LENGTH),
      )
      .map((group) => ({
        ...group,
        cityIndexes: group.cityIndexes.filter((index) => matchesQualifier(index, qualifierKeys)),
        relevance: group.relevance - QUALIFIER_PENALTY,
      }));
  });
}
