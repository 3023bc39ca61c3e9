import { readFile } from 'node:fs/promises';

import { resolveFromRoot } from '../stack/paths';
import { runCommand } from '../stack/runCommand';

type Platform = 'ios' | 'android';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

/** Paths are relative to the repository root. */
export interface ExportedApp {
  bundlePath: string;
  assetPaths: string[];
}

/** The Hermes compiler has no binary for Linux on Arm. */
export const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

/** Bundles the release entry into `dist/`, with source maps. Returns one item for each platform. */
export async function exportApp(platforms: Platform[]): Promise<ExportedApp[]> {
  await runCommand('npx', [
    'expo',
    'export',
    '--source-maps',
    ...platforms.map((platform) => `--platform=${platform}`),
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);

  const metadataJson = await readFile(resolveFromRoot('dist/metadata.json'), 'utf8');
  const { fileMetadata } = JSON.parse(metadataJson) as ExportMetadata;
  return platforms.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    return { bundlePath: `dist/${bundle}`, assetPaths: assets.map(({ path }) => `dist/${path}`) };
  });
}
