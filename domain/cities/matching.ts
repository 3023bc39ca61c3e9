import uFuzzy from '@leeoniya/ufuzzy';
import { getElement } from './arrays';
import { findPrefixRange, loadKeyTable } from './keyTable';

/** Cities that match a query equally well. */
export interface MatchGroup {
  cityIndexes: number[];
  /** In orders of magnitude of population: one point outweighs a tenfold larger city. */
  relevance: number;
  isExact: boolean;
}

/** Shorter prefixes match only display names; other matches would look unrelated to the query. */
const MIN_SECONDARY_PREFIX_LENGTH = 3;

const names = loadKeyTable('name');
const aliases = loadKeyTable('alias');

/** The relevance of an exact match and of a prefix match in each table. */
const SOURCES = [
  { table: aliases, exact: 4, prefix: -1.5 },
  { table: loadKeyTable('country'), exact: 2.5, prefix: -2 },
  { table: names, exact: 2, prefix: 0 },
  { table: loadKeyTable('alternateName'), exact: 0.5, prefix: -2 },
  { table: loadKeyTable('region'), exact: 0, prefix: -2.5 },
  { table: loadKeyTable('nameSuffix'), exact: 0, prefix: -1.5 },
  { table: loadKeyTable('district'), exact: -0.3, prefix: -3.5 },
];

const WHOLE_NAME_TYPO_RELEVANCE = -2;
const PREFIX_TYPO_RELEVANCE = -3.5;
const TYPO_CANDIDATE = /^[a-z]{4,}$/;

// uFuzzy declares its modes as ambient const enums, which have no runtime value to import.
const SINGLE_ERROR_MODE = 1;
const STRICT_BOUNDARY_MODE = 2;
export const TYPO_OPTIONS: uFuzzy.Options = {
  intraMode: SINGLE_ERROR_MODE,
  interLft: STRICT_BOUNDARY_MODE,
};
const typoMatcher = new uFuzzy(TYPO_OPTIONS);

/** Matches the keys that equal or start with `key`. */
export function matchPrefix(key: string): MatchGroup[] {
  return SOURCES.flatMap(({ table, exact, prefix }) => {
    const { start, exactEnd, end } = findPrefixRange(table, key);
    const allowsPrefix = table === names || key.length >= MIN_SECONDARY_PREFIX_LENGTH;
    return [
      { cityIndexes: table.cityIndexes.slice(start, exactEnd), relevance: exact, isExact: true },
      {
        cityIndexes: allowsPrefix ? table.cityIndexes.slice(exactEnd, end) : [],
        relevance: prefix,
        isExact: false,
      },
    ];
  });
}

/** Matches the keys that start with `key` but for one wrong, missing, extra or transposed letter. */
export function matchTypo(key: string): MatchGroup[] {
  if (!TYPO_CANDIDATE.test(key)) return [];
  return [names, aliases].flatMap((table) => {
    // uFuzzy scans linearly and allows no error in the first letter, so it gets only that range.
    const { start, end } = findPrefixRange(table, key.charAt(0));
    const candidateKeys = table.keys.slice(start, end);
    return (typoMatcher.filter(candidateKeys, key) ?? []).map((offset) => {
      const isWholeName = getElement(candidateKeys, offset).length <= key.length + 1;
      return {
        cityIndexes: [getElement(table.cityIndexes, start + offset)],
        relevance: isWholeName ? WHOLE_NAME_TYPO_RELEVANCE : PREFIX_TYPO_RELEVANCE,
        isExact: false,
      };
    });
  });
}
