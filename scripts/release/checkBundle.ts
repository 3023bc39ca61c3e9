import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { resolveFromRoot } from '../stack/paths';
import { ScriptError } from '../stack/ScriptError';
import { findDevLeaks, type SourceFile } from './findDevLeaks';

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

async function readSources(bundlePath: string): Promise<SourceFile[]> {
  const sourceMapJson = await readFile(resolveFromRoot(`${bundlePath}.map`), 'utf8');
  const { sources, sourcesContent } = JSON.parse(sourceMapJson) as SourceMap;
  return sources.map((source, index) => ({
    // Metro writes "/path/from/root"; esbuild writes a path relative to the bundle.
    path: source.startsWith('/') ? source.slice(1) : path.join(path.dirname(bundlePath), source),
    content: sourcesContent[index] ?? '',
  }));
}

/** Throws if the bundle holds development code. Both paths are relative to the repository root. */
export async function checkBundle(bundlePath: string, entryPoint: string): Promise<void> {
  const bundle = await readFile(resolveFromRoot(bundlePath));
  const sources = await readSources(bundlePath);
  // Guards against a change in the source map's path format, which would hide every leak.
  if (!sources.some((source) => source.path === entryPoint && source.content)) {
    throw new ScriptError(`The source map of ${bundlePath} does not list ${entryPoint}.`);
  }

  const leaks = findDevLeaks(bundle, sources);
  if (leaks.length > 0) {
    throw new ScriptError(leaks.map((leak) => `${bundlePath} ${leak}`).join('\n'));
  }
  console.log(`${bundlePath}: ${(bundle.length / 1e6).toFixed(1)} MB, no development code`);
}
