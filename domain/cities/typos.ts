import uFuzzy from '@leeoniya/ufuzzy';
import { getElement } from './arrays';
import { findPrefixRange, type KeyTable } from './keyTable';

const CORRECTABLE_KEY = /^[a-z]{4,}$/;

// uFuzzy declares its modes as ambient const enums, which have no runtime value to import.
const SINGLE_ERROR_MODE = 1;
const STRICT_BOUNDARY_MODE = 2;
export const TYPO_OPTIONS = { intraMode: SINGLE_ERROR_MODE, interLft: STRICT_BOUNDARY_MODE };
const typoMatcher = new uFuzzy(TYPO_OPTIONS);

/**
 * Narrows the keys that uFuzzy scans. It allows no error in the first letter, and a single error
 * leaves intact either the letters before the middle one or those after it.
 */
function findCandidateIndexes(table: KeyTable, key: string): number[] {
  const middle = Math.floor(key.length / 2);
  const prefix = key.slice(0, middle);
  const suffix = key.slice(middle + 1);
  const { start, end } = findPrefixRange(table, key.charAt(0));
  const candidateIndexes: number[] = [];
  for (let index = start; index < end; index++) {
    const candidate = getElement(table.keys, index);
    if (candidate.length < key.length - 1) continue;
    if (candidate.startsWith(prefix) || candidate.includes(suffix)) candidateIndexes.push(index);
  }
  return candidateIndexes;
}

/**
 * Returns the indexes of the keys that start with `key`, allowing one wrong, missing, extra or
 * transposed letter.
 */
export function findTypoMatches(table: KeyTable, key: string): number[] {
  if (!CORRECTABLE_KEY.test(key)) return [];
  return typoMatcher.filter(table.keys, key, findCandidateIndexes(table, key)) ?? [];
}
