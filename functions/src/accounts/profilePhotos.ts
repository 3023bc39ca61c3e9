import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { OperationError } from '../../../domain/errors';
import type { UserDocument } from '../../../domain/model/user';
import type { AccountContext } from '../core/context';
import { assertOwnMedia, getMediaRemovals, queueMediaRemoval } from '../core/media';

interface PhotoChanges {
  droppedKeys: string[];
  /** Queued removals of keys that are in use again, as after a save from a second device. */
  obsoleteRemovals: DocumentReference[];
}

/** Validates `nextKeys` and performs the reads that `applyPhotoChanges` needs. */
export async function preparePhotoChanges(
  context: AccountContext,
  transaction: Transaction,
  user: UserDocument,
  nextKeys: string[],
): Promise<PhotoChanges> {
  if (context.media && nextKeys.length === 0) {
    throw new OperationError('photoRequired', { field: 'photoKeys' });
  }
  const previousKeys = user.profile?.photoKeys ?? [];
  const addedKeys = nextKeys.filter((key) => !previousKeys.includes(key));
  const droppedKeys = previousKeys.filter((key) => !nextKeys.includes(key));
  assertOwnMedia(context, addedKeys);
  if (addedKeys.length === 0) return { droppedKeys, obsoleteRemovals: [] };

  const removals = await transaction.get(
    getMediaRemovals(context.db).where('key', 'in', addedKeys),
  );
  return { droppedKeys, obsoleteRemovals: removals.docs.map((removal) => removal.ref) };
}

export function applyPhotoChanges(
  context: AccountContext,
  transaction: Transaction,
  { droppedKeys, obsoleteRemovals }: PhotoChanges,
): void {
  queueMediaRemoval(context, transaction, context.caller.id, droppedKeys);
  for (const removal of obsoleteRemovals) transaction.delete(removal);
}
