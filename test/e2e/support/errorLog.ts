import type { Page } from '@playwright/test';

// Chromium logs every 4xx response, including the refusals that tests provoke.
const REFUSED_REQUEST = /^Failed to load resource: the server responded with a status of 4\d\d/;

// Firestore requests this image after a transport error. The browser's resolver rules block it.
const FIRESTORE_CONNECTIVITY_PROBE = '/images/cleardot.gif';

/** Collects console errors, uncaught exceptions and requests to outside hosts. */
export function createErrorLog(page: Page) {
  const errors: string[] = [];
  const allowedPatterns = [REFUSED_REQUEST];

  page.on('pageerror', (error) => errors.push(`Uncaught ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
  });
  page.on('request', (request) => {
    const { hostname, pathname } = new URL(request.url());
    const isLocal = ['', 'localhost', '127.0.0.1'].includes(hostname);
    if (!isLocal && pathname !== FIRESTORE_CONNECTIVITY_PROBE) {
      errors.push(`Request to an outside host: ${request.url()}`);
    }
  });

  return {
    allowError: (pattern: RegExp) => void allowedPatterns.push(pattern),
    getUnexpectedErrors: () =>
      errors.filter((error) => !allowedPatterns.some((pattern) => pattern.test(error))),
  };
}
