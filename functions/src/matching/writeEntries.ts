import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../core/firestore';
import { getFirstIndexedDay } from './buildEntries';
import { choosePageId } from './choosePage';
import {
  getIndexPages,
  getIndexPlacements,
  type IndexContext,
  type Placement,
} from './collections';
import { isEntryActive } from './entryFormat';

interface PageWrite extends Omit<Placement, 'entry'> {
  entry: string | FieldValue;
  countChange: number;
}

interface WritePlan {
  placements: Placement[];
  pageWrites: PageWrite[];
}

/**
 * Makes `entries` (encoded, by city id) the member's only entries, and writes nothing if they are
 * unchanged. `force` places and writes every entry again, whatever the saved placements say.
 */
export async function writeEntries(
  server: IndexContext,
  transaction: Transaction,
  memberId: string,
  entries: Map<string, string>,
  { force = false } = {},
): Promise<void> {
  const reference = getIndexPlacements(server.db).doc(memberId);
  const savedPlacements = (await readDocument(reference, transaction))?.placements ?? [];
  const { placements, pageWrites } = await planWrites(server, savedPlacements, entries, force);
  if (pageWrites.length === 0) return;

  // Each merge touches only this member's key, so writers of one page do not conflict.
  for (const { cityId, pageId, entry, countChange } of pageWrites) {
    transaction.set(
      getIndexPages(server.db).doc(pageId),
      { cityId, entries: { [memberId]: entry }, entryCount: FieldValue.increment(countChange) },
      { merge: true },
    );
  }
  if (placements.length > 0) transaction.set(reference, { placements });
  else transaction.delete(reference);
}

async function planWrites(
  { db, now }: IndexContext,
  savedPlacements: Placement[],
  entries: Map<string, string>,
  force: boolean,
): Promise<WritePlan> {
  const plan: WritePlan = { placements: [], pageWrites: [] };
  const keptPlacements = new Map<string, Placement>();

  for (const saved of savedPlacements) {
    const isActive = isEntryActive(saved.entry, getFirstIndexedDay(now));
    if (isActive && entries.has(saved.cityId) && !force) {
      keptPlacements.set(saved.cityId, saved);
    } else {
      // An inactive entry may have been pruned and subtracted from the count already.
      const countChange = isActive ? -1 : 0;
      plan.pageWrites.push({ ...saved, entry: FieldValue.delete(), countChange });
    }
  }

  for (const [cityId, entry] of entries) {
    const kept = keptPlacements.get(cityId);
    const placement = { cityId, entry, pageId: kept?.pageId ?? (await choosePageId(db, cityId)) };
    plan.placements.push(placement);
    if (entry !== kept?.entry) plan.pageWrites.push({ ...placement, countChange: kept ? 0 : 1 });
  }
  return plan;
}
