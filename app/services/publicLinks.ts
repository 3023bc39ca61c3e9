import { getServices } from './appServices';

/** Returns the https URL for a path from `linkPaths`, which works in any messenger. */
export function buildPublicLink(path: string): string {
  return `${getServices().settings.linkBaseUrl}/${path}`;
}
