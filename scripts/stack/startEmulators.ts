import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Ports } from '../../dev/ports';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/project';
import { connectToEmulators } from './environment';
import { resolveFromRoot } from './paths';
import { assertEmulatorPrerequisites } from './prerequisites';
import { assertPortsFree } from './stackPorts';
import { startProcess } from './startProcess';
import { createTemporaryDirectory } from './temporaryDirectory';

interface EmulatorOptions {
  ports: Ports;
  /** The interface that Auth, Firestore and Functions bind. Defaults to loopback. */
  bindHost?: string;
  /** Also runs the bundle in `dev/functions/lib`, which must be built first. */
  withFunctions?: boolean;
  /** Data is imported from here at start and exported here on stop. Omit to keep it in memory. */
  exportDirectory?: string;
  /** The heap limit of the Firestore emulator's JVM. Defaults to 1024. */
  heapMegabytes?: number;
  env?: Record<string, string>;
  onOutput?: (line: string) => void;
}

// The CLI reads ports only from a config file, so each stack gets a generated one.
function createConfig(configDirectory: string, ports: Ports, bindHost: string) {
  return {
    firestore: { rules: resolveFromRoot('firestore.rules') },
    functions: { source: path.relative(configDirectory, resolveFromRoot('dev/functions')) },
    emulators: {
      auth: { host: bindHost, port: ports.auth },
      firestore: { host: bindHost, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host: bindHost, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Each server test file isolates its data under its own project id.
      singleProjectMode: false,
    },
  };
}

function getPersistenceArgs(exportDirectory: string | undefined): string[] {
  if (!exportDirectory) return [];
  const importArgs = existsSync(exportDirectory) ? [`--import=${exportDirectory}`] : [];
  return [...importArgs, `--export-on-exit=${exportDirectory}`];
}

/** Starts the Firebase emulators and points this process's firebase-admin at them. */
export async function startEmulators(options: EmulatorOptions): Promise<void> {
  const { ports, bindHost = LOOPBACK_HOST, heapMegabytes = 1024 } = options;
  assertEmulatorPrerequisites();
  await assertPortsFree({ auth: ports.auth, firestore: ports.firestore, hub: ports.hub });

  const runtimeDirectory = await createTemporaryDirectory();
  const config = createConfig(runtimeDirectory, ports, bindHost);
  await writeFile(path.join(runtimeDirectory, 'firebase.json'), JSON.stringify(config));

  await startProcess({
    name: 'The Firebase emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      `--project=${PROJECT_ID}`,
      `--only=${options.withFunctions ? 'auth,firestore,functions' : 'auth,firestore'}`,
      ...getPersistenceArgs(options.exportDirectory),
    ],
    cwd: runtimeDirectory,
    env: {
      // The hub's locator file in TMPDIR is named by project id, which all stacks share.
      TMPDIR: runtimeDirectory,
      JAVA_TOOL_OPTIONS: `-Xmx${heapMegabytes}m -XX:TieredStopAtLevel=1 -XX:+UseSerialGC`,
      // The Functions emulator starts one Node process per concurrent call.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // The CLI would otherwise ask the npm registry for the newest firebase-functions.
      npm_config_offline: 'true',
      ...options.env,
    },
    readyPattern: /All emulators ready/,
    onOutput: options.onOutput,
  });
  connectToEmulators(ports);
}
