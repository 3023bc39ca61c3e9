import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { hasGrpcStatus } from '../core/firestore';
import { getIndexPages, type IndexPageDocument } from './collections';

type EntrySelector = (entries: string[], pageId: string) => string[] | Promise<string[]>;

export interface FilterResult {
  /** Pages left as they were, because a member wrote to them during every attempt. */
  skippedPageIds: string[];
}

const MAX_ATTEMPT_COUNT = 3;

/** Keeps the entries that `selectEntries` returns, recounts each page and deletes empty ones. */
export async function filterPages(
  db: Firestore,
  selectEntries: EntrySelector,
): Promise<FilterResult> {
  const skippedPageIds: string[] = [];
  for (const reference of await getIndexPages(db).listDocuments()) {
    const isFiltered = await filterPageWithRetries(reference, selectEntries);
    if (!isFiltered) skippedPageIds.push(reference.id);
  }
  return { skippedPageIds };
}

async function filterPageWithRetries(
  reference: DocumentReference<IndexPageDocument>,
  selectEntries: EntrySelector,
): Promise<boolean> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    try {
      await filterPage(reference, selectEntries);
      return true;
    } catch (error) {
      if (!hasGrpcStatus(error, 'FAILED_PRECONDITION')) throw error;
    }
  }
  return false;
}

async function filterPage(
  reference: DocumentReference<IndexPageDocument>,
  selectEntries: EntrySelector,
): Promise<void> {
  const snapshot = await reference.get();
  const page = snapshot.data();
  if (!page) return;

  const entries = await selectEntries(page.entries, reference.id);
  const entryCount = entries.length;

  // Unlike a transaction, a precondition protects a concurrent save without blocking it.
  const precondition = { lastUpdateTime: snapshot.updateTime };
  if (entryCount === 0) {
    await reference.delete(precondition);
  } else if (entryCount !== page.entries.length || entryCount !== page.entryCount) {
    await reference.update({ entries, entryCount }, precondition);
  }
}
