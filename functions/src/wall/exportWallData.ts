import type { PostDocument } from '../../../domain/model/wall';
import type { ServerContext } from '../core/context';
import { readQuery, type Collection } from '../core/firestore';
import { getPointEntries } from '../points/ledger';
import {
  getAllComments,
  getAllLikes,
  getPosts,
  getRemovedComments,
  getRemovedPosts,
  getSavedPosts,
} from './collections';
import type { CommentDocument, RemovedDocument } from './documents';

/** Returns nothing written by, or identifying, another member. */
export async function exportWallData({ db }: ServerContext, userId: string) {
  const [posts, removedPosts, comments, removedComments, likes, savedPosts, pointEntries] =
    await Promise.all([
      readQuery(getPosts(db).where('authorId', '==', userId)),
      readRetainedContent(getRemovedPosts(db), userId),
      readQuery(getAllComments(db).where('authorId', '==', userId)),
      readRetainedContent(getRemovedComments(db), userId),
      readQuery(getAllLikes(db).where('userId', '==', userId)),
      getSavedPosts(db, userId).get(),
      readQuery(getPointEntries(db).where('userId', '==', userId).orderBy('createdAt', 'desc')),
    ]);

  return {
    posts: posts.map(toExportedPost),
    deletedPosts: removedPosts.map(toExportedPost),
    comments: comments.map(toExportedComment),
    deletedComments: removedComments.map(toExportedComment),
    likes: likes.map(({ postId, createdAt }) => ({ postId, createdAt })),
    savedPostIds: savedPosts.docs.map((snapshot) => snapshot.id),
    points: pointEntries.map(({ reason, amount, createdAt }) => ({ reason, amount, createdAt })),
  };
}

async function readRetainedContent<Content>(
  collection: Collection<RemovedDocument<Content>>,
  authorId: string,
): Promise<Content[]> {
  const documents = await readQuery(collection.where('retained.content.authorId', '==', authorId));
  return documents.flatMap(({ retained }) => (retained ? [retained.content] : []));
}

function toExportedPost({ id, category, text, imageKeys, city, createdAt }: PostDocument) {
  return { id, category, text, imageKeys, city, createdAt };
}

function toExportedComment({ id, postId, text, createdAt }: CommentDocument) {
  return { id, postId, text, createdAt };
}
