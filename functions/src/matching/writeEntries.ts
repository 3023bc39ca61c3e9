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

interface PageWrite extends Omit<Placement, 'entry'> {
  entry: string | FieldValue;
  countChange: number;
}

interface WritePlan {
  placements: Placement[];
  pageWrites: PageWrite[];
}

/** Makes `update.entries` the member's only entries. It writes nothing if they are unchanged. */
export async function writeEntries(
  server: IndexContext,
  transaction: Transaction,
  update: EntriesUpdate,
): Promise<void> {
  const { memberId } = update;
  const { placements, pageWrites } = await planWrites(server, update);
  if (pageWrites.length === 0) return;

  // Each merge touches only this member's key, so writers of one page do not conflict.
  for (const { cityId, pageId, entry, countChange } of pageWrites) {
    transaction.set(
      getIndexPages(server.db).doc(pageId),
      { cityId, entries: { [memberId]: entry }, entryCount: FieldValue.increment(countChange) },
      { merge: true },
    );
  }
  const reference = getIndexPlacements(server.db).doc(memberId);
  if (placements.length > 0) transaction.set(reference, { placements });
  else transaction.delete(reference);
}

async function planWrites(
  { db, now }: IndexContext,
  { savedPlacements, entries, force = false }: EntriesUpdate,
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
