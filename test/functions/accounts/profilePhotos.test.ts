import { describe, expect, test } from 'vitest';

import { createActor } from '../../../dev/seed/actors';
import { readQuery } from '../../../functions/src/core/firestore';
import { getMediaRemovals } from '../../../functions/src/core/media';
import { expectRefusal } from '../support/expectRefusal';
import { createMember, createTestServer, readUser, storeMedia } from '../support/testServer';
import { submitProfile } from './profileSteps';

const server = createTestServer();

function storePhotos(ownerId, photoCount) {
  return Array.from({ length: photoCount }, () => storeMedia(server, 'profile', ownerId));
}

async function listQueuedRemovals(ownerId) {
  const removals = await readQuery(getMediaRemovals(server.db).where('ownerId', '==', ownerId));
  return removals.map((removal) => removal.key);
}

test.each([
  [0, 'photoRequired'],
  [7, 'tooManyItems'],
])('refuses %i photos with %s', async (photoCount, reason) => {
  const member = await createMember(server, { profile: null });
  const photoKeys = storePhotos(member.id, photoCount);

  await expectRefusal(submitProfile(server, member, { photoKeys }), reason);
});

test("refuses another member's photo", async () => {
  const member = await createMember(server);
  const photoKeys = storePhotos('other-member', 1);

  await expectRefusal(submitProfile(server, member, { photoKeys }), 'invalidPhoto');
});

test('refuses an ID image as a photo', async () => {
  const member = await createMember(server);
  const photoKeys = [storeMedia(server, 'id', member.id)];

  await expectRefusal(submitProfile(server, member, { photoKeys }), 'invalidPhoto');
});

test('queues the removal of a dropped photo and not of reordered ones', async () => {
  const member = await createMember(server);
  const [first, second, third] = storePhotos(member.id, 3);
  await submitProfile(server, member, { photoKeys: [first, second, third] });

  await submitProfile(server, member, { photoKeys: [third, first] });

  expect(await listQueuedRemovals(member.id)).toEqual([second]);
});

test('cancels the removal of a photo that a later save uses again', async () => {
  const member = await createMember(server);
  const [first, second] = storePhotos(member.id, 2);
  await submitProfile(server, member, { photoKeys: [first, second] });
  await submitProfile(server, member, { photoKeys: [first] });

  await submitProfile(server, member, { photoKeys: [first, second] });

  expect(await listQueuedRemovals(member.id)).toEqual([]);
});

describe('without a media store', () => {
  async function createNewcomerWithoutMedia() {
    const { id } = await createMember(server, { profile: null });
    return createActor({ ...server, media: undefined }, id);
  }

  test('the one-photo minimum is waived', async () => {
    const newcomer = await createNewcomerWithoutMedia();

    await submitProfile(server, newcomer, { photoKeys: [] });

    expect((await readUser(server, newcomer)).profile.photoKeys).toEqual([]);
  });

  test('a new photo is refused', async () => {
    const newcomer = await createNewcomerWithoutMedia();

    await expectRefusal(submitProfile(server, newcomer), 'mediaUnsupported');
  });
});
