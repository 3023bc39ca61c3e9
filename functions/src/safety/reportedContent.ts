import { isDeepStrictEqual } from 'node:util';

import type { Transaction } from 'firebase-admin/firestore';

import { getMessageKind } from '../../../domain/chat';
import type { ContentState } from '../../../domain/contract/admin';
import { buildPairId } from '../../../domain/pairs';
import { getMessages } from '../chat/collections';
import { getConnections } from '../connections/collections';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { getUsers } from '../members/collections';
import type { Remover } from '../wall/documents';
import { findReportableComment, findReportablePost } from '../wall/findContent';
import type { ReportDocument, StoredReportTarget } from './collections';

interface ReportedContent {
  authorId: string;
  text: string;
  imageKeys: string[];
  sharedPostId?: string | null;
  removedBy: Remover | null;
}

/** Reads the current content of any kind of target. It does not apply visibility. */
export async function findReportedContent(
  server: ServerContext,
  target: StoredReportTarget,
  transaction?: Transaction,
): Promise<ReportedContent | undefined> {
  switch (target.type) {
    case 'post':
      return findReportablePost(server, target.postId, transaction);
    case 'comment': {
      const comment = await findReportableComment(server, target, transaction);
      return comment && { ...comment, imageKeys: [] };
    }
    case 'user': {
      const user = await readDocument(getUsers(server.db).doc(target.memberId), transaction);
      if (!user?.profile) return undefined;
      const { bio, photoKeys } = user.profile;
      return { authorId: user.id, text: bio, imageKeys: photoKeys, removedBy: null };
    }
    case 'message': {
      const reference = getMessages(server.db, target.conversationId).doc(target.messageId);
      const message = await readDocument(reference, transaction);
      if (!message) return undefined;
      const { senderId, body, imageKey, postId } = message;
      // Members cannot delete a message, so an empty one was removed by an admin.
      const removedBy = getMessageKind(message) === 'erased' ? 'admin' : null;
      const imageKeys = imageKey ? [imageKey] : [];
      return { authorId: senderId, text: body, imageKeys, sharedPostId: postId, removedBy };
    }
  }
}

/** Compares the target's current content with the report's copy of it. */
export async function readContentState(
  server: ServerContext,
  { target, evidence }: ReportDocument,
  transaction?: Transaction,
): Promise<ContentState> {
  const content = await findReportedContent(server, target, transaction);
  if (!content || content.removedBy === 'author') return 'deletedByAuthor';
  if (content.removedBy === 'admin') return 'removedByAdmin';
  const isUnchanged =
    content.text === evidence.text && isDeepStrictEqual(content.imageKeys, evidence.imageKeys);
  return isUnchanged ? 'unchanged' : 'changed';
}

/** Returns an empty string unless the pair's latest request came from `requesterId`. */
export async function readRequestNote(
  { db }: ServerContext,
  transaction: Transaction,
  requesterId: string,
  addresseeId: string,
): Promise<string> {
  const reference = getConnections(db).doc(buildPairId(requesterId, addresseeId));
  const connection = await readDocument(reference, transaction);
  return connection?.requesterId === requesterId ? connection.note : '';
}
