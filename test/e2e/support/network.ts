import { expect, type Page, type Route } from '@playwright/test';

import type { OperationName } from '../../../domain/contract';
import type { Person } from './person';

/** Routes the page's calls of `operation` to `handleCall`. Returns a function that stops. */
export async function interceptOperation(
  person: Person,
  operation: OperationName,
  handleCall: (route: Route) => Promise<void>,
) {
  let isActive = true;
  person.allowError(/net::ERR_FAILED/);
  await person.page.route('**/us-central1/{member,admin}', (route) =>
    isActive && route.request().postDataJSON()?.data.operation === operation
      ? handleCall(route)
      : route.fallback(),
  );
  return () => void (isActive = false);
}

export function abortOperation(person: Person, operation: OperationName) {
  return interceptOperation(person, operation, (route) => route.abort());
}

/** The server handles the request, and the app sees a network error. */
export async function dropResponse(route: Route) {
  await route.fetch();
  await route.abort();
}

/** From the next page load, Firestore's snapshots arrive late and its write responses do not. */
export function delaySnapshots(page: Page, delayMs: number) {
  return page.addInitScript((chunkDelayMs) => {
    const originalFetch = window.fetch;
    window.fetch = async (...args) => {
      const response = await originalFetch(...args);
      if (!response.url.includes('/Listen/channel')) return response;
      const delayStream = new TransformStream({
        async transform(chunk, controller) {
          await new Promise((resolve) => setTimeout(resolve, chunkDelayMs));
          controller.enqueue(chunk);
        },
      });
      return new Response(response.body.pipeThrough(delayStream), response);
    };
  }, delayMs);
}

/** Waits until the listeners' first snapshots are persisted and the query cache matches `expected`. */
export async function waitForOfflineCache(
  page: Page,
  member: { id: string },
  expected: string | RegExp,
) {
  const readStore = (name) =>
    page.evaluate((key) => localStorage.getItem(key) ?? '', `member/${member.id}/${name}`);

  await expect.poll(() => readStore('connections')).toContain('"confirmed":{');
  await expect.poll(() => readStore('chats')).toContain('"conversations":{');
  await expect.poll(() => readStore('queries')).toMatch(expected);
}
