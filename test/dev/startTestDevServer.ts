import { afterAll } from 'vitest';

import { LOOPBACK_HOST } from '../../dev/project';
import { createDevServer } from '../../dev/server/createDevServer';
import { stopServices } from '../../scripts/stack/lifecycle';
import { startHttpServer } from '../../scripts/stack/startHttpServer';
import { createTemporaryDirectory } from '../../scripts/stack/temporaryDirectory';

/** Runs a dev server on a free port until the test file ends. */
export async function startTestDevServer(server) {
  const mediaDirectory = await createTemporaryDirectory();
  const port = await startHttpServer(createDevServer(server, mediaDirectory), 0, LOOPBACK_HOST);
  afterAll(stopServices);
  return { devServerUrl: `http://${LOOPBACK_HOST}:${port}`, mediaDirectory };
}
