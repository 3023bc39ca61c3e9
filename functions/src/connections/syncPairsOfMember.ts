import { getPartnerId } from '../../../domain/pairs';
import type { ServerContext } from '../core/context';
import { readQuery } from '../core/firestore';
import { queryConnectionsOfMember } from './collections';
import { readPair, syncPair } from './pairs';

const MAX_CONCURRENT_TRANSACTIONS = 20;

/**
 * Updates a member's connections and conversations after a suspension, restoration or deletion has
 * been committed. Each pair is derived from the live documents, so a rerun completes a partial run.
 */
export async function syncPairsOfMember(server: ServerContext, userId: string): Promise<void> {
  const connections = await readQuery(queryConnectionsOfMember(server.db, userId));
  const partnerIds = connections.map(({ memberIds }) => getPartnerId(memberIds, userId));
  const syncPartner = (partnerId: string) =>
    server.db.runTransaction(async (transaction) => {
      syncPair(server, transaction, await readPair(server, transaction, userId, partnerId));
    });

  for (let start = 0; start < partnerIds.length; start += MAX_CONCURRENT_TRANSACTIONS) {
    const batch = partnerIds.slice(start, start + MAX_CONCURRENT_TRANSACTIONS);
    await Promise.all(batch.map(syncPartner));
  }
}
