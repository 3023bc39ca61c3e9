import { emailSchema } from '../../../domain/contract/signIn';
import { OperationError } from '../../../domain/errors';
import { parseInput } from '../api/parseInput';
import type { ServerContext } from '../core/context';
import { readQuery } from '../core/firestore';
import { getUsers } from '../members/collections';
import { updateUser, type UserChanges } from '../members/updateUser';
import { ignoreMissingAuthRecord } from '../signIn/authRecords';
import { getAdminActions } from './collections';

/**
 * Grants or revokes the admin role as the operator, and returns false if it was already so.
 * Throws `notAvailable` if `email` has no account with a profile, and `notApproved` on a grant to
 * a suspended account.
 */
export async function setAdminRole(
  server: Pick<ServerContext, 'db' | 'auth' | 'now'>,
  email: string,
  isAdmin: boolean,
): Promise<boolean> {
  const { db, auth, now } = server;
  const role = isAdmin ? 'admin' : 'member';
  // A query instead of the hashed pointer, so that the operator needs none of the server's secrets.
  const accounts = getUsers(db).where('email', '==', parseInput(emailSchema, email));

  const previousUser = await db.runTransaction(async (transaction) => {
    const user = (await readQuery(accounts, transaction)).find(
      ({ status }) => status !== 'deleted',
    );
    if (!user?.profile) throw new OperationError('notAvailable');
    if (user.role === role) return user;
    if (isAdmin && user.status === 'suspended') throw new OperationError('notApproved');

    // A grant also approves the profile, because the first admin has nobody to approve it.
    const changes: UserChanges = isAdmin
      ? { role, status: 'approved', rejectReason: null }
      : { role };
    await updateUser(server, transaction, user, changes);
    const rowReference = getAdminActions(db).doc();
    transaction.create(rowReference, {
      id: rowReference.id,
      adminId: null,
      action: isAdmin ? 'grantAdmin' : 'revokeAdmin',
      targetType: 'user',
      targetId: user.id,
      subjectId: user.id,
      note: '',
      createdAt: now,
    });
    return user;
  });

  // Sign-in restores a missing Auth record together with its claim.
  await auth.setCustomUserClaims(previousUser.id, { role }).catch(ignoreMissingAuthRecord);
  return previousUser.role !== role;
}
