import { runScript } from './stack/lifecycle';
import { assertEmulatorPrerequisites, findChromium } from './stack/prerequisites';
import { runCommand } from './stack/runCommand';
import { ScriptError } from './stack/ScriptError';

const failedSteps: string[] = [];

/** Runs npm scripts one after another, and prints each one's output when it ends. */
async function runSteps(steps: string[]): Promise<void> {
  for (const step of steps) {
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

  // The sequences take about equally long. `build:web` fills Metro's cache for the browser tests.
  await Promise.all([
    runSteps(['test:server', 'test:domain']),
    runSteps(['test:app']),
    runSteps(['build:web', 'typecheck', 'lint']),
  ]);
  // The short checks run while the browser tests' backend starts.
  await Promise.all([runSteps(['test:e2e']), runSteps(['format:check', 'knip'])]);

  if (failedSteps.length > 0) throw new ScriptError(`Failed: ${failedSteps.join(', ')}`);
  console.log('All checks passed.');
});
