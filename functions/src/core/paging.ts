import {
  FieldPath,
  Timestamp,
  type OrderByDirection,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import type { Page } from '../../../domain/contract/views';
import { OperationError } from '../../../domain/errors';
import { PAGE_SIZE } from '../../../domain/limits';

/** Bounds the reads of one request when every document in a batch is hidden from the caller. */
const MAX_BATCH_COUNT = 5;
const CURSOR_PATTERN = /^(\d{1,11})\.(\d{1,9})\.([A-Za-z0-9-][\w-]*)$/;

interface PageOptions<Document, Item> {
  query: Query<Document>;
  /** A timestamp field. Ties are ordered by document id, so pages have no repeats or gaps. */
  orderBy: keyof Document & string;
  direction: OrderByDirection;
  cursor: string | null;
  /** Joins related data and drops what the caller may not see. */
  toItems: (documents: Document[], ids: string[]) => Item[] | Promise<Item[]>;
}

export async function readPage<Document, Item>(
  options: PageOptions<Document, Item>,
): Promise<Page<Item>> {
  const { query, orderBy, direction, toItems } = options;
  const orderedQuery = query
    .orderBy(orderBy, direction)
    .orderBy(FieldPath.documentId(), direction)
    .limit(PAGE_SIZE);

  let cursor = options.cursor;
  for (let batchIndex = 0; batchIndex < MAX_BATCH_COUNT; batchIndex++) {
    const batchQuery = cursor ? orderedQuery.startAfter(...decodeCursor(cursor)) : orderedQuery;
    const { docs } = await batchQuery.get();
    const lastOfFullBatch = docs[PAGE_SIZE - 1];
    cursor = lastOfFullBatch ? encodeCursor(lastOfFullBatch, orderBy) : null;

    const items = await toItems(
      docs.map((document) => document.data()),
      docs.map((document) => document.id),
    );
    if (items.length > 0 || !cursor) return { items, nextCursor: cursor };
  }
  return { items: [], nextCursor: cursor };
}

function encodeCursor(snapshot: QueryDocumentSnapshot<unknown>, field: string): string {
  const { seconds, nanoseconds } = snapshot.get(field) as Timestamp;
  return `${seconds}.${nanoseconds}.${snapshot.id}`;
}

function decodeCursor(cursor: string): [Timestamp, string] {
  const [, seconds, nanoseconds, documentId] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!documentId) throw new OperationError('invalidInput', { field: 'cursor' });
  return [new Timestamp(Number(seconds), Number(nanoseconds)), documentId];
}
