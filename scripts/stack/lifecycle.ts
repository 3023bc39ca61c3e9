import { constants } from 'node:os';

import { ScriptError } from './ScriptError';

type Cleanup = () => Promise<unknown>;

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Every `start…` function registers how to stop what it started. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

/** Stops everything that this process started, newest first. */
export async function stopServices(): Promise<void> {
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await cleanup().catch(console.error);
  }
}

async function exitScript(exitCode: number): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  await stopServices();
  process.exit(exitCode);
}

export function failScript(error: unknown): void {
  if (!isExiting) console.error(error instanceof ScriptError ? error.message : error);
  void exitScript(1);
}

/** Runs `main`, and stops all services when it returns, throws or the process gets a signal. */
export function runScript(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void exitScript(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', failScript);
  main().then(() => exitScript(Number(process.exitCode ?? 0)), failScript);
}

/** Never resolves: the signal handlers of `runScript` end the process. */
export function waitForSignal(): Promise<never> {
  return new Promise(() => undefined);
}
