import type { BuildOptions } from 'esbuild';

import { ROOT_DIRECTORY } from './paths';

/** Bundles everything except the two packages that the deployed package.json installs. */
export function getFunctionsBuildOptions(entryPoint: string, outfile: string): BuildOptions {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    sourcemap: true,
    logLevel: 'warning',
  };
}
