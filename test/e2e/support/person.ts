import { randomUUID } from 'node:crypto';
import type { Browser, BrowserContextOptions } from '@playwright/test';

import { fetchJson } from '../../../dev/fetchOk';
import { PUSH_TOKEN_STORAGE_KEY } from '../../../dev/project';
import type { PushMessage } from '../../../domain/push';
import { createErrorLog } from './errorLog';
import { createStoredSession } from './session';
import { getStackUrl } from './stack';

export type DeviceOptions = Pick<
  BrowserContextOptions,
  'timezoneId' | 'locale' | 'geolocation' | 'viewport' | 'permissions' | 'reducedMotion'
>;

export type Person = Awaited<ReturnType<typeof createPerson>>;

const OFFLINE_ERRORS =
  /^Failed to load resource: net::ERR_|^WebSocket connection to .* failed|Could not reach Cloud Firestore backend/;

function getPermissions({ geolocation, permissions = ['camera'] }: DeviceOptions) {
  return [
    ...permissions,
    ...(geolocation ? ['geolocation'] : []),
    'clipboard-read',
    'clipboard-write',
    // A page that was reloaded offline needs this to reach the loopback backend again.
    'local-network-access',
  ];
}

/** One person's device: a browser context with its own storage, network and push token. */
export async function createPerson(browser: Browser, options: DeviceOptions, customToken?: string) {
  const pushToken = randomUUID();
  const localStorage = [
    { name: PUSH_TOKEN_STORAGE_KEY, value: pushToken },
    ...(customToken ? await createStoredSession(customToken) : []),
  ];
  const context = await browser.newContext({
    ...options,
    permissions: getPermissions(options),
    storageState: { cookies: [], origins: [{ origin: getStackUrl('app'), localStorage }] },
  });
  const errorLog = createErrorLog(context);
  const page = await context.newPage();

  return {
    page,
    ...errorLog,

    /** Cuts the network. As on a phone, the app itself still loads, so `page.reload()` works. */
    async goOffline() {
      errorLog.allowError(OFFLINE_ERRORS);
      await context.route(`${getStackUrl('app')}/**`, async (route) => {
        await route.fulfill({ response: await route.fetch() });
      });
      await context.setOffline(true);
    },

    goOnline: () => context.setOffline(false),

    /** Every push that the server has sent to this device, oldest first. */
    getPushes: () => fetchJson<PushMessage[]>(`${getStackUrl('devServer')}/push/${pushToken}`),

    async closeApp() {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    },
  };
}
