import { rm } from 'node:fs/promises';

import { seedCommunity } from '../dev/seed';
import { runScript, waitForSignal } from './stack/lifecycle';
import { getStackConfig } from './stack/stackConfig';
import { startStack } from './stack/startStack';
import { exportWebBuild, serveWebBuild } from './stack/webBuild';

const config = getStackConfig('browserTests');

async function startSeededStack(): Promise<void> {
  const server = await startStack(config);
  await rm(config.mediaDirectory, { recursive: true, force: true });
  await seedCommunity(server, server.media.write);
}

// Playwright starts this script and waits for the app's port, so that port opens last.
runScript(async () => {
  await Promise.all([exportWebBuild(), startSeededStack()]);
  await serveWebBuild(config.ports.app);
  await waitForSignal();
});
