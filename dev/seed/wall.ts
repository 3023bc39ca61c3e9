import { createActor, type Actor } from './actors';
import { CITY_IDS } from './cityIds';
import { HANDLES, PEOPLE, type Community, type Handle } from './community';
import { EXPERIENCES } from './wallPosts/experiences';
import { PHOTOS } from './wallPosts/photos';
import { QUESTIONS } from './wallPosts/questions';
import { TIPS } from './wallPosts/tips';
import type { SeedPost } from './wallPosts/types';

const POSTS = [...QUESTIONS, ...TIPS, ...PHOTOS, ...EXPERIENCES];
const APPROVED_HANDLES = HANDLES.filter((handle) => PEOPLE[handle].state !== 'pending');
const MAX_REACTION_DELAY_HOURS = 12;

export async function seedWall(community: Community): Promise<void> {
  // Oldest first, so that each member's activity signal ends at a recent reaction.
  const posts = [...POSTS].sort((first, second) => second.hoursAgo - first.hoursAgo);
  for (const [index, post] of posts.entries()) {
    const postId = `seed-post-${index}`;
    await publishPost(community, postId, post);
    await Promise.all([addLikes(community, postId, post), addComments(community, postId, post)]);
  }
}

async function publishPost(community: Community, postId: string, post: SeedPost): Promise<void> {
  const { category, city, paragraphs, scenes = [] } = post;
  const author = createActorAt(community, post.author, post.hoursAgo);
  const imageKeys = await Promise.all(
    scenes.map((scene) => community.storeLandscape('post', author, scene)),
  );
  const text = paragraphs.join('\n\n');
  const cityId = city && CITY_IDS[city];
  await author.call('createPost', { postId, category, text, imageKeys, cityId });
}

async function addLikes(community: Community, postId: string, post: SeedPost): Promise<void> {
  const candidates = APPROVED_HANDLES.filter((handle) => handle !== post.author);
  // Rotating the list gives each post different likers, and the same ones on every run.
  const offset = post.hoursAgo % candidates.length;
  const likers = [...candidates, ...candidates].slice(offset, offset + post.likeCount);

  await Promise.all(
    likers.map((handle, index) => {
      const hoursAgo = computeReactionHoursAgo(post, index, likers.length);
      return createActorAt(community, handle, hoursAgo).call('setLiked', { postId, liked: true });
    }),
  );
}

async function addComments(community: Community, postId: string, post: SeedPost): Promise<void> {
  const comments = (post.threads ?? []).flatMap((thread) =>
    thread.map(([handle, text], index) => ({ handle, text, isReply: index > 0 })),
  );
  for (const [index, { handle, text, isReply }] of comments.entries()) {
    const hoursAgo = computeReactionHoursAgo(post, index, comments.length);
    await createActorAt(community, handle, hoursAgo).call('createComment', {
      postId,
      commentId: `seed-comment-${index}`,
      replyToId: isReply ? `seed-comment-${index - 1}` : null,
      text,
    });
  }
}

/** Spreads `reactionCount` reactions evenly over the hours that follow the post. */
function computeReactionHoursAgo(post: SeedPost, index: number, reactionCount: number): number {
  const spanHours = Math.min(post.hoursAgo, MAX_REACTION_DELAY_HOURS);
  return post.hoursAgo - (spanHours * (index + 1)) / (reactionCount + 1);
}

/** The actor keeps its own copy of the clock, so that concurrent calls can have different times. */
function createActorAt(community: Community, handle: Handle, hoursAgo: number): Actor {
  community.setHoursAgo(hoursAgo);
  return createActor({ ...community.server }, community.members[handle].id);
}
