import type { Ports } from '../../../dev/ports';
import { getStackConfig } from '../../../scripts/stack/stackConfig';

/** With E2E_USE_DEV_STACK=1, tests run against `npm run dev` and start no stack of their own. */
export const usesDevStack = Boolean(process.env.E2E_USE_DEV_STACK);

export const stackConfig = getStackConfig(usesDevStack ? 'dev' : 'browserTests');

export function getStackUrl(service: keyof Ports) {
  return `http://${stackConfig.publicHost}:${stackConfig.ports[service]}`;
}
