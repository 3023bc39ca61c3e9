import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

export interface AdminClients {
  auth: Auth;
  db: Firestore;
}

/** Requires the emulator host variables to be set; see `connectToEmulators`. */
export function createAdminClients(projectId: string): AdminClients {
  const app = initializeApp({ projectId }, randomUUID());
  return { auth: getAuth(app), db: getFirestore(app) };
}
