import type { Firestore } from 'firebase-admin/firestore';

import { getIndexPages } from './collections';

/** Simultaneous writers can exceed it slightly. A typical full page is 6% of the 1 MiB limit. */
export const PAGE_SOFT_CAP = 1000;

export function buildPageId(cityId: string, pageNumber: number): string {
  return `${cityId}_${pageNumber}`;
}

/**
 * Returns the id of the city's first page that is missing or below the cap. The read is outside
 * any transaction on purpose: a read lock on a page makes simultaneous saves in a city abort.
 */
export async function choosePageId(db: Firestore, cityId: string): Promise<string> {
  const { docs } = await getIndexPages(db).where('cityId', '==', cityId).select('entryCount').get();
  const fullPageIds = new Set(
    docs.filter((page) => page.get('entryCount') >= PAGE_SOFT_CAP).map((page) => page.id),
  );

  let pageNumber = 0;
  while (fullPageIds.has(buildPageId(cityId, pageNumber))) pageNumber++;
  return buildPageId(cityId, pageNumber);
}
