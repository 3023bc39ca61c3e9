import { FieldValue } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { getPointEntries } from '../points/ledger';
import {
  getActivity,
  getActivitySignals,
  getAllComments,
  getAllLikes,
  getLikeHistory,
  getLikes,
  getPosts,
  getSavedPosts,
} from './collections';
import { removeComment } from './comments/removeComment';
import type { CommentDocument, LikeDocument } from './documents';
import { deleteDocuments, iterateDocuments } from '../core/queryBatches';
import { removePost } from './posts/removePost';
import { purgeRemovedContentByAuthor } from './purgeRemovedContent';

/** Each document leaves its count in the commit that removes it, so a second call can resume. */
export async function eraseWallData(server: ServerContext, userId: string): Promise<void> {
  const { db } = server;
  const posts = getPosts(db).where('authorId', '==', userId);
  const comments = getAllComments(db).where('authorId', '==', userId);
  const likes = getAllLikes(db).where('userId', '==', userId);
  for await (const post of iterateDocuments(posts)) await erasePost(server, post.id);
  for await (const comment of iterateDocuments(comments)) {
    await eraseComment(server, comment.data());
  }
  for await (const like of iterateDocuments(likes)) await eraseLike(server, like.data());
  await purgeRemovedContentByAuthor(server, userId);

  await deleteDocuments(getLikeHistory(db, userId));
  await deleteDocuments(getSavedPosts(db, userId));
  await deleteDocuments(getActivity(db).where('recipientId', '==', userId));
  await getActivitySignals(db).doc(userId).delete();
  // Last, because removing posts and comments adds reversals to this ledger.
  await deleteDocuments(getPointEntries(db).where('userId', '==', userId));
}

function erasePost(server: ServerContext, postId: string): Promise<void> {
  return server.db.runTransaction((transaction) =>
    removePost(server, transaction, postId, 'author'),
  );
}

function eraseComment(server: ServerContext, { postId, id }: CommentDocument): Promise<void> {
  return server.db.runTransaction((transaction) =>
    removeComment(server, transaction, { postId, commentId: id }, 'author'),
  );
}

/** Leaves `likePoints` and the ledger unchanged: the post's author keeps the point. */
function eraseLike({ db }: ServerContext, { postId, userId }: LikeDocument): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const [like, post] = await Promise.all([
      transaction.get(getLikes(db, postId).doc(userId)),
      transaction.get(getPosts(db).doc(postId)),
    ]);
    if (!like.exists) return;
    transaction.delete(like.ref);
    if (post.exists) transaction.update(post.ref, { likeCount: FieldValue.increment(-1) });
  });
}
