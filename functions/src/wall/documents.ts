import type { Timestamp } from 'firebase-admin/firestore';

/** `posts/{postId}/likes/{userId}` */
export interface LikeDocument {
  postId: string;
  userId: string;
  /** The points awarded to the post's author: 0 for their own like. */
  awardedPoints: number;
  createdAt: Timestamp;
}

/**
 * `users/{uid}/likeHistory/{postId}`. One query on it finds the viewer's likes on a page of posts.
 * It outlives an unlike, so that liking again does not notify the author again.
 */
export interface LikeHistoryDocument {
  postId: string;
  isLiked: boolean;
}

export interface CommentTarget {
  postId: string;
  commentId: string;
}

/** `posts/{postId}/comments/{commentId}` */
export interface CommentDocument {
  id: string;
  postId: string;
  authorId: string;
  /** The top-level comment of the thread; null if this is one. */
  parentId: string | null;
  /** The `sortKey` of the thread's top-level comment. */
  threadKey: string;
  /** Ascending order on this field is display order. */
  sortKey: string;
  text: string;
  /** 0 past the daily cap. */
  awardedPoints: number;
  createdAt: Timestamp;
  editedAt: Timestamp | null;
}

export type Remover = 'author' | 'admin';

/**
 * `removedPosts/{postId}` and `removedComments/{postId}_{commentId}`. The purge leaves only
 * `removed`, so the id stays taken and a late retry cannot create the content again.
 */
export interface RemovedDocument<Content> {
  removed: true;
  retained?: { content: Content; removedBy: Remover; removedAt: Timestamp };
}

interface ActivityFields {
  id: string;
  recipientId: string;
  postId: string;
  createdAt: Timestamp;
}

/** One for all likes of a post. `createdAt` is the last time that a new member liked it. */
export interface LikeActivityDocument extends ActivityFields {
  kind: 'like';
}

export interface CommentActivityDocument extends ActivityFields {
  kind: 'comment' | 'reply';
  commentId: string;
}

/** `activity/{id}`. It holds only references; actors, counts and text are joined when read. */
export type ActivityDocument = LikeActivityDocument | CommentActivityDocument;
