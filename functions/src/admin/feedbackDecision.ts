import type { Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

import type { ParsedInput } from '../../../domain/contract';
import { OperationError } from '../../../domain/errors';
import type { MemberContext, ServerContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { getUsers } from '../members/collections';
import { getFeedback, type FeedbackDocument } from '../safety/collections';
import type { Decision } from './auditedHandler';
import { sendModerationMail } from './moderationMail';

export async function planFeedbackClosure(
  context: MemberContext,
  transaction: Transaction,
  { feedbackId, answer, note }: ParsedInput<'closeFeedback'>,
): Promise<Decision> {
  const reference = getFeedback(context.db).doc(feedbackId);
  const feedback = await readDocument(reference, transaction);
  if (!feedback) throw new OperationError('notAvailable');
  const hasAnswer = answer !== '';
  const closedFeedback: FeedbackDocument = {
    ...feedback,
    status: 'closed',
    answer: hasAnswer ? answer : null,
    hasUnsentAnswer: hasAnswer,
  };

  return {
    auditEntry: {
      action: hasAnswer ? 'answerFeedback' : 'closeFeedback',
      targetType: 'feedback',
      targetId: feedbackId,
      subjectId: feedback.userId,
      // The answer is erased with the member's account, so it is not copied into the log.
      note,
    },
    isCurrent: feedback.status === 'open',
    apply: () => transaction.set(reference, closedFeedback),
    notify: () =>
      sendAnswer(context, closedFeedback).catch((error: unknown) => {
        logError(`Mailing the answer to feedback ${feedbackId} failed`, error);
      }),
  };
}

/** After a failure `hasUnsentAnswer` stays true, and the daily job calls this function again. */
export async function sendAnswer(server: ServerContext, feedback: FeedbackDocument): Promise<void> {
  if (feedback.answer === null) return;
  const user = await readDocument(getUsers(server.db).doc(feedback.userId));
  if (!user || user.status === 'deleted') return;
  await sendModerationMail(server, user, 'supportAnswer', feedback.answer);
  await getFeedback(server.db).doc(feedback.id).update({ hasUnsentAnswer: false });
}
