import { beforeEach, expect, test, vi } from 'vitest';

import { runDailyJob } from '../../../functions/src/jobs/runDailyJob';
import { findInDatabase } from '../support/findInDatabase';
import {
  createModerationFixture,
  createPost,
  createReport,
  decideOnMember,
  reportMember,
  resolveReport,
  submitIdCheck,
} from '../support/moderation';
import {
  advanceTime,
  buildProfileInput,
  createMember,
  readUser,
  storeMedia,
} from '../support/testServer';
import { saveTrip } from '../support/trips';

let server, admin, member;

beforeEach(async () => {
  ({ server, admin, member } = await createModerationFixture());
});

async function replaceProfilePhoto() {
  const key = storeMedia(server, 'profile', member.id);
  await member.call('saveProfile', buildProfileInput({ photoKeys: [key] }));
  return key;
}

test('removes a photo that a profile dropped', async () => {
  await replaceProfilePhoto();
  const currentKey = await replaceProfilePhoto();

  await runDailyJob(server);

  expect([...server.storedMediaKeys]).toEqual([currentKey]);
});

test('keeps a removal queued while there is no media store', async () => {
  await replaceProfilePhoto();
  const currentKey = await replaceProfilePhoto();
  await runDailyJob({ ...server, media: undefined });

  await runDailyJob(server);

  expect([...server.storedMediaKeys]).toEqual([currentKey]);
});

test("removes a deleted post's photos except one that another post uses", async () => {
  const imageKeys = [storeMedia(server, 'post', member.id), storeMedia(server, 'post', member.id)];
  await member.call('deletePost', await createPost(member, { imageKeys }));
  await createPost(member, { imageKeys: [imageKeys[0]] });
  advanceTime(server, { days: 30 });

  await runDailyJob(server);

  expect([...server.storedMediaKeys]).toEqual([imageKeys[0]]);
});

test('keeps a reported photo until the report is closed', async () => {
  const reportedKey = await replaceProfilePhoto();
  const reportId = await reportMember(admin, member);
  await replaceProfilePhoto();

  await runDailyJob(server);
  expect(server.storedMediaKeys).toContain(reportedKey);

  await resolveReport(admin, reportId, 'dismiss');
  await runDailyJob(server);
  expect(server.storedMediaKeys).not.toContain(reportedKey);
});

test('leaves no copy of removed content after 30 days', async () => {
  const post = await createPost(member, { text: 'Send money' });
  await resolveReport(admin, await createReport(admin, post), 'removeContent');
  advanceTime(server, { days: 30 });

  await runDailyJob(server);

  expect(await findInDatabase(server, /Send money/)).toEqual([]);
});

test('prunes past trips from the match index', async () => {
  await saveTrip(member);
  const entryPattern = new RegExp(`"entries":.*${member.id}`);
  expect(await findInDatabase(server, entryPattern)).toHaveLength(1);
  advanceTime(server, { days: 60 });

  await runDailyJob(server);

  expect(await findInDatabase(server, entryPattern)).toEqual([]);
});

test('a failing step does not stop the later ones', async () => {
  const { idCheckId } = await submitIdCheck(server, member);
  await decideOnMember(admin, 'decideIdCheck', member, { idCheckId, decision: 'verified' });
  const deletedMember = await createMember(server, { status: 'deleted' });
  advanceTime(server, { days: 30 });
  vi.spyOn(server.media, 'removeByPrefix').mockRejectedValue(new Error('Store is down'));

  await expect(runDailyJob(server)).rejects.toThrow('Store is down');

  expect(await readUser(server, deletedMember)).toBeUndefined();
});
