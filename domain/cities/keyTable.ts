import { findLowerBound } from './arrays';
import searchKeysJson from './data/searchKeys.json';
import type { KeyKind, SearchKeys } from './dataFormat';

/** Sorted search keys, and the city that each one finds. */
export interface KeyTable {
  keys: string[];
  cityIndexes: number[];
}

const MAX_CODE_UNIT = '\uffff';

const { tables }: SearchKeys = searchKeysJson;

export function loadKeyTable(kind: KeyKind): KeyTable {
  const { keys, cityIndexes } = tables[kind];
  return { keys: keys.split('\n'), cityIndexes };
}

/** Keys in [start, exactEnd) equal `prefix`; keys in [exactEnd, end) are longer and start with it. */
export function findPrefixRange({ keys }: KeyTable, prefix: string) {
  return {
    start: findLowerBound(keys, prefix),
    exactEnd: findLowerBound(keys, `${prefix}\0`),
    end: findLowerBound(keys, prefix + MAX_CODE_UNIT),
  };
}
