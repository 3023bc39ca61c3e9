import { Filter } from 'firebase-admin/firestore';

import { RETENTION_DAYS } from '../../../domain/limits';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { queueMediaRemoval } from '../core/media';
import { addDaysToTimestamp } from '../core/time';
import {
  getActivity,
  getAllLikeHistory,
  getComments,
  getLikes,
  getRemovedComments,
  getRemovedPosts,
} from './collections';
import { deleteDocuments, iterateDocuments } from '../core/queryBatches';

const TOMBSTONE = { removed: true } as const;

/** Purges the content that would exceed `RETENTION_DAYS` before the next daily run. */
export function purgeRemovedContent(server: ServerContext): Promise<void> {
  const cutoff = addDaysToTimestamp(server.now, 1 - RETENTION_DAYS);
  return purgeMatches(server, Filter.where('retained.removedAt', '<', cutoff));
}

export function purgeRemovedContentByAuthor(
  server: ServerContext,
  authorId: string,
): Promise<void> {
  return purgeMatches(server, Filter.where('retained.content.authorId', '==', authorId));
}

async function purgeMatches(server: ServerContext, filter: Filter): Promise<void> {
  const { db } = server;
  for await (const comment of iterateDocuments(getRemovedComments(db).where(filter))) {
    await comment.ref.set(TOMBSTONE);
  }
  for await (const post of iterateDocuments(getRemovedPosts(db).where(filter))) {
    await purgePost(server, post.id);
  }
}

/** The tombstone is written last, so the next run repeats an interrupted purge. */
async function purgePost(server: ServerContext, postId: string): Promise<void> {
  const { db } = server;
  await deleteDocuments(getComments(db, postId));
  await deleteDocuments(getLikes(db, postId));
  await deleteDocuments(getAllLikeHistory(db).where('postId', '==', postId));
  await deleteDocuments(getActivity(db).where('postId', '==', postId));

  const reference = getRemovedPosts(db).doc(postId);
  await db.runTransaction(async (transaction) => {
    const post = (await readDocument(reference, transaction))?.retained?.content;
    if (!post) return;
    queueMediaRemoval(server, transaction, post.authorId, post.imageKeys);
    transaction.set(reference, TOMBSTONE);
  });
}
