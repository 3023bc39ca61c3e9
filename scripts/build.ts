import { parseArgs } from 'node:util';
import { build } from 'esbuild';

import { checkBundle } from './release/checkBundle';
import { exportApp } from './release/exportApp';
import { getFunctionsBuildOptions } from './stack/functionsBuildOptions';
import { runScript } from './stack/lifecycle';

async function buildFunctions(): Promise<void> {
  const entryPoint = 'functions/src/index.ts';
  const bundlePath = 'functions/lib/index.js';
  await build(getFunctionsBuildOptions(entryPoint, bundlePath));
  await checkBundle(bundlePath, entryPoint);
}

async function buildApp(): Promise<void> {
  console.log('Bundling the app for iOS and Android...');
  for (const { bundlePath } of await exportApp(['ios', 'android'])) {
    await checkBundle(bundlePath, 'index.ts');
  }
}

runScript(async () => {
  const { values } = parseArgs({ options: { 'functions-only': { type: 'boolean' } } });
  await buildFunctions();
  if (!values['functions-only']) await buildApp();
});
