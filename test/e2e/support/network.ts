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

/** Waits until the persisted query cache, whose writes are throttled, matches `expected`. */
export function waitForOfflineCache(page: Page, member: { id: string }, expected: string | RegExp) {
  const readCache = () =>
    page.evaluate((key) => localStorage.getItem(key) ?? '', `member/${member.id}/queries`);
  return expect.poll(readCache).toMatch(expected);
}
