import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const APP_DIRECTORY = join(__dirname, '../../../app');

/** Returns the TypeScript files of `app/` that `includesPath` accepts, as one string. */
export function readAppSource(includesPath = (_path) => true) {
  return readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => /\.tsx?$/.test(path) && includesPath(path))
    .map((path) => readFileSync(join(APP_DIRECTORY, path), 'utf8'))
    .join('\n');
}
