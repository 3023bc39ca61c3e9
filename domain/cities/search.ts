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

function matchWords(words: string[], matchName: (key: string) => MatchGroup[]): MatchGroup[] {
  return [...buildKeys(words).flatMap(matchName), ...matchQualified(words, matchName)].filter(
    (group) => group.cityIndexes.length > 0,
  );
}

/** Returns at most `limit` cities, best match first. */
export function searchCities(query: string, limit = 20): City[] {
  if (query.trim().length > MAX_QUERY_LENGTH) return [];
  const words = foldWords(query);
  const groups = matchWords(words, matchPrefix);
  const mayBeMisspelled =
    !groups.some((group) => group.isExact) &&
    new Set(groups.flatMap((group) => group.cityIndexes)).size < SUFFICIENT_CITY_COUNT;
  const typoGroups = mayBeMisspelled ? matchWords(words, matchTypo) : [];
  return rankMatches([...groups, ...typoGroups], limit).map(getCity);
}
