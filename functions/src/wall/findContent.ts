import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { OperationError } from '../../../domain/errors';
import type { PostDocument } from '../../../domain/model/wall';
import type { AccountContext, ServerContext } from '../core/context';
import { readDocument } from '../core/firestore';
import {
  getCommentReference,
  getPosts,
  getRemovedCommentReference,
  getRemovedPosts,
} from './collections';
import type { CommentDocument, CommentTarget, RemovedDocument, Remover } from './documents';

/** `removedBy` is null while the content is live. */
type Reportable<Content> = Content & { removedBy: Remover | null };

/** Finds a post that is live, or removed and not yet purged. It does not apply visibility. */
export function findReportablePost(
  { db }: ServerContext,
  postId: string,
  transaction?: Transaction,
): Promise<Reportable<PostDocument> | undefined> {
  return findContent(getPosts(db).doc(postId), getRemovedPosts(db).doc(postId), transaction);
}

/** Finds a comment that is live, or removed and not yet purged. It does not apply visibility. */
export function findReportableComment(
  { db }: ServerContext,
  target: CommentTarget,
  transaction?: Transaction,
): Promise<Reportable<CommentDocument> | undefined> {
  const removedReference = getRemovedCommentReference(db, target);
  return findContent(getCommentReference(db, target), removedReference, transaction);
}

/** Another member's content is refused like missing content, so that a block cannot be detected. */
export function requireOwnContent<Content extends { authorId: string }>(
  { caller }: AccountContext,
  content: Content | undefined,
): Content {
  if (content?.authorId !== caller.id) throw new OperationError('notAvailable');
  return content;
}

async function findContent<Content>(
  liveReference: DocumentReference<Content>,
  removedReference: DocumentReference<RemovedDocument<Content>>,
  transaction?: Transaction,
): Promise<Reportable<Content> | undefined> {
  // In this order, content that is removed between the two reads is still found.
  const content = await readDocument(liveReference, transaction);
  if (content) return { ...content, removedBy: null };
  const retained = (await readDocument(removedReference, transaction))?.retained;
  return retained && { ...retained.content, removedBy: retained.removedBy };
}
