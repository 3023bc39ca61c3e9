import { FirebaseAuthError, type Auth, type UserRecord } from 'firebase-admin/auth';

import type { UserDocument } from '../../../domain/model/user';
import type { ServerContext } from '../core/context';

/** Restores the Auth record, which a client can delete or modify, and sets its role claim. */
export async function syncAuthRecord({ auth }: ServerContext, user: UserDocument): Promise<void> {
  const { users } = await auth.getUsers([{ uid: user.id }]);
  const [record] = users;

  if (!record) {
    await createAuthRecord(auth, user.id);
  } else if (hasLinkedCredential(record) && !record.disabled) {
    await auth.deleteUser(user.id);
    await createAuthRecord(auth, user.id);
  }
  await auth.setCustomUserClaims(user.id, { role: user.role });
}

/** The server links none, and a linked credential would allow sign-in without a mailed code. */
function hasLinkedCredential(record: UserRecord): boolean {
  return record.email !== undefined || record.providerData.length > 0;
}

async function createAuthRecord(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.createUser({ uid });
  } catch (error) {
    const wasCreatedConcurrently =
      error instanceof FirebaseAuthError && error.code === 'auth/uid-already-exists';
    if (!wasCreatedConcurrently) throw error;
  }
}

/** A client can delete its own Auth record, and so can an interrupted erasure. */
export function ignoreMissingAuthRecord(error: unknown): void {
  if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
}
