import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const BATCH_SIZE = 200;

/** Calls `processDocument` on each match in turn. It must make the document stop matching. */
export function drainQuery<Document>(
  query: Query<Document>,
  processDocument: (snapshot: QueryDocumentSnapshot<Document>) => Promise<unknown>,
): Promise<void> {
  return drainInBatches(query, async (snapshots) => {
    for (const snapshot of snapshots) await processDocument(snapshot);
  });
}

export function deleteMatches(query: Query<unknown>): Promise<void> {
  return drainInBatches(query, async (snapshots) => {
    const batch = query.firestore.batch();
    for (const snapshot of snapshots) batch.delete(snapshot.ref);
    await batch.commit();
  });
}

async function drainInBatches<Document>(
  query: Query<Document>,
  processBatch: (snapshots: QueryDocumentSnapshot<Document>[]) => Promise<void>,
): Promise<void> {
  let snapshots;
  do {
    snapshots = (await query.limit(BATCH_SIZE).get()).docs;
    if (snapshots.length > 0) await processBatch(snapshots);
  } while (snapshots.length === BATCH_SIZE);
}
