import type { Page, Request } from '@playwright/test';

const REMOVAL_TIMEOUT_MS = 5000;

/** One form-encoded request on Firestore's Listen channel holds several messages. */
function parseListenMessages(request: Request) {
  if (!request.url().includes('/Listen/channel')) return [];
  return [...new URLSearchParams(request.postData() ?? '')]
    .filter(([field]) => field.endsWith('___data__'))
    .map(([, value]) => JSON.parse(value));
}

function applyListenMessages(pathsByTargetId: Map<number, string>, messages) {
  for (const { addTarget, removeTarget } of messages) {
    if (addTarget) pathsByTargetId.set(addTarget.targetId, getTargetPath(addTarget));
    if (removeTarget) pathsByTargetId.delete(removeTarget);
  }
}

/** The path of the document, or of the collection for a query. */
function getTargetPath({ documents, query }): string {
  const name = documents
    ? documents.documents[0]
    : `${query.parent}/${query.structuredQuery.from[0].collectionId}`;
  return name.split('/documents/')[1];
}

/**
 * Returns a function that lists the paths of the active listeners which were added since, and
 * which start with `pathPrefix`.
 */
export function trackListeners(page: Page, pathPrefix: string) {
  const pathsByTargetId = new Map<number, string>();
  page.on('request', (request) =>
    applyListenMessages(pathsByTargetId, parseListenMessages(request)),
  );

  return () => [...pathsByTargetId.values()].filter((path) => path.startsWith(pathPrefix)).sort();
}

/**
 * Returns a function that removes the listeners which `page` left in the emulator. The emulator
 * would otherwise rerun the queries of every closed page on each write.
 */
export function createListenerCleanup(page: Page) {
  const sessions = new Map();

  page.on('requestfinished', (request) => {
    const url = new URL(request.url());
    const sessionId = url.searchParams.get('SID');
    const messages = parseListenMessages(request);
    if (!sessionId || messages.length === 0) return;

    const pathsByTargetId = sessions.get(sessionId)?.pathsByTargetId ?? new Map();
    applyListenMessages(pathsByTargetId, messages);
    const nextOffset = Number(request.postDataJSON().ofs) + messages.length;
    sessions.set(sessionId, { url, nextOffset, pathsByTargetId });
  });

  // A listener that stays only costs time, so a failure does not fail the test.
  return () => Promise.allSettled([...sessions.values()].map(removeTargets));
}

/** Sends the session's next request. `RID` numbers its requests, and `ofs` its messages. */
async function removeTargets({ url, nextOffset, pathsByTargetId }) {
  const database = url.searchParams.get('database');
  const body = new URLSearchParams({ count: pathsByTargetId.size, ofs: nextOffset });
  [...pathsByTargetId.keys()].forEach((removeTarget, index) => {
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }));
  });
  url.searchParams.set('RID', Number(url.searchParams.get('RID')) + 1);
  await fetch(url, { method: 'POST', body, signal: AbortSignal.timeout(REMOVAL_TIMEOUT_MS) });
}
