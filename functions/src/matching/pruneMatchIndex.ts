import { getFirstIndexedDay } from './buildEntries';
import type { IndexContext } from './collections';
import { isEntryActive } from './entryFormat';
import { filterPages, type FilterResult } from './filterPages';

/** Removes the entries whose trips are all past. Searches ignore them, so this only saves reads. */
export function pruneMatchIndex({ db, now }: IndexContext): Promise<FilterResult> {
  const firstIndexedDay = getFirstIndexedDay(now);
  return filterPages(db, (entries) =>
    entries.filter((entry) => isEntryActive(entry, firstIndexedDay)),
  );
}
