import type {
  DocumentData,
  Query,
  QueryDocumentSnapshot,
  UpdateData,
} from 'firebase-admin/firestore';

const DEFAULT_BATCH_SIZE = 100;

/** Yields the matches of `query` in non-empty batches. The caller may change or delete them. */
export async function* iterateBatches<Document>(
  query: Query<Document>,
  batchSize = DEFAULT_BATCH_SIZE,
): AsyncGenerator<QueryDocumentSnapshot<Document>[]> {
  let batchQuery: Query<Document> | undefined = query.limit(batchSize);
  while (batchQuery) {
    const snapshots: QueryDocumentSnapshot<Document>[] = (await batchQuery.get()).docs;
    if (snapshots.length > 0) yield snapshots;
    const lastOfFullBatch = snapshots[batchSize - 1];
    batchQuery = lastOfFullBatch && batchQuery.startAfter(lastOfFullBatch);
  }
}

export async function* iterateDocuments<Document>(
  query: Query<Document>,
): AsyncGenerator<QueryDocumentSnapshot<Document>> {
  for await (const snapshots of iterateBatches(query)) yield* snapshots;
}

export async function deleteDocuments(query: Query<unknown>): Promise<void> {
  for await (const snapshots of iterateBatches(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of snapshots) batch.delete(ref);
    await batch.commit();
  }
}

export async function updateDocuments<Document extends DocumentData>(
  query: Query<Document>,
  changes: NoInfer<UpdateData<Document>>,
): Promise<void> {
  for await (const snapshots of iterateBatches(query)) {
    const batch = query.firestore.batch();
    for (const { ref } of snapshots) batch.update(ref, changes);
    await batch.commit();
  }
}
