import type { Firestore } from 'firebase-admin/firestore';

import type { UserDocument } from '../../../domain/model/user';
import { getCollection } from '../core/firestore';

/** `blockLists/{uid}`: the member's `blocks` in both directions, readable in one request. */
export interface BlockListDocument {
  blockedIds?: string[];
  blockedByIds?: string[];
}

export const getUsers = (db: Firestore) => getCollection<UserDocument>(db, 'users');
export const getBlockLists = (db: Firestore) => getCollection<BlockListDocument>(db, 'blockLists');
