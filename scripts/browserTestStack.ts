import { rm } from 'node:fs/promises';

import { LOOPBACK_HOST, PROJECT_ID } from '../dev/project';
import { seedCommunity } from '../dev/seed';
import { runScript, waitForSignal } from './stack/lifecycle';
import { getStackConfig } from './stack/stackConfig';
import { startStack } from './stack/startStack';
import { exportWebBuild, serveWebBuild } from './stack/webBuild';

const config = getStackConfig('browserTests');

async function startSeededStack(): Promise<void> {
  const server = await startStack(config);
  await rm(config.mediaDirectory, { recursive: true, force: true });
  await Promise.all([seedCommunity(server, server.media.write), warmUpCallables()]);
}

/** A cold start takes seconds, which would count against the timeouts of the first tests. */
async function warmUpCallables(): Promise<void> {
  const baseUrl = `http://${LOOPBACK_HOST}:${config.ports.functions}/${PROJECT_ID}/us-central1`;
  for (const name of ['member', 'admin']) {
    const sendPreflight = () => fetch(`${baseUrl}/${name}`, { method: 'OPTIONS' });
    await Promise.all([sendPreflight(), sendPreflight()]);
  }
}

// Playwright starts this script and waits for the app's port, so that port opens last.
runScript(async () => {
  await Promise.all([exportWebBuild(), startSeededStack()]);
  await serveWebBuild(config.ports.app);
  await waitForSignal();
});
