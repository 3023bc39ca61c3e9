import { buildPageId } from '../../../functions/src/matching/choosePage';
import { getIndexPages } from '../../../functions/src/matching/collections';
import { decodeMemberId } from '../../../functions/src/matching/entryFormat';
import { CITY_IDS } from '../support/testServer';

export function getLisbonPage(server, pageNumber) {
  return getIndexPages(server.db).doc(buildPageId(CITY_IDS.lisbon, pageNumber));
}

/** Returns the sorted member ids on one of Lisbon's pages. */
export async function readPageMemberIds(server, pageNumber) {
  const page = await getLisbonPage(server, pageNumber).get();
  return (page.get('entries') ?? []).map(decodeMemberId).sort();
}
