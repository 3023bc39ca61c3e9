import type { Output, ParsedInput } from '../../../domain/contract';
import type { FeedbackView } from '../../../domain/contract/safety';
import { OperationError } from '../../../domain/errors';
import type { AccountContext } from '../core/context';
import { requireDailyQuota } from '../core/dailyQuota';
import { readDocument } from '../core/firestore';
import { readPage } from '../core/paging';
import { getFeedback, type FeedbackDocument } from './collections';

export function createFeedback(
  context: AccountContext,
  { feedbackId, kind, text }: ParsedInput<'createFeedback'>,
): Promise<void> {
  const { db, caller, now } = context;
  const reference = getFeedback(db).doc(feedbackId);

  return db.runTransaction(async (transaction) => {
    const existingFeedback = await readDocument(reference, transaction);
    if (existingFeedback?.userId === caller.id) return;
    if (existingFeedback) throw new OperationError('forbidden');

    const quota = await requireDailyQuota(context, transaction, 'feedback');
    quota.consume();
    transaction.create(reference, {
      id: feedbackId,
      userId: caller.id,
      kind,
      text,
      status: 'open',
      answer: null,
      hasUnsentAnswer: false,
      createdAt: now,
    });
  });
}

export function listOwnFeedback(
  { db, caller }: AccountContext,
  { cursor }: ParsedInput<'listOwnFeedback'>,
): Promise<Output<'listOwnFeedback'>> {
  return readPage({
    query: getFeedback(db).where('userId', '==', caller.id),
    orderBy: 'createdAt',
    direction: 'desc',
    cursor,
    toItems: (documents) => documents.map(toFeedbackView),
  });
}

export function toFeedbackView(feedback: FeedbackDocument): FeedbackView {
  const { id, kind, text, status, answer, createdAt } = feedback;
  return { id, kind, text, status, answer, createdAt: createdAt.toMillis() };
}
