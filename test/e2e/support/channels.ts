import type { Page } from '@playwright/test';

/**
 * Follows the page's sessions on Firestore's Listen channel, and returns a function that ends them.
 * The emulator would otherwise rerun the queries of every closed page on each write.
 */
export function trackListenChannels(page: Page) {
  const terminationUrls = new Set<string>();

  page.on('request', (request) => {
    const { origin, pathname, searchParams } = new URL(request.url());
    const sessionId = searchParams.get('SID');
    if (!sessionId || !pathname.endsWith('/Listen/channel')) return;
    const parameters = new URLSearchParams({
      VER: '8',
      SID: sessionId,
      RID: '0',
      TYPE: 'terminate',
    });
    terminationUrls.add(`${origin}${pathname}?${parameters.toString()}`);
  });

  return () => Promise.all([...terminationUrls].map((url) => fetch(url)));
}
