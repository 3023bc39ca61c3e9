import { Timestamp } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../../dev/project';
import { createAdminClients } from '../../dev/server/adminClients';
import { createDevDependencies } from '../../dev/server/createDevDependencies';
import type { MediaFiles } from '../../dev/server/mediaFiles';
import type { StackConfig } from '../../dev/server/StackConfig';
import type { ServerContext } from '../../functions/src/core/context';
import { connectToEmulators } from './environment';
import { resolveFromRoot } from './paths';
import { getStackPorts, type StackPurpose } from './stackPorts';

export const DEV_DATA_DIRECTORY = resolveFromRoot('dev/data');

export type StackServerContext = ServerContext & { media: MediaFiles };

export function getStackConfig(purpose: StackPurpose, publicHost = 'localhost'): StackConfig {
  const dataDirectory = purpose === 'dev' ? DEV_DATA_DIRECTORY : resolveFromRoot('.cache', purpose);
  return { ports: getStackPorts(purpose), publicHost, mediaDirectory: `${dataDirectory}/media` };
}

/** Returns a context in which this process can call the server's operations on a stack's data. */
export function connectToStack(config: StackConfig): StackServerContext {
  connectToEmulators(config.ports);
  return {
    ...createAdminClients(PROJECT_ID),
    ...createDevDependencies(config),
    get now() {
      return Timestamp.now();
    },
  };
}
