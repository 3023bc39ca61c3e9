import { expect, test } from 'vitest';

import { createMember, createTestServer, readUser } from '../support/testServer';

const server = createTestServer();

test('stores a new time zone without changing the revision', async () => {
  const member = await createMember(server);

  await member.call('startSession', { timeZone: 'Asia/Tokyo' });

  expect(await readUser(server, member)).toEqual({ ...member.user, timeZone: 'Asia/Tokyo' });
});

test.each(['UTC', 'Mars/Olympus', ''])('writes nothing for the time zone %j', async (timeZone) => {
  const member = await createMember(server, { timeZone: 'UTC' });
  const reference = server.db.collection('users').doc(member.id);
  const { updateTime } = await reference.get();

  await member.call('startSession', { timeZone });

  expect((await reference.get()).updateTime).toEqual(updateTime);
});

test.each([
  [{}, { hasMedia: true, hasPush: true }],
  [
    { media: undefined, push: undefined },
    { hasMedia: false, hasPush: false },
  ],
])('reports the capabilities of a server with overrides %o', async (overrides, expected) => {
  const member = await createMember(createTestServer(overrides), { status: 'pending' });

  expect(await member.call('startSession', { timeZone: 'UTC' })).toEqual(expected);
});
