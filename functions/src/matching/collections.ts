import type { Firestore } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';

export type IndexContext = Pick<ServerContext, 'db' | 'now'>;

/** `matchIndexPages/{cityId}_{pageNumber}`. `entries` must be exempt from Firestore's indexes. */
export interface IndexPageDocument {
  cityId: string;
  /** One encoded entry for each member. An array is faster to read than a map by member id. */
  entries: string[];
  /** Only used to choose a page. It can be too high until the next prune recounts it. */
  entryCount: number;
}

export interface Placement {
  cityId: string;
  pageId: string;
  /** A copy of the encoded entry on that page. */
  entry: string;
}

/** `matchIndexPlacements/{uid}`: where a member's entries are, so that no write reads a page. */
interface PlacementsDocument {
  placements: Placement[];
}

export const getIndexPages = (db: Firestore) =>
  getCollection<IndexPageDocument>(db, 'matchIndexPages');
export const getIndexPlacements = (db: Firestore) =>
  getCollection<PlacementsDocument>(db, 'matchIndexPlacements');
