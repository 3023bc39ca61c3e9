import type { Transaction } from 'firebase-admin/firestore';

import { OperationError } from '../../../domain/errors';
import type { UserDocument } from '../../../domain/model/user';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { syncMatchIndex } from '../matching/syncMatchIndex';
import { getUsers } from './collections';
import { buildSearchTerms } from './searchTerms';

export type UserChanges = Partial<Omit<UserDocument, 'id' | 'revision' | 'searchTerms'>>;

/** Throws `notAvailable` if the user is missing or deleted. */
export async function requireUser(
  { db }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<UserDocument> {
  const user = await readDocument(getUsers(db).doc(userId), transaction);
  if (!user || user.status === 'deleted') throw new OperationError('notAvailable');
  return user;
}

/**
 * Writes a user together with their match index entries. It reads and then writes, so call it
 * after the transaction's other reads and before its other writes.
 */
export async function updateUser(
  server: Pick<ServerContext, 'db' | 'now'>,
  transaction: Transaction,
  user: UserDocument,
  changes: UserChanges,
): Promise<UserDocument> {
  const changedUser = { ...user, ...changes };
  const updatedUser = {
    ...changedUser,
    revision: user.revision + 1,
    searchTerms: buildSearchTerms(changedUser),
  };
  await syncMatchIndex(server, transaction, updatedUser);
  transaction.set(getUsers(server.db).doc(user.id), updatedUser);
  return updatedUser;
}
