import { FIREBASE_OPTIONS } from '../../../dev/project';
import { signInFromNode } from '../../support/signInFromNode';

/** Returns the localStorage entry from which Firebase Auth restores a session. */
export async function createStoredSession(customToken: string) {
  return {
    name: `firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`,
    value: JSON.stringify(await signInFromNode(customToken)),
  };
}
