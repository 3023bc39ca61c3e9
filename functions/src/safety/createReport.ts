import type { Transaction } from 'firebase-admin/firestore';

import type { ParsedInput } from '../../../domain/contract';
import type { ReportTarget } from '../../../domain/contract/safety';
import { OperationError } from '../../../domain/errors';
import { buildPairId } from '../../../domain/pairs';
import type { MemberContext } from '../core/context';
import { requireDailyQuota } from '../core/dailyQuota';
import { readDocument } from '../core/firestore';
import { getUsers } from '../members/collections';
import { getReports, type ReportDocument, type StoredReportTarget } from './collections';
import { findReportedContent, readRequestNote } from './reportedContent';

/**
 * Blocks do not apply, so nobody escapes a report by blocking the reporter. A report on a missing
 * member, post or comment also succeeds and uses quota, because a refusal would tell the reporter
 * that an accepted but invisible target had blocked them.
 */
export function createReport(
  context: MemberContext,
  input: ParsedInput<'createReport'>,
): Promise<void> {
  const { db, caller, now } = context;
  const reference = getReports(db).doc(input.reportId);
  const target = toStoredTarget(caller.id, input.target);

  return db.runTransaction(async (transaction) => {
    const existingReport = await readDocument(reference, transaction);
    if (existingReport?.reporterId === caller.id) return;
    if (existingReport) throw new OperationError('forbidden');

    const copy = await copyEvidence(context, transaction, target);
    const quota = await requireDailyQuota(context, transaction, 'reports');
    quota.consume();
    if (!copy) return;
    transaction.create(reference, {
      ...copy,
      id: input.reportId,
      reporterId: caller.id,
      target,
      reason: input.reason,
      note: input.note,
      status: 'open',
      createdAt: now,
      purgeAt: null,
    });
  });
}

/** A message is only looked up in a conversation that the reporter belongs to. */
function toStoredTarget(reporterId: string, target: ReportTarget): StoredReportTarget {
  if (target.type !== 'message') return target;
  const conversationId = buildPairId(reporterId, target.memberId);
  return { type: 'message', conversationId, messageId: target.messageId };
}

async function copyEvidence(
  context: MemberContext,
  transaction: Transaction,
  target: StoredReportTarget,
): Promise<Pick<ReportDocument, 'reportedId' | 'evidence'> | null> {
  const content = await findReportedContent(context, target, transaction);
  if (!content && target.type === 'message') throw new OperationError('notAvailable');
  if (!content) return null;

  const { authorId, text, imageKeys, sharedPostId = null } = content;
  if (authorId === context.caller.id) throw new OperationError('invalidInput', { field: 'target' });
  const author = await readDocument(getUsers(context.db).doc(authorId), transaction);
  if (!author?.profile || author.status === 'deleted') return null;

  const { displayName } = author.profile;
  const requestNote =
    target.type === 'user'
      ? await readRequestNote(context, transaction, authorId, context.caller.id)
      : '';
  return {
    reportedId: authorId,
    evidence: { displayName, text, imageKeys, sharedPostId, requestNote },
  };
}
