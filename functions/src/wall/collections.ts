import type { CollectionGroup, DocumentData, Firestore } from 'firebase-admin/firestore';

import type {
  ActivitySignalDocument,
  PostDocument,
  SavedPostDocument,
} from '../../../domain/model/wall';
import { getCollection } from '../core/firestore';
import { getUsers } from '../members/collections';
import type {
  ActivityDocument,
  CommentDocument,
  CommentTarget,
  LikeDocument,
  LikeHistoryDocument,
  RemovedDocument,
} from './documents';

export const getPosts = (db: Firestore) => getCollection<PostDocument>(db, 'posts');

export const getRemovedPosts = (db: Firestore) =>
  getCollection<RemovedDocument<PostDocument>>(db, 'removedPosts');

export const getSavedPosts = (db: Firestore, userId: string) =>
  getCollection<SavedPostDocument>(getUsers(db).doc(userId), 'savedPosts');

export const getLikes = (db: Firestore, postId: string) =>
  getCollection<LikeDocument>(getPosts(db).doc(postId), 'likes');

export const getAllLikes = (db: Firestore) => getCollectionGroup<LikeDocument>(db, 'likes');

export const getLikeHistory = (db: Firestore, userId: string) =>
  getCollection<LikeHistoryDocument>(getUsers(db).doc(userId), 'likeHistory');

export const getAllLikeHistory = (db: Firestore) =>
  getCollectionGroup<LikeHistoryDocument>(db, 'likeHistory');

export const getComments = (db: Firestore, postId: string) =>
  getCollection<CommentDocument>(getPosts(db).doc(postId), 'comments');

export const getAllComments = (db: Firestore) =>
  getCollectionGroup<CommentDocument>(db, 'comments');

export const getCommentReference = (db: Firestore, { postId, commentId }: CommentTarget) =>
  getComments(db, postId).doc(commentId);

export const getRemovedComments = (db: Firestore) =>
  getCollection<RemovedDocument<CommentDocument>>(db, 'removedComments');

export const getRemovedCommentReference = (db: Firestore, { postId, commentId }: CommentTarget) =>
  getRemovedComments(db).doc(`${postId}_${commentId}`);

export const getActivity = (db: Firestore) => getCollection<ActivityDocument>(db, 'activity');

export const getActivitySignals = (db: Firestore) =>
  getCollection<ActivitySignalDocument>(db, 'activitySignals');

function getCollectionGroup<Document extends DocumentData>(db: Firestore, name: string) {
  return db.collectionGroup(name) as CollectionGroup<Document, Document>;
}
