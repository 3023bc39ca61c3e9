import type { Page } from '@playwright/test';

/** The path of the document, or of the collection for a query. */
function getTargetPath({ documents, query }): string {
  const name = documents
    ? documents.documents[0]
    : `${query.parent}/${query.structuredQuery.from[0].collectionId}`;
  return name.split('/documents/')[1];
}

/**
 * Follows the page's requests on Firestore's Listen channel. Returns a function that lists the
 * paths of the active listeners which were added since, and which start with `pathPrefix`.
 */
export function trackListeners(page: Page, pathPrefix: string) {
  const pathsByTargetId = new Map<number, string>();

  page.on('request', (request) => {
    if (!request.url().includes('/Listen/channel')) return;
    // One form-encoded request holds several messages: req0___data__, req1___data__ and so on.
    for (const [field, value] of new URLSearchParams(request.postData() ?? '')) {
      if (!field.endsWith('___data__')) continue;
      const { addTarget, removeTarget } = JSON.parse(value);
      if (addTarget) pathsByTargetId.set(addTarget.targetId, getTargetPath(addTarget));
      if (removeTarget) pathsByTargetId.delete(removeTarget);
    }
  });

  return () => [...pathsByTargetId.values()].filter((path) => path.startsWith(pathPrefix)).sort();
}
