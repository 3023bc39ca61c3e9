import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { build } from 'esbuild';

import { checkBundle } from './release/checkBundle';
import { getFunctionsBuildOptions } from './stack/functionsBuildOptions';
import { runScript } from './stack/lifecycle';
import { resolveFromRoot } from './stack/paths';
import { runCommand } from './stack/runCommand';

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

async function buildFunctions(): Promise<void> {
  const entryPoint = 'functions/src/index.ts';
  const bundlePath = 'functions/lib/index.js';
  await build(getFunctionsBuildOptions(entryPoint, bundlePath));
  await checkBundle(bundlePath, entryPoint);
}

async function buildApp(): Promise<void> {
  console.log('Bundling the app for iOS and Android...');
  const args = ['expo', 'export', '--platform=ios', '--platform=android', '--source-maps'];
  // The Hermes compiler has no binary for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  await runCommand('npx', args);

  const metadataJson = await readFile(resolveFromRoot('dist/metadata.json'), 'utf8');
  const { ios, android } = (JSON.parse(metadataJson) as ExportMetadata).fileMetadata;
  await checkBundle(`dist/${ios.bundle}`, 'index.ts');
  await checkBundle(`dist/${android.bundle}`, 'index.ts');
}

runScript(async () => {
  const { values } = parseArgs({ options: { 'functions-only': { type: 'boolean' } } });
  await buildFunctions();
  if (!values['functions-only']) await buildApp();
});
