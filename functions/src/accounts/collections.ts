import type { Firestore } from 'firebase-admin/firestore';

import { getCollection } from '../core/firestore';

interface UserPointerDocument {
  userId: string;
}

/** `accountEmails/{hash of the address}`. Auth is not used: a client can alter its own record. */
export const getAccountEmails = (db: Firestore) =>
  getCollection<UserPointerDocument>(db, 'accountEmails');

/** `referralCodes/{code}` */
export const getReferralCodes = (db: Firestore) =>
  getCollection<UserPointerDocument>(db, 'referralCodes');
