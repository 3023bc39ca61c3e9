import { rm } from 'node:fs/promises';
import express from 'express';

import { LOOPBACK_HOST } from '../dev/project';
import { seedCommunity } from '../dev/seed';
import { runScript, waitForSignal } from './stack/lifecycle';
import { resolveFromRoot } from './stack/paths';
import { runCommand } from './stack/runCommand';
import { getStackConfig } from './stack/stackConfig';
import { startHttpServer } from './stack/startHttpServer';
import { startStack } from './stack/startStack';

const WEB_BUILD_DIRECTORY = resolveFromRoot('dev/dist');
const config = getStackConfig('browserTests');

async function startSeededStack(): Promise<void> {
  const server = await startStack(config);
  await rm(config.mediaDirectory, { recursive: true, force: true });
  await seedCommunity(server, server.media.write);
}

async function serveWebBuild(): Promise<void> {
  const app = express();
  app.use(express.static(WEB_BUILD_DIRECTORY));
  app.use((_request, response) => response.sendFile('index.html', { root: WEB_BUILD_DIRECTORY }));
  await startHttpServer(app, config.ports.app, LOOPBACK_HOST);
}

// Playwright starts this script and waits for the app's port, so that port opens last.
runScript(async () => {
  await Promise.all([
    runCommand('npx', ['expo', 'export', '--platform=web', 'dev']),
    startSeededStack(),
  ]);
  await serveWebBuild();
  await waitForSignal();
});
