import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/stack/chromiumOptions';
import { getStackUrl, usesDevStack } from './test/e2e/support/stack';

export default defineConfig({
  testDir: 'test/e2e',
  globalTeardown: './test/e2e/support/checkIndexes.ts',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: getStackUrl('app'),
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: process.env.SCREENSHOTS ? 2 : 1,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions([
      // The pages of one device then share a renderer, which compiles the app once.
      '--process-per-site',
      // A test ends before V8's optimizing compilers would repay their CPU time, and streaming
      // would parse the app again although the renderer has it compiled.
      '--js-flags=--max-opt=1 --no-script-streaming',
    ]),
  },
  webServer: usesDevStack
    ? undefined
    : {
        command: 'exec node --import tsx scripts/browserTestStack.ts',
        url: getStackUrl('app'),
        timeout: 600_000,
        stdout: 'pipe',
        gracefulShutdown: { signal: 'SIGTERM', timeout: 60_000 },
      },
});
