import { isDeepStrictEqual } from 'node:util';

import type { Output, ParsedInput } from '../../../../domain/contract';
import type { PostDocument } from '../../../../domain/model/wall';
import { requireCityLabel } from '../../core/cityLabels';
import type { MemberContext } from '../../core/context';
import { requireDailyQuota } from '../../core/dailyQuota';
import { readDocument } from '../../core/firestore';
import { assertOwnMedia, queueMediaRemoval } from '../../core/media';
import { computeAward } from '../../points/computeAward';
import { addPointEntry } from '../../points/ledger';
import { getPosts, getRemovedPosts } from '../collections';
import { requireOwnContent } from '../findContent';
import { readPostView } from './postViews';

type EditableFields = Pick<PostDocument, 'category' | 'text' | 'imageKeys' | 'city'>;

export async function createPost(
  context: MemberContext,
  input: ParsedInput<'createPost'>,
): Promise<Output<'createPost'>> {
  const { db, caller, now } = context;
  const { postId } = input;
  const fields = toEditableFields(context, input);
  const reference = getPosts(db).doc(postId);

  const post = await db.runTransaction(async (transaction) => {
    const [existingPost, removedPost] = await Promise.all([
      readDocument(reference, transaction),
      readDocument(getRemovedPosts(db).doc(postId), transaction),
    ]);
    if (existingPost || removedPost) return requireOwnContent(context, existingPost);

    const quota = await requireDailyQuota(context, transaction, 'posts');
    const newPost: PostDocument = {
      ...fields,
      id: postId,
      authorId: caller.id,
      likeCount: 0,
      commentCount: 0,
      commentRevision: 0,
      awardedPoints: computeAward('post', quota.usedCount),
      likePoints: 0,
      createdAt: now,
      editedAt: null,
    };
    quota.consume();
    transaction.create(reference, newPost);
    addPointEntry(context, transaction, {
      userId: caller.id,
      reason: 'post',
      amount: newPost.awardedPoints,
      sourceId: postId,
      postId,
    });
    return newPost;
  });

  const postView = await readPostView(context, { ...post, author: caller });
  return { post: postView, awardedPoints: post.awardedPoints };
}

export async function editPost(
  context: MemberContext,
  input: ParsedInput<'editPost'>,
): Promise<Output<'editPost'>> {
  const { db, caller, now } = context;
  const fields = toEditableFields(context, input);
  const reference = getPosts(db).doc(input.postId);

  const post = await db.runTransaction(async (transaction) => {
    const storedPost = requireOwnContent(context, await readDocument(reference, transaction));
    if (isDeepStrictEqual(storedPost, { ...storedPost, ...fields })) return storedPost;

    const changes = { ...fields, editedAt: now };
    const unusedKeys = storedPost.imageKeys.filter((key) => !fields.imageKeys.includes(key));
    transaction.update(reference, changes);
    queueMediaRemoval(context, transaction, caller.id, unusedKeys);
    return { ...storedPost, ...changes };
  });

  return readPostView(context, { ...post, author: caller });
}

function toEditableFields(
  context: MemberContext,
  { category, text, imageKeys, cityId }: ParsedInput<'createPost'>,
): EditableFields {
  assertOwnMedia(context, imageKeys);
  return { category, text, imageKeys, city: cityId ? requireCityLabel(cityId) : null };
}
