import express from 'express';

import { LOOPBACK_HOST } from '../../dev/project';
import { resolveFromRoot } from './paths';
import { runCommand } from './runCommand';
import { startHttpServer } from './startHttpServer';

const WEB_BUILD_DIRECTORY = resolveFromRoot('dev/dist');

/** Builds the dev entry for the browser, in production mode. */
export async function exportWebBuild(): Promise<void> {
  await runCommand('npx', ['expo', 'export', '--platform=web', 'dev']);
}

export async function serveWebBuild(port: number): Promise<void> {
  const app = express();
  app.use(express.static(WEB_BUILD_DIRECTORY));
  app.use((_request, response) => response.sendFile('index.html', { root: WEB_BUILD_DIRECTORY }));
  await startHttpServer(app, port, LOOPBACK_HOST);
}
