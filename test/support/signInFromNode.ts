import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';

import { FIREBASE_OPTIONS } from '../../dev/project';

/** Signs in with the client SDK. The Auth emulator serves clients from its default project only. */
export async function signInFromNode(customToken: string) {
  const auth = getAuth(initializeApp(FIREBASE_OPTIONS, randomUUID()));
  connectAuthEmulator(auth, `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  const { user } = await signInWithCustomToken(auth, customToken);
  return user;
}
