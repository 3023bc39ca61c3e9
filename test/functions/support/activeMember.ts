import { getNotificationSettings } from '../../../functions/src/push/collections';
import { requestCode } from '../../../functions/src/signIn/requestCode';
import { getSavedPosts } from '../../../functions/src/wall/collections';
import { connectMembers, registerDevice, sendAction, setBlocked } from '../connections/support';
import {
  createComment,
  createFeedback,
  createMessage,
  createModerationFixture,
  createNamedMember,
  createPost,
  createReport,
  decideOnMember,
  reportMember,
  submitIdCheck,
} from './moderation';
import { advanceTime, buildProfileInput, createMember, storeMedia } from './testServer';
import { saveTrip } from './trips';

/** What the active member writes. Each text, the name and the address contain "zephyr". */
export const OWN_TEXTS = {
  name: 'Zephyrine',
  email: 'zephyrine@example.test',
  bio: 'Zephyr bio',
  trip: 'Zephyr trip',
  post: 'Zephyr post',
  deletedPost: 'Zephyr deleted post',
  comment: 'Zephyr comment',
  deletedComment: 'Zephyr deleted comment',
  orphanedComment: 'Zephyr orphaned comment',
  request: 'Zephyr request',
  message: 'Zephyr message',
  report: 'Zephyr report',
  feedback: 'Zephyr feedback',
};

/** Returns a server with a `member` who has used every feature. Others' texts start with "Other". */
export async function createActiveMember() {
  const { server, admin, member: friend } = await createModerationFixture();
  const stranger = await createNamedMember(server, 'Stranger');
  const member = await createMember(server, {
    email: OWN_TEXTS.email,
    profile: null,
    referredBy: friend.id,
  });
  const actors = { server, admin, friend, stranger, member };

  await setUpAccount(actors);
  const friendPost = await addWallContent(actors);
  await addRelationships(actors);
  await addModerationCases(actors);
  return { ...actors, friendPost };
}

async function setUpAccount({ server, member }) {
  await requestCode(server, { email: OWN_TEXTS.email }, '127.0.0.1');
  const profile = buildProfileInput({
    displayName: OWN_TEXTS.name,
    bio: OWN_TEXTS.bio,
    openToLocals: true,
  });
  const savePhoto = () =>
    member.call('saveProfile', {
      ...profile,
      photoKeys: [storeMedia(server, 'profile', member.id)],
    });
  await savePhoto();
  // The second save queues the first photo for removal.
  await savePhoto();
  await saveTrip(member, { notes: OWN_TEXTS.trip });
  await registerDevice(member);
  await getNotificationSettings(server.db, member.id).set({ comments: false });
}

async function addWallContent({ server, member, friend }) {
  const imageKeys = [storeMedia(server, 'post', member.id)];
  const ownPost = await createPost(member, { text: OWN_TEXTS.post, imageKeys });
  await createComment(friend, ownPost, { text: 'Other comment' });
  await friend.call('setLiked', { ...ownPost, liked: true });
  await createReport(friend, ownPost, { note: 'Other report' });
  await member.call('deletePost', await createPost(member, { text: OWN_TEXTS.deletedPost }));

  const friendPost = await createPost(friend, { text: 'Other post' });
  const comment = await createComment(member, friendPost, { text: OWN_TEXTS.comment });
  await createComment(friend, friendPost, { text: 'Other reply', replyToId: comment.commentId });
  const deletedComment = await createComment(member, friendPost, {
    text: OWN_TEXTS.deletedComment,
  });
  await member.call('deleteComment', deletedComment);
  await member.call('setLiked', { ...friendPost, liked: true });
  await getSavedPosts(server.db, member.id).doc(friendPost.postId).set({ savedAt: server.now });

  const deletedFriendPost = await createPost(friend, { text: 'Other deleted post' });
  await createComment(member, deletedFriendPost, { text: OWN_TEXTS.orphanedComment });
  await member.call('setLiked', { ...deletedFriendPost, liked: true });
  await friend.call('deletePost', deletedFriendPost);
  return friendPost;
}

async function addRelationships({ server, admin, member, friend, stranger }) {
  await connectMembers(member, friend);
  await createMessage(server, friend, member, { body: 'Other message' });
  advanceTime(server, { minutes: 1 });
  const imageKey = storeMedia(server, 'chat', member.id);
  const message = await createMessage(server, member, friend, {
    body: OWN_TEXTS.message,
    imageKey,
  });
  await createReport(friend, message);

  await sendAction(member, 'request', admin, OWN_TEXTS.request);
  await setBlocked(member, admin, true);
  await sendAction(stranger, 'request', member, 'Other request');
  await setBlocked(stranger, member, true);
}

async function addModerationCases({ server, admin, member, friend }) {
  const { idCheckId } = await submitIdCheck(server, member);
  await decideOnMember(admin, 'decideIdCheck', member, { idCheckId, decision: 'rejected' });
  await submitIdCheck(server, member);
  await reportMember(member, friend, { note: OWN_TEXTS.report });
  await reportMember(friend, member);

  const feedbackId = await createFeedback(member, { text: OWN_TEXTS.feedback });
  await admin.call('closeFeedback', { feedbackId, answer: `Hi ${OWN_TEXTS.name}`, note: '' });
  await createFeedback(member, { text: OWN_TEXTS.feedback });
}
