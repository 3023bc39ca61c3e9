import type { Firestore } from 'firebase-admin/firestore';

import type { BlockDocument, ConnectionDocument } from '../../../domain/model/connection';
import { getCollection } from '../core/firestore';

export const getConnections = (db: Firestore) =>
  getCollection<ConnectionDocument>(db, 'connections');

export const queryConnectionsOfMember = (db: Firestore, memberId: string) =>
  getConnections(db).where('memberIds', 'array-contains', memberId);

export const getBlocks = (db: Firestore) => getCollection<BlockDocument>(db, 'blocks');
