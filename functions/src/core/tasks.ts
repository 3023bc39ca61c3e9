import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const BATCH_SIZE = 100;

/** Processes every item in order even if some fail, and then throws the failures together. */
export async function processAll<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
  processItem: (item: Item) => Promise<unknown>,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const item of items) {
    await processItem(item).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} failed. First error: ${String(errors[0])}`);
  }
}

/** Yields the documents of `query` batch by batch. The caller may change or delete them. */
export async function* iterateDocuments<Document>(
  query: Query<Document>,
): AsyncGenerator<QueryDocumentSnapshot<Document>> {
  let batchQuery: Query<Document> | undefined = query.limit(BATCH_SIZE);
  while (batchQuery) {
    const batch: QueryDocumentSnapshot<Document>[] = (await batchQuery.get()).docs;
    yield* batch;
    const lastOfFullBatch = batch[BATCH_SIZE - 1];
    batchQuery = lastOfFullBatch && batchQuery.startAfter(lastOfFullBatch);
  }
}
