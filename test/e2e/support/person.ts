import { randomUUID } from 'node:crypto';
import type { Browser } from '@playwright/test';

import { fetchJson } from '../../../dev/fetchOk';
import { PUSH_TOKEN_STORAGE_KEY } from '../../../dev/project';
import type { PushMessage } from '../../../domain/push';
import { acquireDevice, releaseDevice, type DeviceOptions } from './devices';
import { createErrorLog } from './errorLog';
import { createListenerCleanup } from './listeners';
import { createStoredSession } from './session';
import { getStackUrl } from './stack';

export type Person = Awaited<ReturnType<typeof createPerson>>;

const OFFLINE_ERRORS =
  /^Failed to load resource: net::ERR_|^WebSocket connection to .* failed|Could not reach Cloud Firestore backend/;

/** One person's app, on a device with empty storage and a new push token. */
export async function createPerson(
  browser: Browser,
  options?: DeviceOptions,
  customToken?: string,
) {
  const pushToken = randomUUID();
  const device = await acquireDevice(browser, options, [
    { name: PUSH_TOKEN_STORAGE_KEY, value: pushToken },
    ...(customToken ? await createStoredSession(customToken) : []),
  ]);
  const { context } = device;
  const page = await context.newPage();
  const errorLog = createErrorLog(page);
  const removeListeners = createListenerCleanup(page);
  let hasDefaultSettings = options === undefined;

  return {
    page,
    ...errorLog,

    /** Cuts the network. As on a phone, the app itself still loads, so `page.reload()` works. */
    goOffline: async () => {
      errorLog.allowError(OFFLINE_ERRORS);
      await page.route(`${getStackUrl('app')}/**`, async (route) => {
        await route.fulfill({ response: await route.fetch() });
      });
      await context.setOffline(true);
    },

    goOnline: () => context.setOffline(false),

    setSystemTime: (time: number | string) => {
      hasDefaultSettings = false;
      return context.clock.setSystemTime(time);
    },

    /** Every push that the server has sent to this device, oldest first. */
    getPushes: () => fetchJson<PushMessage[]>(`${getStackUrl('devServer')}/push/${pushToken}`),

    async closeApp() {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await (hasDefaultSettings ? releaseDevice(device) : context.close());
      await removeListeners();
    },
  };
}
