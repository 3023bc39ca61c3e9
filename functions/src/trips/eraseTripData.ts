import type { ServerContext } from '../core/context';
import { deleteDocuments } from '../core/queryBatches';
import { readIndexState } from '../matching/readIndexState';
import { writeEntries } from '../matching/writeEntries';
import { getTrips } from './collections';

/** Deletes the user's trips and match index entries. It is safe to run again after a failure. */
export async function eraseTripData(server: ServerContext, userId: string): Promise<void> {
  await server.db.runTransaction(async (transaction) => {
    const { savedPlacements } = await readIndexState(server, transaction, userId);
    const update = { memberId: userId, savedPlacements, entries: new Map<string, string>() };
    await writeEntries(server, transaction, update);
  });
  await deleteDocuments(getTrips(server.db).where('userId', '==', userId));
}
