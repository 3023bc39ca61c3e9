import { getElement } from './arrays';
import { findPrefixRange, loadKeyTable } from './keyTable';
import { findTypoMatches } from './typos';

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

/** Matches the names and aliases that `key` misspells. */
export function matchTypo(key: string): MatchGroup[] {
  return [names, aliases].flatMap((table) =>
    findTypoMatches(table, key).map((keyIndex) => {
      const isWholeName = getElement(table.keys, keyIndex).length <= key.length + 1;
      return {
        cityIndexes: [getElement(table.cityIndexes, keyIndex)],
        relevance: isWholeName ? WHOLE_NAME_TYPO_RELEVANCE : PREFIX_TYPO_RELEVANCE,
        isExact: false,
      };
    }),
  );
}
