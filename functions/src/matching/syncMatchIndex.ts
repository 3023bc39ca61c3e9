import type { Transaction } from 'firebase-admin/firestore';

import type { UserDocument } from '../../../domain/model/user';
import { buildEntries } from './buildEntries';
import type { IndexContext } from './collections';
import { readIndexState, type IndexState } from './readIndexState';
import { writeEntries } from './writeEntries';

/**
 * Updates the index entries of `user` in `transaction`. It reads and then writes. A transaction
 * that changes a trip passes `updatedState`: the result of `readIndexState` with that change.
 */
export async function syncMatchIndex(
  server: IndexContext,
  transaction: Transaction,
  user: UserDocument,
  updatedState?: IndexState,
): Promise<void> {
  const { savedPlacements, trips } =
    updatedState ?? (await readIndexState(server, transaction, user.id));
  const entries = buildEntries(user, trips);
  await writeEntries(server, transaction, { memberId: user.id, savedPlacements, entries });
}
