import { createHmac } from 'node:crypto';

import type { ServerContext } from './context';

/** An unkeyed hash of an address or a six-digit code could be reversed by enumeration. */
export function computeKeyedHash({ settings }: ServerContext, ...parts: string[]): string {
  return createHmac('sha256', settings.hashKey).update(JSON.stringify(parts)).digest('hex');
}
