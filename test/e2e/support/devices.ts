import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';

import { getStackUrl } from './stack';

export type DeviceOptions = Pick<
  BrowserContextOptions,
  'timezoneId' | 'locale' | 'geolocation' | 'viewport' | 'permissions' | 'reducedMotion'
>;

/** A browser context, which has its own storage and network. */
interface Device {
  context: BrowserContext;
  /** A page on the app's origin that runs no script. It keeps the renderer's code cache alive. */
  storagePage: Page;
}

/** Compiling the app takes half of a page load, so a worker reuses the devices of its past tests. */
const idleDevices: Device[] = [];

/** Returns a device whose storage holds `localStorageEntries` and nothing else. */
export async function acquireDevice(
  browser: Browser,
  options: DeviceOptions | undefined,
  localStorageEntries: { name: string; value: string }[],
) {
  const idleDevice = options ? undefined : idleDevices.pop();
  const device = idleDevice ?? (await createDevice(browser, options));
  await device.storagePage.evaluate((entries) => {
    for (const { name, value } of entries) localStorage.setItem(name, value);
  }, localStorageEntries);
  return device;
}

/** Closes the device's apps and wipes its storage. Its context must have the default settings. */
export async function releaseDevice(device: Device) {
  const { context, storagePage } = device;
  const appPages = context.pages().filter((page) => page !== storagePage);
  await Promise.all(appPages.map((page) => page.close()));
  await context.setOffline(false);

  const session = await context.newCDPSession(storagePage);
  await session.send('Storage.clearDataForOrigin', {
    origin: getStackUrl('app'),
    storageTypes: 'local_storage,indexeddb',
  });
  await session.detach();
  idleDevices.push(device);
}

async function createDevice(browser: Browser, options: DeviceOptions = {}): Promise<Device> {
  const context = await browser.newContext({ ...options, permissions: getPermissions(options) });
  const storagePage = await context.newPage();
  await storagePage.goto('/favicon.ico');
  return { context, storagePage };
}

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
