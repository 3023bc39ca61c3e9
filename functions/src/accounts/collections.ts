import type { Firestore } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { computeKeyedHash } from '../core/hashing';

export interface UserPointerDocument {
  userId: string;
}

/** `accountEmails/{hash of the address}`. Auth is not used: a client can alter its own record. */
export function getEmailPointer(server: ServerContext, email: string) {
  const accountEmails = getCollection<UserPointerDocument>(server.db, 'accountEmails');
  return accountEmails.doc(computeKeyedHash(server, 'email', email));
}

/** `referralCodes/{code}` */
export const getReferralCodes = (db: Firestore) =>
  getCollection<UserPointerDocument>(db, 'referralCodes');
