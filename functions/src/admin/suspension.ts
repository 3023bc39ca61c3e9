import type { Transaction } from 'firebase-admin/firestore';

import type { UserDocument } from '../../../domain/model/user';
import { recordMailboxSuspension } from '../accounts/mailboxes';
import { syncPairsOfMember } from '../connections/syncPairsOfMember';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { updateUser } from '../members/updateUser';
import type { DecisionEffects } from './auditedHandler';
import { getSuspensions } from './collections';
import { sendNotice } from './moderationMail';

export function createSuspensionEffects(
  server: ServerContext,
  transaction: Transaction,
  user: UserDocument,
): DecisionEffects {
  return {
    async apply() {
      await updateUser(server, transaction, user, { status: 'suspended' });
      transaction.set(getSuspensions(server.db).doc(user.id), { previousStatus: user.status });
      recordMailboxSuspension(server, transaction, user.email, true);
    },
    notify: () => sendNotice(server, user, 'suspended'),
    reconcile: () => syncPairsOfMember(server, user.id),
  };
}

export function createRestorationEffects(
  server: ServerContext,
  transaction: Transaction,
  user: UserDocument,
): DecisionEffects {
  return {
    async apply() {
      const reference = getSuspensions(server.db).doc(user.id);
      // An account that inherited its suspension from a deleted one has no such document.
      const status = (await readDocument(reference, transaction))?.previousStatus ?? 'pending';
      await updateUser(server, transaction, user, { status });
      transaction.delete(reference);
      recordMailboxSuspension(server, transaction, user.email, false);
    },
    notify: () => sendNotice(server, user, 'restored'),
    reconcile: () => syncPairsOfMember(server, user.id),
  };
}
