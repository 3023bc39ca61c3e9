import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClients } from '../../app/services/firebase/createFirebaseClients';
import { FIREBASE_OPTIONS } from '../project';
import { getStackUrl, stackHost, stackPorts } from './stack';

export function createEmulatorClients() {
  const firebase = createFirebaseClients(FIREBASE_OPTIONS);
  connectAuthEmulator(firebase.auth, getStackUrl('auth'), { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, stackHost, stackPorts.firestore);
  connectFunctionsEmulator(firebase.functions, stackHost, stackPorts.functions);
  return firebase;
}
