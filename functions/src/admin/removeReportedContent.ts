import type { Transaction } from 'firebase-admin/firestore';

import { buildPairId } from '../../../domain/pairs';
import { eraseMessage } from '../chat/eraseMessage';
import { getConnections } from '../connections/collections';
import type { ServerContext } from '../core/context';
import { queueMediaRemoval } from '../core/media';
import { requireUser, updateUser } from '../members/updateUser';
import type { ReportDocument } from '../safety/collections';
import { readRequestNote } from '../safety/reportedContent';
import { removeComment } from '../wall/comments/removeComment';
import { removePost } from '../wall/posts/removePost';

/** It reads and then writes: call it after the transaction's other reads. */
export function removeReportedContent(
  server: ServerContext,
  transaction: Transaction,
  report: ReportDocument,
): Promise<void> {
  const { target } = report;
  switch (target.type) {
    case 'post':
      return removePost(server, transaction, target.postId, 'admin');
    case 'comment':
      return removeComment(server, transaction, target, 'admin');
    case 'message':
      return eraseMessage(server, transaction, target.conversationId, target.messageId);
    case 'user':
      return removeProfileContent(server, transaction, report);
  }
}

/** Removes the bio, photos and request note that the report copied, and keeps what was added since. */
async function removeProfileContent(
  server: ServerContext,
  transaction: Transaction,
  { reporterId, reportedId, evidence }: ReportDocument,
): Promise<void> {
  const user = await requireUser(server, transaction, reportedId);
  if (!user.profile) return;
  const bio = user.profile.bio === evidence.text ? '' : user.profile.bio;
  const photoKeys = user.profile.photoKeys.filter((key) => !evidence.imageKeys.includes(key));
  const requestNote =
    reporterId && (await readRequestNote(server, transaction, reportedId, reporterId));

  await updateUser(server, transaction, user, { profile: { ...user.profile, bio, photoKeys } });
  queueMediaRemoval(server, transaction, user.id, evidence.imageKeys);
  if (requestNote && requestNote === evidence.requestNote) {
    const pairId = buildPairId(reportedId, reporterId);
    transaction.update(getConnections(server.db).doc(pairId), { note: '' });
  }
}
