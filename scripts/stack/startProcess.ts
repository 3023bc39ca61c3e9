import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { OFFLINE_ENVIRONMENT } from './environment';
import { failScript, registerCleanup } from './lifecycle';
import { ROOT_DIRECTORY } from './paths';
import { ScriptError } from './ScriptError';

interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  cwd?: string;
  env?: Record<string, string>;
  /** Matches the output line that the process prints once it accepts connections. */
  readyPattern: RegExp;
  /** Receives each output line that follows the ready line. */
  onOutput?: (line: string) => void;
}

const RECENT_LINE_COUNT = 15;

/** Starts a long-running child process and resolves when it is ready. */
export async function startProcess(options: ProcessOptions): Promise<void> {
  // A separate process group keeps Ctrl-C from reaching the child twice: the Firebase CLI skips
  // its data export on a second signal.
  const child = spawn(options.command, options.args, {
    cwd: options.cwd ?? ROOT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...options.env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const terminateChild = () => child.kill('SIGTERM');
  process.once('exit', terminateChild);

  let isReady = false;
  let recentLines: string[] = [];
  const exit = new Promise((resolve) => child.once('exit', resolve).once('error', resolve));
  const readiness = new Promise<void>((resolve, reject) => {
    const handleLine = (rawLine: string) => {
      const line = stripVTControlCharacters(rawLine);
      recentLines = [...recentLines, line].slice(-RECENT_LINE_COUNT);
      if (isReady) {
        options.onOutput?.(line);
      } else if (options.readyPattern.test(line)) {
        isReady = true;
        resolve();
      }
    };
    createInterface(child.stdout).on('line', handleLine);
    createInterface(child.stderr).on('line', handleLine);

    void exit.then(() => {
      const error = new ScriptError(`${options.name} exited:\n${recentLines.join('\n')}`);
      if (!isReady) reject(error);
      else if (!child.killed) failScript(error);
    });
  });

  registerCleanup(async () => {
    // Emulators that are stopped while they start would overwrite the export with partial data.
    await Promise.allSettled([readiness]);
    process.off('exit', terminateChild);
    terminateChild();
    await exit;
  });
  await readiness;
}
