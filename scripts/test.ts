import { runScript } from './stack/lifecycle';
import { assertEmulatorPrerequisites, findChromium } from './stack/prerequisites';
import { runCommand } from './stack/runCommand';
import { ScriptError } from './stack/ScriptError';

/** Longest first. `build:web` fills Metro's cache, so that the browser tests need not wait for it. */
const PARALLEL_STEPS = [
  'test:app',
  'test:server',
  'build:web',
  'lint',
  'typecheck',
  'test:domain',
  'format:check',
  'knip',
];

const failedSteps: string[] = [];

/** Takes npm scripts from `queue` until it is empty, and prints each one's output when it ends. */
async function runSteps(queue: string[]): Promise<void> {
  for (let step = queue.shift(); step; step = queue.shift()) {
    console.log(`Running ${step}...`);
    console.time(step);
    try {
      console.log(await runCommand('npm', ['run', '--silent', step]));
    } catch (error) {
      if (!(error instanceof ScriptError)) throw error;
      console.error(error.message);
      failedSteps.push(step);
    }
    console.timeEnd(step);
  }
}

runScript(async () => {
  assertEmulatorPrerequisites();
  findChromium();

  // Each of these steps keeps about one core busy. The browser tests use all cores.
  const queue = [...PARALLEL_STEPS];
  await Promise.all([runSteps(queue), runSteps(queue)]);
  await runSteps(['test:e2e']);

  if (failedSteps.length > 0) throw new ScriptError(`Failed: ${failedSteps.join(', ')}`);
  console.log('All checks passed.');
});
