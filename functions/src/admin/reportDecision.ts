import type { Transaction } from 'firebase-admin/firestore';

import type { ParsedInput } from '../../../domain/contract';
import { OperationError } from '../../../domain/errors';
import { RETENTION_DAYS } from '../../../domain/limits';
import { isContentLive } from '../../../domain/reports';
import { findAccountByEmail } from '../accounts/findAccount';
import { recordMailboxSuspension } from '../accounts/mailboxes';
import { syncPairsOfMember } from '../connections/syncPairsOfMember';
import type { MemberContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { addDaysToTimestamp } from '../core/time';
import { getUsers } from '../members/collections';
import { getReports, type ReportDocument, type StoredReportTarget } from '../safety/collections';
import { readContentState } from '../safety/reportedContent';
import type { Decision, DecisionEffects } from './auditedHandler';
import { removeReportedContent } from './removeReportedContent';
import { createSuspensionEffects } from './suspension';

/** What a resolution does apart from closing the report. */
interface Outcome extends Partial<DecisionEffects> {
  auditEntry: Pick<Decision['auditEntry'], 'action' | 'targetType' | 'targetId'>;
}

export async function planReportResolution(
  context: MemberContext,
  transaction: Transaction,
  { reportId, resolution, note }: ParsedInput<'resolveReport'>,
): Promise<Decision> {
  const reference = getReports(context.db).doc(reportId);
  const report = await readDocument(reference, transaction);
  if (!report) throw new OperationError('notAvailable');

  const planOutcome = {
    dismiss: () => planClosure(report, 'dismissReport'),
    removeContent: () => planRemoval(context, transaction, report),
    suspendMember: () => planAuthorSuspension(context, transaction, report),
  }[resolution];
  const outcome = await planOutcome();

  return {
    ...outcome,
    auditEntry: { ...outcome.auditEntry, subjectId: report.reportedId, note },
    isCurrent: report.status === 'open',
    async apply() {
      await outcome.apply?.();
      transaction.update(reference, {
        status: resolution === 'dismiss' ? 'dismissed' : 'actioned',
        // Counted from the copy's creation, because the original may have been deleted then.
        purgeAt: addDaysToTimestamp(report.createdAt, RETENTION_DAYS),
      });
    },
  };
}

function planClosure(report: ReportDocument, action: 'dismissReport' | 'upholdReport'): Outcome {
  return { auditEntry: { action, targetType: 'report', targetId: report.id } };
}

async function planRemoval(
  context: MemberContext,
  transaction: Transaction,
  report: ReportDocument,
): Promise<Outcome> {
  const { target } = report;
  const contentState = await readContentState(context, report, transaction);
  if (!isContentLive(contentState)) return planClosure(report, 'upholdReport');
  return {
    auditEntry: { action: 'removeContent', targetType: target.type, targetId: getTargetId(target) },
    apply: () => removeReportedContent(context, transaction, report),
  };
}

/** If the author deleted the account, it suspends the one that they rejoin or have rejoined with. */
async function planAuthorSuspension(
  context: MemberContext,
  transaction: Transaction,
  report: ReportDocument,
): Promise<Outcome> {
  const author = await readDocument(getUsers(context.db).doc(report.reportedId), transaction);
  if (!author) throw new OperationError('notAvailable');
  const user = await findAccountByEmail(context, author.email, transaction);
  if (!user) {
    return {
      auditEntry: { action: 'suspendMember', targetType: 'user', targetId: author.id },
      apply: () => recordMailboxSuspension(context, transaction, author.email, true),
    };
  }
  if (user.status === 'suspended') {
    // A retry of the suspension takes this branch, and must still complete the pair updates.
    const reconcile = () => syncPairsOfMember(context, user.id);
    return { ...planClosure(report, 'upholdReport'), reconcile };
  }
  return {
    auditEntry: { action: 'suspendMember', targetType: 'user', targetId: user.id },
    ...createSuspensionEffects(context, transaction, user),
  };
}

function getTargetId(target: StoredReportTarget): string {
  switch (target.type) {
    case 'user':
      return target.memberId;
    case 'post':
      return target.postId;
    case 'comment':
      return target.commentId;
    case 'message':
      return target.messageId;
  }
}
