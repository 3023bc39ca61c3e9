import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { PointEntryDocument } from '../../../domain/model/points';
import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';

/** A `Transaction` or a `WriteBatch`. */
interface LedgerWriter {
  create(reference: DocumentReference<PointEntryDocument>, data: PointEntryDocument): unknown;
}

export const getPointEntries = (db: Firestore) =>
  getCollection<PointEntryDocument>(db, 'pointEntries');

/** The ledger's only write. An `amount` of 0, as for a capped award, adds no entry. */
export function addPointEntry(
  { db, now }: ServerContext,
  writer: LedgerWriter,
  entry: Omit<PointEntryDocument, 'id' | 'createdAt'>,
): void {
  if (entry.amount === 0) return;
  const reference = getPointEntries(db).doc();
  writer.create(reference, { ...entry, id: reference.id, createdAt: now });
}
