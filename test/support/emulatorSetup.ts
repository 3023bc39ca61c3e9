import { connectToEmulators } from '../../scripts/stack/environment';
import { stopServices } from '../../scripts/stack/lifecycle';
import { getStackPorts, isPortListening } from '../../scripts/stack/stackPorts';
import { startEmulators } from '../../scripts/stack/startEmulators';

/** Starts the emulators, unless `npm run emulators` already runs them. */
export async function setup() {
  const ports = getStackPorts('serverTests');
  if (await isPortListening(ports.firestore)) connectToEmulators(ports);
  else await startEmulators({ ports });
}

export const teardown = stopServices;
