import { FIREBASE_OPTIONS } from '../../../dev/project';
import { signInFromNode } from '../../support/signInFromNode';

/** Returns the localStorage entries from which Firebase Auth and the app restore a session. */
export async function createStoredSession(customToken: string) {
  const user = await signInFromNode(customToken);
  return [
    { name: `firebase:authUser:${FIREBASE_OPTIONS.apiKey}:[DEFAULT]`, value: JSON.stringify(user) },
    { name: 'lastUserId', value: user.uid },
  ];
}
