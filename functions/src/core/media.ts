import type { Firestore, Timestamp, Transaction } from 'firebase-admin/firestore';

import { OperationError } from '../../../domain/errors';
import { parseMediaKey } from '../../../domain/media';
import type { AccountContext, ServerContext } from './context';
import { getCollection } from './firestore';

/** `mediaRemovals/{autoId}`: a key that its document no longer uses. The daily job removes it. */
interface MediaRemovalDocument {
  key: string;
  ownerId: string;
  createdAt: Timestamp;
}

export const getMediaRemovals = (db: Firestore) =>
  getCollection<MediaRemovalDocument>(db, 'mediaRemovals');

export function assertOwnMedia({ caller, media }: AccountContext, keys: string[]): void {
  if (keys.length > 0 && !media) throw new OperationError('mediaUnsupported');
  if (keys.some((key) => parseMediaKey(key)?.ownerId !== caller.id)) {
    throw new OperationError('invalidPhoto');
  }
}

/** Queues the removal in the transaction, so an outage of the media store cannot skip it. */
export function queueMediaRemoval(
  { db, now }: ServerContext,
  transaction: Transaction,
  ownerId: string,
  keys: string[],
): void {
  for (const key of keys) {
    transaction.create(getMediaRemovals(db).doc(), { key, ownerId, createdAt: now });
  }
}
