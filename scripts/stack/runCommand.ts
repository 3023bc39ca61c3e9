import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { OFFLINE_ENVIRONMENT } from './environment';
import { registerCleanup } from './lifecycle';
import { ROOT_DIRECTORY } from './paths';
import { ScriptError } from './ScriptError';

/** Runs a command to completion and returns its output. A failure's message holds the output. */
export async function runCommand(command: string, args: string[]): Promise<string> {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }

  const completion = once(child, 'close');
  registerCleanup(async () => {
    const isRunning = child.exitCode === null && child.signalCode === null;
    // A negative pid signals the whole process group, as Ctrl-C would.
    if (isRunning && child.pid) process.kill(-child.pid, 'SIGINT');
    await completion;
  });

  await completion;
  if (child.exitCode !== 0) {
    throw new ScriptError(`${output}\n\`${[command, ...args].join(' ')}\` failed.`);
  }
  return output;
}
