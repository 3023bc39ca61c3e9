import { z } from 'zod';

import type { CityLabel } from '../cities/types';
import { encodeIssue } from '../errors';
import { COUNT_LIMITS, TEXT_LIMITS } from '../limits';
import {
  cityIdSchema,
  createMediaKeySchema,
  createRequiredTextSchema,
  createSetSchema,
  createTextSchema,
  idSchema,
  makeOptional,
  pageRequestSchema,
} from '../schemas/fields';
import { POST_CATEGORIES, type PostCategory } from '../vocabulary';
import { declareOutput, type Contract } from './operation';
import type { EpochMs, MemberSummary, Page } from './views';

export interface PostView {
  id: string;
  author: MemberSummary;
  category: PostCategory;
  text: string;
  imageKeys: string[];
  city: CityLabel | null;
  likeCount: number;
  commentCount: number;
  isLiked: boolean;
  isEdited: boolean;
  createdAt: EpochMs;
}

export interface CommentView {
  id: string;
  /** The top-level comment that this one replies under; null for a top-level comment. */
  parentId: string | null;
  /** Null for the placeholder of a deleted or hidden comment that has visible replies. */
  author: MemberSummary | null;
  text: string;
  authorLabel: 'postAuthor' | 'local' | null;
  isEdited: boolean;
  createdAt: EpochMs;
}

export interface ActivityView {
  id: string;
  kind: 'like' | 'comment' | 'reply';
  postId: string;
  /** The commenter, or the most recent visible liker. */
  actor: MemberSummary;
  otherActorCount: number;
  /** From the comment, or from the post for likes. Empty for a post that has only photos. */
  excerpt: string;
  isUnread: boolean;
  createdAt: EpochMs;
}

const feedFilterSchema = z.object({
  category: makeOptional(z.enum(POST_CATEGORIES)),
  /** `mine` selects the home city and the cities of upcoming trips. */
  city: makeOptional(z.union([z.literal('mine'), cityIdSchema])),
});
export type FeedFilter = z.infer<typeof feedFilterSchema>;

const postTargetSchema = z.object({ postId: idSchema });
const commentTargetSchema = postTargetSchema.extend({ commentId: idSchema });
const commentTextSchema = createRequiredTextSchema(TEXT_LIMITS.comment);

export const postSchema = postTargetSchema
  .extend({
    category: z.enum(POST_CATEGORIES),
    text: createTextSchema(TEXT_LIMITS.post),
    imageKeys: createSetSchema(createMediaKeySchema('post'), COUNT_LIMITS.postPhotos),
    cityId: makeOptional(cityIdSchema),
  })
  .refine(({ text, imageKeys }) => text !== '' || imageKeys.length > 0, {
    path: ['text'],
    error: encodeIssue('postEmpty'),
  });

export const wallContract = {
  listPosts: {
    input: pageRequestSchema.extend(feedFilterSchema.shape),
    output: declareOutput<Page<PostView>>(),
  },
  /** Counts other members' visible posts newer than `after`, up to one page. */
  countNewPosts: {
    input: feedFilterSchema.extend({ after: z.int().min(0).max(Date.UTC(9999, 0)) }),
    output: declareOutput<{ count: number }>(),
  },
  listMemberPosts: {
    input: pageRequestSchema.extend({ memberId: idSchema }),
    output: declareOutput<Page<PostView>>(),
  },
  listSavedPosts: { input: pageRequestSchema, output: declareOutput<Page<PostView>>() },
  /** `latestLiker` is never the caller, whose own like is `isLiked`. */
  getPost: {
    input: postTargetSchema,
    output: declareOutput<PostView & { latestLiker: MemberSummary | null }>(),
  },
  /** A retry returns the stored post and its original award, whatever its input. */
  createPost: {
    input: postSchema,
    output: declareOutput<{ post: PostView; awardedPoints: number }>(),
  },
  editPost: { input: postSchema, output: declareOutput<PostView>() },
  deletePost: { input: postTargetSchema, output: declareOutput() },

  setLiked: { input: postTargetSchema.extend({ liked: z.boolean() }), output: declareOutput() },
  listLikers: {
    input: pageRequestSchema.extend(postTargetSchema.shape),
    output: declareOutput<Page<MemberSummary>>(),
  },

  /** In display order: threads oldest first, each comment followed by its replies. */
  listComments: {
    input: pageRequestSchema.extend(postTargetSchema.shape),
    output: declareOutput<Page<CommentView>>(),
  },
  /** A reply to a reply joins the same thread. */
  createComment: {
    input: commentTargetSchema.extend({
      text: commentTextSchema,
      replyToId: makeOptional(idSchema),
    }),
    output: declareOutput<{ comment: CommentView; awardedPoints: number }>(),
  },
  editComment: {
    input: commentTargetSchema.extend({ text: commentTextSchema }),
    output: declareOutput(),
  },
  deleteComment: { input: commentTargetSchema, output: declareOutput() },

  listActivity: { input: pageRequestSchema, output: declareOutput<Page<ActivityView>>() },
  markActivityRead: { input: z.object({}), output: declareOutput() },
} satisfies Contract;
