import { context } from 'esbuild';

import { LOOPBACK_HOST } from '../../dev/project';
import { createDevServer } from '../../dev/server/createDevServer';
import type { StackConfig } from '../../dev/server/StackConfig';
import { getFunctionsBuildOptions } from './functionsBuildOptions';
import { connectToStack, type StackServerContext } from './stackConfig';
import { assertPortsFree } from './stackPorts';
import { startEmulators } from './startEmulators';
import { startHttpServer } from './startHttpServer';
import { startInbox } from './startInbox';

interface StackOptions {
  bindHost?: string;
  exportDirectory?: string;
  jvmOptions?: string;
  /** Rebuilds the functions when their source changes; the emulator then reloads them. */
  watch?: boolean;
}

// The CLI prefixes a function's own log lines with ">" and its warnings with "⚠".
const FUNCTION_LOG_LINE = /^(>|⚠\s+functions|\s+at )/;

function printFunctionLog(line: string): void {
  if (FUNCTION_LOG_LINE.test(line) && !line.includes('"severity":"DEBUG"')) console.log(line);
}

async function buildDevFunctions(watch: boolean): Promise<void> {
  const builder = await context(
    getFunctionsBuildOptions('dev/functions/index.ts', 'dev/functions/lib/index.js'),
  );
  await builder.rebuild();
  // A watching esbuild process ends together with this one.
  await (watch ? builder.watch() : builder.dispose());
}

/** Starts the whole backend, unseeded: the inbox, the dev server and the three emulators. */
export async function startStack(
  config: StackConfig,
  { bindHost = LOOPBACK_HOST, watch = false, ...emulatorOptions }: StackOptions = {},
): Promise<StackServerContext> {
  const { ports, mediaDirectory } = config;
  await assertPortsFree(ports);
  await buildDevFunctions(watch);
  await startInbox(ports, bindHost);
  await startEmulators({
    ...emulatorOptions,
    ports,
    bindHost,
    servesApp: true,
    env: { WAYFELLOW_STACK_CONFIG: JSON.stringify(config) },
    onOutput: printFunctionLog,
  });
  const server = connectToStack(config);
  await startHttpServer(createDevServer(server, mediaDirectory), ports.devServer, bindHost);
  return server;
}
