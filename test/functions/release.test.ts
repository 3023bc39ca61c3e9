import { beforeEach, describe, expect, test, vi } from 'vitest';

import { runDailyJob } from '../../functions/src/jobs/runDailyJob';
import { connectMembers, readConversation, registerDevice } from './connections/support';
import { signIn } from './signIn/signInSteps';
import { expectRefusal } from './support/expectRefusal';
import {
  createComment,
  createMessage,
  createModerationFixture,
  createPost,
  decideOnMember,
  listItems,
  submitIdCheck,
} from './support/moderation';
import {
  advanceTime,
  buildProfileInput,
  createMember,
  readUser,
  storeMedia,
} from './support/testServer';
import { saveTrip, searchMemberIds } from './support/trips';

let server, admin, member;

beforeEach(async () => {
  ({ server, admin, member } = await createModerationFixture());
});

/** Makes three purges due: a decided ID check, a deleted post and a deleted account. */
async function createDuePurges() {
  const { idCheckId } = await submitIdCheck(server, member);
  await decideOnMember(admin, 'decideIdCheck', member, { idCheckId, decision: 'verified' });
  const imageKeys = [storeMedia(server, 'post', member.id)];
  await member.call('deletePost', await createPost(member, { imageKeys }));
  const deletedMember = await createMember(server);
  storeMedia(server, 'chat', deletedMember.id);
  await deletedMember.call('deleteAccount', {});
  advanceTime(server, { days: 30 });
}

describe('without a media store and a push sender', () => {
  beforeEach(() => {
    server.media = undefined;
    server.push = undefined;
  });

  test('startSession reports both capabilities as missing', async () => {
    const capabilities = await member.call('startSession', { timeZone: 'UTC' });

    expect(capabilities).toEqual({ hasMedia: false, hasPush: false });
  });

  test('a person signs up without a photo and appears in matches', async () => {
    const newMember = await signIn(server);
    await newMember.call('saveProfile', buildProfileInput({ photoKeys: [] }));
    await decideOnMember(admin, 'approveProfile', newMember);

    await saveTrip(newMember);

    expect(await searchMemberIds(member)).toEqual([newMember.id]);
  });

  test('a text post and its comment reach the feed', async () => {
    await createComment(admin, await createPost(member, { text: 'Any tips for Lisbon?' }));

    expect(await listItems(admin, 'listPosts')).toMatchObject([
      { text: 'Any tips for Lisbon?', commentCount: 1 },
    ]);
  });

  test('two members connect and chat in text', async () => {
    await connectMembers(member, admin);

    await createMessage(server, member, admin, { body: 'Coffee?' });

    expect(await readConversation(server, member, admin)).toMatchObject({
      state: 'open',
      lastMessage: { excerpt: 'Coffee?' },
    });
  });

  test('a profile photo is refused', async () => {
    const profile = buildProfileInput({ photoKeys: [storeMedia(server, 'profile', member.id)] });

    await expectRefusal(member.call('saveProfile', profile), 'mediaUnsupported');
  });

  test('a post with a photo is refused', async () => {
    const imageKeys = [storeMedia(server, 'post', member.id)];

    await expectRefusal(createPost(member, { imageKeys }), 'mediaUnsupported');
  });

  test('an edit that adds a photo to a post is refused', async () => {
    const { postId } = await createPost(member);
    const imageKeys = [storeMedia(server, 'post', member.id)];

    await expectRefusal(
      member.call('editPost', { postId, category: 'tip', text: '', imageKeys }),
      'mediaUnsupported',
    );
  });

  test('an ID check is refused', async () => {
    await expectRefusal(submitIdCheck(server, member), 'mediaUnsupported');
  });
});

describe('the daily job leaves every media purge pending', () => {
  beforeEach(createDuePurges);

  test('while there is no media store', async () => {
    await runDailyJob({ ...server, media: undefined });
    expect(server.storedMediaKeys.size).toBe(4);

    await runDailyJob(server);

    expect(server.storedMediaKeys.size).toBe(0);
  });

  test('while the media store fails', async () => {
    const rejectRemoval = () => Promise.reject(new Error('Media store outage'));
    const media = { remove: rejectRemoval, removeByPrefix: rejectRemoval };
    await expect(runDailyJob({ ...server, media })).rejects.toThrow('Media store outage');

    await runDailyJob(server);

    expect(server.storedMediaKeys.size).toBe(0);
  });
});

describe('while the push sender fails', () => {
  beforeEach(async () => {
    await connectMembers(member, admin);
    await registerDevice(member);
    vi.spyOn(server.push, 'send').mockRejectedValue(new Error('Push provider outage'));
  });

  test('a message updates its conversation', async () => {
    await createMessage(server, admin, member, { body: 'Coffee?' });

    expect(server.push.send).toHaveBeenCalledOnce();
    expect((await readConversation(server, member, admin)).lastMessage.excerpt).toBe('Coffee?');
  });

  test('a comment is stored', async () => {
    const { postId } = await createComment(admin, await createPost(member), { text: 'Thanks!' });

    expect(server.push.send).toHaveBeenCalledOnce();
    expect(await listItems(member, 'listComments', { postId })).toMatchObject([
      { text: 'Thanks!' },
    ]);
  });
});

describe('while mail fails', () => {
  beforeEach(() => {
    vi.spyOn(server.mail, 'send').mockRejectedValue(new Error('SMTP outage'));
  });

  test('a suspension takes effect', async () => {
    await decideOnMember(admin, 'suspendMember', member);

    expect(server.mail.send).toHaveBeenCalledOnce();
    expect((await readUser(server, member)).status).toBe('suspended');
  });

  test('an ID check decision takes effect', async () => {
    const { idCheckId } = await submitIdCheck(server, member);

    await decideOnMember(admin, 'decideIdCheck', member, { idCheckId, decision: 'verified' });

    expect(server.mail.send).toHaveBeenCalledOnce();
    expect((await readUser(server, member)).verification).toBe('verified');
  });
});
