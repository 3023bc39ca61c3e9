import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { getFirstIndexedDay } from './buildEntries';
import { choosePageId } from './choosePage';
import {
  getIndexPages,
  getIndexPlacements,
  type IndexContext,
  type Placement,
} from './collections';
import { isEntryActive } from './entryFormat';

interface EntriesUpdate {
  memberId: string;
  savedPlacements: Placement[];
  /** Encoded entries by city id. */
  entries: Map<string, string>;
  /** Places and writes every entry again, even if `savedPlacements` has an equal one. */
  force?: boolean;
}

/** Makes `entries` the member's only entries. It writes nothing if they are unchanged. */
export async function writeEntries(
  { db, now }: IndexContext,
  transaction: Transaction,
  { memberId, savedPlacements, entries, force = false }: EntriesUpdate,
): Promise<void> {
  // An inactive entry may have been pruned from its page and subtracted from the count already.
  const isActive = ({ entry }: Placement) => isEntryActive(entry, getFirstIndexedDay(now));
  const reusablePlacements = force ? [] : savedPlacements.filter(isActive);

  const placements = await Promise.all(
    [...entries].map(async ([cityId, entry]) => {
      const saved = reusablePlacements.find((placement) => placement.cityId === cityId);
      return { cityId, entry, pageId: saved?.pageId ?? (await choosePageId(db, cityId)) };
    }),
  );
  const removals = force ? savedPlacements : subtractPlacements(savedPlacements, placements);
  const additions = force ? placements : subtractPlacements(placements, savedPlacements);
  if (removals.length === 0 && additions.length === 0) return;

  // Field transforms need no read of the page, so writers of one page do not conflict.
  const mergePage = ({ cityId, pageId }: Placement, transform: FieldValue, countChange: number) => {
    const fields = { cityId, entries: transform, entryCount: FieldValue.increment(countChange) };
    transaction.set(getIndexPages(db).doc(pageId), fields, { merge: true });
  };
  for (const removal of removals) {
    mergePage(removal, FieldValue.arrayRemove(removal.entry), isActive(removal) ? -1 : 0);
  }
  for (const addition of additions) mergePage(addition, FieldValue.arrayUnion(addition.entry), 1);

  const reference = getIndexPlacements(db).doc(memberId);
  if (placements.length > 0) transaction.set(reference, { placements });
  else transaction.delete(reference);
}

function subtractPlacements(placements: Placement[], others: Placement[]): Placement[] {
  return placements.filter(
    ({ pageId, entry }) =>
      !others.some((other) => other.pageId === pageId && other.entry === entry),
  );
}
