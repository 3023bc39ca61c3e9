import type { ServerContext } from '../core/context';
import { readQuery } from '../core/firestore';
import { getBlockLists } from '../members/collections';
import { deleteDevicesOfMember } from '../push/devices';
import { deleteBlock, hasBlock } from './blocks';
import { getBlocks, getConnections, queryConnectionsOfMember } from './collections';
import { syncPairsOfMember } from './syncPairsOfMember';

/** Erases a deleted member's connections, blocks and device tokens. A rerun resumes the work. */
export async function eraseConnectionData(server: ServerContext, userId: string): Promise<void> {
  const { db } = server;
  await syncPairsOfMember(server, userId);

  // Connections are deleted before blocks, or a rerun would make a blocked conversation readable.
  const connections = await readQuery(queryConnectionsOfMember(db, userId));
  await Promise.all(connections.map(({ id }) => getConnections(db).doc(id).delete()));

  const ownBlocks = await readQuery(getBlocks(db).where('blockerId', '==', userId));
  const reverseBlocks = await readQuery(getBlocks(db).where('blockedId', '==', userId));
  for (const block of [...ownBlocks, ...reverseBlocks]) {
    await db.runTransaction(async (transaction) => {
      if (await hasBlock(db, transaction, block)) deleteBlock(db, transaction, block);
    });
  }
  await getBlockLists(db).doc(userId).delete();
  await deleteDevicesOfMember(server, userId);
}
