import { mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { registerCleanup } from './lifecycle';

/** Creates a directory that is removed when the services stop. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await realpath(await mkdtemp(path.join(tmpdir(), 'wf-')));
  registerCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
