import type { ServerContext } from '../core/context';
import { readQuery } from '../core/firestore';
import { deleteDocuments } from '../core/queryBatches';
import { getBlockLists } from '../members/collections';
import { deleteBlock, hasBlock } from './blocks';
import { getBlocks, queryConnectionsOfMember } from './collections';
import { syncPairsOfMember } from './syncPairsOfMember';

/** Erases a deleted member's connections and blocks. A rerun resumes the work. */
export async function eraseConnectionData(server: ServerContext, userId: string): Promise<void> {
  const { db } = server;
  await syncPairsOfMember(server, userId);

  // Connections are deleted before blocks, or a rerun would make a blocked conversation readable.
  await deleteDocuments(queryConnectionsOfMember(db, userId));

  const ownBlocks = await readQuery(getBlocks(db).where('blockerId', '==', userId));
  const reverseBlocks = await readQuery(getBlocks(db).where('blockedId', '==', userId));
  for (const block of [...ownBlocks, ...reverseBlocks]) {
    await db.runTransaction(async (transaction) => {
      if (await hasBlock(db, transaction, block)) deleteBlock(db, transaction, block);
    });
  }
  await getBlockLists(db).doc(userId).delete();
}
