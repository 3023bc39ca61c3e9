import type { Transaction } from 'firebase-admin/firestore';

import type { ParsedInput } from '../../../domain/contract';
import { OperationError } from '../../../domain/errors';
import { RETENTION_DAYS } from '../../../domain/limits';
import type { MemberContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { addDaysToTimestamp } from '../core/time';
import { requireUser, updateUser } from '../members/updateUser';
import { getIdChecks } from '../safety/collections';
import type { Decision } from './auditedHandler';
import { sendNotice } from './moderationMail';

export async function planIdCheckDecision(
  context: MemberContext,
  transaction: Transaction,
  { idCheckId, revision, decision, note }: ParsedInput<'decideIdCheck'>,
): Promise<Decision> {
  const { db, caller, now } = context;
  const reference = getIdChecks(db).doc(idCheckId);
  const idCheck = await readDocument(reference, transaction);
  if (!idCheck) throw new OperationError('notAvailable');
  const user = await requireUser(context, transaction, idCheck.userId);
  const isVerified = decision === 'verified';

  return {
    auditEntry: {
      action: isVerified ? 'verifyIdCheck' : 'rejectIdCheck',
      targetType: 'idCheck',
      targetId: idCheckId,
      subjectId: user.id,
      note,
    },
    isCurrent: idCheck.status === 'pending' && user.revision === revision,
    async apply() {
      await updateUser(context, transaction, user, { verification: decision });
      transaction.update(reference, {
        status: decision,
        reviewerId: caller.id,
        decidedAt: now,
        purgeAt: addDaysToTimestamp(now, RETENTION_DAYS),
      });
    },
    notify: () => sendNotice(context, user, isVerified ? 'idVerified' : 'idRejected'),
  };
}
