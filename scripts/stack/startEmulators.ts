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
  /** Also loads the rules and runs the bundle in `dev/functions/lib`, which must be built first. */
  servesApp?: boolean;
  /** Data is imported from here at start and exported here on stop. Omit to keep it in memory. */
  exportDirectory?: string;
  /** Flags for the Firestore emulator's JVM. */
  jvmOptions?: string;
  env?: Record<string, string>;
  onOutput?: (line: string) => void;
}

/** The first JIT tier and the serial collector use the least CPU time in a run of minutes. */
const DEFAULT_JVM_OPTIONS = '-Xmx1g -XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

// The CLI reads ports only from a config file, so each stack gets a generated one.
function createConfig(configDirectory: string, options: EmulatorOptions) {
  const { ports, bindHost = LOOPBACK_HOST, servesApp } = options;
  return {
    // The emulator compiles these anew for each project, and server tests create hundreds.
    firestore: servesApp ? { rules: resolveFromRoot('firestore.rules') } : {},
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
  const { ports, jvmOptions = DEFAULT_JVM_OPTIONS } = options;
  assertEmulatorPrerequisites();
  await assertPortsFree({ auth: ports.auth, firestore: ports.firestore, hub: ports.hub });

  const runtimeDirectory = await createTemporaryDirectory();
  const config = createConfig(runtimeDirectory, options);
  await writeFile(path.join(runtimeDirectory, 'firebase.json'), JSON.stringify(config));

  await startProcess({
    name: 'The Firebase emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      `--project=${PROJECT_ID}`,
      `--only=${options.servesApp ? 'auth,firestore,functions' : 'auth,firestore'}`,
      ...getPersistenceArgs(options.exportDirectory),
    ],
    cwd: runtimeDirectory,
    env: {
      // The hub's locator file in TMPDIR is named by project id, which all stacks share.
      TMPDIR: runtimeDirectory,
      JAVA_TOOL_OPTIONS: jvmOptions,
      // The Functions emulator starts one Node process per concurrent call, at seconds of CPU each.
      FUNCTIONS_EMULATOR_PARALLEL: '2',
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
