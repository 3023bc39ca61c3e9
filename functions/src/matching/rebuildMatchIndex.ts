import { readDocument, readDocumentsById } from '../core/firestore';
import { iterateBatches } from '../core/queryBatches';
import { getUsers } from '../members/collections';
import { buildEntries, getFirstIndexedDay } from './buildEntries';
import { getIndexPlacements, type IndexContext } from './collections';
import { decodeMemberId, isEntryActive } from './entryFormat';
import { filterPages, type FilterResult } from './filterPages';
import { readIndexState } from './readIndexState';
import { writeEntries } from './writeEntries';

const USER_BATCH_SIZE = 20;

/**
 * Rewrites the index from `users` and `trips`. Each user has a transaction of their own, so it is
 * safe to run while the app is in use, and safe to run again after an interruption.
 */
export async function rebuildMatchIndex(
  server: IndexContext,
): Promise<FilterResult & { userCount: number }> {
  let userCount = 0;
  for await (const users of iterateBatches(getUsers(server.db).select(), USER_BATCH_SIZE)) {
    await Promise.all(users.map(({ id }) => reindexUser(server, id)));
    userCount += users.length;
  }

  const { skippedPageIds } = await filterPages(server.db, (entries, pageId) =>
    selectPlacedEntries(server, entries, pageId),
  );
  return { userCount, skippedPageIds };
}

function reindexUser(server: IndexContext, userId: string): Promise<void> {
  return server.db.runTransaction(async (transaction) => {
    const user = await readDocument(getUsers(server.db).doc(userId), transaction);
    const { savedPlacements, trips } = await readIndexState(server, transaction, userId);
    const entries = buildEntries(user, trips);
    const update = { memberId: userId, savedPlacements, entries, force: true };
    await writeEntries(server, transaction, update);
  });
}

/** Keeps the active entries that their member's placements list for this page. */
async function selectPlacedEntries(
  { db, now }: IndexContext,
  entries: string[],
  pageId: string,
): Promise<string[]> {
  const activeEntries = entries.filter((entry) => isEntryActive(entry, getFirstIndexedDay(now)));
  const memberIds = activeEntries.map(decodeMemberId);
  const documents = await readDocumentsById(getIndexPlacements(db), memberIds);
  const placedEntries = new Set(
    [...documents.values()]
      .flatMap((document) => document.placements)
      .filter((placement) => placement.pageId === pageId)
      .map((placement) => placement.entry),
  );
  return activeEntries.filter((entry) => placedEntries.has(entry));
}
