import { spawnSync } from 'node:child_process';

import { ScriptError } from './ScriptError';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(command: string): string {
  return spawnSync('which', [command], { encoding: 'utf8' }).stdout.trim();
}

export function assertEmulatorPrerequisites(): void {
  // macOS has a `java` stub on PATH even without a runtime, so run it instead of looking it up.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new ScriptError('Java is missing. Install Java 17 or newer for the Firestore emulator.');
  }
  if (!findExecutable('firebase')) {
    throw new ScriptError('The Firebase CLI is missing. Run: npm install -g firebase-tools@14');
  }
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new ScriptError('Chromium is missing. Put it on PATH, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
