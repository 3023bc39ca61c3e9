import { error as logError } from 'firebase-functions/logger';

import { recordMailboxSuspension } from '../accounts/mailboxes';
import { syncPairsOfMember } from '../connections/syncPairsOfMember';
import type { AccountContext, ServerContext } from '../core/context';
import { processAll } from '../core/processAll';
import { deleteDocuments } from '../core/queryBatches';
import { requireUser, updateUser } from '../members/updateUser';
import { deleteDevicesOfMember } from '../push/devices';
import { ignoreMissingAuthRecord } from '../signIn/authRecords';
import { getFeedback, getIdChecks } from './collections';

/** Hides the account at once. The daily job erases its data. */
export async function deleteAccount(context: AccountContext): Promise<void> {
  const { db, caller, now } = context;
  await db.runTransaction(async (transaction) => {
    const user = await requireUser(context, transaction, caller.id);
    await updateUser(context, transaction, user, { status: 'deleted', deletedAt: now });
    // Restoring another account of the same mailbox may have cleared the mailbox's flag.
    if (user.status === 'suspended')
      recordMailboxSuspension(context, transaction, user.email, true);
  });

  // A deleted caller cannot retry, so a failure is left to the daily job, which repeats this step.
  await disconnectAccount(context, caller.id).catch((error: unknown) => {
    logError(`Disconnecting deleted user ${caller.id} failed`, error);
  });
}

/** Ends a deleted user's sessions, pushes and connections, and their items in the admin queues. */
export function disconnectAccount(server: ServerContext, userId: string): Promise<void> {
  const { db, auth } = server;
  const steps = [
    () => auth.revokeRefreshTokens(userId).catch(ignoreMissingAuthRecord),
    () => deleteDevicesOfMember(server, userId),
    () => syncPairsOfMember(server, userId),
    () => deleteDocuments(getIdChecks(db).where('userId', '==', userId)),
    () => deleteDocuments(getFeedback(db).where('userId', '==', userId)),
  ];
  return processAll(steps, (runStep) => runStep());
}
