import { dumpDatabase } from './dumpDatabase';

/** Returns the path of every document whose path or JSON content matches `pattern`. */
export async function findInDatabase(server, pattern) {
  return Object.entries(await dumpDatabase(server))
    .filter((entry) => pattern.test(JSON.stringify(entry)))
    .map(([resourceName]) => resourceName.split('/documents/')[1]);
}
