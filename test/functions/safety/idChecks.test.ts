import { describe, expect, test, vi } from 'vitest';

import { runDailyJob } from '../../../functions/src/jobs/runDailyJob';
import { expectRefusal } from '../support/expectRefusal';
import {
  createModerationFixture,
  decideOnMember,
  listItems,
  submitIdCheck,
} from '../support/moderation';
import { advanceTime, buildProfileInput, readUser, storeMedia } from '../support/testServer';

async function createDecidedCheck(decision) {
  const { server, admin, member } = await createModerationFixture();
  const check = await submitIdCheck(server, member);
  advanceTime(server, { days: 5 });
  await decideOnMember(admin, 'decideIdCheck', member, { idCheckId: check.idCheckId, decision });
  return { server, admin, member, check };
}

describe('submitting', () => {
  test('queues one check, also after a retry', async () => {
    const { server, admin, member } = await createModerationFixture();

    const input = await submitIdCheck(server, member);
    await member.call('submitIdCheck', input);

    const { docKey, selfieKey } = input;
    expect(await listItems(admin, 'listIdChecks')).toMatchObject([
      { docKey, selfieKey, member: { id: member.id, verification: 'pending' } },
    ]);
  });

  test.each(['pending', 'verified'])('is refused while %s', async (verification) => {
    const { server, member } = await createModerationFixture({ verification });

    await expectRefusal(submitIdCheck(server, member), 'staleState');
  });

  test("refuses another member's image", async () => {
    const { server, admin, member } = await createModerationFixture();
    const docKey = storeMedia(server, 'id', admin.id);

    await expectRefusal(submitIdCheck(server, member, { docKey }), 'invalidPhoto');
  });

  test("refuses the id of another member's check", async () => {
    const { server, admin, member } = await createModerationFixture();
    const { idCheckId } = await submitIdCheck(server, admin);

    await expectRefusal(submitIdCheck(server, member, { idCheckId }), 'forbidden');
  });

  test('is refused without a media store', async () => {
    const { server, member } = await createModerationFixture();
    server.media = undefined;

    await expectRefusal(submitIdCheck(server, member), 'mediaUnsupported');
  });

  test('is possible again after a rejection', async () => {
    const { server, member } = await createDecidedCheck('rejected');

    await submitIdCheck(server, member);

    expect((await readUser(server, member)).verification).toBe('pending');
  });

  test('refuses an image of an earlier check, which is due to be purged', async () => {
    const { server, member, check } = await createDecidedCheck('rejected');

    await expectRefusal(submitIdCheck(server, member, { docKey: check.docKey }), 'invalidPhoto');
  });
});

describe('deciding', () => {
  test.each([
    ['verified', true],
    ['rejected', false],
  ])('%s sets the badge to %s', async (decision, isVerified) => {
    const { admin, member } = await createDecidedCheck(decision);

    expect(await admin.call('getProfile', { memberId: member.id })).toMatchObject({ isVerified });
    expect(await listItems(admin, 'listIdChecks')).toEqual([]);
  });

  test('does not verify a name that changed during the review', async () => {
    const { server, admin, member } = await createModerationFixture();
    const { idCheckId } = await submitIdCheck(server, member);
    const { revision } = await readUser(server, member);
    const photoKeys = [storeMedia(server, 'profile', member.id)];
    await member.call('saveProfile', buildProfileInput({ displayName: 'Someone', photoKeys }));

    const call = admin.call('decideIdCheck', {
      idCheckId,
      revision,
      decision: 'verified',
      note: '',
    });

    await expectRefusal(call, 'staleState');
  });
});

describe('the purge', () => {
  test.each([
    [29, 2],
    [30, 0],
  ])('on day %i after the decision leaves %i images', async (days, imageCount) => {
    const { server } = await createDecidedCheck('verified');
    advanceTime(server, { days });

    await runDailyJob(server);

    expect(server.storedMediaKeys.size).toBe(imageCount);
  });

  test('keeps the images of a later check that is still pending', async () => {
    const { server, member } = await createDecidedCheck('rejected');
    const { docKey, selfieKey } = await submitIdCheck(server, member);
    advanceTime(server, { days: 60 });

    await runDailyJob(server);

    expect([...server.storedMediaKeys]).toEqual([docKey, selfieKey]);
  });

  test('includes an ID image that was uploaded and never submitted', async () => {
    const { server, member } = await createDecidedCheck('verified');
    storeMedia(server, 'id', member.id);
    advanceTime(server, { days: 30 });

    await runDailyJob(server);

    expect(server.storedMediaKeys.size).toBe(0);
  });

  test('is not marked done by a run without a media store', async () => {
    const { server } = await createDecidedCheck('verified');
    advanceTime(server, { days: 30 });
    await runDailyJob({ ...server, media: undefined });

    await runDailyJob(server);

    expect(server.storedMediaKeys.size).toBe(0);
  });

  test('is repeated after the media store fails', async () => {
    const { server } = await createDecidedCheck('verified');
    advanceTime(server, { days: 30 });
    vi.spyOn(server.media, 'removeByPrefix').mockRejectedValueOnce(new Error('Store is down'));
    await expect(runDailyJob(server)).rejects.toThrow('Store is down');

    await runDailyJob(server);

    expect(server.storedMediaKeys.size).toBe(0);
  });
});
