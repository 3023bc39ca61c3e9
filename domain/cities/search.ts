import { getCity } from './cityList';
import { buildKeys, foldWords } from './folding';
import { matchPrefix, matchTypo, type MatchGroup } from './matching';
import { matchQualified } from './qualifiers';
import { rankMatches } from './ranking';
import type { City } from './types';

/** Longer than any city's name with its region and country. */
const MAX_QUERY_LENGTH = 200;
/** With this many prefix matches, the query is taken to be unfinished rather than misspelled. */
const SUFFICIENT_CITY_COUNT = 5;

function hasCities(group: MatchGroup): boolean {
  return group.cityIndexes.length > 0;
}

function matchWords(words: string[], matchName: (key: string) => MatchGroup[]): MatchGroup[] {
  return [...buildKeys(words).flatMap(matchName), ...matchQualified(words, matchName)].filter(
    hasCities,
  );
}

function matchPrefixOrTypo(words: string[]): MatchGroup[] {
  const groups = matchWords(words, matchPrefix);
  const mayBeMisspelled =
    !groups.some((group) => group.isExact) &&
    new Set(groups.flatMap((group) => group.cityIndexes)).size < SUFFICIENT_CITY_COUNT;
  return mayBeMisspelled ? [...groups, ...matchWords(words, matchTypo)] : groups;
}

/** Matches the longest whole name that `words` start with, as in "oia santorini". */
function matchLeadingName(words: string[]): MatchGroup[] {
  for (let wordCount = words.length - 1; wordCount > 0; wordCount--) {
    const groups = buildKeys(words.slice(0, wordCount))
      .flatMap(matchPrefix)
      .filter((group) => group.isExact && hasCities(group));
    if (groups.length > 0) return groups;
  }
  return [];
}

/** Returns at most `limit` cities, best match first. */
export function searchCities(query: string, limit = 20): City[] {
  if (query.trim().length > MAX_QUERY_LENGTH) return [];
  const words = foldWords(query);
  const groups = matchPrefixOrTypo(words);
  return rankMatches(groups.length > 0 ? groups : matchLeadingName(words), limit).map(getCity);
}
