import { getCity } from './cityList';
import { buildKeys, foldWords } from './folding';
import { matchPrefix, matchTypo, type MatchGroup } from './matching';
import { matchQualified } from './qualifiers';
import { rankMatches } from './ranking';
import type { City } from './types';

/** Longer than any city's name with its region and country. */
const MAX_QUERY_LENGTH = 200;
/** A prefix with this many matches, or of this length, is an unfinished name and not a typo. */
const CONCLUSIVE_MATCH_COUNT = 5;
const CONCLUSIVE_PREFIX_LENGTH = 7;

function hasCities(group: MatchGroup): boolean {
  return group.cityIndexes.length > 0;
}

function isConclusive(groups: MatchGroup[], words: string[]): boolean {
  if (groups.length === 0) return false;
  return (
    words.join('').length >= CONCLUSIVE_PREFIX_LENGTH ||
    groups.some((group) => group.isExact || group.cityIndexes.length >= CONCLUSIVE_MATCH_COUNT)
  );
}

function matchPrefixOrTypo(words: string[]): MatchGroup[] {
  const keys = buildKeys(words);
  const prefixGroups = [...keys.flatMap(matchPrefix), ...matchQualified(words, matchPrefix)].filter(
    hasCities,
  );
  if (isConclusive(prefixGroups, words)) return prefixGroups;
  const groups = [...prefixGroups, ...keys.flatMap(matchTypo)];
  return groups.length > 0 ? groups : matchQualified(words, matchTypo).filter(hasCities);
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
