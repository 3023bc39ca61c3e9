import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import type { Output, ParsedInput } from '../../../domain/contract';
import type { MemberContext } from '../core/context';
import { countDocuments } from '../core/firestore';
import { readPage } from '../core/paging';
import { getUsers } from '../members/collections';
import { getFeedback, getIdChecks, queryOpenReports } from '../safety/collections';
import { toFeedbackView } from '../safety/feedback';
import { joinMembers, toAdminMemberViews } from './adminViews';

/** The range filter omits accounts whose `submittedAt` is still null. */
const queryPendingProfiles = (db: Firestore) =>
  getUsers(db).where('status', '==', 'pending').where('submittedAt', '>', Timestamp.fromMillis(0));
const queryPendingIdChecks = (db: Firestore) => getIdChecks(db).where('status', '==', 'pending');
const queryOpenFeedback = (db: Firestore) => getFeedback(db).where('status', '==', 'open');

export async function getQueueCounts({
  db,
  caller,
}: MemberContext): Promise<Output<'getQueueCounts'>> {
  const [profiles, idChecks, feedback, reportCount, ownCaseCount] = await Promise.all([
    countDocuments(queryPendingProfiles(db)),
    countDocuments(queryPendingIdChecks(db)),
    countDocuments(queryOpenFeedback(db)),
    countDocuments(queryOpenReports(db)),
    countDocuments(queryOpenReports(db).where('reportedId', '==', caller.id)),
  ]);
  return { profiles, idChecks, feedback, reports: reportCount - ownCaseCount };
}

export function listPendingProfiles(
  context: MemberContext,
  { cursor }: ParsedInput<'listPendingProfiles'>,
): Promise<Output<'listPendingProfiles'>> {
  return readPage({
    query: queryPendingProfiles(context.db),
    orderBy: 'submittedAt',
    direction: 'asc',
    cursor,
    toItems: (users) => toAdminMemberViews(context, users),
  });
}

export function listIdChecks(
  context: MemberContext,
  { cursor }: ParsedInput<'listIdChecks'>,
): Promise<Output<'listIdChecks'>> {
  return readPage({
    query: queryPendingIdChecks(context.db),
    orderBy: 'createdAt',
    direction: 'asc',
    cursor,
    toItems: (checks) =>
      joinMembers(context, checks, ({ id, docKey, selfieKey, createdAt }) => ({
        id,
        docKey,
        selfieKey,
        createdAt: createdAt.toMillis(),
      })),
  });
}

export function listOpenFeedback(
  context: MemberContext,
  { cursor }: ParsedInput<'listOpenFeedback'>,
): Promise<Output<'listOpenFeedback'>> {
  return readPage({
    query: queryOpenFeedback(context.db),
    orderBy: 'createdAt',
    direction: 'asc',
    cursor,
    toItems: (documents) => joinMembers(context, documents, toFeedbackView),
  });
}
