import type { Ports } from '../../dev/ports';
import { LOOPBACK_HOST } from '../../dev/project';

/** Turns off the metadata probe of firebase-admin and the online checks of both CLIs. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
};

/** Points firebase-admin and the rules test library at the emulators, here and in child processes. */
export function connectToEmulators(ports: Ports): void {
  Object.assign(process.env, OFFLINE_ENVIRONMENT, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  });
}
