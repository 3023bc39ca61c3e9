import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { BlockDocument } from '../../../domain/model/connection';
import { readDocument } from '../core/firestore';
import { getBlockLists } from '../members/collections';
import { getBlocks } from './collections';

type BlockKey = Pick<BlockDocument, 'blockerId' | 'blockedId'>;

function getBlockReference(db: Firestore, { blockerId, blockedId }: BlockKey) {
  return getBlocks(db).doc(`${blockerId}_${blockedId}`);
}

export async function hasBlock(
  db: Firestore,
  transaction: Transaction,
  key: BlockKey,
): Promise<boolean> {
  return (await readDocument(getBlockReference(db, key), transaction)) !== undefined;
}

export function createBlock(db: Firestore, transaction: Transaction, block: BlockDocument): void {
  transaction.create(getBlockReference(db, block), block);
  updateBlockLists(db, transaction, block, 'arrayUnion');
}

export function deleteBlock(db: Firestore, transaction: Transaction, key: BlockKey): void {
  transaction.delete(getBlockReference(db, key));
  updateBlockLists(db, transaction, key, 'arrayRemove');
}

function updateBlockLists(
  db: Firestore,
  transaction: Transaction,
  { blockerId, blockedId }: BlockKey,
  transform: 'arrayUnion' | 'arrayRemove',
): void {
  const lists = getBlockLists(db);
  const options = { merge: true };
  transaction.set(lists.doc(blockerId), { blockedIds: FieldValue[transform](blockedId) }, options);
  transaction.set(
    lists.doc(blockedId),
    { blockedByIds: FieldValue[transform](blockerId) },
    options,
  );
}
