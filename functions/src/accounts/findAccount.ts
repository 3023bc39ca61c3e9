import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { UserDocument } from '../../../domain/model/user';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { getUsers } from '../members/collections';
import { getEmailPointer, getReferralCodes, type UserPointerDocument } from './collections';

/** `email` must be normalized. A deleted account is not returned. */
export function findAccountByEmail(
  server: ServerContext,
  email: string,
  transaction?: Transaction,
): Promise<UserDocument | undefined> {
  return resolvePointer(getEmailPointer(server, email), transaction);
}

/** `code` must be in canonical form. A deleted account is not returned. */
export function findAccountByReferralCode(
  { db }: ServerContext,
  code: string,
  transaction: Transaction,
): Promise<UserDocument | undefined> {
  return resolvePointer(getReferralCodes(db).doc(code), transaction);
}

async function resolvePointer(
  reference: DocumentReference<UserPointerDocument>,
  transaction?: Transaction,
): Promise<UserDocument | undefined> {
  const pointer = await readDocument(reference, transaction);
  if (!pointer) return undefined;
  const user = await readDocument(getUsers(reference.firestore).doc(pointer.userId), transaction);
  return user?.status === 'deleted' ? undefined : user;
}
